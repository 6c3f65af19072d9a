import type { RawFix, TripMetrics } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import { guessMode } from "@/lib/segmentation/mode-classification";
import { SECOND_MS } from "@/lib/time/durations";

const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_STEADY_SPEED_RATIO = 1.05;

interface Step {
  distanceM: number;
  durationS: number;
  speedMps: number;
}

function measureStep(from: RawFix, to: RawFix): Step {
  const distanceM = computeDistanceM(from, to);
  const durationS = (to.t - from.t) / SECOND_MS;
  return { distanceM, durationS, speedMps: durationS > 0 ? distanceM / durationS : 0 };
}

function sumDistances(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.distanceM, 0);
}

function getSpeedPercentile(stepsBySpeed: readonly Step[], fraction: number): number {
  let remainingM = sumDistances(stepsBySpeed) * fraction;
  for (const step of stepsBySpeed) {
    remainingM -= step.distanceM;
    if (remainingM <= 0) return step.speedMps;
  }
  return 0;
}

/** Measures one trip. `fixes` must be in time order and not empty. */
export function computeTripMetrics(fixes: readonly RawFix[]): TripMetrics {
  const firstFix = fixes[0];
  const lastFix = fixes[fixes.length - 1];
  const steps = fixes.slice(1).map((fix, index) => measureStep(fixes[index], fix));
  const movingSteps = steps
    .filter((step) => step.speedMps >= MIN_MOVING_SPEED_MPS)
    .sort((first, second) => first.speedMps - second.speedMps);
  const medianMps = getSpeedPercentile(movingSteps, 0.5);
  const p90Mps = getSpeedPercentile(movingSteps, 0.9);
  return {
    startAt: firstFix.t,
    endAt: lastFix.t,
    startLat: firstFix.lat,
    startLon: firstFix.lon,
    endLat: lastFix.lat,
    endLon: lastFix.lon,
    distanceM: sumDistances(steps),
    movingS: Math.round(movingSteps.reduce((sum, step) => sum + step.durationS, 0)),
    maxSpeedMps: movingSteps.at(-1)?.speedMps ?? 0,
    modeGuess: guessMode({
      medianMps,
      p90Mps,
      isSteady: p90Mps <= medianMps * MAX_STEADY_SPEED_RATIO,
    }),
    modeHint: null,
  };
}
