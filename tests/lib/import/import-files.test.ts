import { gzipSync } from "node:zlib";

import { formatGpxDocument, generateAndroidDays } from "@/dev/simulation/import-samples";
import { deleteHistoryRange } from "@/lib/deletion/delete-history";
import { importFiles } from "@/lib/import/import-files";
import { MAX_FILE_SIZE_BYTES } from "@/lib/import/limits";
import { getDayRange } from "@/lib/time/days";
import {
  createErrandFixture,
  dumpHistory,
  restoreText,
  writeBackupText,
} from "@/tests/support/data-fixture";
import {
  COMMUTE_SEGMENTS,
  formatAndroidExport,
  generateTrack,
  getMarchTime,
  importContents,
  importIntoEmptyApp,
  OFFICE,
} from "@/tests/support/import-fixture";
import {
  createRuntimeFixture,
  createTestDevice,
  START_MS,
  travelTo,
} from "@/tests/support/runtime-fixture";

const COMMUTE_JSON = formatAndroidExport(...COMMUTE_SEGMENTS);
const WALK_GPX = formatGpxDocument([generateTrack(getMarchTime("18:00"), [travelTo("walk", 800)])]);
const days = generateAndroidDays(Date.UTC(2025, 0, 1, 7));
const MONTH_JSON = formatAndroidExport(
  ...Array.from({ length: 30 }, () => days.next().value).flat(),
);

/** Runs `interfere` once, when everything is staged and the final transaction is about to begin. */
function runBeforeMerge({ runtime: { database } }, interfere) {
  const { runTransaction } = database;
  jest.spyOn(database, "runTransaction").mockImplementationOnce(async (work) => {
    await interfere();
    return runTransaction(work);
  });
}

test("several files of different formats are added together, each as a batch", async () => {
  const { summary, queryRows } = await importIntoEmptyApp(COMMUTE_JSON, WALK_GPX);

  expect(summary).toMatchObject({ addedCount: 4, lineCount: 2, stayCount: 2, tripCount: 2 });
  expect(await queryRows("SELECT source, importedAt, added, skipped FROM importBatches")).toEqual([
    { source: "timeline", importedAt: START_MS, added: 3, skipped: 0 },
    { source: "gpx", importedAt: START_MS, added: 1, skipped: 0 },
  ]);
});

test("a file of many chunks and pages is added in full", async () => {
  const { countRows } = await importIntoEmptyApp(MONTH_JSON);

  expect(await Promise.all(["stays", "trips", "fixes"].map(countRows))).toEqual([
    240,
    240,
    240 * 25,
  ]);
});

test("a second import adds nothing", async () => {
  const fixture = await importIntoEmptyApp(COMMUTE_JSON, WALK_GPX);
  const history = await dumpHistory(fixture);

  const summary = await importContents(fixture, [COMMUTE_JSON, WALK_GPX]);

  expect(summary).toMatchObject({ addedCount: 0, addedRange: null, skippedCounts: { overlap: 4 } });
  expect(await dumpHistory(fixture)).toEqual({ ...history, importBatches: expect.any(Array) });
});

test("a file that is picked twice is added once", async () => {
  const { summary } = await importIntoEmptyApp(COMMUTE_JSON, COMMUTE_JSON);

  expect(summary).toMatchObject({ addedCount: 3, skippedCounts: { overlap: 3 } });
});

test.each([
  ["an empty file", " \n", "empty"],
  ["plain text", "date,distance\n", "unsupported"],
  ["KML", "<kml></kml>", "unsupported"],
  ["GeoJSON", '{"features":[{}]}', "unsupported"],
  ["an archive", gzipSync(WALK_GPX), "archive"],
  ["a backup", '{"format":"metromio-backup"}\n{}', "backup"],
  ["Takeout's Timeline Edits", '{"timelineEdits":[]}', "takeoutWithoutHistory"],
  ["truncated GPX", WALK_GPX.slice(0, -200), "truncated"],
  ["truncated JSON", MONTH_JSON.slice(0, -200), "truncated"],
  ["GPX with a missing end tag", WALK_GPX.replace("</time>", ""), "malformed"],
  ["GPX without times", WALK_GPX.replace(/<time>.*?<\/time>/g, ""), "untimed"],
  ["a GPX route", WALK_GPX.replaceAll("trkpt", "rtept"), "untimed"],
  ["an array of other values", '[null, 1, "a", [], {"visit": 1}]', "untimed"],
])(
  "%s is refused by name, and the valid file before it is not added",
  async (_, content, reason) => {
    const fixture = await createErrandFixture();
    const history = await dumpHistory(fixture);

    await expect(importContents(fixture, [COMMUTE_JSON, content])).rejects.toMatchObject({
      reason,
      fileName: "file-1",
    });

    expect(await dumpHistory(fixture)).toEqual(history);
  },
);

test("a file over the size limit is refused without being opened", async () => {
  const { runtime } = await createRuntimeFixture();
  const file = {
    name: "Records.json",
    sizeBytes: MAX_FILE_SIZE_BYTES + 1,
    openReader: jest.fn(),
    deleteCopy: jest.fn(),
  };

  await expect(importFiles(runtime.database, [file], { nowMs: START_MS })).rejects.toMatchObject({
    reason: "fileTooLarge",
  });

  expect(file.openReader).not.toHaveBeenCalled();
});

