import type { UptimeClock } from "@/lib/services/uptime-clock";

import type { FakeClock } from "@/dev/fakes/fake-clock";

export interface FakeUptimeClock extends UptimeClock {
  /** Changes the date and time as the phone's settings do, which leaves the uptime as it is. */
  adjustWallClock(offsetMs: number): void;
}

export function createFakeUptimeClock(clock: FakeClock): FakeUptimeClock {
  let bootTimeMs = clock.getNowMs();
  return {
    getUptimeMs: () => clock.getNowMs() - bootTimeMs,
    adjustWallClock(offsetMs) {
      bootTimeMs += offsetMs;
      clock.setNowMs(clock.getNowMs() + offsetMs);
    },
  };
}
