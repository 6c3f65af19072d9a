import { expect, test } from "@playwright/test";

import { runSql, selectUnit } from "@/e2e/scenarios/reports";
import { openPreview } from "@/e2e/support/preview";

const findBars = ({ app }) => app.locator("button[aria-expanded]");

for (const language of ["en", "ar"]) {
  test(`dragging across the chart selects the bar under the pointer (${language})`, async ({
    page,
  }) => {
    const preview = await openPreview(page, { path: "/stats", language });
    await selectUnit(preview, "month");
    const bars = findBars(preview);
    await expect(bars).toHaveCount(31);
    const target = await bars.nth(6).boundingBox();

    await bars.first().hover();
    await page.mouse.down();
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
    await page.mouse.up();

    await expect(bars.nth(6)).toHaveAttribute("aria-expanded", "true");
  });

  test(`a day's bar is drawn inside its touch target (${language})`, async ({ page }) => {
    const preview = await openPreview(page, { path: "/work-hours", language });

    const target = await findBars(preview).first().boundingBox();
    const drawing = await preview.app.locator("rect").first().boundingBox();

    expect(drawing.x + drawing.width / 2).toBeCloseTo(target.x + target.width / 2, -1);
  });
}

test("the rate field keeps the focus while each keystroke reloads the log", async ({ page }) => {
  const preview = await openPreview(page, { path: "/mileage", settings: { mileageRate: null } });
  const rateField = preview.findControl("Rate", "textbox");
  await rateField.click();

  await page.keyboard.type("0,725", { delay: 100 });
  await rateField.blur();

  await expect(rateField).toHaveValue("0.725");
});

test("scrolling a long mileage log reaches its oldest drive", async ({ page }) => {
  const preview = await openPreview(page, { path: "/mileage" });
  await runSql(
    preview,
    `UPDATE trips SET note = 'Oldest drive'
     WHERE startAt = (SELECT min(startAt) FROM trips WHERE modeGuess = 'vehicle')`,
  );
  await selectUnit(preview, "year");
  await preview.pressControl("calendar.previous.year");

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(preview.app.getByText(/Oldest drive/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
