import type { Database } from "@/lib/database/database";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Every table but `fixes`, each after the tables that it references. */
export const RECORD_TABLES = [
  "places",
  "lines",
  "pauses",
  "stays",
  "trips",
  "importBatches",
] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

export const HISTORY_TABLES = [...RECORD_TABLES, "fixes"] as const;
export type HistoryTable = (typeof HISTORY_TABLES)[number];

/** With foreign keys on, DELETE visits each of millions of rows, whereas DROP frees whole pages. */
async function recreateFixesTable(transaction: SqlDatabase): Promise<void> {
  const definitions = await transaction.queryRows<{ sql: string }>(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = 'fixes' AND sql IS NOT NULL ORDER BY rowid",
  );
  await transaction.executeScript("DROP TABLE main.fixes");
  for (const { sql } of definitions) await transaction.executeScript(sql);
}

export async function deleteAllRows(transaction: SqlDatabase): Promise<void> {
  await recreateFixesTable(transaction);
  for (const table of [...RECORD_TABLES].reverse())
    await transaction.runStatement(`DELETE FROM ${table}`);
}

/** Empties the write-ahead log, which holds earlier versions of changed pages. */
export function truncateWriteAheadLog(database: Database): Promise<void> {
  return database.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
}

/** Rebuilds the file. `secure_delete` alone leaves stale copies of moved rows in pages that stay in use. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.executeScript("VACUUM");
  await truncateWriteAheadLog(database);
}
