import { buildOverlapCondition } from "@/lib/database/statements";
import type { Pause, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export async function replacePauses(
  transaction: SqlDatabase,
  lineId: string,
  pauses: readonly Pause[],
): Promise<void> {
  await transaction.runStatement("DELETE FROM pauses WHERE lineId = ?", [lineId]);
  await transaction.runStatement(
    `INSERT INTO pauses (lineId, startAt, endAt)
     SELECT ?, value ->> 'startAt', value ->> 'endAt' FROM json_each(?)`,
    [lineId, JSON.stringify(pauses)],
  );
}

export function listLinePauses(database: SqlDatabase, lineId: string): Promise<Pause[]> {
  return database.queryRows<Pause>("SELECT * FROM pauses WHERE lineId = ? ORDER BY startAt", [
    lineId,
  ]);
}

export function listPausesInRange(database: SqlDatabase, range: TimeRange): Promise<Pause[]> {
  return database.queryRows<Pause>(
    `SELECT * FROM pauses WHERE ${buildOverlapCondition("pauses", "startAt", "endAt")} ORDER BY startAt`,
    [range.startMs, range.endMs],
  );
}
