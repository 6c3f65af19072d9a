/** SQL builders shared by the repositories. Table and column names come from code, never from input. */
import type { SqlDatabase, SqlValue } from "@/lib/services/sql-database";

type ColumnValues<Row> = { [Column in keyof Row]: SqlValue | boolean };

/** A row as SQLite returns it, with `hidden` as 0 or 1. */
export type StoredRow<Row extends { hidden: boolean }> = Omit<Row, "hidden"> & { hidden: number };

export function decodeHiddenFlag<Row extends { hidden: number }>(
  row: Row,
): Omit<Row, "hidden"> & { hidden: boolean } {
  return { ...row, hidden: row.hidden === 1 };
}

function encodeValues(row: object): SqlValue[] {
  return Object.values(row).map((value) => (typeof value === "boolean" ? Number(value) : value));
}

/** Inserts `row`, or updates the row with its id. Columns absent from `row` keep their values. */
export async function upsertRow<Row extends ColumnValues<Row> & { id: string }>(
  database: SqlDatabase,
  table: string,
  row: Row,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  await database.runStatement(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => "?").join()})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    encodeValues(row),
  );
}

interface JsonTuples {
  json: string;
  /** The JSON path of an array of arrays in `json`. The default is the root. */
  path?: string;
  /** The column for each position of a tuple. */
  columns: readonly string[];
  /** Further columns, with one value for all rows. */
  constantValues?: Record<string, SqlValue>;
}

/**
 * Inserts many rows in one native call, and returns their number.
 * `json` is bound as bytes, which need no conversion, and each tuple is parsed once instead of per column.
 */
export function insertJsonTuples(
  database: SqlDatabase,
  table: string,
  { json, path = "$", columns, constantValues = {} }: JsonTuples,
): Promise<number> {
  const constantColumns = Object.keys(constantValues);
  const expressions = [
    ...constantColumns.map(() => "?"),
    ...columns.map((_, index) => `tuple ->> '$[${index}]'`),
  ];
  // OFFSET keeps SQLite from flattening the subquery, which would repeat `jsonb` for each column.
  return database.runStatement(
    `INSERT INTO ${table} (${[...constantColumns, ...columns].join()}) SELECT ${expressions.join()}
     FROM (SELECT jsonb(value) AS tuple FROM json_each(CAST(? AS TEXT), ?) LIMIT -1 OFFSET 0)`,
    [...Object.values(constantValues), new TextEncoder().encode(json), path],
  );
}

export async function updateRow<Changes extends ColumnValues<Changes> & object>(
  database: SqlDatabase,
  table: string,
  id: string,
  changes: Changes,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const changedRowCount = await database.runStatement(
    `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`,
    [...encodeValues(changes), id],
  );
  if (changedRowCount === 0) throw new Error(`Table ${table} has no row with id ${id}`);
}

/**
 * Returns a condition for the rows of `table` that overlap the range [?1, ?2). A null end is open.
 * Rows of one table never overlap each other, so the index scan begins at the last row that
 * starts before ?1, and its cost does not depend on the length of the history.
 */
export function buildOverlapCondition(
  table: string,
  startColumn: string,
  endColumn: string,
): string {
  return `${startColumn} >= coalesce((SELECT max(${startColumn}) FROM ${table} WHERE ${startColumn} < ?1), ?1)
    AND ${startColumn} < ?2
    AND (${endColumn} IS NULL OR ${endColumn} > ?1 OR ${startColumn} = ?1)`;
}
