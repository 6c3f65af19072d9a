import { addMissingEndpoints } from "@/lib/domain/route-endpoints";
import type { Coordinate, RawFix, TripMetrics } from "@/lib/domain/types";
import { getLastFix } from "@/lib/segmentation/steps";
import { computeTripMetrics } from "@/lib/segmentation/trip-metrics";

const DISTANCE_TOLERANCE_M = 1;

interface PartBounds {
  startAt: number;
  endAt: number;
  start: Coordinate;
  end: Coordinate;
}

function prorateTrip(trip: TripMetrics, { startAt, endAt, start, end }: PartBounds): TripMetrics {
  const share = (endAt - startAt) / (trip.endAt - trip.startAt);
  return {
    ...trip,
    startAt,
    endAt,
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    distanceM: trip.distanceM * share,
    movingS: Math.round(trip.movingS * share),
  };
}

/**
 * Returns the metrics of the parts of `trip` before and from `timeMs`. A part is measured from its
 * fixes where possible, and otherwise prorated by time. It keeps the trip's mode, and takes no
 * coordinate from the other part, not even by interpolation.
 */
export function splitTripMetrics(
  trip: TripMetrics,
  fixes: readonly RawFix[],
  timeMs: number,
): [earlier: TripMetrics, later: TripMetrics] {
  const { startAt, endAt, modeGuess, modeHint } = trip;
  const start = { lat: trip.startLat, lon: trip.startLon };
  const end = { lat: trip.endLat, lon: trip.endLon };
  const route = addMissingEndpoints(fixes, { startAt, endAt, start, end });
  const earlierFixes = route.filter((fix) => fix.t < timeMs);
  const laterFixes = route.filter((fix) => fix.t >= timeMs);
  // An imported trip can have a stated distance that its few fixes do not add up to.
  const isMeasured =
    Math.abs(computeTripMetrics(route).distanceM - trip.distanceM) <= DISTANCE_TOLERANCE_M;

  function measurePart(partFixes: readonly RawFix[], bounds: PartBounds): TripMetrics {
    return isMeasured && partFixes.length > 1
      ? { ...computeTripMetrics(partFixes), modeGuess, modeHint }
      : prorateTrip(trip, bounds);
  }

  return [
    measurePart(earlierFixes, { startAt, endAt: timeMs, start, end: getLastFix(earlierFixes) }),
    measurePart(laterFixes, { startAt: timeMs, endAt, start: laterFixes[0], end }),
  ];
}
