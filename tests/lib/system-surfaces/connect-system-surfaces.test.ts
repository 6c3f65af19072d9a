import { setImmediate as flushPromises } from "node:timers/promises";

import { SURFACE_NAMES } from "@/dev/fakes/fake-system-surfaces";
import { changeSettings } from "@/lib/store/settings-slice";
import { MINUTE_MS } from "@/lib/time/durations";
import { createLockFixture, createUnlockedFixture } from "@/tests/support/lock-fixture";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

const ONE_ACTIVE_LINE = [{ state: "recording", endReason: null }];

async function listLines(fixture) {
  await flushPromises();
  return fixture.queryRows("SELECT state, endReason FROM lines");
}

async function tapFromBackground({ device }, surface) {
  device.appLifecycle.setState("background");
  device.clock.advanceTime(MINUTE_MS);
  device.systemSurfaces.tapSurface(surface);
  await flushPromises();
}

async function tapFromColdStart(fixture, surface) {
  fixture.device.killProcess();
  fixture.device.systemSurfaces.tapSurface(surface);
  await fixture.relaunchApp();
  await flushPromises();
}

async function createRecordingFixture() {
  const fixture = await createRuntimeFixture();
  await fixture.runtime.startFlow.requestStart();
  return fixture;
}

describe.each(SURFACE_NAMES)("the %s", (surface) => {
  test("starts one line from a cold start", async () => {
    const fixture = await createRuntimeFixture();

    await tapFromColdStart(fixture, surface);

    expect(await listLines(fixture)).toEqual(ONE_ACTIVE_LINE);
  });

  test("runs the Start button's command once from the background", async () => {
    const fixture = await createRuntimeFixture();
    const requestStart = jest.spyOn(fixture.runtime.startFlow, "requestStart");

    await tapFromBackground(fixture, surface);

    expect(requestStart).toHaveBeenCalledTimes(1);
    expect(await listLines(fixture)).toEqual(ONE_ACTIVE_LINE);
  });

  test.each([
    ["the background", tapFromBackground],
    ["a cold start", tapFromColdStart],
  ])("waits for the unlock from %s", async (_origin, tapSurface) => {
    const fixture = await createUnlockedFixture();

    await tapSurface(fixture, surface);
    expect(await listLines(fixture)).toEqual([]);
    await fixture.answerPrompt(true);

    expect(await listLines(fixture)).toEqual(ONE_ACTIVE_LINE);
  });

  test("stops at the permission explanation", async () => {
    const fixture = await createRuntimeFixture();
    fixture.device.locationProvider.state.permission = "undetermined";

    await tapFromBackground(fixture, surface);

    expect(fixture.runtime.store.getState().recording.startObstacle).toBe("undetermined");
    expect(await listLines(fixture)).toEqual([]);
  });
});

describe("while recording", () => {
  test.each(["widget", "tile"])("the %s ends the line", async (surface) => {
    const fixture = await createRecordingFixture();

    await tapFromBackground(fixture, surface);

    expect(await listLines(fixture)).toEqual([{ state: "ended", endReason: "user" }]);
  });

  test("the shortcut leaves the line as it is", async () => {
    const fixture = await createRecordingFixture();

    await tapFromBackground(fixture, "shortcut");

    expect(await listLines(fixture)).toEqual(ONE_ACTIVE_LINE);
  });

  test("End needs no unlock", async () => {
    const fixture = await createUnlockedFixture();
    await fixture.runtime.startFlow.requestStart();

    await tapFromBackground(fixture, "widget");

    expect(fixture.device.locationProvider.state.request).toBeNull();
  });

  test("End on a widget that outlived a kill starts nothing", async () => {
    const fixture = await createRecordingFixture();

    await tapFromColdStart(fixture, "widget");

    expect(await listLines(fixture)).toEqual([{ state: "ended", endReason: "killed" }]);
  });
});

describe("a Start tap", () => {
  test("is not replayed when the app is reopened", async () => {
    const fixture = await createLockFixture({ lockOn: false });
    await tapFromColdStart(fixture, "shortcut");
    await fixture.runtime.recorder.endLine();

    await fixture.leaveAndReturn(1000);

    expect(fixture.runtime.store.getState().recording.activeLine).toBeNull();
  });

  test("survives a Retry of the prompt", async () => {
    const fixture = await createUnlockedFixture();
    await tapFromBackground(fixture, "widget");
    await fixture.answerPrompt(false);

    void fixture.runtime.appLock.requestUnlock();
    await fixture.answerPrompt(true);

    expect(await listLines(fixture)).toEqual(ONE_ACTIVE_LINE);
  });

  test("is dropped when the user leaves the lock screen", async () => {
    const fixture = await createUnlockedFixture();
    await tapFromBackground(fixture, "widget");
    await fixture.answerPrompt(false);

    await fixture.leaveAndReturn(40_000);
    await fixture.answerPrompt(true);

    expect(await listLines(fixture)).toEqual([]);
  });

  test("expires after a minute", async () => {
    const fixture = await createUnlockedFixture();
    await tapFromBackground(fixture, "widget");

    fixture.device.clock.advanceTime(MINUTE_MS + 1);
    await fixture.answerPrompt(true);

    expect(await listLines(fixture)).toEqual([]);
  });
});

describe("the content", () => {
  test.each([
    ["resumeLine", "recording"],
    ["pauseLine", "paused"],
    ["endLine", "idle"],
  ])("after %s has state %s", async (command, expectedState) => {
    const { runtime, device } = await createRecordingFixture();

    await runtime.recorder[command]();

    expect(device.systemSurfaces.state.content.state).toBe(expectedState);
  });

  test("is idle once a kill has been noticed", async () => {
    const fixture = await createRecordingFixture();

    await fixture.relaunchApp();

    expect(fixture.device.systemSurfaces.state.content.state).toBe("idle");
  });

  test("follows the app language", async () => {
    const { runtime, device } = await createRuntimeFixture();

    await runtime.store.dispatch(changeSettings({ language: "ar" }));

    expect(device.systemSurfaces.state.content).toMatchObject({
      direction: "rtl",
      labels: { start: "بدء الخط" },
    });
  });
});
