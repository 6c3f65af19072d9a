const DIGIT_PATTERN = /\p{Nd}/u;
/** Keyboards for right-to-left scripts and pasted text can carry invisible direction marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
/** The comma, the Arabic decimal separator and comma, and the full-width and ideographic forms. */
const DECIMAL_SEPARATOR_PATTERN = /[,٫،，．。]/g;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Unicode encodes every set of decimal digits as ten consecutive code points, zero first. */
function normalizeDigit(character: string): string {
  if (!DIGIT_PATTERN.test(character)) return character;
  const codePoint = character.codePointAt(0) ?? 0;
  let zeroCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint -= 1;
  return String((codePoint - zeroCodePoint) % 10);
}

/**
 * Returns the number in `text` with ASCII digits and a decimal point, or null if it is not a number.
 * `text` can have the digits of any script and a decimal comma, but no group separators.
 */
export function parseDecimalInput(text: string): string | null {
  const normalizedText = Array.from(text, normalizeDigit)
    .join("")
    .replace(FORMAT_CHARACTER_PATTERN, "")
    .replace(DECIMAL_SEPARATOR_PATTERN, ".")
    .trim();
  return DECIMAL_PATTERN.test(normalizedText) ? normalizedText : null;
}
