import { BackupError, parseBackupValue } from "@/lib/backup/backup-error";
import { batchSchema, MAX_TIME_MS, ROW_SCHEMAS } from "@/lib/backup/backup-format";
import type { TableRow } from "@/lib/database/backup-repository";
import type { FixTuple } from "@/lib/database/fix-pages";
import type { HistoryTable, RecordTable } from "@/lib/database/history-tables";

export type BackupBatch =
  { table: RecordTable; rows: TableRow[] } | { table: "fixes"; lineId: string; rows: FixTuple[] };

/** The table that each foreign key column references. */
const FOREIGN_KEYS = Object.entries<RecordTable>({
  lineId: "lines",
  placeId: "places",
  startPlaceId: "places",
  endPlaceId: "places",
  fromStayId: "stays",
  toStayId: "stays",
});

function isWithinLimit(value: unknown, limit: number): boolean {
  return typeof value === "number" && value >= -limit && value <= limit;
}

function isMeasurement(value: unknown): boolean {
  return value === null || Number.isFinite(value);
}

/** Checked without zod, which is too slow for millions of rows. */
function isFixTuple(row: unknown): row is FixTuple {
  return (
    Array.isArray(row) &&
    isWithinLimit(row[0], MAX_TIME_MS) &&
    Number.isSafeInteger(row[1]) &&
    isWithinLimit(row[2], 90) &&
    isWithinLimit(row[3], 180) &&
    isMeasurement(row[4]) &&
    isMeasurement(row[5]) &&
    isMeasurement(row[6])
  );
}

/** Compares by time, then by id. */
function compareFixKeys(first: FixTuple, second: FixTuple): number {
  return first[0] - second[0] || first[1] - second[1];
}

/**
 * Returns a function that checks each batch of one file, in order, against every constraint of the
 * database. It throws a `BackupError` for the first violation.
 */
export function createBatchValidator(): (value: unknown) => BackupBatch {
  const rowKeys = new Set<string>();
  const lastFixByLineId = new Map<string, FixTuple | undefined>();
  let activeLineCount = 0;

  function checkForeignKeys(table: HistoryTable, row: Partial<TableRow>): void {
    for (const [column, referencedTable] of FOREIGN_KEYS) {
      if (row[column] && !rowKeys.has(`${referencedTable}/${row[column]}`))
        throw new BackupError("damaged", `${table}.${column} ${row[column]} matches no row`);
    }
  }

  function validateRow(table: RecordTable, value: unknown): TableRow {
    const row = parseBackupValue<TableRow>(ROW_SCHEMAS[table], value);
    checkForeignKeys(table, row);
    const rowKey = `${table}/${row.id}`;
    if (rowKeys.has(rowKey)) throw new BackupError("damaged", `${table}.id ${row.id} is repeated`);
    if ("id" in row) rowKeys.add(rowKey);
    if (table === "lines" && row.state !== "ended") activeLineCount += 1;
    if (activeLineCount > 1) throw new BackupError("damaged", "More than one line is active");
    return row;
  }

  function validateFixes(lineId: string, rows: unknown[]): FixTuple[] {
    checkForeignKeys("fixes", { lineId });
    if (!rows.every(isFixTuple))
      throw new BackupError("damaged", `Line ${lineId} has a fix with an invalid value`);
    let previousFix = lastFixByLineId.get(lineId);
    for (const fix of rows) {
      if (previousFix && compareFixKeys(previousFix, fix) >= 0)
        throw new BackupError("damaged", `The fixes of line ${lineId} are not in ascending order`);
      previousFix = fix;
    }
    lastFixByLineId.set(lineId, previousFix);
    return rows;
  }

  return (value) => {
    const batch = parseBackupValue(batchSchema, value);
    return batch.table === "fixes"
      ? { ...batch, rows: validateFixes(batch.lineId, batch.rows) }
      : { ...batch, rows: batch.rows.map((row) => validateRow(batch.table, row)) };
  };
}
