import Decimal from "decimal.js";

import { parseDecimalInput } from "@/lib/i18n/decimal-input";
import { MAX_MILEAGE_RATE, settingsSchema } from "@/lib/settings/settings-schema";

const MIN_RATE_FRACTION_DIGITS = 2;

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

/** Returns distance × `rate`, rounded half up. Distance and result are both in hundredths. */
export function computeAmountHundredths(distanceHundredths: number, rate: Decimal): number {
  return rate.times(distanceHundredths).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

/** Returns the sum of the rounded amounts. It multiplies once per distinct distance. */
export function sumAmountHundredths(distancesHundredths: readonly number[], rate: Decimal): number {
  const amountsByDistance: Record<number, number> = {};
  return distancesHundredths.reduce((sum, distance) => {
    amountsByDistance[distance] ??= computeAmountHundredths(distance, rate);
    return sum + amountsByDistance[distance];
  }, 0);
}
