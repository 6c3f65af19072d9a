/** Converts the values of a parsed file. Each function returns null for a missing or invalid value. */
import type { Coordinate, RawFix, TimeRange } from "@/lib/domain/types";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

/** Any parsed JSON or XML value. Optional chaining is safe on all of them, primitives included. */
export type ParsedNode = { readonly [key: string]: ParsedNode } | null | undefined;

/** Earlier times are placeholders of a receiver without a clock: 1901, 1970, 1980 or 1989. */
const MIN_TIME_MS = Date.UTC(1990, 0, 2);
const MAX_TIME_MS = Date.UTC(2100, 0);
const DATE_TIME_PATTERN =
  /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-4]):([0-5]\d)(?::([0-5]\d|60)(\.\d+)?)? ?(?:Z|UTC|([+-])([01]\d):?([0-5]\d)?)?$/i;
/** The one form that `Date.parse` reads alike on every engine, on days that every month has. */
const CANONICAL_DATE_TIME_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?!00|29)[0-2]\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const LAT_LNG_PATTERN = /^(?:geo:)?([^°,]+)°? ?,([^°,;]+)°?(?:[,;]|$)/;
export const E7_PER_DEGREE = 1e7;
const MAX_E7 = 180 * E7_PER_DEGREE;

export function listNodes(value: unknown): ParsedNode[] {
  return Array.isArray(value) ? value : [];
}

export function parseText(value: unknown): string | null {
  return (typeof value === "string" && value.trim()) || null;
}

export function parseNumber(value: unknown): number | null {
  if (typeof value !== "number" && (typeof value !== "string" || value.trim() === "")) return null;
  const number = +value;
  return Number.isFinite(number) ? number : null;
}

/** For distances and speeds, where devices write a negative value for "unknown". */
export function parseMagnitude(value: unknown): number | null {
  const number = parseNumber(value);
  return number !== null && number >= 0 ? number : null;
}

/** `Date.parse` would read a time without a zone as local time, and differs between engines. */
function parseDateTime(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, year, month, day, hour, minute, second, fraction, sign, zoneHour, zoneMinute] = match;
  const dayStartMs = Date.UTC(+year, +month - 1, +day);
  if (dayStartMs >= Date.UTC(+year, +month)) return null;
  const zoneMinutes = +(zoneHour ?? 0) * 60 + +(zoneMinute ?? 0);
  const minutes = +hour * 60 + +minute + (sign === "-" ? zoneMinutes : -zoneMinutes);
  const seconds = +(second ?? 0) + +(fraction ?? 0);
  return dayStartMs + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS);
}

function parseEpochTime(value: unknown): number | null {
  const number = parseNumber(value);
  if (number === null) return null;
  const isInSeconds = number < 2 ** 32;
  return Math.round(isInSeconds ? number * SECOND_MS : number);
}

/** Reads an ISO 8601 time, which is UTC without a zone, or epoch seconds or milliseconds. */
export function parseTime(value: unknown): number | null {
  const isCanonical = typeof value === "string" && CANONICAL_DATE_TIME_PATTERN.test(value);
  const timeMs = isCanonical
    ? Date.parse(value)
    : (parseDateTime(parseText(value) ?? "") ?? parseEpochTime(value));
  return timeMs !== null && timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : null;
}

export function parseTimeRange(start: unknown, end: unknown): TimeRange | null {
  const startMs = parseTime(start);
  const endMs = parseTime(end);
  return startMs !== null && endMs !== null && startMs < endMs ? { startMs, endMs } : null;
}

/** 0,0 is invalid: receivers write it when they have no position. */
export function parseCoordinate(latitude: unknown, longitude: unknown): Coordinate | null {
  const lat = parseNumber(latitude);
  const lon = parseNumber(longitude);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function parseE7Degrees(value: unknown): number | null {
  const e7 = parseNumber(value);
  if (e7 === null) return null;
  // Some exports write negative values as unsigned 32-bit integers.
  return (e7 > MAX_E7 ? e7 - 2 ** 32 : e7) / E7_PER_DEGREE;
}

export function parseE7Coordinate(latitudeE7: unknown, longitudeE7: unknown): Coordinate | null {
  return parseCoordinate(parseE7Degrees(latitudeE7), parseE7Degrees(longitudeE7));
}

/** Reads `"12.3°, -45.6°"` or `"geo:12.3,-45.6"`, alone or under a `latLng` key. */
export function parseLatLng(node: ParsedNode): Coordinate | null {
  const match = LAT_LNG_PATTERN.exec(parseText(node) ?? parseText(node?.latLng) ?? "");
  return match && parseCoordinate(match[1], match[2]);
}

interface FixMeasurements {
  accuracy?: unknown;
  speed?: unknown;
  altitude?: unknown;
}

export function buildFix(
  t: number | null,
  coordinate: Coordinate | null,
  measurements?: FixMeasurements,
): RawFix | null {
  if (t === null || coordinate === null) return null;
  const { lat, lon } = coordinate;
  if (!measurements) return { t, lat, lon, accuracyM: null, speedMps: null, altitudeM: null };
  return {
    t,
    lat,
    lon,
    // In a file, an accuracy of 0 means "unknown".
    accuracyM: parseMagnitude(measurements.accuracy) || null,
    speedMps: parseMagnitude(measurements.speed),
    altitudeM: parseNumber(measurements.altitude),
  };
}
