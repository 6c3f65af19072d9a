import type { Coordinate, RawFix, TripMetrics } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import type { ActivityRecord, PathPoint } from "@/lib/import/types";
import { guessModeFromAverageSpeed } from "@/lib/segmentation/mode-classification";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

/** Path times are rounded to the minute, which would double a speed measured over one minute. */
const MIN_SPEED_INTERVAL_MS = 4 * MINUTE_MS;

type LocatedActivity = ActivityRecord & { start: Coordinate; end: Coordinate };

interface ActivityTrip {
  metrics: TripMetrics;
  /** Null when the path points are the route. */
  waypointFixes: RawFix[] | null;
}

function listCumulativeDistancesM(route: readonly Coordinate[]): number[] {
  let totalM = 0;
  return route.map((coordinate, index) => {
    if (index > 0) totalM += computeDistanceM(route[index - 1], coordinate);
    return totalM;
  });
}

/** The times lie strictly inside the activity, so that no fix is on the route of a neighboring trip. */
function buildWaypointFixes({ startMs, endMs, start, end, waypoints }: LocatedActivity): RawFix[] {
  const distancesM = listCumulativeDistancesM([start, ...waypoints, end]);
  const routeLengthM = distancesM[distancesM.length - 1] || 1;
  return waypoints.map((waypoint, index) => {
    const timeMs = startMs + Math.round(((endMs - startMs) * distancesM[index + 1]) / routeLengthM);
    const t = Math.min(Math.max(timeMs, startMs + 1), endMs - 1);
    return { t, ...waypoint, accuracyM: null, speedMps: null, altitudeM: null };
  });
}

function computeMaxPathSpeedMps(pathPoints: readonly PathPoint[]): number {
  let maxSpeedMps = 0;
  let intervalStart = pathPoints[0];
  for (const point of pathPoints) {
    const elapsedMs = point.t - intervalStart.t;
    if (elapsedMs < MIN_SPEED_INTERVAL_MS) continue;
    const speedMps = computeDistanceM(intervalStart, point) / (elapsedMs / SECOND_MS);
    maxSpeedMps = Math.max(maxSpeedMps, speedMps);
    intervalStart = point;
  }
  return maxSpeedMps;
}

/**
 * Keeps the activity's own distance and mode, and derives them only where it has none. Its route is
 * the more detailed of `pathPoints` and its waypoints, which get the times of a constant speed.
 */
export function buildActivityTrip(
  activity: LocatedActivity,
  pathPoints: readonly PathPoint[],
): ActivityTrip {
  const { startMs, endMs, start, end, waypoints } = activity;
  const usesWaypoints = waypoints.length > pathPoints.length;
  const route = [start, ...(usesWaypoints ? waypoints : pathPoints), end];
  const distanceM = activity.distanceM ?? listCumulativeDistancesM(route)[route.length - 1];
  const durationS = (endMs - startMs) / SECOND_MS;
  const averageSpeedMps = distanceM / durationS;
  return {
    waypointFixes: usesWaypoints ? buildWaypointFixes(activity) : null,
    metrics: {
      startAt: startMs,
      endAt: endMs,
      startLat: start.lat,
      startLon: start.lon,
      endLat: end.lat,
      endLon: end.lon,
      distanceM,
      movingS: Math.round(durationS),
      maxSpeedMps: Math.max(averageSpeedMps, computeMaxPathSpeedMps(pathPoints)),
      modeGuess: activity.mode ?? guessModeFromAverageSpeed(averageSpeedMps),
      modeHint: null,
    },
  };
}
