import { METERS_PER_UNIT, SHORT_UNITS } from "@/lib/geo/distance";
import type { Settings } from "@/lib/settings/settings-schema";

interface ScaleLength {
  value: number;
  unit: keyof typeof METERS_PER_UNIT;
  lengthM: number;
}

/** Returns the longest length up to `maxLengthM` that is 1, 2 or 5 times a power of ten. */
export function chooseScaleLength(maxLengthM: number, units: Settings["units"]): ScaleLength {
  const unit = maxLengthM >= METERS_PER_UNIT[units] ? units : SHORT_UNITS[units];
  const maxValue = maxLengthM / METERS_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((multiple) => multiple * magnitude <= maxValue) ?? 1);
  return { value, unit, lengthM: value * METERS_PER_UNIT[unit] };
}
