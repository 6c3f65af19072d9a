import type { SqlDatabase, SqlParameter, SqlValue } from "@/lib/services/sql-database";

/** More than a recording and the open screens use together. */
export const MAX_CACHED_STATEMENT_COUNT = 64;

/** A compiled statement. Each execution runs to completion, so an idle statement holds no lock. */
export interface PreparedStatement {
  /** Returns the number of changed rows. */
  runStatement(parameters: SqlParameter[]): Promise<number>;
  queryRows<Row>(parameters: SqlValue[]): Promise<Row[]>;
  finalizeStatement(): Promise<void>;
}

type StatementCache = Pick<SqlDatabase, "runStatement" | "queryRows">;

/** Reuses the most recently used statements, which saves their compilation and two native calls. */
export function createStatementCache(
  prepareStatement: (sql: string) => Promise<PreparedStatement>,
): StatementCache {
  /** Least recently used first. A statement is absent while it executes. */
  const idleStatements = new Map<string, PreparedStatement>();

  function takeStatement(sql: string): PreparedStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeStatement();
    idleStatements.set(sql, statement);
    if (idleStatements.size <= MAX_CACHED_STATEMENT_COUNT) return;
    const [oldestSql] = idleStatements.keys();
    await takeStatement(oldestSql)?.finalizeStatement();
  }

  async function executeStatement<Result>(
    sql: string,
    execute: (statement: PreparedStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = takeStatement(sql) ?? (await prepareStatement(sql));
    const result = await execute(statement).catch(async (error: unknown) => {
      // Finalizing a failed statement reports its error again.
      await statement.finalizeStatement().catch(() => undefined);
      throw error;
    });
    await releaseStatement(sql, statement);
    return result;
  }

  return {
    runStatement: (sql, parameters = []) =>
      executeStatement(sql, (statement) => statement.runStatement(parameters)),
    queryRows: (sql, parameters = []) =>
      executeStatement(sql, (statement) => statement.queryRows(parameters)),
  };
}
