import type { RawFix } from "@/lib/domain/types";
import type { Clock } from "@/lib/services/clock";

/** The device time, shifted when necessary so that it never runs backwards within a line. */
export interface LineClock {
  getNowMs(): number;
  /** Line time minus device time, as of the last `getNowMs`. */
  getOffsetMs(): number;
  /** Moves the timestamp of `fix` to line time, and never past the last `getNowMs`. */
  alignFix(fix: RawFix): RawFix;
}

export function createLineClock(clock: Clock, earliestMs: number): LineClock {
  let latestMs = earliestMs;
  let offsetMs = 0;
  return {
    getNowMs() {
      const deviceMs = clock.getNowMs();
      offsetMs = deviceMs >= latestMs ? 0 : Math.max(offsetMs, latestMs - deviceMs);
      latestMs = deviceMs + offsetMs;
      return latestMs;
    },
    getOffsetMs: () => offsetMs,
    alignFix(fix) {
      // A fix from before the clock was set back, or one stamped with GPS time, needs no shift.
      const shiftedMs = fix.t + offsetMs;
      return { ...fix, t: shiftedMs <= latestMs ? shiftedMs : Math.min(fix.t, latestMs) };
    },
  };
}
