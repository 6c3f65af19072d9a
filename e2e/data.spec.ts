import { expect, test } from "@playwright/test";

import { chooseBackupFile, typeConfirmation } from "@/e2e/scenarios/data";
import { openPreview } from "@/e2e/support/preview";

test("a downloaded backup brings the history back after Delete all", async ({ page }) => {
  const preview = await openPreview(page, { path: "/data" });
  const { app, panel, pressControl, findControl } = preview;
  await pressControl("data.backup.title");
  await pressControl("data.backup.start");
  await pressControl("common.done");
  const download = page.waitForEvent("download");
  await panel.getByRole("button", { name: /^metromio-backup/ }).click();
  await pressControl("data.deleteAll.title");
  await typeConfirmation(preview);
  await pressControl("data.delete.start");
  await expect(app.getByText("All data was deleted")).toBeVisible();

  await chooseBackupFile(preview, await (await download).path());
  await pressControl("data.restore.start");
  await pressControl("common.back");

  await expect(findControl("Studio")).toBeVisible();
});
