import type { RawFix } from "@/lib/domain/types";
import type { Clock } from "@/lib/services/clock";
import type { UptimeClock } from "@/lib/services/uptime-clock";
import { SECOND_MS } from "@/lib/time/durations";

/** The start of the line plus the uptime since, so that setting the device clock has no effect. */
export interface LineClock {
  getNowMs(): number;
  /** Line time minus device time, as of the last `getNowMs`. */
  getOffsetMs(): number;
  /** Moves the timestamp of `fix` to line time, and never past the last `getNowMs`. */
  alignFix(fix: RawFix): RawFix;
}

export function createLineClock(
  clock: Clock,
  uptimeClock: UptimeClock,
  startMs: number,
): LineClock {
  const startUptimeMs = uptimeClock.getUptimeMs();
  let latestMs = startMs;
  let offsetMs = 0;
  return {
    getNowMs() {
      latestMs = startMs + Math.round(uptimeClock.getUptimeMs() - startUptimeMs);
      // Whole seconds, so that the jitter between the two clock readings is no change.
      offsetMs = Math.round((latestMs - clock.getNowMs()) / SECOND_MS) * SECOND_MS;
      return latestMs;
    },
    getOffsetMs: () => offsetMs,
    alignFix(fix) {
      // A fix from before the clock was set, or one stamped with GPS time, needs no shift.
      const shiftedMs = fix.t + offsetMs;
      const needsShift = Math.abs(latestMs - shiftedMs) <= Math.abs(latestMs - fix.t);
      return { ...fix, t: Math.min(needsShift ? shiftedMs : fix.t, latestMs) };
    },
  };
}