test("progress rises through the phases, and ends with the final counts", async () => {
  const reports = [];

  await importContents(await createRuntimeFixture(), [MONTH_JSON, WALK_GPX], {
    onProgress: (progress) => reports.push(progress),
  });

  const percents = reports.map((report) => report.percent);
  expect(percents).toEqual(percents.toSorted((first, second) => first - second));
  expect([...new Set(reports.map((report) => report.phase))]).toEqual([
    "reading",
    "building",
    "saving",
  ]);
  expect(reports.at(-1)).toMatchObject({ fileName: "file-1", stayCount: 240, tripCount: 241 });
});

test.each(["reading", "building", "saving"])("cancelling while %s adds nothing", async (phase) => {
  const fixture = await createRuntimeFixture();
  const controller = new AbortController();
  const onProgress = (progress) => progress.phase === phase && controller.abort();

  await expect(
    importContents(fixture, [COMMUTE_JSON], { signal: controller.signal, onProgress }),
  ).rejects.toThrow("aborted");

  expect(await fixture.countRows("lines")).toBe(0);
});

test("cancelling during the final transaction rolls it back", async () => {
  const fixture = await createRuntimeFixture();
  const controller = new AbortController();
  runBeforeMerge(fixture, () => controller.abort());

  await expect(
    importContents(fixture, [COMMUTE_JSON], { signal: controller.signal }),
  ).rejects.toThrow("aborted");

  expect(await fixture.countRows("lines")).toBe(0);
});

test("an import that failed on a full disk can be repeated", async () => {
  const fixture = await createRuntimeFixture();
  fixture.device.hardware.isDiskFull = true;
  await expect(importContents(fixture, [COMMUTE_JSON])).rejects.toThrow("disk is full");
  fixture.device.hardware.isDiskFull = false;

  expect(await importContents(fixture, [COMMUTE_JSON])).toMatchObject({ addedCount: 3 });
});

test("an app that is killed before the final transaction leaves the database file as it was", async () => {
  const fixture = await createErrandFixture();
  const history = await dumpHistory(fixture);
  let databaseBytes;
  runBeforeMerge(fixture, () => (databaseBytes = fixture.device.sqlDatabase.exportSnapshot()));

  await importContents(fixture, [MONTH_JSON]);

  expect(await dumpHistory((await createTestDevice({ databaseBytes })).sqlDatabase)).toEqual(
    history,
  );
});

test.each([
  ["an import", COMMUTE_JSON],
  ["a refusal", MONTH_JSON.slice(0, -200)],
])("%s leaves no picked copy and no staging database", async (_, content) => {
  const fixture = await createRuntimeFixture();

  await Promise.allSettled([importContents(fixture, [content, WALK_GPX])]);

  expect(fixture.device.fileService.state.temporaryFileNames.size).toBe(0);
  expect(
    await fixture.queryRows("SELECT * FROM pragma_database_list WHERE name = 'staging'"),
  ).toEqual([]);
});

test("a recording saves its fixes while a file is being read", async () => {
  const fixture = await createRuntimeFixture();
  await fixture.runtime.startFlow.requestStart();
  let lastPhase;

  const pendingImport = importContents(fixture, [MONTH_JSON], {
    onProgress: ({ phase }) => (lastPhase = phase),
  });
  await fixture.playLegs(travelTo("walk", 30));

  expect(await fixture.countRows("fixes")).toBeGreaterThan(0);
  expect(lastPhase).toBe("reading");
  expect(await pendingImport).toMatchObject({ addedCount: 480 });
});

test("a place that appears during the import takes the imported visit", async () => {
  const fixture = await createRuntimeFixture();
  runBeforeMerge(fixture, () => fixture.storePlace(OFFICE, { id: "studio", name: "Studio" }));

  await importContents(fixture, [formatAndroidExport(COMMUTE_SEGMENTS[3])]);

  expect(await fixture.queryRows("SELECT placeId FROM stays")).toEqual([{ placeId: "studio" }]);
  expect(await fixture.countRows("places")).toBe(1);
});

test("a line that appears in imported time during the import makes it fail", async () => {
  const fixture = await createRuntimeFixture();
  runBeforeMerge(fixture, () => fixture.storeLine(getMarchTime("08:05"), travelTo("walk", 400)));

  await expect(importContents(fixture, [COMMUTE_JSON])).rejects.toThrow("overlaps");

  expect(await fixture.countRows("lines")).toBe(1);
});

test("an imported history survives a backup and a restore", async () => {
  const source = await importIntoEmptyApp(COMMUTE_JSON, WALK_GPX);
  const target = await createRuntimeFixture();

  await restoreText(target, await writeBackupText(source));

  expect(await dumpHistory(target)).toEqual(await dumpHistory(source));
});

test("importing a file again brings back the trips of a deleted day", async () => {
  const fixture = await importIntoEmptyApp(MONTH_JSON);
  await fixture.runtime.store.dispatch(deleteHistoryRange(getDayRange("2025-01-15")));

  const summary = await importContents(fixture, [MONTH_JSON]);

  expect(summary).toMatchObject({ lineCount: 1, tripCount: 8 });
});
