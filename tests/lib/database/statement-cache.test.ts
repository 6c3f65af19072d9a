import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from "@/lib/database/statement-cache";

function createCacheFixture() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const runStatement = jest.fn(async () => 1);
  const cache = createStatementCache(async (sql) => {
    preparedSql.push(sql);
    return {
      runStatement,
      queryRows: async () => [],
      finalizeStatement: async () => void finalizedSql.push(sql),
    };
  });
  return { cache, preparedSql, finalizedSql, runStatement };
}

test("prepares a repeated statement once", async () => {
  const { cache, preparedSql } = createCacheFixture();

  await cache.queryRows("SELECT ?", [1]);
  await cache.queryRows("SELECT ?", [2]);

  expect(preparedSql).toEqual(["SELECT ?"]);
});

test("finalizes the least recently used statement when it is full", async () => {
  const { cache, finalizedSql } = createCacheFixture();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1)
    await cache.queryRows(`SELECT ${index}`);

  await cache.queryRows("SELECT 0");
  await cache.queryRows("SELECT 'new'");

  expect(finalizedSql).toEqual(["SELECT 1"]);
});

test("gives concurrent executions separate statements, and keeps one", async () => {
  const { cache, preparedSql, finalizedSql } = createCacheFixture();
  await cache.queryRows("SELECT 1");

  await Promise.all([cache.queryRows("SELECT 1"), cache.queryRows("SELECT 1")]);

  expect(preparedSql).toHaveLength(2);
  expect(finalizedSql).toHaveLength(1);
});

test("finalizes a statement that fails", async () => {
  const { cache, finalizedSql, runStatement } = createCacheFixture();
  runStatement.mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(cache.runStatement("DELETE FROM lines")).rejects.toThrow("disk is full");

  expect(finalizedSql).toEqual(["DELETE FROM lines"]);
});
