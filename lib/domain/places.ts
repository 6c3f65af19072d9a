import { generateId } from "@/lib/domain/ids";
import type { Coordinate, Place } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";

export const MIN_PLACE_RADIUS_M = 50;
export const MAX_PLACE_RADIUS_M = 300;
const DEFAULT_PLACE_RADIUS_M = 100;

export function createUnnamedPlace({ lat, lon }: Coordinate, createdAt: number): Place {
  return {
    id: generateId(),
    name: null,
    category: "other",
    lat,
    lon,
    radiusM: DEFAULT_PLACE_RADIUS_M,
    createdAt,
  };
}

/** Returns the nearest of `candidates` whose radius contains `coordinate`, or null. */
export function selectContainingPlace(
  candidates: Iterable<Place>,
  coordinate: Coordinate,
): Place | null {
  let nearestPlace: Place | null = null;
  let nearestDistanceM = Infinity;
  for (const place of candidates) {
    const distanceM = computeDistanceM(place, coordinate);
    if (distanceM <= place.radiusM && distanceM < nearestDistanceM) {
      nearestPlace = place;
      nearestDistanceM = distanceM;
    }
  }
  return nearestPlace;
}
