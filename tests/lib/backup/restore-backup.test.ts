import { ROW_SCHEMAS } from "@/lib/backup/backup-format";
import { FIX_TUPLE_COLUMNS } from "@/lib/database/fix-pages";
import { HISTORY_TABLES, RECORD_TABLES } from "@/lib/database/history-tables";
import { findInterruptedLine } from "@/lib/recording/interrupted-line";
import { MINUTE_MS } from "@/lib/time/durations";
import {
  createErrandFixture,
  dumpHistory,
  getSettings,
  restoreText,
  runSql,
  writeBackupText,
} from "@/tests/support/data-fixture";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const reverseKeys = (json) =>
  JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(json)).reverse()));

async function restoreOnNewDevice(source, options) {
  const target = await createRuntimeFixture(options);
  await restoreText(target, await writeBackupText(source));
  return target;
}

describe("the format", () => {
  test("covers every table of the history", async () => {
    const { queryRows } = await createRuntimeFixture();

    const tables = await queryRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'settingsJournal'",
    );

    expect(new Set(HISTORY_TABLES)).toEqual(new Set(tables.map(({ name }) => name)));
  });

  test.each([
    ...RECORD_TABLES.map((table) => [table, Object.keys(ROW_SCHEMAS[table].shape)]),
    ["fixes", ["lineId", ...FIX_TUPLE_COLUMNS]],
  ])("covers every column of %s", async (table, backupColumns) => {
    const { queryRows } = await createRuntimeFixture();

    const columns = await queryRows("SELECT name FROM pragma_table_info(?)", [table]);

    expect(backupColumns).toEqual(columns.map(({ name }) => name));
  });
});

describe("a round trip", () => {
  test("keeps every row, with hidden items, edits and exact numbers", async () => {
    const source = await createErrandFixture();
    await source.storeLine("2027-01-06T08:00", travelTo("bike", 70_000));
    await runSql(source, "UPDATE stays SET hidden = 1, note = ?", ['Line 1\n"two" \\ مخبز 🥐']);
    await source.runtime.database.executeScript(`
      UPDATE trips SET hidden = 1, modeUser = 'train', purpose = 'business', note = '[1, 2]';
      UPDATE places SET name = '007' WHERE id = 'bakery';
      UPDATE fixes SET accuracyM = NULL, speedMps = 0.1 + 0.2, altitudeM = -1.5e-7 WHERE id % 2 = 0;
      INSERT INTO pauses SELECT id, startedAt, startedAt + 1 FROM lines;
      INSERT INTO importBatches VALUES ('batch', 'gpx', 1000, 3, 1);
    `);

    const target = await restoreOnNewDevice(source);

    expect(await dumpHistory(target)).toEqual(await dumpHistory(source));
  });

  test("replaces the history that was there", async () => {
    const source = await createErrandFixture();
    const target = await createRuntimeFixture();
    await target.storeLine("2026-06-01T10:00", travelTo("walk", -500), stayFor(10));

    await restoreText(target, await writeBackupText(source));

    expect(await dumpHistory(target)).toEqual(await dumpHistory(source));
  });

  test.each([
    [
      "a byte order mark, CRLF and blank lines",
      (text) => `\uFEFF${text.replaceAll("\n", "\r\n\r\n")}`,
    ],
    ["spaces after commas", (text) => text.replaceAll(",", ", ")],
    ["its keys in reverse order", (text) => text.replace(/.+/g, reverseKeys)],
  ])(
    "keeps every row of a backup that was saved again with %s",
    async (_description, transformText) => {
      const source = await createErrandFixture();
      const target = await createRuntimeFixture();

      await restoreText(target, transformText(await writeBackupText(source)));

      expect(await dumpHistory(target)).toEqual(await dumpHistory(source));
    },
  );

  test("leaves no byte of the replaced history in the database file", async () => {
    const target = await createErrandFixture();
    const [{ id: lineId }] = await target.queryRows("SELECT id FROM lines");

    await restoreText(target, await writeBackupText(await createRuntimeFixture()));

    const fileText = Buffer.from(target.device.sqlDatabase.exportFile()).toString("latin1");
    expect(["Clinic", lineId].filter((text) => fileText.includes(text))).toEqual([]);
  });

  test("stores the settings", async () => {
    const reminders = [{ time: "08:30", days: [1, 2] }];
    const settings = { units: "mi", language: "ur", lockOn: true, mileageRate: "0.725", reminders };
    const source = await createRuntimeFixture({ settings });

    const target = await restoreOnNewDevice(source);
    await target.relaunchApp();

    expect(getSettings(target)).toEqual(getSettings(source));
  });

  test("does not turn this device's lock off", async () => {
    const source = await createRuntimeFixture({ settings: { lockOn: false } });

    const target = await restoreOnNewDevice(source, { settings: { lockOn: true } });

    expect(getSettings(target).lockOn).toBe(true);
  });

  test("leaves the lock off on a device without a screen lock", async () => {
    const source = await createRuntimeFixture({ settings: { lockOn: true } });
    const prepareDevice = ({ authenticator }) => (authenticator.state.hasScreenLock = false);

    expect(getSettings(await restoreOnNewDevice(source, { prepareDevice })).lockOn).toBe(false);
  });

  test.each([false, true])(
    "sets the street map to this device's consent, %s",
    async (hasConsent) => {
      const source = await createRuntimeFixture({
        settings: { streetMapOn: true, streetMapConsented: true },
      });

      const target = await restoreOnNewDevice(source, {
        settings: { streetMapConsented: hasConsent },
      });

      expect(getSettings(target)).toMatchObject({
        streetMapOn: hasConsent,
        streetMapConsented: hasConsent,
      });
    },
  );
});

