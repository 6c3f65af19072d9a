import type { Coordinate } from "@/lib/domain/types";

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;
export const SHORT_UNITS = { km: "m", mi: "ft" } as const;

interface PlanarOffset {
  eastM: number;
  northM: number;
}

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Maps a longitude, or a difference of longitudes, into [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Projects `target` onto the tangent plane at `origin`. Valid across the antimeridian. */
export function computeOffset(origin: Coordinate, target: Coordinate): PlanarOffset {
  return {
    eastM: wrapLongitude(target.lon - origin.lon) * getMetersPerLongitudeDegree(origin.lat),
    northM: (target.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** The inverse of `computeOffset`. */
export function applyOffset(origin: Coordinate, { eastM, northM }: PlanarOffset): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / getMetersPerLongitudeDegree(origin.lat)),
  };
}

/** Returns the coordinate at `fraction` (0 to 1) of the way from `from` to `to`. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
