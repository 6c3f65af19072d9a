import { expect, test } from "@playwright/test";

import { generateFixes } from "@/dev/simulation/itinerary";
import { SAMPLE_ITINERARIES } from "@/dev/simulation/sample-itineraries";
import { attachToPreview, openPreview, startLine } from "@/e2e/support/preview";

test("Start line plays the simulated route until a station appears", async ({ page }) => {
  const preview = await openPreview(page, { history: "empty", speed: 300 });

  await startLine(preview);

  await expect(preview.findControl("Unnamed place")).toBeVisible();
});

test("an ended line is still there after a restart", async ({ page }) => {
  await page.goto("/?speed=0&route=outboundFlight");
  const preview = await attachToPreview(page);
  await startLine(preview);
  await preview.advanceMinutes(40);
  await preview.pressControl("recording.command.end");
  await page.waitForTimeout(3000);

  await page.reload();

  await expect(preview.findControl("Airport")).toBeVisible();
});

test("a trace file from the control panel replays as stations and segments", async ({ page }) => {
  const fixes = generateFixes(SAMPLE_ITINERARIES.morningRun, { startMs: 0 });
  const preview = await openPreview(page, { history: "empty" });
  await preview.panel.getByLabel("Trace file").setInputFiles({
    name: "trace.json",
    mimeType: "application/json",
    buffer: Buffer.from(JSON.stringify({ fixes })),
  });
  await expect(preview.panel.getByRole("combobox").first()).toHaveValue("trace file");

  await startLine(preview);
  await preview.advanceMinutes(50);

  await expect(preview.app.getByRole("button", { name: /^Run,/ })).toHaveCount(2);
});

test("the notification in the control panel pauses the line", async ({ page }) => {
  const preview = await openPreview(page, { history: "empty" });
  await startLine(preview);

  await preview.panel.getByRole("button", { name: "Pause" }).click();

  await expect(preview.findControl("Resume")).toBeVisible();
});

test("choosing Arabic mirrors the tabs at once", async ({ page }) => {
  const preview = await openPreview(page, { history: "empty", path: "/settings" });
  const getFirstTabX = async () => (await preview.app.getByRole("tab").first().boundingBox()).x;
  const initialX = await getFirstTabX();

  await preview.pressControl("settings.language");
  await preview.findControl("العربية", "radio").click();

  await expect.poll(getFirstTabX).toBeGreaterThan(initialX + 200);
});
