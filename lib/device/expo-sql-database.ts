import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlDatabase } from "@/lib/services/sql-database";

const DATABASE_FILE_NAME = "metromio.db";

export function createExpoSqlDatabase(): SqlDatabase {
  let connection: SQLiteDatabase | null = null;

  /** Opens on first use, so that a failure reaches the launch error screen. */
  function getConnection(): SQLiteDatabase {
    // Android closes a shared native handle when any wrapper of it is garbage-collected.
    connection ??= openDatabaseSync(DATABASE_FILE_NAME, { useNewConnection: true });
    return connection;
  }

  return {
    executeScript: async (sql) => getConnection().execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await getConnection().runAsync(sql, parameters)).changes,
    queryRows: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),
  };
}
