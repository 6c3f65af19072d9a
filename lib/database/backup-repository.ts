import type { Database } from "@/lib/database/database";
import { FIX_TUPLE_COLUMNS } from "@/lib/database/fix-pages";
import { HISTORY_TABLES, RECORD_TABLES, type RecordTable } from "@/lib/database/history-tables";
import { insertJsonTuples } from "@/lib/database/statements";
import { generateId } from "@/lib/domain/ids";
import type { SqlDatabase, SqlValue } from "@/lib/services/sql-database";

const PAGE_ROW_COUNT = 200;

export type TableRow = Record<string, SqlValue>;

interface FixExtent {
  lineId: string;
  firstMs: number;
  lastMs: number;
}

/** The history at one instant, which stays readable while a recording writes. */
export interface HistorySnapshot {
  rowCount: number;
  /** A recording only appends fixes, so their time bounds stand in for a copy of them. */
  fixExtents: FixExtent[];
  readRowPages(table: RecordTable): AsyncIterable<TableRow[]>;
  releaseTables(): Promise<void>;
}

const ROW_COUNT_SQL = `SELECT ${HISTORY_TABLES.map((table) => `(SELECT count(*) FROM ${table})`).join(" + ")} AS rowCount`;

const FIX_EXTENTS_SQL = `
  SELECT
    id AS lineId,
    (SELECT min(t) FROM fixes WHERE lineId = lines.id) AS firstMs,
    (SELECT max(t) FROM fixes WHERE lineId = lines.id) AS lastMs
  FROM lines WHERE firstMs IS NOT NULL ORDER BY id`;

/** Copies every table but `fixes` to a temporary table. The caller must call `releaseTables`. */
export function createHistorySnapshot(database: Database): Promise<HistorySnapshot> {
  const snapshotId = generateId();
  const getCopyName = (table: RecordTable): string => `temp.${table}_${snapshotId}`;

  async function* readRowPages(table: RecordTable): AsyncGenerator<TableRow[], void> {
    // CREATE TABLE AS numbers its rows consecutively from 1.
    for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
      const rows = await database.queryRows<TableRow>(
        `SELECT * FROM ${getCopyName(table)} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`,
        [offset],
      );
      if (rows.length === 0) return;
      yield rows;
    }
  }

  async function releaseTables(): Promise<void> {
    for (const table of RECORD_TABLES)
      await database.executeScript(`DROP TABLE ${getCopyName(table)}`);
  }

  return database.runTransaction(async (transaction) => {
    for (const table of RECORD_TABLES)
      await transaction.executeScript(
        `CREATE TABLE ${getCopyName(table)} AS SELECT * FROM ${table}`,
      );
    const [{ rowCount }] = await transaction.queryRows<{ rowCount: number }>(ROW_COUNT_SQL);
    const fixExtents = await transaction.queryRows<FixExtent>(FIX_EXTENTS_SQL);
    return { rowCount, fixExtents, readRowPages, releaseTables };
  });
}

/** Inserts `rows` in one call, and returns their number. `columns` must come from code, never from a file. */
export function insertTableRows(
  transaction: SqlDatabase,
  table: RecordTable,
  columns: readonly string[],
  rows: readonly TableRow[],
): Promise<number> {
  const tuples = rows.map((row) => columns.map((column) => row[column]));
  return insertJsonTuples(transaction, table, { json: JSON.stringify(tuples), columns });
}

/** Inserts the fix tuples under the `rows` key of `batchJson`, with their ids, and returns their number. */
export function insertFixBatch(
  transaction: SqlDatabase,
  lineId: string,
  batchJson: string,
): Promise<number> {
  return insertJsonTuples(transaction, "fixes", {
    json: batchJson,
    path: "$.rows",
    columns: FIX_TUPLE_COLUMNS,
    constantValues: { lineId },
  });
}
