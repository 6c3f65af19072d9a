import { setImmediate as flushPromises } from "node:timers/promises";

import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";
import { createLockFixture, createUnlockedFixture } from "@/tests/support/lock-fixture";
import { travelTo } from "@/tests/support/runtime-fixture";

const isLockOn = (fixture) => fixture.runtime.store.getState().settings.lockOn;

describe("at launch", () => {
  test("prompts when the lock is on", async () => {
    const { device } = await createLockFixture();

    expect(device.authenticator.state.openPrompt).toEqual({
      message: "Unlock Metromio",
      cancelLabel: "Cancel",
    });
  });

  test("is unlocked when the lock is off", async () => {
    const fixture = await createLockFixture({ lockOn: false });

    expect(fixture.getLockState().status).toBe("unlocked");
  });

  test("defers the prompt of a headless launch until the app is active", async () => {
    const fixture = await createLockFixture({
      prepareDevice: (device) => device.appLifecycle.setState("background"),
    });
    expect(fixture.getLockState().status).toBe("locked");

    await fixture.leaveAndReturn(0);

    expect(fixture.device.authenticator.state.promptCount).toBe(1);
  });
});

describe("after the background", () => {
  test.each([
    [29_999, "unlocked"],
    [30_000, "prompting"],
  ])("%i ms away leads to status %s", async (durationMs, expectedStatus) => {
    const fixture = await createUnlockedFixture();

    await fixture.leaveAndReturn(durationMs);

    expect(fixture.getLockState().status).toBe(expectedStatus);
  });

  test("short absences do not add up", async () => {
    const fixture = await createUnlockedFixture();

    await fixture.leaveAndReturn(20_000);
    await fixture.leaveAndReturn(20_000);

    expect(fixture.getLockState().status).toBe("unlocked");
  });

  test("stays unlocked when the lock is off", async () => {
    const fixture = await createLockFixture({ lockOn: false });

    await fixture.leaveAndReturn(HOUR_MS);

    expect(fixture.getLockState().status).toBe("unlocked");
  });

  test("locks although the clock was set back to the moment of leaving", async () => {
    const { device, getLockState } = await createUnlockedFixture();
    device.appLifecycle.setState("background");
    device.clock.advanceTime(HOUR_MS);

    device.uptimeClock.adjustWallClock(-HOUR_MS);
    device.appLifecycle.setState("active");

    expect(getLockState().status).toBe("prompting");
  });

  test("time under a system dialog does not count", async () => {
    const { device, getLockState } = await createUnlockedFixture();

    device.appLifecycle.setState("inactive");
    device.clock.advanceTime(MINUTE_MS);
    device.appLifecycle.setState("active");

    expect(getLockState().status).toBe("unlocked");
  });

  test.each(["inactive", "background"])(
    "covers the screens as soon as the app is %s",
    async (state) => {
      const { device, getLockState } = await createUnlockedFixture();

      device.appLifecycle.setState(state);

      expect(getLockState().status).toBe("covered");
    },
  );
});

describe("the prompt", () => {
  test("is not repeated by itself after a cancellation", async () => {
    const fixture = await createLockFixture();

    await fixture.answerPrompt(false);

    expect(fixture.getLockState().status).toBe("failed");
    expect(fixture.device.authenticator.state.promptCount).toBe(1);
  });

  test.each([
    [true, "unlocked"],
    [false, "failed"],
  ])(
    "a minute on Android's PIN screen with result %s leads to status %s",
    async (isOwner, expectedStatus) => {
      const { device, answerPrompt, getLockState } = await createLockFixture();
      device.appLifecycle.setState("background");
      device.clock.advanceTime(MINUTE_MS);

      await answerPrompt(isOwner);
      device.appLifecycle.setState("active");

      expect(getLockState().status).toBe(expectedStatus);
    },
  );

  test("counts as failed when the authenticator rejects", async () => {
    const fixture = await createLockFixture();
    await fixture.answerPrompt(false);
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest
      .spyOn(fixture.device.authenticator, "authenticateOwner")
      .mockRejectedValue(new Error("No activity"));

    await fixture.runtime.appLock.requestUnlock();

    expect(fixture.getLockState().status).toBe("failed");
  });

  test("can be replaced when it never settles", async () => {
    const fixture = await createLockFixture();

    void fixture.runtime.appLock.requestUnlock();
    await fixture.answerPrompt(true);

    expect(fixture.getLockState().status).toBe("unlocked");
  });
});

describe("changing the setting", () => {
  test.each([true, false])("turning it on follows the prompt's result %s", async (isOwner) => {
    const fixture = await createLockFixture({ lockOn: false });

    void fixture.runtime.appLock.setEnabled(true);
    await fixture.answerPrompt(isOwner);

    expect(isLockOn(fixture)).toBe(isOwner);
  });

  test.each([true, false])("turning it off follows the prompt's result %s", async (isOwner) => {
    const fixture = await createUnlockedFixture();

    void fixture.runtime.appLock.setEnabled(false);
    await fixture.answerPrompt(isOwner);

    expect(isLockOn(fixture)).toBe(!isOwner);
  });

  test("leaving the app during that prompt still locks it", async () => {
    const fixture = await createUnlockedFixture();
    void fixture.runtime.appLock.setEnabled(false);
    await flushPromises();

    await fixture.leaveAndReturn(MINUTE_MS);
    await fixture.answerPrompt(false);

    expect(fixture.getLockState().status).toBe("failed");
  });
});

describe("without a screen lock", () => {
  const removeScreenLock = (device) => (device.authenticator.state.hasScreenLock = false);

  test("turns the lock off and unlocks with a notice", async () => {
    const fixture = await createLockFixture({ prepareDevice: removeScreenLock });

    expect(fixture.getLockState()).toEqual({ status: "unlocked", notice: "screenLockRemoved" });
    expect(isLockOn(fixture)).toBe(false);
  });

  test("unlocks even when the setting cannot be stored", async () => {
    const fixture = await createUnlockedFixture();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    removeScreenLock(fixture.device);
    fixture.device.hardware.isDiskFull = true;

    await fixture.leaveAndReturn(MINUTE_MS);

    expect(fixture.getLockState().status).toBe("unlocked");
  });

  test("refuses to turn the lock on", async () => {
    const fixture = await createLockFixture({ lockOn: false, prepareDevice: removeScreenLock });

    await fixture.runtime.appLock.setEnabled(true);

    expect(fixture.getLockState().notice).toBe("screenLockRequired");
    expect(isLockOn(fixture)).toBe(false);
  });
});

test("recording goes on while the app is locked", async () => {
  const fixture = await createUnlockedFixture();
  await fixture.runtime.startFlow.requestStart();
  await fixture.leaveAndReturn(MINUTE_MS);
  await fixture.answerPrompt(false);

  await fixture.playLegs(travelTo("walk", 300));

  expect(await fixture.countRows("fixes")).toBeGreaterThan(0);
});
