import { createStatementCache, type PreparedStatement } from "@/lib/database/statement-cache";
import type { SqlDatabase, SqlValue } from "@/lib/services/sql-database";
import type { Database, SqlJsStatic, Statement } from "sql.js";

import { assertDiskSpace, type FakeHardware } from "@/dev/fakes/fake-hardware";

export interface MemorySqlDatabase extends SqlDatabase {
  /** Totals since creation. On a phone, each call crosses to native code and runs on another thread. */
  usage: { callCount: number; durationMs: number };
  /** Returns a compacted copy of the database file. It throws during a transaction. */
  exportSnapshot(): Uint8Array;
  /** Returns the database file as it is, free pages included. It resets the connection. */
  exportFile(): Uint8Array;
}

/** Reads the column names once, as expo-sqlite does. `getAsObject` would read them for every row. */
function readRows<Row>(statement: Statement, parameters: SqlValue[]): Row[] {
  const valueLists = [];
  statement.bind(parameters);
  while (statement.step()) valueLists.push(statement.get());
  const columns = statement.getColumnNames();
  return valueLists.map(
    (values) => Object.fromEntries(columns.map((column, index) => [column, values[index]])) as Row,
  );
}

export function createMemorySqlDatabase(
  sqlJs: SqlJsStatic,
  hardware: FakeHardware,
  fileBytes?: Uint8Array,
): MemorySqlDatabase {
  const database = new sqlJs.Database(fileBytes);
  const usage = { callCount: 0, durationMs: 0 };
  let statementCache = createStatementCache(prepareStatement);

  async function measureDuration<Result>(call: () => Result): Promise<Result> {
    const startMs = performance.now();
    try {
      return call();
    } finally {
      usage.durationMs += performance.now() - startMs;
    }
  }

  function measureCall<Result>(call: () => Result): Promise<Result> {
    usage.callCount += 1;
    return measureDuration(call);
  }

  async function prepareStatement(sql: string): Promise<PreparedStatement> {
    const statement = await measureDuration(() => database.prepare(sql));
    return {
      queryRows: (parameters) => measureCall(() => readRows(statement, parameters)),
      runStatement: (parameters) =>
        measureCall(() => {
          if (!sql.trimStart().startsWith("DELETE")) assertDiskSpace(hardware);
          statement.run(parameters);
          return database.getRowsModified();
        }),
      finalizeStatement: async () => void statement.free(),
    };
  }

  return {
    usage,
    queryRows: (sql, parameters) => statementCache.queryRows(sql, parameters),
    runStatement: (sql, parameters) => statementCache.runStatement(sql, parameters),
    executeScript: (sql) => measureCall(() => void database.exec(sql)),
    exportFile() {
      // `export` finalizes every statement.
      statementCache = createStatementCache(prepareStatement);
      return database.export();
    },
    exportSnapshot() {
      // `export` would drop this connection's pragmas and temporary views, so a copy is exported.
      const copy = new sqlJs.Database() as Database & { filename: string };
      try {
        database.run("VACUUM INTO ?", [copy.filename]);
        return copy.export();
      } finally {
        copy.close();
      }
    },
  };
}
