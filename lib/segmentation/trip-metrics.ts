import type { RawFix, TripMetrics } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import {
  createDisplacement,
  type Displacement,
  exceedsPositionNoise,
  extendDisplacement,
} from "@/lib/segmentation/drift";
import { findModeHint, guessMode } from "@/lib/segmentation/mode-classification";
import {
  addSpeedSample,
  EMPTY_SPEED_PROFILE,
  type SpeedProfile,
} from "@/lib/segmentation/speed-profile";
import { SECOND_MS } from "@/lib/time/durations";

/** Over a shorter time, position noise outweighs the distance walked. */
const MIN_SPEED_SAMPLE_MS = 4 * SECOND_MS;

/** Running totals of a trip. Their size does not depend on the number of fixes. */
export interface TripTotals {
  firstFix: RawFix;
  lastFix: RawFix;
  distanceM: number;
  /** Tracked only until it exceeds position noise. */
  displacement: Displacement;
  /** Covers the trip up to `lastSampledFix`. */
  speedProfile: SpeedProfile;
  lastSampledFix: RawFix;
}

export function createTripTotals(firstFix: RawFix): TripTotals {
  return {
    firstFix,
    lastFix: firstFix,
    distanceM: 0,
    displacement: createDisplacement(firstFix),
    speedProfile: EMPTY_SPEED_PROFILE,
    lastSampledFix: firstFix,
  };
}

export function addTripFix(totals: TripTotals, fix: RawFix): TripTotals {
  const { lastFix, displacement, speedProfile, lastSampledFix } = totals;
  const isSampleDue = fix.t - lastSampledFix.t >= MIN_SPEED_SAMPLE_MS;
  return {
    firstFix: totals.firstFix,
    lastFix: fix,
    distanceM: totals.distanceM + computeDistanceM(lastFix, fix),
    displacement: exceedsPositionNoise(displacement)
      ? displacement
      : extendDisplacement(displacement, lastFix, fix),
    speedProfile: isSampleDue ? addSpeedSample(speedProfile, lastSampledFix, fix) : speedProfile,
    lastSampledFix: isSampleDue ? fix : lastSampledFix,
  };
}

export function summarizeTrip(totals: TripTotals): TripMetrics {
  const { firstFix, lastFix, distanceM } = totals;
  const speedProfile = addSpeedSample(totals.speedProfile, totals.lastSampledFix, lastFix);
  const modeGuess = guessMode(speedProfile);
  const movingS = Math.round(speedProfile.movingS);
  const averageSpeedMps = movingS > 0 ? speedProfile.distanceM / movingS : 0;
  return {
    startAt: firstFix.t,
    endAt: lastFix.t,
    startLat: firstFix.lat,
    startLon: firstFix.lon,
    endLat: lastFix.lat,
    endLon: lastFix.lon,
    distanceM,
    movingS,
    // A trip of one or two samples has no sustained speed.
    maxSpeedMps: Math.max(speedProfile.maxSustainedSpeedMps, averageSpeedMps),
    modeGuess,
    modeHint: findModeHint(speedProfile, modeGuess),
  };
}

/** Measures one trip. `fixes` must be in time order and not empty. */
export function computeTripMetrics(fixes: readonly RawFix[]): TripMetrics {
  return summarizeTrip(fixes.reduce(addTripFix, createTripTotals(fixes[0])));
}
