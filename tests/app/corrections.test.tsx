import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time/durations";
import { createRecordingFixture, suppressErrorLog } from "@/tests/support/recording-fixture";
import { enterText, pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const ERRAND_LEGS = [travelTo("bike", 2000), stayFor(20), travelTo("walk", 2500)];

/** Renders Today with the same errand yesterday and today, then opens the row named `rowName`. */
async function openRow(rowName, setupSql = "") {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine("2027-01-07T07:00", ...ERRAND_LEGS);
  await fixture.storeLine("2027-01-08T07:00", ...ERRAND_LEGS);
  await fixture.runtime.database.executeScript(setupSql);
  await renderApp(fixture);
  await pressControl(rowName);
  return fixture;
}

const findButton = (name) => screen.queryByRole("button", { name });

suppressErrorLog();

describe("trip detail", () => {
  test("a chosen mode shows on the timeline", async () => {
    await openRow(/^Bike/);

    await pressControl("Train", "radio");
    await pressControl("Back");

    expect(findButton(/^Train, 2\.0\skm/)).toBeOnTheScreen();
  });

  test("only a vehicle trip has a purpose", async () => {
    await openRow(/^Bike/);
    expect(screen.queryByText("Business")).toBeNull();

    await pressControl("Vehicle", "radio");

    expect(screen.getByText("Business")).toBeOnTheScreen();
  });

  test.each([
    { answer: "Yes", expectedMode: "Vehicle" },
    { answer: "No", expectedMode: "Bike" },
  ])(
    "answering the suggestion with $answer selects $expectedMode and clears it",
    async ({ answer, expectedMode }) => {
      await openRow(
        /Was this a drive/,
        "UPDATE trips SET modeHint = 'vehicle' WHERE modeGuess = 'bike'",
      );

      await pressControl(answer);

      expect(screen.getByRole("radio", { name: expectedMode })).toBeChecked();
      expect(screen.queryByText("Was this a drive?")).toBeNull();
    },
  );

  test("Back saves a note that was just typed", async () => {
    await openRow(/^Bike/);

    await enterText("Note", "Flat tyre");
    await pressControl("Back");

    expect(findButton(/Flat tyre/)).toBeOnTheScreen();
  });

  test("a hidden trip collapses and can be opened and unhidden", async () => {
    await openRow(/^Bike/);

    for (const name of ["Hide this trip", "Back", "Hidden trip", "Unhide this trip", "Back"])
      await pressControl(name);

    expect(findButton(/^Bike/)).toBeOnTheScreen();
  });

  test("Undo restores a hidden trip after leaving its screen", async () => {
    await openRow(/^Bike/);

    for (const name of ["Hide this trip", "Back", "Undo"]) await pressControl(name);

    expect(findButton(/^Bike/)).toBeOnTheScreen();
  });
});

describe("place detail", () => {
  test("Save stores the trimmed name, the category and the radius", async () => {
    const { queryRows } = await openRow(/^Unnamed place/);

    await enterText("Name", "  Studio ");
    await pressControl("Work", "radio");
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await pressControl("Save");

    expect(await queryRows("SELECT name, category, radiusM FROM places")).toEqual([
      { name: "Studio", category: "work", radiusM: 110 },
    ]);
  });

  test("a line's end can be named", async () => {
    await openRow(/^Line started/);

    await pressControl("Home", "radio");
    await pressControl("Save");

    expect(findButton(/^Home, Line started/)).toBeOnTheScreen();
  });

  test("a blank name is refused", async () => {
    await openRow(/^Gym/, "UPDATE places SET name = 'Gym'");

    await enterText("Name", "  ");
    await pressControl("Save");

    expect(screen.getByText("Enter a name for this place.")).toBeOnTheScreen();
  });

  test.each([
    { answer: "Save", expectedRowName: /^Gym/ },
    { answer: "Discard", expectedRowName: /^Unnamed place/ },
  ])(
    "Back with a typed name asks, and $answer returns to the day",
    async ({ answer, expectedRowName }) => {
      await openRow(/^Unnamed place/);
      await enterText("Name", "Gym");

      await pressControl("Back");
      await pressControl(answer);

      expect(findButton(expectedRowName)).toBeOnTheScreen();
    },
  );

  test("a failed Save is reported and keeps the typed name", async () => {
    const { device } = await openRow(/^Unnamed place/);
    await enterText("Name", "Gym");

    device.hardware.isDiskFull = true;
    await pressControl("Save");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gym");
  });

  test("a visit links to its day", async () => {
    await openRow(/^Unnamed place/);

    await pressControl(/^Thu,? 7 Jan/);

    expect(screen.getByRole("heading", { name: "Thursday" })).toBeOnTheScreen();
  });

  test("a hidden visit leaves the list of visits", async () => {
    await openRow(/^Unnamed place/);

    await pressControl("Hide");

    expect(screen.getByText(/^1\svisit\s/)).toBeOnTheScreen();
  });

  test("a visit's note shows on its station", async () => {
    await openRow(/^Unnamed place/);

    await pressControl("Add a note");
    await enterText("Note", "Leg day");
    await pressControl("Back");

    expect(findButton(/^Unnamed place.*Leg day/)).toBeOnTheScreen();
  });
});

test.each(["/trip/deleted", "/place/deleted", "/place/new?lat=north", "/unknown"])(
  "the invalid link %s shows the not-found state",
  async (url) => {
    await renderApp(await createRuntimeFixture(), url);

    expect(screen.getByText("This is no longer in your history.")).toBeOnTheScreen();
  },
);

describe("the current station during a recording", () => {
  async function openCurrentStation(...legs) {
    const fixture = await createRecordingFixture();
    await fixture.playLegs(...legs);
    await renderApp(fixture);
    await runDeviceEvent(() => fixture.device.clock.advanceTime(6 * MINUTE_MS));
    await pressControl(/^Unnamed place/);
    return fixture;
  }

  test("Back does not ask after the recorder has moved the place", async () => {
    const { playLegs } = await openCurrentStation(travelTo("walk", 400), stayFor(2));
    await runDeviceEvent(() => playLegs(travelTo("walk", 440), stayFor(20), travelTo("walk", 900)));

    await pressControl("Back");

    expect(findButton("End line")).toBeOnTheScreen();
  });

  test("a typed name stays when the silence turns out to be a ride", async () => {
    const { planFixes, playFixes, countRows } = await openCurrentStation(travelTo("walk", 400));
    await enterText("Name", "Metro");

    planFixes(travelTo("train", 6000));
    await runDeviceEvent(() => playFixes(planFixes(travelTo("walk", 6200))));

    expect(await countRows("places")).toBe(0);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Metro");
  });
});
