import { expect } from "@playwright/test";

const SAMPLE = { path: "/data" };
const EMPTY = { path: "/data", history: "empty" };

async function pressControls({ pressControl }, ...keys) {
  for (const key of keys) await pressControl(key);
}

const expectTitle = ({ app, t }, key) =>
  expect(app.getByRole("dialog", { name: t(key) })).toBeVisible();

const fillDisk = ({ page }) =>
  page.evaluate(() => (window.devSession.device.hardware.isDiskFull = true));

/** Lets `callCount` more database calls finish and leaves the next one pending. */
const suspendDatabase = ({ page }, methodName, callCount) =>
  page.evaluate(
    ([name, initialCount]) => {
      const { sqlDatabase } = window.devSession.device;
      const callDatabase = sqlDatabase[name];
      let remainingCount = initialCount;
      sqlDatabase[name] = (...parameters) =>
        remainingCount-- > 0 ? callDatabase(...parameters) : new Promise(() => undefined);
    },
    [methodName, callCount],
  );

export async function chooseBackupFile({ page, pressControl }, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl("data.restore.title");
  await (await fileChooser).setFiles(file);
}

const chooseBackupText = (preview, text) =>
  chooseBackupFile(preview, { name: "backup", mimeType: "text/plain", buffer: Buffer.from(text) });

async function chooseOwnBackup(preview, editText = (text) => text) {
  await pressControls(preview, "data.backup.title", "data.backup.start", "common.done");
  const text = await preview.page.evaluate(
    () => window.devSession.device.fileService.state.sharedFiles[0].text,
  );
  await chooseBackupText(preview, editText(text));
  await expectTitle(preview, "data.restore.question");
}

export const typeConfirmation = ({ app }) => app.getByRole("textbox").fill("DELETE");

export const SCENARIOS = [
  { name: "data", options: SAMPLE },
  {
    name: "data-export",
    options: SAMPLE,
    prepare: (preview) => pressControls(preview, "data.export.title"),
  },
  {
    name: "data-export-empty",
    options: EMPTY,
    prepare: (preview) => pressControls(preview, "data.export.title"),
  },
  {
    name: "data-export-progress",
    options: SAMPLE,
    async prepare(preview) {
      await preview.pressControl("data.export.title");
      await suspendDatabase(preview, "queryRows", 100);
      await preview.pressControl("data.export.start");
    },
  },
  {
    name: "data-export-ready",
    options: SAMPLE,
    async prepare(preview) {
      await pressControls(preview, "data.export.title", "data.export.start");
      await expectTitle(preview, "data.file.ready");
    },
  },
  {
    name: "data-export-error",
    options: SAMPLE,
    async prepare(preview) {
      await fillDisk(preview);
      await pressControls(preview, "data.export.title", "data.export.start");
      await expectTitle(preview, "data.file.writeError");
    },
  },
  {
    name: "data-backup",
    options: SAMPLE,
    prepare: (preview) => pressControls(preview, "data.backup.title"),
  },
  {
    name: "data-backup-empty",
    options: EMPTY,
    prepare: (preview) => pressControls(preview, "data.backup.title"),
  },
  {
    name: "data-restore",
    options: SAMPLE,
    prepare: (preview) =>
      chooseOwnBackup(preview, (text) => text.replace('"streetMapOn":false', '"streetMapOn":true')),
  },
  {
    name: "data-restore-refused",
    options: EMPTY,
    prepare: (preview) => chooseBackupText(preview, "<gpx></gpx>"),
  },
  {
    name: "data-restore-error",
    options: EMPTY,
    async prepare(preview) {
      await chooseOwnBackup(preview);
      await fillDisk(preview);
      await preview.pressControl("data.restore.start");
      await expectTitle(preview, "data.restore.writeError");
    },
  },
  {
    name: "data-delete-range",
    options: SAMPLE,
    prepare: (preview) =>
      pressControls(preview, "data.deleteRange.title", "calendar.range.firstDayKey"),
  },
  {
    name: "data-delete-confirmation",
    options: SAMPLE,
    async prepare(preview) {
      await pressControls(preview, "data.deleteRange.title", "calendar.range.firstDayKey");
      await preview.app
        .getByRole("button", { name: /^Friday/ })
        .first()
        .click();
      await preview.pressControl("common.continue");
      await typeConfirmation(preview);
    },
  },
  {
    name: "data-delete-all-recording",
    options: SAMPLE,
    async prepare({ page, pressControl }) {
      await page.evaluate(async () =>
        (await window.devSession.runtimeLoader.loadRuntime()).recorder.startLine(),
      );
      await pressControl("data.deleteAll.title");
    },
  },
  {
    name: "data-delete-progress",
    options: EMPTY,
    async prepare(preview) {
      await preview.pressControl("data.deleteAll.title");
      await typeConfirmation(preview);
      await suspendDatabase(preview, "executeScript", 2);
      await preview.pressControl("data.delete.start");
    },
  },
];
