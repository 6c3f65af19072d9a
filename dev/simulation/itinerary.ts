import type { Coordinate, Mode, RawFix } from "@/lib/domain/types";
import { applyOffset, computeDistanceM, interpolateCoordinate } from "@/lib/geo/distance";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

import { createRandomSource, type RandomSource } from "@/dev/simulation/random";

const CRUISE_SPEEDS_MPS: Record<Mode, number> = {
  walk: 1.4,
  run: 3.1,
  bike: 5.2,
  vehicle: 13,
  train: 37,
  plane: 220,
};
const SPEED_VARIATIONS: Record<Mode, number> = {
  walk: 0.1,
  run: 0.1,
  bike: 0.2,
  vehicle: 0.35,
  train: 0.01,
  plane: 0.02,
};
const POSITION_NOISE_M = 2;
const ROUTE_BEND_COUNT = 7;
const BEND_OFFSET_PER_DISTANCE = 0.05;

export type Leg = { stayMinutes: number } | { mode: Mode; to: Coordinate; isStraight?: boolean };

export interface Itinerary {
  origin: Coordinate;
  legs: Leg[];
}

interface GenerationOptions {
  startMs: number;
  seed?: number;
  movingIntervalS?: number;
  stationaryIntervalS?: number;
}

function listWaypoints(from: Coordinate, to: Coordinate, random: RandomSource): Coordinate[] {
  const maxOffsetM = computeDistanceM(from, to) * BEND_OFFSET_PER_DISTANCE;
  const bends = Array.from({ length: ROUTE_BEND_COUNT }, (_, index) =>
    applyOffset(interpolateCoordinate(from, to, (index + 1) / (ROUTE_BEND_COUNT + 1)), {
      eastM: random(-maxOffsetM, maxOffsetM),
      northM: random(-maxOffsetM, maxOffsetM),
    }),
  );
  return [...bends, to];
}

/** Returns the fixes of a phone that follows `itinerary`. The first is at the origin, at `startMs`. */
export function generateFixes(itinerary: Itinerary, options: GenerationOptions): RawFix[] {
  const { startMs, seed = 1, movingIntervalS = 5, stationaryIntervalS = 5 } = options;
  const random = createRandomSource(seed);
  const fixes: RawFix[] = [];
  let position = itinerary.origin;
  let timeMs = startMs;

  function addFix(elapsedS: number, speedMps: number): void {
    timeMs += Math.round(elapsedS * SECOND_MS);
    const noise = {
      eastM: random(-POSITION_NOISE_M, POSITION_NOISE_M),
      northM: random(-POSITION_NOISE_M, POSITION_NOISE_M),
    };
    fixes.push({
      t: timeMs,
      ...applyOffset(position, noise),
      accuracyM: Math.round(random(4, 10)),
      speedMps,
      altitudeM: 30,
    });
  }

  function remainInPlace(minutes: number): void {
    const endMs = timeMs + minutes * MINUTE_MS;
    while (timeMs < endMs)
      addFix(Math.min(stationaryIntervalS, Math.ceil((endMs - timeMs) / SECOND_MS)), 0);
  }

  function travelStraight(to: Coordinate, mode: Mode): void {
    const from = position;
    const speedMps = CRUISE_SPEEDS_MPS[mode] * (1 + random(-1, 1) * SPEED_VARIATIONS[mode]);
    const durationS = computeDistanceM(from, to) / speedMps;
    const stepCount = Math.max(1, Math.floor(durationS / movingIntervalS));
    for (let step = 1; step <= stepCount; step += 1) {
      position = interpolateCoordinate(from, to, step / stepCount);
      addFix(durationS / stepCount, speedMps);
    }
  }

  addFix(0, 0);
  for (const leg of itinerary.legs) {
    if ("stayMinutes" in leg) {
      remainInPlace(leg.stayMinutes);
    } else {
      const waypoints = leg.isStraight ? [leg.to] : listWaypoints(position, leg.to, random);
      for (const waypoint of waypoints) travelStraight(waypoint, leg.mode);
    }
  }
  return fixes;
}
