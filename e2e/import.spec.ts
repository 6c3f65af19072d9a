import { expect, test } from "@playwright/test";

import { chooseImportFile, ERRANDS_GPX, formatLongTimeline } from "@/e2e/scenarios/import";
import { openPreview } from "@/e2e/support/preview";

test("a GPX file from the file dialog appears on its day", async ({ page }) => {
  const preview = await openPreview(page, { history: "empty" });
  await preview.pressControl("timeline.importPastTrips");

  await chooseImportFile(preview, "errands.gpx", ERRANDS_GPX);
  await preview.pressControl("import.summary.showDay");

  await expect(preview.findControl("Unnamed place")).toBeVisible();
});

test("Cancel responds while years of Timeline are being read", async ({ page }) => {
  const preview = await openPreview(page, { path: "/data", history: "empty" });
  await chooseImportFile(preview, "Timeline.json", formatLongTimeline(1000));

  await preview.pressControl("common.cancel");

  await expect(preview.app.getByRole("dialog")).toBeHidden();
  expect(
    await page.evaluate(() =>
      window.devSession.device.sqlDatabase.queryRows("SELECT * FROM lines"),
    ),
  ).toEqual([]);
});
