import type { RawFix } from "@/lib/domain/types";
import { measureStep } from "@/lib/segmentation/steps";
import { MIN_MOVING_SPEED_MPS } from "@/lib/segmentation/thresholds";
import { SECOND_MS } from "@/lib/time/durations";

/** A minute of city driving: how far a phone gets before its first fix after a stay. */
const MAX_REACQUISITION_DISTANCE_M = 1000;
/** A brisk walk. */
const WALKING_SPEED_MPS = 1.5;
const ACCELERATION_MPS2 = 1;
/** Less spare time than this is within the error of the travel time estimate. */
const MIN_WAIT_S = 10;
/** Normal braking from this speed takes the whole stay radius, so silence after it is a tunnel. */
const MAX_SPEED_BEFORE_STOP_MPS = 20;

function createWaitFix(position: RawFix, t: number): RawFix {
  return { ...position, t, speedMps: 0 };
}

/** Returns the time to cover `distanceM` from rest, at `finalSpeedMps` or else on foot. */
function estimateTravelS(distanceM: number, finalSpeedMps: number | null): number {
  const speedMps = Math.max(finalSpeedMps ?? 0, WALKING_SPEED_MPS);
  return distanceM / speedMps + speedMps / (2 * ACCELERATION_MPS2);
}

/**
 * A step that ends near its start was a wait at `from` followed by travel. Returns a synthetic
 * fix for the end of that wait, or null. With `isKnownStay`, a step of any length qualifies.
 */
export function inferWaitInStep(from: RawFix, to: RawFix, isKnownStay: boolean): RawFix | null {
  if (to.t - from.t < MIN_WAIT_S * SECOND_MS) return null;
  const { distanceM, durationS, speedMps } = measureStep(from, to);
  // A track without accuracies can be a slow walk that was logged at long intervals.
  const isReacquisition = to.accuracyM !== null && distanceM <= MAX_REACQUISITION_DISTANCE_M;
  const isNear = isReacquisition || speedMps < MIN_MOVING_SPEED_MPS;
  const waitS = Math.floor(durationS - estimateTravelS(distanceM, to.speedMps));
  return (isNear || isKnownStay) && waitS >= MIN_WAIT_S
    ? createWaitFix(from, from.t + waitS * SECOND_MS)
    : null;
}

/** Returns a synthetic fix for a wait at `lastFix` until `untilMs`, or null if there was none. */
export function inferWaitInSilence(lastFix: RawFix, untilMs: number): RawFix | null {
  const canHaveStopped = (lastFix.speedMps ?? 0) <= MAX_SPEED_BEFORE_STOP_MPS;
  return canHaveStopped && untilMs > lastFix.t ? createWaitFix(lastFix, untilMs) : null;
}
