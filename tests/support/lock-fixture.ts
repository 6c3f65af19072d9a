import { setImmediate as flushPromises } from "node:timers/promises";

import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

/** A runtime fixture whose authentication prompts stay open until the test answers them. */
export async function createLockFixture({ lockOn = true, prepareDevice } = {}) {
  const fixture = await createRuntimeFixture({
    settings: { lockOn },
    prepareDevice(device) {
      device.authenticator.state.promptResponse = "manual";
      return prepareDevice?.(device);
    },
  });
  const { appLifecycle, authenticator, clock } = fixture.device;
  await flushPromises();

  return Object.assign(fixture, {
    getLockState: () => fixture.runtime.store.getState().appLock,

    async answerPrompt(isOwner) {
      await flushPromises();
      authenticator.answerPrompt(isOwner);
      await flushPromises();
    },

    async leaveAndReturn(durationMs) {
      appLifecycle.setState("background");
      clock.advanceTime(durationMs);
      appLifecycle.setState("active");
      await flushPromises();
    },
  });
}

export async function createUnlockedFixture() {
  const fixture = await createLockFixture();
  await fixture.answerPrompt(true);
  return fixture;
}
