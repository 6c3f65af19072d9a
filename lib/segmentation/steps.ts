import type { RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { MIN_MOVING_SPEED_MPS } from "@/lib/segmentation/thresholds";
import { SECOND_MS } from "@/lib/time/durations";

/** The straight line between two fixes. */
export interface Step {
  distanceM: number;
  durationS: number;
  /** 0 when `durationS` is 0. */
  speedMps: number;
}

export function measureStep(from: RawFix, to: RawFix): Step {
  const distanceM = computeDistanceM(from, to);
  const durationS = (to.t - from.t) / SECOND_MS;
  return { distanceM, durationS, speedMps: durationS > 0 ? distanceM / durationS : 0 };
}

/** A receiver measures speed by Doppler shift, independently of position. Wi-Fi fixes have none. */
export function reportsMovement({ speedMps }: RawFix): boolean {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS;
}

/** `fixes` must not be empty. */
export function getLastFix(fixes: readonly RawFix[]): RawFix {
  return fixes[fixes.length - 1];
}
