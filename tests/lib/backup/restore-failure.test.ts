import { inspectBackup, restoreBackup } from "@/lib/backup/restore-backup";
import { changeSettings } from "@/lib/store/settings-slice";
import {
  createErrandFixture,
  dumpHistory,
  getSettings,
  pickFile,
  restoreText,
  writeBackupText,
} from "@/tests/support/data-fixture";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

describe("a failed restore leaves the history and the settings whole", () => {
  let backupText;
  let target;

  beforeEach(async () => {
    backupText = await writeBackupText(await createErrandFixture({ settings: { theme: "dark" } }));
    target = await createRuntimeFixture({ settings: { theme: "light" } });
    await target.storeLine("2026-06-01T10:00", travelTo("walk", -500), stayFor(10));
  });

  async function expectRollback(text, expectedMessage, monitor) {
    const expectedHistory = await dumpHistory(target);

    await expect(restoreText(target, text, monitor)).rejects.toThrow(expectedMessage);

    expect(await dumpHistory(target)).toEqual(expectedHistory);
    await target.relaunchApp();
    expect(getSettings(target).theme).toBe("light");
  }

  test("when the file ends early", () => expectRollback(backupText.slice(0, -200), "trailer"));

  test("when the file loses lines after its inspection", async () => {
    const { dispatch } = target.runtime.store;
    const expectedHistory = await dumpHistory(target);
    const inspection = await dispatch(inspectBackup(await pickFile(target, backupText)));
    const file = await pickFile(target, backupText.split("\n").slice(0, 3).join("\n"));

    await expect(dispatch(restoreBackup({ ...inspection, file }))).rejects.toThrow("differs");

    expect(await dumpHistory(target)).toEqual(expectedHistory);
  });

  test("when it is cancelled", async () => {
    const controller = new AbortController();
    const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

    await expectRollback(backupText, "aborted", monitor);
  });

  test("when the disk is full", async () => {
    target.device.hardware.isDiskFull = true;

    await expectRollback(backupText, "disk is full");
  });

  test("when the settings cannot be stored", async () => {
    jest.spyOn(target.device.keyValueStore, "setItem").mockRejectedValueOnce(new Error("I/O"));

    await expectRollback(backupText, "I/O");
  });

  test("when the commit fails", async () => {
    const { sqlDatabase } = target.device;
    const { executeScript } = sqlDatabase;
    sqlDatabase.executeScript = (sql) => {
      if (sql !== "COMMIT") return executeScript(sql);
      sqlDatabase.executeScript = executeScript;
      return Promise.reject(new Error("I/O"));
    };

    await expectRollback(backupText, "I/O");
  });

  test("when the process is killed before the commit", async () => {
    const { sqlDatabase } = target.device;
    const { executeScript } = sqlDatabase;
    await new Promise((resolve) => {
      sqlDatabase.executeScript = (sql) =>
        sql === "COMMIT" ? new Promise(resolve) : executeScript(sql);
      void restoreText(target, backupText);
    });
    sqlDatabase.executeScript = executeScript;
    await executeScript("ROLLBACK");

    await target.relaunchApp();

    expect(getSettings(target).theme).toBe("light");
  });

  test("when a line is active", async () => {
    await target.runtime.recorder.startLine();

    await expectRollback(backupText, "still active");
  });
});

test("a setting that is changed after a failed restore survives the next launch", async () => {
  const fixture = await createErrandFixture({ settings: { theme: "light" } });
  const restoration = restoreText(fixture, await writeBackupText(fixture), {
    signal: AbortSignal.abort(),
  });
  await expect(restoration).rejects.toThrow("aborted");

  await fixture.runtime.store.dispatch(changeSettings({ theme: "dark" }));
  await fixture.relaunchApp();

  expect(getSettings(fixture).theme).toBe("dark");
});
