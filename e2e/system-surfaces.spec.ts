import { expect, test } from "@playwright/test";

import { openPreview } from "@/e2e/support/preview";

const pressButton = (container, name) => container.getByRole("button", { name }).click();

for (const surface of ["Widget", "Tile", "Shortcut"]) {
  test(`${surface} in the control panel starts a line from a cold start`, async ({ page }) => {
    const { panel, findControl } = await openPreview(page, { history: "empty", path: "/settings" });

    await panel.getByLabel("Tap from a cold start").check();
    await pressButton(panel, `${surface}: Start line`);

    await expect(findControl("End line")).toBeVisible();
  });
}

test("the app lock hides the screens after a minute away, until the prompt succeeds", async ({
  page,
}) => {
  const { app, panel, findControl, pressControl } = await openPreview(page, {
    history: "empty",
    path: "/settings",
  });
  await pressControl("appLock.title", "switch");
  await pressButton(page, "Touch the sensor");
  await expect(findControl("App lock", "switch")).toBeChecked();

  await pressButton(panel, "Leave for a minute");
  await expect(app.getByRole("heading")).toHaveText(["Metromio is locked"]);

  await pressButton(page, "Touch the sensor");
  await expect(findControl("Start line")).toBeVisible();
});

test("a new reminder appears in the control panel and opens Today", async ({ page }) => {
  const { panel, findControl, pressControl } = await openPreview(page, {
    history: "empty",
    path: "/settings",
  });
  await pressControl("reminders.add");
  await pressControl("common.save");

  await pressButton(panel, "Tap reminder");

  await expect(findControl("Start line")).toBeVisible();
});
