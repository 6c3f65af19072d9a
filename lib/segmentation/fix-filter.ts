import type { RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { SECOND_MS } from "@/lib/time/durations";

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 300;

/** An unknown accuracy passes. Both platforms report an invalid fix with an accuracy of 0 or less. */
export function hasAcceptableAccuracy({ accuracyM }: RawFix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M);
}

export function isAcceptableFix(fix: RawFix, previousFix: RawFix | null): boolean {
  if (!hasAcceptableAccuracy(fix)) return false;
  if (previousFix === null) return true;
  const elapsedS = (fix.t - previousFix.t) / SECOND_MS;
  return elapsedS > 0 && computeDistanceM(previousFix, fix) / elapsedS <= MAX_SPEED_MPS;
}
