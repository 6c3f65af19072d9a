/** The fixture files stand for what users already have. Never regenerate them. */
import fs from "node:fs";
import path from "node:path";

import { createAppRuntime } from "@/lib/runtime/app-runtime";
import { dumpHistory, restoreText } from "@/tests/support/data-fixture";
import { createRuntimeFixture, createTestDevice } from "@/tests/support/runtime-fixture";

const readFixtureFile = (name) =>
  fs.readFileSync(path.join(__dirname, "../../fixtures/files", name));

async function openReleasedDatabase(version) {
  const device = await createTestDevice({
    databaseBytes: readFixtureFile(`database-v${version}.sqlite`),
  });
  return (await createAppRuntime(device)).database;
}

async function restoreVersion1Backup() {
  const fixture = await createRuntimeFixture();
  await restoreText(fixture, readFixtureFile("backup-v1.jsonl"));
  return fixture;
}

test.each([1, 2])("a version %d database opens whole", async (version) => {
  const history = await dumpHistory(await openReleasedDatabase(version));

  expect(history).toMatchObject({
    lines: [{ state: "ended", endReason: "user" }],
    pauses: [{ endAt: expect.any(Number) }],
    stays: [{ hidden: 0 }, { hidden: 1, note: "Private" }],
    trips: expect.arrayContaining([
      expect.objectContaining({ modeGuess: "bike", hidden: 0 }),
      expect.objectContaining({ purpose: "business", note: "Delivered the samples" }),
      expect.objectContaining({ modeUser: "run", hidden: 1 }),
    ]),
    importBatches: [{ source: "gpx" }],
  });
  expect(new Set(history.places.map(({ name }) => name))).toEqual(
    new Set(["Home", "Café مخبز", null]),
  );
  expect(history.fixes).toHaveLength(92);
});

test("a version 1 backup restores the rows of the database that it was made from", async () => {
  const expectedHistory = await dumpHistory(await openReleasedDatabase(1));

  expect(await dumpHistory(await restoreVersion1Backup())).toEqual(expectedHistory);
});

test("a version 1 backup restores its settings", async () => {
  const { runtime } = await restoreVersion1Backup();

  expect(runtime.store.getState().settings).toMatchObject({
    units: "mi",
    clock: "h12",
    theme: "dark",
    language: "fr",
    lockOn: true,
    autoStopHours: 12,
    autoStopBattery: 15,
    stopAtHome: true,
    mileageRate: "0.725",
    rateUnit: "mi",
    currencyLabel: "€",
    reminders: [{ time: "08:30", days: [1, 2, 3, 4, 5] }],
  });
});
