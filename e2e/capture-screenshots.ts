/** Writes screenshots/<language>-<theme>/<scenario>.png. The environment variables below narrow or vary the run. */
import { test } from "@playwright/test";

import { ALL_SCENARIOS, applySettings, openScenario } from "@/e2e/support/scenarios";
import { LANGUAGE_CODES } from "@/lib/i18n/languages";

const WIDTH = process.env.WIDTH;
const FONT_SCALE = process.env.FONT_SCALE;
const THEMES = process.env.THEMES?.split(",") ?? ["light", "dark"];
const LANGUAGES = process.env.LANGUAGES?.split(",") ?? LANGUAGE_CODES;

if (WIDTH) test.use({ viewport: { width: Number(WIDTH), height: 2 * Number(WIDTH) } });

for (const scenario of ALL_SCENARIOS) {
  test(scenario.name, async ({ page }) => {
    await openScenario(page, scenario, { fontScale: FONT_SCALE ?? 1 });
    for (const language of LANGUAGES) {
      for (const theme of THEMES) {
        await applySettings(page, { language, theme });
        const directoryName = [language, theme, WIDTH, FONT_SCALE].filter(Boolean).join("-");
        await page
          .locator(".phone")
          .screenshot({ path: `screenshots/${directoryName}/${scenario.name}.png` });
      }
    }
  });
}
