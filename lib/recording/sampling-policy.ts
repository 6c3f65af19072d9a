import type { RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import type { SignalQuality } from "@/lib/recording/recorder-status";
import { hasAcceptableAccuracy } from "@/lib/segmentation/fix-filter";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

export const MOVING_INTERVAL_MS = 5 * SECOND_MS;
export const STATIONARY_INTERVAL_MS = 60 * SECOND_MS;
const MOVING_DISTANCE_M = 10;
const STATIONARY_SPEED_MPS = 0.5;
const STATIONARY_DELAY_MS = 2 * MINUTE_MS;
/** Deliveries jitter around the requested interval; without a tolerance every second one would be dropped. */
const INTERVAL_TOLERANCE_MS = SECOND_MS / 2;
const SIGNAL_TIMEOUT_MS = 2.5 * STATIONARY_INTERVAL_MS;

/** What the sampling policy remembers of the current span's fixes. */
interface SamplingState {
  lastFix: RawFix | null;
  lastSampledFix: RawFix | null;
  /** The fix from which displacement is measured. */
  referenceFix: RawFix | null;
  lastMovementMs: number;
}

export function createSamplingState(startMs: number): SamplingState {
  return { lastFix: null, lastSampledFix: null, referenceFix: null, lastMovementMs: startMs };
}

/** Displacement within the accuracy of either fix is noise. */
function detectMovement(referenceFix: RawFix, fix: RawFix): boolean {
  const distanceM = computeDistanceM(referenceFix, fix);
  const noiseM = Math.max(MOVING_DISTANCE_M, fix.accuracyM ?? 0, referenceFix.accuracyM ?? 0);
  const elapsedS = (fix.t - referenceFix.t) / SECOND_MS;
  return (
    distanceM > noiseM && Math.max(distanceM / elapsedS, fix.speedMps ?? 0) >= STATIONARY_SPEED_MPS
  );
}

function isSampleDue(lastSampledFix: RawFix | null, fix: RawFix): boolean {
  if (lastSampledFix === null) return true;
  const elapsedMs = fix.t - lastSampledFix.t + INTERVAL_TOLERANCE_MS;
  if (elapsedMs >= STATIONARY_INTERVAL_MS) return true;
  return (
    elapsedMs >= MOVING_INTERVAL_MS && computeDistanceM(lastSampledFix, fix) >= MOVING_DISTANCE_M
  );
}

/** Returns the next state. `fix` is to be recorded when it is that state's `lastSampledFix`. */
export function advanceSampling(state: SamplingState, fix: RawFix): SamplingState {
  if (state.lastFix && fix.t <= state.lastFix.t) return state;
  const referenceFix = state.referenceFix ?? fix;
  const isMoving = detectMovement(referenceFix, fix);
  const isReferenceExpired =
    fix.t - referenceFix.t + INTERVAL_TOLERANCE_MS >= STATIONARY_INTERVAL_MS;
  const isSampled = hasAcceptableAccuracy(fix) && isSampleDue(state.lastSampledFix, fix);
  return {
    lastFix: fix,
    lastSampledFix: isSampled ? fix : state.lastSampledFix,
    referenceFix: isMoving || isReferenceExpired ? fix : referenceFix,
    lastMovementMs: isMoving ? fix.t : state.lastMovementMs,
  };
}

export function isStationary({ lastFix, lastMovementMs }: SamplingState): boolean {
  return lastFix !== null && lastFix.t - lastMovementMs >= STATIONARY_DELAY_MS;
}

export function getSignalQuality({ lastFix }: SamplingState, nowMs: number): SignalQuality {
  if (lastFix === null) return "waiting";
  return hasAcceptableAccuracy(lastFix) && nowMs - lastFix.t < SIGNAL_TIMEOUT_MS ? "good" : "weak";
}
