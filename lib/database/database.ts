import pLimit from "p-limit";

import { applyMigrations } from "@/lib/database/migrations";
import { CREATE_VIEWS_SQL } from "@/lib/database/views";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** The shared connection behind a serial queue, so that no statement joins another caller's transaction. */
export interface Database extends SqlDatabase {
  /** `work` must use only `transaction`: a call on the queued database would wait for `work` itself. */
  runTransaction<Result>(work: (transaction: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** As `runTransaction`, but foreign keys are neither checked nor cascaded. */
  runUncheckedTransaction(work: (transaction: SqlDatabase) => Promise<void>): Promise<void>;
  /** Runs `work` with no other statement in between, and without a transaction. The same restriction applies. */
  runExclusively<Result>(work: (connection: SqlDatabase) => Promise<Result>): Promise<Result>;
}

/** Holds ten years of stays and trips with their indexes, which reports and the network scan. */
const PAGE_CACHE_KIB = 16 * 1024;

const CONNECTION_PRAGMAS_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -${PAGE_CACHE_KIB};
`;

async function runInTransaction<Result>(
  connection: SqlDatabase,
  work: (transaction: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await work(connection);
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function runInUncheckedTransaction(
  connection: SqlDatabase,
  work: (transaction: SqlDatabase) => Promise<void>,
): Promise<void> {
  await connection.executeScript("PRAGMA foreign_keys = OFF");
  try {
    await runInTransaction(connection, work);
  } finally {
    await connection.executeScript("PRAGMA foreign_keys = ON");
  }
}

/** Configures `connection` and migrates it to the current schema. */
export async function openDatabase(connection: SqlDatabase): Promise<Database> {
  const enqueue = pLimit(1);
  await connection.executeScript(CONNECTION_PRAGMAS_SQL);
  await runInTransaction(connection, applyMigrations);
  await connection.executeScript(CREATE_VIEWS_SQL);
  return {
    executeScript: (sql) => enqueue(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueue(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueue(() => connection.queryRows(sql, parameters)),
    runTransaction: (work) => enqueue(() => runInTransaction(connection, work)),
    runUncheckedTransaction: (work) => enqueue(() => runInUncheckedTransaction(connection, work)),
    runExclusively: (work) => enqueue(() => work(connection)),
  };
}
