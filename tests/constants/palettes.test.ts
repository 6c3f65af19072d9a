import { PALETTES } from "@/constants/palettes";
import { MODES } from "@/lib/domain/types";

const SURFACES = ["screenBackground", "cardBackground", "controlBackground"];

const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...SURFACES, "brandBackground"],
  textSecondary: [...SURFACES, "brandBackground"],
  brand: [...SURFACES, "brandBackground"],
  warningText: [...SURFACES, "warningBackground"],
  dangerText: [...SURFACES, "dangerBackground"],
  onBrand: ["brand"],
  onEmphasis: ["emphasisBackground", "emphasisControl"],
  onEmphasisSecondary: ["emphasisBackground", "emphasisControl"],
  onEmphasisBrand: ["emphasisBackground"],
  onEmphasisWarning: ["emphasisBackground"],
  ...Object.fromEntries(MODES.map((mode) => [mode, ["cardBackground"]])),
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))("%s palette", (_name, palette) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of at least 4.5", (text, background) => {
    const luminances = [palette[text], palette[background]].map(computeLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
