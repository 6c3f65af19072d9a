/** Writes the files that other apps export, for tests and benchmarks. */
import type { Coordinate, RawFix, TimeRange } from "@/lib/domain/types";
import { applyOffset, computeDistanceM, interpolateCoordinate } from "@/lib/geo/distance";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";

import { createRandomSource } from "@/dev/simulation/random";

const HOME = { lat: 45.75, lon: 4.85 };
const WORK = applyOffset(HOME, { eastM: 5200, northM: 3100 });
const ERRAND_PLACE_COUNT = 3000;
const CITY_RADIUS_M = 8000;
const TRIP_MINUTES = 24;
/** Hours after a day's first departure. The last trip leads home. */
const DEPARTURE_HOURS = [0, 4, 5.5, 9, 10, 11, 12, 13];
const SAMPLE_ACTIVITY_TYPES = ["CYCLING", "IN_BUS", "IN_SUBWAY", "IN_PASSENGER_VEHICLE"];

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function formatLatLng({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(7)}°, ${lon.toFixed(7)}°`;
}

function formatSegmentTimes({ startMs, endMs }: TimeRange): object {
  return { startTime: formatTimestamp(startMs), endTime: formatTimestamp(endMs) };
}

export function formatGpxPoint({ t, lat, lon, altitudeM, accuracyM }: RawFix): string {
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${altitudeM}</ele><time>${formatTimestamp(t)}</time><extensions><accuracy>${accuracyM}</accuracy></extensions></trkpt>\n`;
}

/** Each track is a list of segments. */
export function formatGpxDocument(...tracks: RawFix[][][]): string {
  const formatSegment = (fixes: RawFix[]): string =>
    `<trkseg>\n${fixes.map(formatGpxPoint).join("")}</trkseg>`;
  const trackElements = tracks.map(
    (segments) => `<trk>${segments.map(formatSegment).join("")}</trk>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${trackElements.join("")}</gpx>\n`;
}

export function buildAndroidVisit(
  range: TimeRange,
  center: Coordinate,
  semanticType = "UNKNOWN",
  hierarchyLevel = 0,
): object {
  const latLng = formatLatLng(center);
  const topCandidate = {
    placeId: `place ${latLng}`,
    semanticType,
    probability: 0.8,
    placeLocation: { latLng },
  };
  return {
    ...formatSegmentTimes(range),
    visit: { hierarchyLevel, probability: 0.9, topCandidate },
  };
}

export function buildAndroidActivity(
  range: TimeRange,
  from: Coordinate,
  to: Coordinate,
  type: string,
  distanceMeters?: number,
): object {
  return {
    ...formatSegmentTimes(range),
    activity: {
      start: { latLng: formatLatLng(from) },
      end: { latLng: formatLatLng(to) },
      distanceMeters,
      topCandidate: { type, probability: 0 },
    },
  };
}

/** A straight path with a point for each minute, both ends included. */
export function buildAndroidPath(range: TimeRange, from: Coordinate, to: Coordinate): object {
  const minuteCount = (range.endMs - range.startMs) / MINUTE_MS;
  const timelinePath = Array.from({ length: minuteCount + 1 }, (_, minute) => ({
    point: formatLatLng(interpolateCoordinate(from, to, minute / minuteCount)),
    time: formatTimestamp(range.startMs + minute * MINUTE_MS),
  }));
  return { ...formatSegmentTimes(range), timelinePath };
}

/** Yields the segments of one day after another, without end or gap: work, errands and a night at home. */
export function* generateAndroidDays(firstDepartureMs: number): Generator<object[], never> {
  const random = createRandomSource(1);
  const errandPlaces = Array.from({ length: ERRAND_PLACE_COUNT }, () =>
    applyOffset(HOME, {
      eastM: random(-CITY_RADIUS_M, CITY_RADIUS_M),
      northM: random(-CITY_RADIUS_M, CITY_RADIUS_M),
    }),
  );

  function chooseDestination(tripIndex: number): [Coordinate, string] {
    if (tripIndex === DEPARTURE_HOURS.length - 1) return [HOME, "HOME"];
    if (tripIndex === 0 || tripIndex === 2) return [WORK, "WORK"];
    return [errandPlaces[Math.floor(random(0, ERRAND_PLACE_COUNT))], "UNKNOWN"];
  }

  for (let dayMs = firstDepartureMs; ; dayMs += 24 * HOUR_MS) {
    const segments: object[] = [];
    let from: Coordinate = HOME;
    for (const [index, hour] of DEPARTURE_HOURS.entries()) {
      const [to, semanticType] = chooseDestination(index);
      const startMs = dayMs + hour * HOUR_MS;
      const trip = { startMs, endMs: startMs + TRIP_MINUTES * MINUTE_MS };
      const stay = {
        startMs: trip.endMs,
        endMs: dayMs + (DEPARTURE_HOURS[index + 1] ?? 24) * HOUR_MS,
      };
      const type = SAMPLE_ACTIVITY_TYPES[index % SAMPLE_ACTIVITY_TYPES.length];
      segments.push(
        buildAndroidPath(trip, from, to),
        buildAndroidActivity(trip, from, to, type, computeDistanceM(from, to)),
        buildAndroidVisit(stay, to, semanticType),
      );
      from = to;
    }
    yield segments;
  }
}
