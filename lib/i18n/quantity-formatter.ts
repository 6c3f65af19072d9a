import type { TFunction } from "i18next";

import { METERS_PER_UNIT, SHORT_UNITS } from "@/lib/geo/distance";
import type { Settings } from "@/lib/settings/settings-schema";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

const SHORT_LENGTH_LIMITS_M = { km: 995, mi: METERS_PER_UNIT.mi / 10 };

/** A formatted number and its translated unit, for layouts that style them apart. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface QuantityFormatter {
  formatDecimal(value: number, fractionDigits?: number): string;
  formatTwoDigits(value: number): string;
  formatPercent(percent: number): string;
  formatQuantity(quantity: Quantity): string;
  /** In meters or feet. */
  getShortLength(lengthM: number): Quantity;
  /** In kilometers or miles. */
  getLongLength(lengthM: number): Quantity;
  /** In the unit that suits its size. */
  getLength(lengthM: number): Quantity;
  formatLength(lengthM: number): string;
  getSpeed(speedMps: number): Quantity;
  /** To the nearest minute, as "22" minutes or "3:39" hours. */
  getTimeSpan(durationMs: number): Quantity;
  /** To the nearest minute, as in "3 h 39 min". */
  formatTimeSpan(durationMs: number): string;
  /** As `h:mm:ss`. */
  formatStopwatch(durationMs: number): string;
}

function splitDuration(durationMs: number): { hours: number; minutes: number } {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

export function createQuantityFormatter(
  locale: string,
  units: Settings["units"],
  t: TFunction,
): QuantityFormatter {
  const decimalFormats: Intl.NumberFormat[] = [];
  const shortUnit = SHORT_UNITS[units];
  const shortUnitLabel = t(`units.${shortUnit}`);
  const longUnitLabel = t(`units.${units}`);

  function formatDecimal(value: number, fractionDigits = 0): string {
    decimalFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return decimalFormats[fractionDigits].format(value);
  }

  function formatTwoDigits(value: number): string {
    return formatDecimal(value).padStart(2, formatDecimal(0));
  }

  function formatQuantity({ value, unit }: Quantity): string {
    return `${value}\u00A0${unit}`;
  }

  function getShortLength(lengthM: number): Quantity {
    const roundedLength = Math.round(lengthM / METERS_PER_UNIT[shortUnit] / 10) * 10;
    return { value: formatDecimal(roundedLength), unit: shortUnitLabel };
  }

  function getLongLength(lengthM: number): Quantity {
    const length = lengthM / METERS_PER_UNIT[units];
    return { value: formatDecimal(length, length < 1000 ? 1 : 0), unit: longUnitLabel };
  }

  function getLength(lengthM: number): Quantity {
    return lengthM < SHORT_LENGTH_LIMITS_M[units]
      ? getShortLength(lengthM)
      : getLongLength(lengthM);
  }

  return {
    formatDecimal,
    formatTwoDigits,
    formatQuantity,
    getShortLength,
    getLongLength,
    getLength,
    formatLength: (lengthM) => formatQuantity(getLength(lengthM)),
    formatPercent: (percent) => t("units.percent", { percent: formatDecimal(percent) }),
    getSpeed: (speedMps) => ({
      value: formatDecimal((speedMps * HOUR_MS) / SECOND_MS / METERS_PER_UNIT[units]),
      unit: t(`units.${units}PerHour`),
    }),
    getTimeSpan(durationMs) {
      const { hours, minutes } = splitDuration(durationMs);
      if (hours === 0) return { value: formatDecimal(minutes), unit: t("units.minute") };
      return {
        value: `${formatDecimal(hours)}:${formatTwoDigits(minutes)}`,
        unit: t("units.hour"),
      };
    },
    formatTimeSpan(durationMs) {
      const { hours, minutes } = splitDuration(durationMs);
      const parts = {
        hours: t("units.hours", { count: hours }),
        minutes: t("units.minutes", { minutes }),
      };
      if (hours === 0) return parts.minutes;
      return minutes === 0 ? parts.hours : t("units.hoursMinutes", parts);
    },
    formatStopwatch(durationMs) {
      const totalSeconds = Math.floor(durationMs / SECOND_MS);
      const hours = formatDecimal(Math.floor(totalSeconds / 3600));
      return `${hours}:${formatTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${formatTwoDigits(totalSeconds % 60)}`;
    },
  };
}
