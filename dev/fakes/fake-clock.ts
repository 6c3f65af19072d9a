import type { AppLifecycle } from "@/lib/services/app-lifecycle";
import type { Clock } from "@/lib/services/clock";

import type { FakeProcess } from "@/dev/fakes/fake-process";

export interface FakeClock extends Clock {
  /** Sets the time without a tick. */
  setNowMs(nowMs: number): void;
  /** Advances the time and emits one tick, unless the app is in the background, where timers stop. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(
  appProcess: FakeProcess,
  appLifecycle: AppLifecycle,
  initialMs: number,
): FakeClock {
  const tickChannel = appProcess.createChannel();
  let currentMs = initialMs;
  return {
    getNowMs: () => currentMs,
    subscribeToTicks: tickChannel.subscribe,
    setNowMs(nowMs) {
      currentMs = nowMs;
    },
    advanceTime(durationMs) {
      currentMs += durationMs;
      if (appLifecycle.getState() !== "background") void tickChannel.emit();
    },
  };
}
