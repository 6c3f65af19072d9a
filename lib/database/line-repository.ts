import { buildOverlapCondition, upsertRow } from "@/lib/database/statements";
import type { Line, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export const LINE_OVERLAP_CONDITION = buildOverlapCondition("lines", "startedAt", "endedAt");

export function saveLine(database: SqlDatabase, line: Line): Promise<void> {
  return upsertRow(database, "lines", line);
}

/** Sets the line's `distanceM` to the sum of its trips and returns it. */
export async function recomputeLineDistance(
  database: SqlDatabase,
  lineId: string,
): Promise<number> {
  const [{ distanceM }] = await database.queryRows<Pick<Line, "distanceM">>(
    `UPDATE lines SET distanceM = (SELECT total(distanceM) FROM trips WHERE lineId = ?1)
     WHERE id = ?1 RETURNING distanceM`,
    [lineId],
  );
  return distanceM;
}

export async function findActiveLine(database: SqlDatabase): Promise<Line | null> {
  const lines = await database.queryRows<Line>("SELECT * FROM lines WHERE state <> 'ended'");
  return lines.at(0) ?? null;
}

export async function findLatestLine(database: SqlDatabase): Promise<Line | null> {
  const lines = await database.queryRows<Line>(
    "SELECT * FROM lines ORDER BY startedAt DESC LIMIT 1",
  );
  return lines.at(0) ?? null;
}

export function listLinesInRange(database: SqlDatabase, range: TimeRange): Promise<Line[]> {
  return database.queryRows<Line>(
    `SELECT * FROM lines WHERE ${LINE_OVERLAP_CONDITION} ORDER BY startedAt`,
    [range.startMs, range.endMs],
  );
}
