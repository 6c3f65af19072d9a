import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { HOUR_MS, SECOND_MS } from "@/lib/time/durations";
import { suppressErrorLog } from "@/tests/support/recording-fixture";
import { flushUpdates, pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture, travelTo } from "@/tests/support/runtime-fixture";

async function renderToday({ location = {}, notifications = {}, settings } = {}) {
  const fixture = await createRuntimeFixture({
    settings,
    prepareDevice(device) {
      Object.assign(device.locationProvider.state, location);
      Object.assign(device.notificationService.state, notifications);
    },
  });
  await renderApp(fixture);
  return fixture;
}

function resumeWithLocationState({ device }, state) {
  Object.assign(device.locationProvider.state, state);
  return runDeviceEvent(() => device.appLifecycle.setState("active"));
}

test("an empty install shows the empty state", async () => {
  await renderToday();

  expect(screen.getByText("No lines yet — tap Start line when you head out.")).toBeOnTheScreen();
});

test("a tick advances the elapsed time without a change to the store", async () => {
  const { device, runtime } = await renderToday();
  await pressControl("Start line");
  const initialState = runtime.store.getState();

  await runDeviceEvent(() => device.clock.advanceTime(SECOND_MS));

  expect(screen.getByText("0:00:01")).toBeOnTheScreen();
  expect(runtime.store.getState()).toBe(initialState);
});

describe("location access", () => {
  test("the first Start explains before the system asks", async () => {
    const { device } = await renderToday({ location: { permission: "undetermined" } });

    await pressControl("Start line");

    expect(screen.getByText("Draw your day")).toBeOnTheScreen();
    expect(device.locationProvider.state.permission).toBe("undetermined");
  });

  test("granting the permission continues the Start", async () => {
    await renderToday({ location: { permission: "undetermined" } });
    await pressControl("Start line");

    await pressControl("Continue");

    expect(screen.getByText("Finding your position")).toBeOnTheScreen();
  });

  test.each(["denied", "blocked", "approximate"])(
    "Start with permission %s leads to the system settings",
    async (permission) => {
      const { device, countRows } = await renderToday({ location: { permission } });

      await pressControl("Start line");
      await pressControl("Open settings");

      expect(device.systemSettings.state.openedPage).toBe("app");
      expect(await countRows("lines")).toBe(0);
    },
  );

  test("access granted in the system settings closes the explanation without recording", async () => {
    const fixture = await renderToday({ location: { permission: "blocked" } });
    await pressControl("Start line");

    await resumeWithLocationState(fixture, { permission: "granted" });

    expect(screen.getByRole("button", { name: "Start line" })).toBeOnTheScreen();
  });

  test("a line records with notifications denied", async () => {
    await renderToday({ notifications: { permission: "undetermined", promptResponse: "blocked" } });

    await pressControl("Start line");

    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("location services that are off show a banner", async () => {
    await renderToday({ location: { isServiceEnabled: false } });

    expect(screen.getByText("Location is switched off on this phone.")).toBeOnTheScreen();
  });

  test("a permission revoked mid-line shows a banner on resume", async () => {
    const fixture = await renderToday();
    await pressControl("Start line");

    await resumeWithLocationState(fixture, { permission: "blocked" });

    expect(screen.getByText(/lost access to your precise location/)).toBeOnTheScreen();
  });
});

describe("an interrupted line", () => {
  async function renderAfterKill() {
    const fixture = await createRuntimeFixture();
    await fixture.runtime.recorder.startLine();
    await fixture.playLegs(travelTo("walk", 100));
    await fixture.relaunchApp();
    await renderApp(fixture);
  }

  test("is explained with the time that recording stopped", async () => {
    await renderAfterKill();

    expect(screen.getByText(/^Recording stopped at 09:01 on 8 January/)).toBeOnTheScreen();
  });

  test("can be dismissed", async () => {
    await renderAfterKill();

    await pressControl("Got it");

    expect(screen.queryByText(/^Recording stopped/)).toBeNull();
  });
});

describe("choosing a day", () => {
  test("the week strip opens a past day", async () => {
    const fixture = await renderToday();
    await fixture.storeLine("2027-01-05T10:00", travelTo("bike", 2000));

    await pressControl(/^Tuesday,? 5 January/);

    expect(screen.getByRole("button", { name: /^Bike, 2\.0\skm/ })).toBeOnTheScreen();
  });

  test("the calendar jumps by year and month", async () => {
    await renderToday();

    for (const name of [
      "Choose a day",
      "January 2027",
      "Previous year",
      "March 2026",
      /^Sunday,? 29 March/,
    ])
      await pressControl(name);

    expect(screen.getByText("29 March 2026")).toBeOnTheScreen();
  });

  test.each([
    { language: "en", translationX: 120, expectedTitle: "Thursday" },
    { language: "ar", translationX: -120, expectedTitle: "الخميس" },
    { language: "en", translationX: -120, expectedTitle: "Today" },
  ])(
    "a swipe by $translationX in $language shows $expectedTitle",
    async ({ language, translationX, expectedTitle }) => {
      await renderToday({ settings: { language } });

      await runDeviceEvent(() =>
        fireGestureHandler(getByGestureTestId("day-swipe"), [{ translationX }]),
      );
      await flushUpdates();

      expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    },
  );

  test("a line paused across midnight marks the new day", async () => {
    const { device } = await renderToday();
    await pressControl("Start line");
    await pressControl("Pause");

    await runDeviceEvent(() => device.clock.advanceTime(16 * HOUR_MS));

    expect(screen.getByRole("button", { name: /^Saturday.*has a line/ })).toBeOnTheScreen();
  });

  test("Today rolls over at midnight", async () => {
    const { device } = await renderToday();

    await runDeviceEvent(() => device.clock.advanceTime(15 * HOUR_MS));

    expect(screen.getByText(/^Saturday,? 9 January/)).toBeOnTheScreen();
  });
});

describe("errors", () => {
  suppressErrorLog();

  test("a day that fails to load offers Retry", async () => {
    const { runtime } = await renderToday();
    jest
      .spyOn(runtime.database, "runExclusively")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await pressControl(/^Tuesday/);

    await pressControl("Retry");

    expect(screen.getByText("No lines on this day.")).toBeOnTheScreen();
  });

  test("a full disk shows a banner while recording", async () => {
    const fixture = await renderToday();
    await pressControl("Start line");

    fixture.device.hardware.isDiskFull = true;
    await runDeviceEvent(() => fixture.playLegs(travelTo("walk", 100)));

    expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  });
});
