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

/**
 * Deletes every row and runs `insertRows`, whose references must be valid, in one transaction.
 * With foreign keys on, SQLite would visit each of millions of fixes instead of freeing whole pages.
 */
export function replaceAllRows(
  database: Database,
  insertRows?: (transaction: SqlDatabase) => Promise<void>,
): Promise<void> {
  return database.runUncheckedTransaction(async (transaction) => {
    for (const table of HISTORY_TABLES) await transaction.runStatement(`DELETE FROM ${table}`);
    await insertRows?.(transaction);
  });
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
