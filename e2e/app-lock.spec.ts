import { expect, test } from "@playwright/test";

import { openPreview } from "@/e2e/support/preview";

const TAB_PRESS_COUNT = 40;

for (const path of ["/", "/data", "/mileage", "/stats"]) {
  test(`the Tab key reaches no control of ${path} behind the lock`, async ({ page }) => {
    const { app } = await openPreview(page, {
      path,
      settings: { lockOn: true },
      authentication: "failure",
    });
    const hiddenControls = app.locator(
      '[aria-hidden="true"] :is(button, input:read-write, [role][tabindex])',
    );
    await expect(hiddenControls.first()).toBeAttached();

    for (let index = 0; index < TAB_PRESS_COUNT; index += 1) {
      await page.keyboard.press("Tab");
      expect(await hiddenControls.and(page.locator(":focus")).count()).toBe(0);
    }
  });
}
