import type { Coordinate, RawFix } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { getLastFix, measureStep, reportsMovement, type Step } from "@/lib/segmentation/steps";
import { MAX_ACCURACY_M, MIN_SIGNAL_GAP_S, STAY_RADIUS_M } from "@/lib/segmentation/thresholds";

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

/** Drift reports no speed, and moves the position abruptly. */
function showsMovement(step: Step, fix: RawFix): boolean {
  if (fix.speedMps !== null) return reportsMovement(fix);
  return step.distanceM < MAX_ACCURACY_M && step.speedMps <= MAX_GRADUAL_SPEED_MPS;
}

/** `step` is the step that ends at `fix`. */
export function extendDisplacement(
  displacement: Displacement,
  step: Step,
  fix: RawFix,
): Displacement {
  const { origin, farthestM, traveledM } = displacement;
  const gainM = computeDistanceM(origin, fix) - farthestM;
  if (gainM <= 0) return displacement;
  return {
    origin,
    farthestM: farthestM + gainM,
    traveledM: traveledM + (showsMovement(step, fix) ? Math.min(gainM, MAX_TRAVELED_PER_FIX_M) : 0),
  };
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
    const step = measureStep(fixes[index - 1], fixes[index]);
    displacement = extendDisplacement(displacement, step, fixes[index]);
    // Silence after a drifted fix does not confirm its position.
    observedS += Math.min(step.durationS, MIN_SIGNAL_GAP_S);
  }
  return displacement.traveledM < MIN_TRAVELED_M && observedS <= MAX_DRIFT_DURATION_S;
}
