import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { openPreview } from "@/e2e/support/preview";

const SCENARIO_DIRECTORY = path.join(__dirname, "../scenarios");
const LAYOUT_SETTLE_MS = 300;

/**
 * Every screen and state. Each file in e2e/scenarios exports `SCENARIOS`, a list of
 * `{ name, options?, prepare? }`: the options of `openPreview`, and the steps that reach the state.
 */
export const ALL_SCENARIOS = fs
  .readdirSync(SCENARIO_DIRECTORY)
  .flatMap(
    (fileName) => createRequire(__filename)(path.join(SCENARIO_DIRECTORY, fileName)).SCENARIOS,
  );

export async function openScenario(page, scenario, options = {}) {
  const preview = await openPreview(page, { ...scenario.options, ...options });
  await scenario.prepare?.(preview);
  return preview;
}

/** Changes settings without leaving the current screen, so one page load serves every language and theme. */
export async function applySettings(page, settings) {
  await page.evaluate((changes) => window.devSession.applySettings(changes), settings);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}
