import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressControl, renderApp } from "@/tests/support/render-app";
import { createReportFixture } from "@/tests/support/report-fixture";

const SLOW_DRIVE = { modeGuess: "bike", modeHint: "vehicle" };

/** Stores a 10 km trip for each entry of `trips`, hourly on Tuesday. */
async function renderMileage({ trips = [{}], settings = {} } = {}) {
  const fixture = await createReportFixture({ settings: { mileageRate: "0.30", ...settings } });
  for (const [index, fields] of trips.entries())
    await fixture.insertTrip(`2027-01-05T${10 + index}:00`, fields);
  await renderApp(fixture, "/mileage");
  return fixture;
}

const getSettings = (fixture) => fixture.runtime.store.getState().settings;
const listTripRows = () => screen.queryAllByRole("button", { name: /→/ });

describe("rate", () => {
  test.each(["0,45", "٠٫٤٥"])("accepts %s", async (text) => {
    await renderMileage();

    await enterText("Rate", text);

    expect(screen.getByLabelText("Unmarked · 10.00 km, 4.50")).toBeOnTheScreen();
  });

  test("out of range gets a message and changes nothing, although its first digits were valid", async () => {
    const fixture = await renderMileage();

    for (const text of ["", "1", "15", "150"]) await enterText("Rate", text);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a rate from 0 to 100.");
    expect(getSettings(fixture).mileageRate).toBe("0.30");
  });

  test("is shown in the app's language after editing", async () => {
    await renderMileage({ settings: { language: "fr" } });
    await enterText("Taux", ".5");

    fireEvent(screen.getByLabelText("Taux"), "blur");

    expect(screen.getByLabelText("Taux")).toHaveDisplayValue("0,50");
  });

  test("can be cleared, which leaves the distances", async () => {
    await renderMileage();

    await enterText("Rate", "");

    expect(screen.getByLabelText("Unmarked, 10.00 km")).toBeOnTheScreen();
  });

  test("can be per mile while the display units are kilometers", async () => {
    const fixture = await renderMileage();

    await pressControl("Unit, per km");

    expect(screen.getByLabelText("Unmarked · 6.21 mi, 1.86")).toBeOnTheScreen();
    expect(getSettings(fixture).units).toBe("km");
  });
});

test("amounts carry the currency label", async () => {
  await renderMileage();

  await enterText("Currency", "CHF ");

  expect(screen.getByLabelText(/^Unmarked.*CHF.\s3\.00$/)).toBeOnTheScreen();
});

test("a hidden stay is not named as a destination", async () => {
  const fixture = await createReportFixture();
  await fixture.insertStay("clinic", "2027-01-05T09:00", "2027-01-05T10:00", {
    id: "visit",
    hidden: true,
  });
  await fixture.insertTrip("2027-01-05T08:40", { toStayId: "visit", endPlaceId: "clinic" });

  await renderApp(fixture, "/mileage");

  expect(screen.getByText("Line start → Hidden")).toBeOnTheScreen();
});

test("a row opens its trip, where a correction removes it from the log", async () => {
  await renderMileage();
  await pressControl(/→/);

  await pressControl("Train", "radio");
  await pressControl("Back");

  expect(screen.getByText("No drives in this period.")).toBeOnTheScreen();
});

test("a custom period reaches across the new year", async () => {
  const fixture = await createReportFixture();
  await fixture.insertTrip("2026-12-14T08:00");
  await fixture.insertTrip("2026-12-15T08:00");
  await fixture.insertTrip("2027-01-05T08:00");
  await renderApp(fixture, "/mileage");

  await pressControl("Custom", "radio");
  await pressControl(/^From,/);
  await pressControl("Previous month");
  await pressControl(/15 December/);

  expect(screen.getByLabelText("Unmarked, 20.00 km")).toBeOnTheScreen();
});

test("a link with invalid parameters opens the current week", async () => {
  await renderApp(await createReportFixture(), "/mileage?unit=decade&dayKey=2027-02-31");

  expect(screen.getByText("4 Jan – 10 Jan")).toBeOnTheScreen();
});

describe("unmarked drives", () => {
  const trips = [{ purpose: "business" }, {}];

  test("can be shown alone", async () => {
    await renderMileage({ trips });

    await pressControl("Show");

    expect(listTripRows()).toHaveLength(1);
  });

  test("give way to the whole log once the last is marked", async () => {
    await renderMileage({ trips });
    await pressControl("Show");

    await pressControl("Personal", "radio");

    expect(listTripRows()).toHaveLength(2);
  });
});

describe("a trip that looks like a drive", () => {
  test("joins the log when it is confirmed", async () => {
    await renderMileage({ trips: [SLOW_DRIVE] });
    await pressControl("Review");

    await pressControl("Yes");

    expect(screen.getByLabelText("Unmarked · 10.00 km, 3.00")).toBeOnTheScreen();
  });

  test("is no longer offered once it is denied", async () => {
    await renderMileage({ trips: [SLOW_DRIVE] });
    await pressControl("Review");

    await pressControl("No");

    expect(screen.queryByText("1 other trip looks like a drive")).toBeNull();
    expect(screen.getByText("No drives in this period.")).toBeOnTheScreen();
  });
});

describe("export", () => {
  test("shares every drive of the period, whatever the list shows", async () => {
    const fixture = await renderMileage({ trips: [{ purpose: "business" }, {}] });
    await pressControl("Show");

    await pressControl("Export as CSV");

    expect(fixture.device.fileService.state.sharedFiles).toEqual([
      {
        name: "metromio-mileage-2027-01-04-to-2027-01-10.csv",
        mimeType: "text/csv",
        text: expect.stringMatching(/business,,0\.30,3\.00\r\n.*km,,,0\.30,3\.00\r\n$/),
      },
    ]);
  });

  test("on a full disk gives a message and leaves no file", async () => {
    const fixture = await renderMileage();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    fixture.device.hardware.isDiskFull = true;

    await pressControl("Export as CSV");

    expect(screen.getByText(/^Couldn’t export the log/)).toBeOnTheScreen();
    expect(fixture.device.fileService.state.temporaryFileNames.size).toBe(0);
  });

  test("is disabled without drives", async () => {
    await renderMileage({ trips: [] });

    expect(screen.getByRole("button", { name: "Export as CSV" })).toBeDisabled();
  });
});
