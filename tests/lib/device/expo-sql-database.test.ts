import { openDatabaseSync } from "expo-sqlite";

import { createExpoSqlDatabase } from "@/lib/device/expo-sql-database";

const mockStatement = {
  executeAsync: jest.fn(async () => ({ changes: 3, getAllAsync: async () => [{ id: "a" }] })),
};
const mockConnection = {
  execSync: jest.fn(),
  execAsync: jest.fn(),
  prepareAsync: jest.fn(async () => mockStatement),
};
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/files/SQLite",
  openDatabaseSync: jest.fn(() => mockConnection),
}));

test("opens one private connection for every statement", async () => {
  const database = createExpoSqlDatabase();

  await database.executeScript("BEGIN");
  await database.queryRows("SELECT 1");

  expect(openDatabaseSync.mock.calls).toEqual([["metromio.db", { useNewConnection: true }]]);
});

test("binds the parameters and returns the changed row count", async () => {
  const changedRowCount = await createExpoSqlDatabase().runStatement(
    "DELETE FROM lines WHERE id = ?",
    ["a"],
  );

  expect(mockConnection.prepareAsync).toHaveBeenCalledWith("DELETE FROM lines WHERE id = ?");
  expect(mockStatement.executeAsync).toHaveBeenCalledWith(["a"]);
  expect(changedRowCount).toBe(3);
});

test("returns the rows of a query", async () => {
  expect(await createExpoSqlDatabase().queryRows("SELECT id FROM lines")).toEqual([{ id: "a" }]);
});

test("keeps temporary databases on disk, beside the database", async () => {
  await createExpoSqlDatabase().queryRows("SELECT 1");

  expect(mockConnection.execSync).toHaveBeenCalledWith(
    "PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '/files/SQLite'",
  );
});
