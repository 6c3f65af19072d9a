import { expect, test } from "@playwright/test";

import { findLayoutFaults } from "@/e2e/support/layout-faults";
import { ALL_SCENARIOS, applySettings, openScenario } from "@/e2e/support/scenarios";
import { LANGUAGE_CODES } from "@/lib/i18n/languages";

test.use({ viewport: { width: 320, height: 640 } });

for (const scenario of ALL_SCENARIOS) {
  test(`${scenario.name} has no layout fault at 320 px in any language`, async ({ page }) => {
    await openScenario(page, scenario);

    for (const language of LANGUAGE_CODES) {
      await applySettings(page, { language });
      expect.soft(await findLayoutFaults(page), language).toEqual([]);
    }
  });
}
