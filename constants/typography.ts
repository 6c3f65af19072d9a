import type { Script } from "@/lib/i18n/languages";

export type FontWeight = "regular" | "semibold" | "bold";

export const TEXT_VARIANTS = {
  display: { fontSize: 36, weight: "bold" },
  title: { fontSize: 28, weight: "bold" },
  figure: { fontSize: 24, weight: "bold" },
  heading: { fontSize: 20, weight: "bold" },
  name: { fontSize: 17, weight: "bold" },
  label: { fontSize: 15, weight: "semibold" },
  body: { fontSize: 15, weight: "regular" },
  secondary: { fontSize: 13, weight: "regular" },
  caption: { fontSize: 12, weight: "semibold" },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface Typeface {
  /** Keys of `FONT_ASSETS`, or null for the system font. */
  families: Record<FontWeight, string> | null;
  lineHeightRatio: number;
  /** How far, in em, the tallest and deepest glyphs extend beyond the line. */
  overhangRatio?: number;
}

function listFontFamilies(prefix: string): Record<FontWeight, string> {
  return {
    regular: `${prefix}_400Regular`,
    semibold: `${prefix}_600SemiBold`,
    bold: `${prefix}_700Bold`,
  };
}

export const TYPEFACES: Record<Script, Typeface> = {
  latinCyrillic: { families: listFontFamilies("Inter"), lineHeightRatio: 1.3 },
  arabic: {
    families: listFontFamilies("NotoSansArabic"),
    lineHeightRatio: 1.65,
    overhangRatio: 0.2,
  },
  nastaliq: {
    families: listFontFamilies("NotoNastaliqUrdu"),
    lineHeightRatio: 2.2,
    overhangRatio: 0.7,
  },
  bengali: { families: listFontFamilies("NotoSansBengali"), lineHeightRatio: 1.5 },
  devanagari: { families: listFontFamilies("NotoSansDevanagari"), lineHeightRatio: 1.5 },
  // Noto Sans SC is 10 MB per weight, and both platforms ship a Chinese font.
  han: { families: null, lineHeightRatio: 1.4 },
};
