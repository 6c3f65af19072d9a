import type { RawFix } from "@/lib/domain/types";
import {
  addSteadinessSample,
  EMPTY_STEADINESS_STATISTICS,
  type SteadinessStatistics,
} from "@/lib/segmentation/steadiness";
import { measureStep } from "@/lib/segmentation/steps";
import {
  MIN_MOVING_SPEED_MPS,
  MIN_SIGNAL_GAP_S,
  SPEED_LIMITS_MPS,
} from "@/lib/segmentation/thresholds";

const BIN_LIMITS_MPS = [...Object.values(SPEED_LIMITS_MPS), Infinity];

/** Statistics of a trip's speed samples. Only `steadiness` reads the samples without movement. */
export interface SpeedProfile {
  movingS: number;
  distanceM: number;
  /** A histogram of distance by speed, with the upper bounds `BIN_LIMITS_MPS`. */
  binDistancesM: readonly number[];
  sampleCount: number;
  gapCount: number;
  gapDistanceM: number;
  lastSpeedMps: number;
  secondLastSpeedMps: number;
  maxSustainedSpeedMps: number;
  steadiness: SteadinessStatistics;
}

export const EMPTY_SPEED_PROFILE: SpeedProfile = {
  movingS: 0,
  distanceM: 0,
  binDistancesM: BIN_LIMITS_MPS.map(() => 0),
  sampleCount: 0,
  gapCount: 0,
  gapDistanceM: 0,
  lastSpeedMps: 0,
  secondLastSpeedMps: 0,
  maxSustainedSpeedMps: 0,
  steadiness: EMPTY_STEADINESS_STATISTICS,
};

export function addSpeedSample(profile: SpeedProfile, from: RawFix, to: RawFix): SpeedProfile {
  const step = measureStep(from, to);
  const { distanceM, durationS, speedMps } = step;
  const steadiness = addSteadinessSample(profile.steadiness, step);
  if (speedMps < MIN_MOVING_SPEED_MPS) return { ...profile, steadiness };

  const isGap = durationS >= MIN_SIGNAL_GAP_S;
  const binDistancesM = profile.binDistancesM.slice();
  binDistancesM[BIN_LIMITS_MPS.findIndex((limitMps) => speedMps < limitMps)] += distanceM;
  // One displaced fix inflates two short samples, so a speed counts once three in a row reach it.
  const sustainedSpeedMps = isGap
    ? speedMps
    : Math.min(speedMps, profile.lastSpeedMps, profile.secondLastSpeedMps);
  return {
    movingS: profile.movingS + durationS,
    distanceM: profile.distanceM + distanceM,
    binDistancesM,
    sampleCount: profile.sampleCount + 1,
    gapCount: profile.gapCount + (isGap ? 1 : 0),
    gapDistanceM: profile.gapDistanceM + (isGap ? distanceM : 0),
    lastSpeedMps: speedMps,
    secondLastSpeedMps: profile.lastSpeedMps,
    maxSustainedSpeedMps: Math.max(profile.maxSustainedSpeedMps, sustainedSpeedMps),
    steadiness,
  };
}

/** Returns whether the distance-weighted speed percentile at `fraction` (0 to 1) is below a limit. */
export function isPercentileBelow(
  profile: SpeedProfile,
  fraction: number,
  limitName: keyof typeof SPEED_LIMITS_MPS,
): boolean {
  const slowerDistanceM = profile.binDistancesM
    .filter((_, index) => BIN_LIMITS_MPS[index] <= SPEED_LIMITS_MPS[limitName])
    .reduce((sum, distanceM) => sum + distanceM, 0);
  return slowerDistanceM >= fraction * profile.distanceM;
}
