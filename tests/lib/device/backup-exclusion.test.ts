import { Platform } from "react-native";

import { excludeDatabaseFromBackups } from "@/lib/device/backup-exclusion";

const mockSystemModule = { excludeFromBackup: jest.fn() };
jest.mock("@/modules/metromio-system", () => ({ requireSystemModule: () => mockSystemModule }));
jest.mock("expo-sqlite", () => ({ defaultDatabaseDirectory: "/Documents/SQLite" }));

test("excludes the database directory on iOS only", async () => {
  await excludeDatabaseFromBackups();

  expect(mockSystemModule.excludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [["/Documents/SQLite"]], android: [] }),
  );
});
