import { LINE_OVERLAP_CONDITION } from "@/lib/database/line-repository";
import { STAY_OVERLAP_CONDITION } from "@/lib/database/stay-repository";
import type { Mode, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

interface TripTotals {
  bucketIndex: number;
  mode: Mode;
  distanceM: number;
  movingS: number;
}

/** Sums the visible trips per mode and per bucket in which they start. */
export function sumTripsByBucket(
  database: SqlDatabase,
  buckets: readonly TimeRange[],
): Promise<TripTotals[]> {
  // CROSS JOIN fixes the loop order, so that each bucket is one index range scan.
  return database.queryRows<TripTotals>(
    `SELECT bucket.key AS bucketIndex, mode, total(distanceM) AS distanceM, total(movingS) AS movingS
     FROM json_each(?) AS bucket CROSS JOIN visibleTrips
     WHERE startAt >= bucket.value ->> 'startMs' AND startAt < bucket.value ->> 'endMs'
     GROUP BY bucketIndex, mode`,
    [JSON.stringify(buckets)],
  );
}

/** Counts the distinct places of the visible stays and trip endpoints in `range`. */
export async function countVisitedPlaces(database: SqlDatabase, range: TimeRange): Promise<number> {
  // The unary plus keeps the planner on the time index, and off the stay id indexes.
  const [{ placeCount }] = await database.queryRows<{ placeCount: number }>(
    `SELECT count(placeId) AS placeCount FROM (
       SELECT placeId FROM visibleStays WHERE ${STAY_OVERLAP_CONDITION}
       UNION SELECT originPlaceId FROM visibleTrips
         WHERE startAt >= ?1 AND startAt < ?2 AND +fromStayId IS NULL
       UNION SELECT destinationPlaceId FROM visibleTrips
         WHERE startAt >= ?1 AND startAt < ?2 AND +toStayId IS NULL
     )`,
    [range.startMs, range.endMs],
  );
  return placeCount;
}

/** Returns the time ranges of the lines that overlap `range`. The active line ends at `nowMs`. */
export function listLineRanges(
  database: SqlDatabase,
  range: TimeRange,
  nowMs: number,
): Promise<TimeRange[]> {
  return database.queryRows<TimeRange>(
    `SELECT startedAt AS startMs, coalesce(endedAt, ?3) AS endMs
     FROM lines WHERE ${LINE_OVERLAP_CONDITION} ORDER BY startedAt`,
    [range.startMs, range.endMs, nowMs],
  );
}
