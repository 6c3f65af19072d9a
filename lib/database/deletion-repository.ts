import type { TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

const START_COLUMNS = { fixes: "t", pauses: "startAt", stays: "arrivedAt", trips: "startAt" };

const UNUSED_PLACE_CONDITION = `name IS NULL AND category = 'other'
  AND NOT EXISTS (SELECT 1 FROM stays WHERE placeId = places.id)`;

/** Moves the rows of one line that start at or after `timeMs` to another line. */
export async function moveLineRows(
  transaction: SqlDatabase,
  sourceLineId: string,
  targetLineId: string,
  timeMs: number,
): Promise<void> {
  for (const [table, startColumn] of Object.entries(START_COLUMNS)) {
    await transaction.runStatement(
      `UPDATE ${table} SET lineId = ? WHERE lineId = ? AND ${startColumn} >= ?`,
      [targetLineId, sourceLineId, timeMs],
    );
  }
  for (const stayColumn of ["fromStayId", "toStayId"]) {
    await transaction.runStatement(
      `UPDATE trips SET ${stayColumn} = NULL
       WHERE lineId IN (?, ?) AND lineId <> (SELECT lineId FROM stays WHERE id = trips.${stayColumn})`,
      [sourceLineId, targetLineId],
    );
  }
}

/** Makes the trip that leaves one stay leave another. */
export async function moveDepartingTrip(
  transaction: SqlDatabase,
  sourceStayId: string,
  targetStayId: string,
): Promise<void> {
  await transaction.runStatement("UPDATE trips SET fromStayId = ? WHERE fromStayId = ?", [
    targetStayId,
    sourceStayId,
  ]);
}

/** Also deletes their fixes, pauses, stays and trips, through the foreign keys. */
export async function deleteLinesStartingIn(
  transaction: SqlDatabase,
  range: TimeRange,
): Promise<void> {
  await transaction.runStatement("DELETE FROM lines WHERE startedAt >= ? AND startedAt < ?", [
    range.startMs,
    range.endMs,
  ]);
}

/** Deletes the unnamed places without a stay at which no trip starts or ends. */
export async function deleteUnreferencedPlaces(transaction: SqlDatabase): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM places WHERE ${UNUSED_PLACE_CONDITION}
       AND NOT EXISTS (SELECT 1 FROM trips WHERE startPlaceId = places.id OR endPlaceId = places.id)`,
  );
}

/** Lists the unnamed places without a stay. */
export async function listUnusedPlaceIds(transaction: SqlDatabase): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(
    `SELECT id FROM places WHERE ${UNUSED_PLACE_CONDITION}`,
  );
  return rows.map((row) => row.id);
}

/** A place's `createdAt` is the arrival of its first visit, so one inside `range` records a deleted visit. */
export async function resetPlaceCreationTimes(
  transaction: SqlDatabase,
  range: TimeRange,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE places
     SET createdAt = coalesce((SELECT min(arrivedAt) FROM stays WHERE placeId = places.id), ?2)
     WHERE createdAt >= ?1 AND createdAt < ?2`,
    [range.startMs, range.endMs],
  );
}
