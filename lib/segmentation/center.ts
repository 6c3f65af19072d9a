import type { Coordinate, RawFix } from "@/lib/domain/types";
import { computeDistanceM, interpolateCoordinate } from "@/lib/geo/distance";
import { STAY_RADIUS_M } from "@/lib/segmentation/thresholds";

/** A time-weighted mean position. */
export interface Center extends Coordinate {
  weightMs: number;
}

export function createCenter({ lat, lon }: Coordinate): Center {
  return { lat, lon, weightMs: 0 };
}

/** `durationMs` must be positive. */
export function addToCenter(center: Center, position: Coordinate, durationMs: number): Center {
  const weightMs = center.weightMs + durationMs;
  const { lat, lon } = interpolateCoordinate(center, position, durationMs / weightMs);
  return { lat, lon, weightMs };
}

export function isWithinStayRadius(center: Coordinate, position: Coordinate): boolean {
  return computeDistanceM(center, position) <= STAY_RADIUS_M;
}

/** Weights each fix by the time since the one before. */
export function computeCenter(fixes: readonly RawFix[]): Center {
  let center = createCenter(fixes[0]);
  for (let index = 1; index < fixes.length; index += 1)
    center = addToCenter(center, fixes[index], fixes[index].t - fixes[index - 1].t);
  return center;
}
