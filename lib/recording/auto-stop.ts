import { selectContainingPlace } from "@/lib/domain/places";
import type { Place, RawFix } from "@/lib/domain/types";
import { hasAcceptableAccuracy } from "@/lib/segmentation/fix-filter";
import type { Settings } from "@/lib/settings/settings-schema";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";

const MIN_ABSENCE_MS = 10 * MINUTE_MS;
/** One or two outliers followed by indoor silence must not count as having been away. */
const MIN_ABSENCE_FIX_COUNT = 3;

export type AutoStopRules = Pick<Settings, "autoStopHours" | "autoStopBattery" | "stopAtHome">;

export type AutoStop =
  | { reason: "time"; timeMs: number; limitHours: number }
  | { reason: "battery"; timeMs: number; thresholdPercent: number }
  | { reason: "home"; timeMs: number };

export interface AutoStopInput {
  rules: AutoStopRules;
  nowMs: number;
  /** Every delivered fix in time order, including those that are not recorded. */
  fixes: readonly RawFix[];
  homePlaces: readonly Place[];
  batteryPercent: number | null;
}

/** Returns the earliest auto-stop that `input` triggers, or null. Call it for each batch of one line. */
type AutoStopDetector = (input: AutoStopInput) => AutoStop | null;

export function createAutoStopDetector(lineStartedAt: number): AutoStopDetector {
  let absence: { startMs: number; fixCount: number } | null = null;
  let peakBatteryPercent = 0;

  function detectTimeLimit({ rules: { autoStopHours }, nowMs }: AutoStopInput): AutoStop | null {
    if (autoStopHours === null) return null;
    const deadlineMs = lineStartedAt + autoStopHours * HOUR_MS;
    return nowMs >= deadlineMs
      ? { reason: "time", timeMs: deadlineMs, limitHours: autoStopHours }
      : null;
  }

  /** The level must have fallen, so a line started on a low battery continues while it charges. */
  function detectLowBattery({
    rules: { autoStopBattery },
    nowMs,
    batteryPercent,
  }: AutoStopInput): AutoStop | null {
    if (autoStopBattery === null || batteryPercent === null) return null;
    peakBatteryPercent = Math.max(peakBatteryPercent, batteryPercent);
    const hasFallenBelow = batteryPercent < Math.min(autoStopBattery, peakBatteryPercent);
    return hasFallenBelow
      ? { reason: "battery", timeMs: nowMs, thresholdPercent: autoStopBattery }
      : null;
  }

  function detectHomeArrival({ rules, fixes, homePlaces }: AutoStopInput): AutoStop | null {
    if (!rules.stopAtHome || homePlaces.length === 0) {
      absence = null;
      return null;
    }
    for (const fix of fixes.filter(hasAcceptableAccuracy)) {
      if (selectContainingPlace(homePlaces, fix) === null) {
        absence = { startMs: absence?.startMs ?? fix.t, fixCount: (absence?.fixCount ?? 0) + 1 };
      } else if (
        absence &&
        absence.fixCount >= MIN_ABSENCE_FIX_COUNT &&
        fix.t - absence.startMs >= MIN_ABSENCE_MS
      ) {
        return { reason: "home", timeMs: fix.t };
      } else {
        absence = null;
      }
    }
    return null;
  }

  return (input) => {
    const autoStops = [detectTimeLimit(input), detectHomeArrival(input), detectLowBattery(input)]
      .filter((autoStop) => autoStop !== null)
      .sort((first, second) => first.timeMs - second.timeMs);
    return autoStops.at(0) ?? null;
  };
}
