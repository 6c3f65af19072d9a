import type { SqlDatabase, SqlValue } from "@/lib/services/sql-database";
import type { Database, SqlJsStatic } from "sql.js";

import { assertDiskSpace, type FakeHardware } from "@/dev/fakes/fake-hardware";

export interface MemorySqlDatabase extends SqlDatabase {
  /** Totals since creation. On a phone, each call crosses to native code and runs on another thread. */
  usage: { callCount: number; durationMs: number };
  /** Returns a compacted copy of the database file. It throws during a transaction. */
  exportSnapshot(): Uint8Array;
  /** Returns the database file as it is, free pages included. It resets the connection. */
  exportFile(): Uint8Array;
}

export function createMemorySqlDatabase(
  sqlJs: SqlJsStatic,
  hardware: FakeHardware,
  fileBytes?: Uint8Array,
): MemorySqlDatabase {
  const database = new sqlJs.Database(fileBytes);
  const usage = { callCount: 0, durationMs: 0 };

  async function measureCall<Result>(call: () => Result): Promise<Result> {
    const startMs = performance.now();
    try {
      return call();
    } finally {
      usage.callCount += 1;
      usage.durationMs += performance.now() - startMs;
    }
  }

  function readRows<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    const rows: Row[] = [];
    database.each(
      sql,
      parameters ?? [],
      (row) => rows.push(row as Row),
      () => undefined,
    );
    return rows;
  }

  return {
    usage,
    queryRows: (sql, parameters) => measureCall(() => readRows(sql, parameters)),
    executeScript: (sql) =>
      measureCall(() => {
        database.exec(sql);
      }),
    runStatement: (sql, parameters) =>
      measureCall(() => {
        if (!sql.trimStart().startsWith("DELETE")) assertDiskSpace(hardware);
        return database.run(sql, parameters ?? []).getRowsModified();
      }),
    exportFile: () => database.export(),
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
