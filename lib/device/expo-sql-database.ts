import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import { createStatementCache, type PreparedStatement } from "@/lib/database/statement-cache";
import type { SqlDatabase, SqlValue } from "@/lib/services/sql-database";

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

async function prepareStatement(
  connection: SQLiteDatabase,
  sql: string,
): Promise<PreparedStatement> {
  const statement = await connection.prepareAsync(sql);
  return {
    runStatement: async (parameters) => (await statement.executeAsync(parameters)).changes,
    queryRows: async <Row>(parameters: SqlValue[]) =>
      (await statement.executeAsync<Row>(parameters)).getAllAsync(),
    finalizeStatement: () => statement.finalizeAsync(),
  };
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
    ...createStatementCache((sql) => prepareStatement(getConnection(), sql)),
  };
}
