import { readBackup } from "@/lib/backup/read-backup";
import { createErrandFixture, pickFile, writeBackupText } from "@/tests/support/data-fixture";
import { START_MS } from "@/tests/support/runtime-fixture";

let fixture;
let backupText;

beforeAll(async () => {
  fixture = await createErrandFixture();
  backupText = await writeBackupText(fixture);
});

const readText = async (text) => readBackup(await pickFile(fixture, text), {});

/** Returns the backup after `editRecords` has changed its header or a table's rows in place. */
function editBackup(editRecords) {
  const records = backupText
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const rowsByTable = Object.fromEntries(records.map(({ table, rows }) => [table, rows]));
  editRecords({ ...rowsByTable, header: records[0] });
  return records.map((record) => JSON.stringify(record)).join("\n");
}

test("says when a backup was made and what it holds", async () => {
  expect(await readText(backupText)).toMatchObject({
    createdAt: START_MS,
    rowCounts: { lines: 1, stays: 2, trips: 3, places: 2 },
  });
});

test.each([
  ["a byte order mark", (text) => `\uFEFF${text}`],
  ["CRLF and blank lines", (text) => text.replaceAll("\n", "\r\n\r\n")],
  ["no final line break", (text) => text.trim()],
  ["spaces after commas", (text) => text.replaceAll(",", ", ")],
])("reads a backup that was saved again with %s", async (_description, transformText) => {
  expect(await readText(transformText(backupText))).toEqual(await readText(backupText));
});

test.each([
  ["an empty file", ""],
  ["GPX", '<?xml version="1.0"?>\n<gpx></gpx>'],
  ["other JSON", '{"version":1,"semanticSegments":[]}'],
  ["one very long line", "x".repeat(5_000_000)],
])("refuses %s as not a backup", async (_description, text) => {
  await expect(readText(text)).rejects.toMatchObject({ fault: "notBackup" });
});

test.each([
  [2, "newerVersion"],
  [0, "unknownVersion"],
  ["1", "unknownVersion"],
  [undefined, "unknownVersion"],
])("refuses version %j as %s", async (version, fault) => {
  const text = editBackup(({ header }) => Object.assign(header, { version }));

  await expect(readText(text)).rejects.toMatchObject({ fault });
});

test.each([
  ["inside a line", (text) => text.slice(0, text.length / 2)],
  ["between two lines", (text) => text.slice(0, text.indexOf('{"rowCounts"'))],
])("refuses a backup that is cut off %s as incomplete", async (_description, truncateText) => {
  await expect(readText(truncateText(backupText))).rejects.toMatchObject({ fault: "incomplete" });
});

test.each([
  ["an invalid setting", ({ header }) => (header.settings.units = "leagues"), /settings\.units/],
  ["an unknown mode", ({ trips }) => (trips[0].modeUser = "horse"), /modeUser/],
  ["a missing column", ({ stays }) => delete stays[0].arrivedAt, /arrivedAt/],
  ["a repeated id", ({ trips }) => (trips[1].id = trips[0].id), /repeated/],
  ["a stay at a missing place", ({ stays }) => (stays[0].placeId = "absent"), /matches no row/],
  ["a fix off the globe", ({ fixes }) => (fixes[3][2] = 91), /invalid value/],
  ["a fix with text for a number", ({ fixes }) => (fixes[3][6] = "high"), /invalid value/],
  ["a repeated fix", ({ fixes }) => (fixes[4] = fixes[3]), /ascending/],
  ["a missing fix", ({ fixes }) => fixes.pop(), /rowCounts/],
  [
    "two active lines",
    ({ lines }) =>
      lines.push(...["a", "b"].map((id) => ({ ...lines[0], id, state: "paused", endedAt: null }))),
    /More than one/,
  ],
])("refuses a backup with %s as damaged", async (_description, editRecords, messagePattern) => {
  await expect(readText(editBackup(editRecords))).rejects.toMatchObject({
    fault: "damaged",
    message: expect.stringMatching(messagePattern),
  });
});

test("refuses two backups joined into one file as damaged", async () => {
  await expect(readText(backupText + backupText)).rejects.toMatchObject({ fault: "damaged" });
});
