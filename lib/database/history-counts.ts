import { LINE_OVERLAP_CONDITION } from "@/lib/database/line-repository";
import { STAY_OVERLAP_CONDITION } from "@/lib/database/stay-repository";
import { TRIP_OVERLAP_CONDITION } from "@/lib/database/trip-repository";
import type { TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Row counts by table name. */
export type HistoryCounts = Record<"lines" | "stays" | "trips" | "places", number>;
type RangeCounts = Omit<HistoryCounts, "places">;
type ExportCounts = Pick<HistoryCounts, "stays" | "trips">;

export interface HistoryOverview {
  counts: HistoryCounts;
  /** The start of the first line, or null without lines. */
  firstStartMs: number | null;
  sizeBytes: number;
}

export async function loadHistoryOverview(database: SqlDatabase): Promise<HistoryOverview> {
  const [{ firstStartMs, sizeBytes, ...counts }] = await database.queryRows<
    HistoryCounts & Omit<HistoryOverview, "counts">
  >(
    `SELECT
       (SELECT count(*) FROM lines) AS lines,
       (SELECT count(*) FROM stays) AS stays,
       (SELECT count(*) FROM trips) AS trips,
       (SELECT count(*) FROM places) AS places,
       (SELECT min(startedAt) FROM lines) AS firstStartMs,
       (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS sizeBytes`,
  );
  return { counts, firstStartMs, sizeBytes };
}

/** Counts the rows that overlap `range`, hidden ones included. */
export async function countRowsInRange(
  database: SqlDatabase,
  range: TimeRange,
): Promise<RangeCounts> {
  const [counts] = await database.queryRows<RangeCounts>(
    `SELECT
       (SELECT count(*) FROM lines WHERE ${LINE_OVERLAP_CONDITION}) AS lines,
       (SELECT count(*) FROM stays WHERE ${STAY_OVERLAP_CONDITION}) AS stays,
       (SELECT count(*) FROM trips WHERE ${TRIP_OVERLAP_CONDITION}) AS trips`,
    [range.startMs, range.endMs],
  );
  return counts;
}

/** Counts the visible stays that overlap `range` and the visible trips that start in it. */
export async function countExportItems(
  database: SqlDatabase,
  range: TimeRange,
): Promise<ExportCounts> {
  const [counts] = await database.queryRows<ExportCounts>(
    `SELECT
       (SELECT count(*) FROM visibleStays WHERE ${STAY_OVERLAP_CONDITION}) AS stays,
       (SELECT count(*) FROM visibleTrips WHERE startAt >= ?1 AND startAt < ?2) AS trips`,
    [range.startMs, range.endMs],
  );
  return counts;
}
