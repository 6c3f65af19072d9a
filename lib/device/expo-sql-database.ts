import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlDatabase } from "@/lib/services/sql-database";

const DATABASE_FILE_NAME = "metromio.db";

function openConnection(): SQLiteDatabase {
  // Android closes a shared native handle when any wrapper of it is garbage-collected.
  const connection = openDatabaseSync(DATABASE_FILE_NAME, { useNewConnection: true });
  // expo-sqlite keeps temporary databases in memory, and Android has no default directory for them.
  connection.execSync(
    `PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '${defaultDatabaseDirectory}'`,
  );
  return connection;
}

export function createExpoSqlDatabase(): SqlDatabase {
  let connection: SQLiteDatabase | null = null;

  /** Opens on first use, so that a failure reaches the launch error screen. */
  function getConnection(): SQLiteDatabase {
    connection ??= openConnection();
    return connection;
  }

  return {
    executeScript: async (sql) => getConnection().execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await getConnection().runAsync(sql, parameters)).changes,
    queryRows: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),
  };
}
