import Decimal from "decimal.js";

import { parseDecimalInput } from "@/lib/i18n/decimal-input";
import { MAX_MILEAGE_RATE, settingsSchema } from "@/lib/settings/settings-schema";

const MIN_RATE_FRACTION_DIGITS = 2;
/** A rate has at most three fraction digits, so this multiple of it is an integer. */
const RATE_SCALE = 1000;

type RateInputError = "notNumber" | "outOfRange" | "tooPrecise";
type RateInputResult = { rate: string | null; error: null } | { error: RateInputError };

/** Returns 2, or 3 for a rate such as 0.725. */
export function countRateFractionDigits(rate: Decimal.Value): number {
  return Math.max(MIN_RATE_FRACTION_DIGITS, new Decimal(rate).decimalPlaces());
}

/** Converts typed text to a value of the `mileageRate` setting. Blank text clears the rate. */
export function parseRateInput(text: string): RateInputResult {
  if (text.trim() === "") return { rate: null, error: null };
  const decimalText = parseDecimalInput(text);
  if (decimalText === null) return { error: "notNumber" };
  const value = new Decimal(decimalText);
  if (value.isNegative() || value.greaterThan(MAX_MILEAGE_RATE)) return { error: "outOfRange" };
  const rate = value.toFixed(countRateFractionDigits(value));
  return settingsSchema.shape.mileageRate.safeParse(rate).success
    ? { rate, error: null }
    : { error: "tooPrecise" };
}

/** Returns distance × rate, rounded half up. Distance and amount are both in hundredths. */
export type AmountCalculator = (distanceHundredths: number) => number;

/** Returns null without a `rate`. The product of the two integers is exact. */
export function createAmountCalculator(rate: string | null): AmountCalculator | null {
  if (rate === null) return null;
  const scaledRate = new Decimal(rate).times(RATE_SCALE).toNumber();
  return (distanceHundredths) => Math.round((distanceHundredths * scaledRate) / RATE_SCALE);
}
