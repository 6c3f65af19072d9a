import { inspectBackup, restoreBackup } from "@/lib/backup/restore-backup";
import { createBackupFile } from "@/lib/backup/write-backup";
import { HISTORY_TABLES } from "@/lib/database/history-tables";
import { createExportFile } from "@/lib/export/create-export-file";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

export const ERRAND_DAY = "2027-01-05";
const BAKERY = offsetFromOrigin(700);
const CLINIC = offsetFromOrigin(700, 3000);
export const ERRAND_LEGS = [
  travelTo("walk", 700),
  stayFor(20),
  travelTo("bike", 700, 3000),
  stayFor(30),
  travelTo("vehicle", 6000, 3000),
];

/** An app with one line on `ERRAND_DAY`: a walk to the bakery, a ride to the clinic, and a drive. */
export async function createErrandFixture(options) {
  const fixture = await createRuntimeFixture(options);
  await fixture.storePlace(BAKERY, { id: "bakery", name: "Bakery" });
  await fixture.storePlace(CLINIC, { id: "clinic", name: "Clinic" });
  await fixture.storeLine(`${ERRAND_DAY}T10:00`, ...ERRAND_LEGS);
  return fixture;
}

export const getSettings = (fixture) => fixture.runtime.store.getState().settings;

export const runSql = (fixture, sql, parameters) =>
  fixture.runtime.database.runStatement(sql, parameters);

export const getLastSharedFile = (fixture) => fixture.device.fileService.state.sharedFiles.at(-1);

async function shareAndReadFile(fixture, createFile) {
  const file = await fixture.runtime.store.dispatch(createFile);
  await file.openShareSheet();
  return getLastSharedFile(fixture).text;
}

export const exportDays = (fixture, format, firstDayKey = ERRAND_DAY, lastDayKey = firstDayKey) =>
  shareAndReadFile(fixture, createExportFile(format, { firstDayKey, lastDayKey }));

export const writeBackupText = (fixture, monitor) =>
  shareAndReadFile(fixture, createBackupFile(monitor));

/** Makes `text` the file that the user chooses in the picker. */
export function offerFile(fixture, text) {
  fixture.device.fileService.state.chooseFiles = async () => [
    { name: "chosen-file", bytes: Buffer.from(text) },
  ];
}

export async function pickFile(fixture, text) {
  offerFile(fixture, text);
  return (await fixture.device.fileService.pickFiles({ allowsMultiple: false }))[0];
}

export async function restoreText(fixture, text, monitor) {
  const { dispatch } = fixture.runtime.store;
  const inspection = await dispatch(inspectBackup(await pickFile(fixture, text)));
  await dispatch(restoreBackup(inspection, monitor));
}

/** Returns every row of every table, by table name. */
export async function dumpHistory(fixture) {
  const rowsByTable = {};
  for (const table of HISTORY_TABLES)
    rowsByTable[table] = await fixture.queryRows(`SELECT * FROM ${table} ORDER BY 1, 2, 3`);
  return rowsByTable;
}