describe("a backup made during a recording", () => {
  async function startRecording() {
    const fixture = await createErrandFixture();
    await fixture.runtime.recorder.startLine();
    await fixture.playLegs(travelTo("walk", -400), stayFor(8));
    return fixture;
  }

  test("restores with that line and its stay ended", async () => {
    const target = await restoreOnNewDevice(await startRecording());

    expect(await target.countRows("lines WHERE state = 'ended'")).toBe(2);
    expect(await target.countRows("stays WHERE leftAt IS NOT NULL")).toBe(3);
  });

  test("restores no reference to a stay that no fix had confirmed", async () => {
    const source = await createRuntimeFixture();
    await source.runtime.recorder.startLine();
    await source.playLegs(travelTo("walk", 400));
    source.device.clock.setNowMs(source.device.clock.getNowMs() + 10 * MINUTE_MS);
    await source.runtime.recorder.processFixes([]);
    expect(await source.countRows("stays")).toBe(1);

    const target = await restoreOnNewDevice(source);

    expect(await target.countRows("stays")).toBe(0);
    expect(await target.queryRows("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("does not make Today report an interrupted recording", async () => {
    const { runtime, device } = await restoreOnNewDevice(await startRecording());

    expect(await findInterruptedLine(runtime.database, device.keyValueStore)).toBeNull();
  });

  test("holds the history of its first instant while the recording keeps saving", async () => {
    const source = await startRecording();
    const expectedText = await writeBackupText(source);
    const fixes = source.planFixes(travelTo("bike", -2000), stayFor(8), travelTo("bike", -4000));
    const recordedDistancesM = [];

    const text = await writeBackupText(source, {
      onProgress() {
        recordedDistancesM.push(source.runtime.store.getState().recording.activeLine.distanceM);
        if (recordedDistancesM.length > 1) return;
        source.device.clock.setNowMs(fixes.at(-1).t);
        void source.device.locationProvider.emitFixes(fixes);
      },
    });

    expect(recordedDistancesM.at(-1)).toBeGreaterThan(recordedDistancesM[0]);
    expect(text).toBe(expectedText);
  });
});
