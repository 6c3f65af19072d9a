import { BackupError, parseBackupValue } from "@/lib/backup/backup-error";
import { batchSchema, MAX_TIME_MS, ROW_SCHEMAS } from "@/lib/backup/backup-format";
import type { TableRow } from "@/lib/database/backup-repository";
import type { FixTuple } from "@/lib/database/fix-pages";
import type { HistoryTable, RecordTable } from "@/lib/database/history-tables";

export type BatchSummary = { rowCount: number } & (
  { table: RecordTable } | { table: "fixes"; lineId: string }
);

/** The table that each foreign key column references. */
const FOREIGN_KEYS = Object.entries<RecordTable>({
  lineId: "lines",
  placeId: "places",
  startPlaceId: "places",
  endPlaceId: "places",
  fromStayId: "stays",
  toStayId: "stays",
});

/** Checked without zod or a call for each value, which are too slow for millions of rows. */
function isFixTuple(row: unknown): row is FixTuple {
  if (!Array.isArray(row)) return false;
  const { 0: t, 1: id, 2: lat, 3: lon, 4: accuracyM, 5: speedMps, 6: altitudeM } = row;
  return (
    typeof t === "number" &&
    Math.abs(t) <= MAX_TIME_MS &&
    Number.isSafeInteger(id) &&
    typeof lat === "number" &&
    lat >= -90 &&
    lat <= 90 &&
    typeof lon === "number" &&
    lon >= -180 &&
    lon <= 180 &&
    (accuracyM === null || Number.isFinite(accuracyM)) &&
    (speedMps === null || Number.isFinite(speedMps)) &&
    (altitudeM === null || Number.isFinite(altitudeM))
  );
}

/** Fixes are ordered by time, then by id. */
function isAscending(fixes: readonly FixTuple[]): boolean {
  for (let index = 1; index < fixes.length; index += 1) {
    const previous = fixes[index - 1];
    const fix = fixes[index];
    if (fix[0] === previous[0] ? fix[1] <= previous[1] : fix[0] < previous[0]) return false;
  }
  return true;
}

/**
 * Returns a function that checks each batch of one file, in order, against every constraint of the
 * database. It throws a `BackupError` for the first violation.
 */
export function createBatchValidator(): (value: unknown) => BatchSummary {
  const rowKeys = new Set<string>();
  const lastFixByLineId = new Map<string, FixTuple | undefined>();
  let activeLineCount = 0;

  function checkForeignKeys(table: HistoryTable, row: Partial<TableRow>): void {
    for (const [column, referencedTable] of FOREIGN_KEYS) {
      if (row[column] && !rowKeys.has(`${referencedTable}/${row[column]}`))
        throw new BackupError("damaged", `${table}.${column} ${row[column]} matches no row`);
    }
  }

  function validateRow(table: RecordTable, value: unknown): void {
    const row = parseBackupValue<TableRow>(ROW_SCHEMAS[table], value);
    checkForeignKeys(table, row);
    const rowKey = `${table}/${row.id}`;
    if (rowKeys.has(rowKey)) throw new BackupError("damaged", `${table}.id ${row.id} is repeated`);
    if ("id" in row) rowKeys.add(rowKey);
    if (table === "lines" && row.state !== "ended") activeLineCount += 1;
    if (activeLineCount > 1) throw new BackupError("damaged", "More than one line is active");
  }

  function validateFixes(lineId: string, rows: unknown[]): void {
    checkForeignKeys("fixes", { lineId });
    if (!rows.every(isFixTuple))
      throw new BackupError("damaged", `Line ${lineId} has a fix with an invalid value`);
    const previousFix = lastFixByLineId.get(lineId);
    const fixes = previousFix ? [previousFix, ...rows] : rows;
    if (!isAscending(fixes))
      throw new BackupError("damaged", `The fixes of line ${lineId} are not in ascending order`);
    lastFixByLineId.set(lineId, fixes.at(-1));
  }

  return (value) => {
    const { rows, ...batch } = parseBackupValue(batchSchema, value);
    if (batch.table === "fixes") validateFixes(batch.lineId, rows);
    else for (const row of rows) validateRow(batch.table, row);
    return { ...batch, rowCount: rows.length };
  };
}
