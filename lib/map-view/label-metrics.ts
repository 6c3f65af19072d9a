/** Estimates the size of a label before it is rendered. Widths are in em and err on the wide side. */
import { TYPEFACES } from "@/constants/typography";
import type { Place } from "@/lib/domain/types";
import type { Size } from "@/lib/geo/route-geometry";
import type { Script, TextDirection } from "@/lib/i18n/languages";
import { detectScript } from "@/lib/i18n/script-detection";

/** The first matching pattern gives the advance of a character in the bold weight. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,:;'’!|]/, 0.29],
  [/[frt1()-]/, 0.44],
  [/[mwMWæœÆŒ@%…—жмфшщыюЖМФШЩЫЮ]/, 0.98],
  [/[a-zß-ÿ]/, 0.62],
  [/[A-ZÀ-ÞА-Я]/, 0.76],
  [/[\u0000-\u05FF]/, 0.67],
  [/[اأإآ]/, 0.33],
  [/[سشصض]/, 1.1],
  [/[\u0600-\u06FF]/, 0.62],
  [/[\u0900-\u09FF]/, 0.62],
  [/[\u3000-\u9FFF]/, 1.03],
];
/** Emoji, and scripts that come from a system font. */
const UNKNOWN_CHARACTER_WIDTH = 1.3;
/** A label uses a width after the first only to truncate its text further. */
const MAX_LINE_WIDTHS = [9.5, 6.5, 4.5];
/** In dp, on each side of the text. */
export const LABEL_PADDING = 3;

export interface LabelStyle {
  getText(place: Place): string;
  script: Script;
  fontScale: number;
}

export interface LabelShape extends Size {
  text: string;
  direction: TextDirection;
  fontSize: number;
  lineHeight: number;
  lineCount: 1 | 2;
  /** The estimated share of the text that an ellipsis replaces. */
  truncatedShare: number;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    width += entry?.[1] ?? UNKNOWN_CHARACTER_WIDTH;
  }
  return width;
}

/** Returns the width of the longer line at the most balanced break between two of `wordWidths`. */
function computeTwoLineWidth(wordWidths: readonly number[], totalWidth: number): number {
  let firstLineWidth = 0;
  let narrowestWidth = totalWidth;
  for (const wordWidth of wordWidths) {
    firstLineWidth += wordWidth;
    narrowestWidth = Math.min(
      narrowestWidth,
      Math.max(firstLineWidth, totalWidth - firstLineWidth),
    );
  }
  return narrowestWidth;
}

/** Returns the ways to set the name of `place`: on one line, on two lines, and truncated. */
export function listLabelShapes(
  place: Place,
  baseFontSize: number,
  style: LabelStyle,
): LabelShape[] {
  const text = style.getText(place).replace(/\s+/g, " ");
  const fontSize = baseFontSize * style.fontScale;
  const script = detectScript(text, style.script);
  const lineHeight = Math.round(fontSize * TYPEFACES[script].lineHeightRatio);
  const words = script === "han" ? [...text] : (text.match(/\S+ ?/g) ?? []);
  const wordWidths = words.map(estimateTextWidth);
  const oneLineWidth = wordWidths.reduce((total, width) => total + width, 0);
  const twoLineWidth = computeTwoLineWidth(wordWidths, oneLineWidth);
  const canWrap = words.length > 1 && oneLineWidth > Math.min(...MAX_LINE_WIDTHS);

  function createShape(lineCount: 1 | 2, maxWidth: number): LabelShape {
    const fullWidth = lineCount === 1 ? oneLineWidth : twoLineWidth;
    const textWidth = Math.min(fullWidth, maxWidth);
    return {
      text,
      direction: script === "arabic" || script === "nastaliq" ? "rtl" : "ltr",
      fontSize,
      lineHeight,
      lineCount,
      width: Math.ceil(textWidth * fontSize) + 2 * LABEL_PADDING,
      height: lineCount * lineHeight,
      truncatedShare: textWidth < fullWidth ? 1 - textWidth / fullWidth : 0,
    };
  }

  function listShapes(lineCount: 1 | 2, minWidth: number): LabelShape[] {
    return MAX_LINE_WIDTHS.filter((maxWidth) => maxWidth >= minWidth)
      .map((maxWidth) => createShape(lineCount, maxWidth))
      .filter((shape, index) => index === 0 || shape.truncatedShare > 0);
  }

  // A first line narrower than the first word would break inside that word.
  return [...listShapes(1, 0), ...(canWrap ? listShapes(2, wordWidths[0]) : [])];
}
