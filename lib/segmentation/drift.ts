import type { Coordinate, RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { getLastFix, measureStep, reportsMovement } from "@/lib/segmentation/steps";
import { MAX_ACCURACY_M, MIN_SIGNAL_GAP_S, STAY_RADIUS_M } from "@/lib/segmentation/thresholds";
import { SECOND_MS } from "@/lib/time/durations";

/** Reflections and Wi-Fi positioning displace an indoor fix by up to a few buildings. */
const MAX_DRIFT_DISTANCE_M = 300;
const MAX_DRIFT_DURATION_S = 600;
/** Position error alone cannot add up to this much progress. */
const MIN_TRAVELED_M = MAX_ACCURACY_M;
/** A stationary receiver reports a speed now and then, so one or two fixes are not evidence enough. */
const MAX_TRAVELED_PER_FIX_M = 20;
/** A fast walk, with position noise. */
const MAX_GRADUAL_SPEED_MPS = 3;

/** How far a path has led from its origin. */
export interface Displacement {
  origin: Coordinate;
  farthestM: number;
  /** The part of `farthestM` that was gained with evidence of movement. */
  traveledM: number;
}

export function createDisplacement(origin: Coordinate): Displacement {
  return { origin, farthestM: 0, traveledM: 0 };
}

/** Drift reports no speed. Where none is known, it shows as a leap or as a single step after a wait. */
function showsMovement(from: RawFix, to: RawFix): boolean {
  if (to.speedMps !== null) return reportsMovement(to);
  const { distanceM, speedMps } = measureStep(from, to);
  return from.speedMps !== 0 && distanceM < MAX_ACCURACY_M && speedMps <= MAX_GRADUAL_SPEED_MPS;
}

export function extendDisplacement(
  displacement: Displacement,
  from: RawFix,
  to: RawFix,
): Displacement {
  const { origin, farthestM, traveledM } = displacement;
  const gainM = computeDistanceM(origin, to) - farthestM;
  if (gainM <= 0) return displacement;
  const traveledGainM = showsMovement(from, to) ? Math.min(gainM, MAX_TRAVELED_PER_FIX_M) : 0;
  return { origin, farthestM: farthestM + gainM, traveledM: traveledM + traveledGainM };
}

export function exceedsPositionNoise({ farthestM, traveledM }: Displacement): boolean {
  return farthestM > STAY_RADIUS_M || traveledM >= MIN_TRAVELED_M;
}

/** Returns whether drift can explain `fixes`, which lead from a halt at `center` out of its radius. */
export function isPossibleDrift(center: Coordinate, fixes: readonly RawFix[]): boolean {
  if (computeDistanceM(center, getLastFix(fixes)) > MAX_DRIFT_DISTANCE_M) return false;
  let displacement = createDisplacement(fixes[0]);
  let observedS = 0;
  for (let index = 1; index < fixes.length; index += 1) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    displacement = extendDisplacement(displacement, from, to);
    // Silence after a drifted fix does not confirm its position.
    observedS += Math.min((to.t - from.t) / SECOND_MS, MIN_SIGNAL_GAP_S);
  }
  return displacement.traveledM < MIN_TRAVELED_M && observedS <= MAX_DRIFT_DURATION_S;
}
