import { convertDigits } from "@/lib/i18n/digits";

/** Keyboards for right-to-left scripts and pasted text can carry invisible direction marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
/** The comma, the Arabic decimal separator and comma, and the full-width and ideographic forms. */
const DECIMAL_SEPARATOR_PATTERN = /[,٫،，．。]/g;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Returns the number in `text` with ASCII digits and a decimal point, or null if it is not a number.
 * `text` can have the digits of any script and a decimal comma, but no group separators.
 */
export function parseDecimalInput(text: string): string | null {
  const normalizedText = convertDigits(text, "en")
    .replace(FORMAT_CHARACTER_PATTERN, "")
    .replace(DECIMAL_SEPARATOR_PATTERN, ".")
    .trim();
  return DECIMAL_PATTERN.test(normalizedText) ? normalizedText : null;
}
