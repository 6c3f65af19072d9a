import { STAY_OVERLAP_CONDITION } from "@/lib/database/stay-repository";
import type { TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

type WorkStayRow = [placeId: string, arrivedAt: number, leftAt: number | null];

/** Returns the visible stays at work places that overlap `range`, oldest first. */
export async function listWorkStays(
  database: SqlDatabase,
  range: TimeRange,
): Promise<WorkStayRow[]> {
  // One JSON value is decoded several times faster than thousands of rows.
  const [{ staysJson }] = await database.queryRows<{ staysJson: string }>(
    `SELECT json_group_array(json_array(placeId, arrivedAt, leftAt)) AS staysJson
     FROM (
       SELECT placeId, arrivedAt, leftAt FROM visibleStays
       WHERE placeId IN (SELECT id FROM places WHERE category = 'work') AND ${STAY_OVERLAP_CONDITION}
       ORDER BY arrivedAt
     )`,
    [range.startMs, range.endMs],
  );
  return JSON.parse(staysJson);
}
