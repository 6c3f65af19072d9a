import {
  buildOverlapCondition,
  decodeHiddenFlag,
  type StoredRow,
  updateRow,
  upsertRow,
} from "@/lib/database/statements";
import type { Stay, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export type StayEdits = Pick<Stay, "note" | "hidden">;
type DetectedStay = Omit<Stay, keyof StayEdits>;

export const STAY_OVERLAP_CONDITION = buildOverlapCondition("stays", "arrivedAt", "leftAt");

/** Inserts or updates the detected columns, and leaves the user's edits as they are. */
export function saveDetectedStay(database: SqlDatabase, stay: DetectedStay): Promise<void> {
  return upsertRow(database, "stays", stay);
}

export function editStay(
  database: SqlDatabase,
  stayId: string,
  edits: Partial<StayEdits>,
): Promise<void> {
  return updateRow(database, "stays", stayId, edits);
}

export async function deleteStay(database: SqlDatabase, stayId: string): Promise<void> {
  await database.runStatement("DELETE FROM stays WHERE id = ?", [stayId]);
}

export async function findOpenStay(database: SqlDatabase, lineId: string): Promise<Stay | null> {
  const rows = await database.queryRows<StoredRow<Stay>>(
    "SELECT * FROM stays WHERE lineId = ? AND leftAt IS NULL",
    [lineId],
  );
  return rows.map(decodeHiddenFlag).at(0) ?? null;
}

export async function findStay(database: SqlDatabase, stayId: string): Promise<Stay | null> {
  const rows = await database.queryRows<StoredRow<Stay>>("SELECT * FROM stays WHERE id = ?", [
    stayId,
  ]);
  return rows.map(decodeHiddenFlag).at(0) ?? null;
}

/** Includes hidden stays. */
export async function listStaysInRange(database: SqlDatabase, range: TimeRange): Promise<Stay[]> {
  const rows = await database.queryRows<StoredRow<Stay>>(
    `SELECT * FROM stays WHERE ${STAY_OVERLAP_CONDITION} ORDER BY arrivedAt`,
    [range.startMs, range.endMs],
  );
  return rows.map(decodeHiddenFlag);
}

/** Returns the newest `limit` visible stays at the place, newest first. */
export async function listPlaceVisits(
  database: SqlDatabase,
  placeId: string,
  limit: number,
): Promise<Stay[]> {
  const rows = await database.queryRows<StoredRow<Stay>>(
    "SELECT * FROM visibleStays WHERE placeId = ? ORDER BY arrivedAt DESC LIMIT ?",
    [placeId, limit],
  );
  return rows.map(decodeHiddenFlag);
}

export interface VisitTotals {
  visitCount: number;
  totalDurationMs: number;
}

export async function sumPlaceVisits(
  database: SqlDatabase,
  placeId: string,
  nowMs: number,
): Promise<VisitTotals> {
  const [totals] = await database.queryRows<VisitTotals>(
    `SELECT count(*) AS visitCount, total(coalesce(leftAt, ?) - arrivedAt) AS totalDurationMs
     FROM visibleStays WHERE placeId = ?`,
    [nowMs, placeId],
  );
  return totals;
}
