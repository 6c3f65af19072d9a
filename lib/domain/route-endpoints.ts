import type { Coordinate, RawFix } from "@/lib/domain/types";

interface RouteBounds {
  startAt: number;
  endAt: number;
  start: Coordinate | null;
  end: Coordinate | null;
}

function listMissingEndpoint(
  coordinate: Coordinate | null,
  t: number,
  nearestFix: RawFix | undefined,
): RawFix[] {
  if (coordinate === null || nearestFix?.t === t) return [];
  const { lat, lon } = coordinate;
  return [{ t, lat, lon, accuracyM: null, speedMps: null, altitudeM: null }];
}

/**
 * Adds a point at each known end of a stay or trip that has no fix there. An end can fall inside a
 * signal gap, and an imported row can have no fixes at all.
 */
export function addMissingEndpoints(fixes: readonly RawFix[], bounds: RouteBounds): RawFix[] {
  return listMissingEndpoint(bounds.start, bounds.startAt, fixes.at(0)).concat(
    fixes,
    listMissingEndpoint(bounds.end, bounds.endAt, fixes.at(-1)),
  );
}
