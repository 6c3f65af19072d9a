import { LANGUAGE_PROFILES, type LanguageCode } from "@/lib/i18n/languages";

const DIGIT_PATTERN = /\p{Nd}/u;
const ALL_DIGITS_PATTERN = /\p{Nd}/gu;
const DIGITS = { latn: "0123456789", beng: "০১২৩৪৫৬৭৮৯" };

/** Unicode encodes every set of decimal digits as ten consecutive code points, zero first. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zeroCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint -= 1;
  return (codePoint - zeroCodePoint) % 10;
}

/** Rewrites the digits of any script in `text` with those of `language`. */
export function convertDigits(text: string, language: LanguageCode): string {
  const digits = DIGITS[LANGUAGE_PROFILES[language].numberingSystem];
  return text.replace(ALL_DIGITS_PATTERN, (digit) =>
    digits.includes(digit) ? digit : digits[getDigitValue(digit)],
  );
}
