import type { Step } from "@/lib/segmentation/steps";
import { SPEED_LIMITS_MPS } from "@/lib/segmentation/thresholds";

/** Streets and ramps give a drive more variation than this, even with cruise control. */
const MAX_CONSTANT_SPEED_VARIATION = 0.03;
/** 90 km/h, which no street between two traffic lights allows. */
const MIN_LINE_SPEED_MPS = 25;
/** One toll booth or traffic jam divides a drive into two fast runs. */
const MIN_FAST_RUN_COUNT = 3;
const MAX_STATION_SPACING_M = 25_000;

/** Describes the part of a trip that is not on foot. A run lasts from one standstill to the next. */
export interface SteadinessStatistics {
  distanceM: number;
  /** Sums over the samples, each weighted by its distance. */
  speedSum: number;
  squaredSpeedSum: number;
  runCount: number;
  /** Runs that reached `MIN_LINE_SPEED_MPS`. */
  fastRunCount: number;
  runPeakSpeedMps: number;
}

export const EMPTY_STEADINESS_STATISTICS: SteadinessStatistics = {
  distanceM: 0,
  speedSum: 0,
  squaredSpeedSum: 0,
  runCount: 0,
  fastRunCount: 0,
  runPeakSpeedMps: 0,
};

export function addSteadinessSample(
  steadiness: SteadinessStatistics,
  { distanceM, speedMps }: Step,
): SteadinessStatistics {
  if (speedMps < SPEED_LIMITS_MPS.walk) return { ...steadiness, runPeakSpeedMps: 0 };
  if (speedMps < SPEED_LIMITS_MPS.bike) return steadiness;
  const startsRun = steadiness.runPeakSpeedMps === 0;
  const reachesLineSpeed =
    steadiness.runPeakSpeedMps < MIN_LINE_SPEED_MPS && speedMps >= MIN_LINE_SPEED_MPS;
  return {
    distanceM: steadiness.distanceM + distanceM,
    speedSum: steadiness.speedSum + distanceM * speedMps,
    squaredSpeedSum: steadiness.squaredSpeedSum + distanceM * speedMps ** 2,
    runCount: steadiness.runCount + (startsRun ? 1 : 0),
    fastRunCount: steadiness.fastRunCount + (reachesLineSpeed ? 1 : 0),
    runPeakSpeedMps: Math.max(steadiness.runPeakSpeedMps, speedMps),
  };
}

function holdsOneSpeed({ distanceM, speedSum, squaredSpeedSum }: SteadinessStatistics): boolean {
  const meanMps = speedSum / distanceM;
  const variance = squaredSpeedSum / distanceM - meanMps ** 2;
  return variance <= (MAX_CONSTANT_SPEED_VARIATION * meanMps) ** 2;
}

/** A car's standstills are in streets, whereas a train is back at line speed after each station. */
function regainsLineSpeed({ distanceM, runCount, fastRunCount }: SteadinessStatistics): boolean {
  return (
    fastRunCount >= Math.max(MIN_FAST_RUN_COUNT, runCount / 2) &&
    distanceM / fastRunCount <= MAX_STATION_SPACING_M
  );
}

/** A ride is steady if it holds one speed, or leaves its line speed only to stop at stations. */
export function isSteady(steadiness: SteadinessStatistics): boolean {
  return holdsOneSpeed(steadiness) || regainsLineSpeed(steadiness);
}
