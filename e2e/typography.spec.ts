import { expect, test } from "@playwright/test";

import { TYPEFACES } from "@/constants/typography";
import { openPreview } from "@/e2e/support/preview";
import { createI18n } from "@/lib/i18n/create-i18n";
import { LANGUAGE_PROFILES } from "@/lib/i18n/languages";

/** Runs in the page. Returns the line height, in em, that contains every glyph of `text`. */
function measureRequiredLineHeight({ text, family }) {
  const FONT_SIZE = 100;
  const context = document.createElement("canvas").getContext("2d");
  context.font = `${FONT_SIZE}px ${family}`;
  const {
    fontBoundingBoxAscent: ascent,
    fontBoundingBoxDescent: descent,
    actualBoundingBoxAscent,
    actualBoundingBoxDescent,
  } = context.measureText(text);
  const halfLeading = Math.max(
    actualBoundingBoxAscent - ascent,
    actualBoundingBoxDescent - descent,
  );
  return (ascent + descent + 2 * halfLeading) / FONT_SIZE;
}

// A browser draws glyphs outside their view, but a phone clips them.
for (const [language, { script }] of Object.entries(LANGUAGE_PROFILES)) {
  const { families, lineHeightRatio, overhangRatio = 0 } = TYPEFACES[script];
  if (families === null) continue;

  test(`a text view in ${language} contains all of its glyphs`, async ({ page }) => {
    await openPreview(page, { history: "empty" });
    const text = JSON.stringify(createI18n(language).getResourceBundle(language, "translation"));

    for (const family of Object.values(families)) {
      expect
        .soft(await page.evaluate(measureRequiredLineHeight, { text, family }))
        .toBeLessThanOrEqual(lineHeightRatio + 2 * overhangRatio);
    }
  });
}
