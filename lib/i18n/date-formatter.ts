import type { TFunction } from "i18next";

import { convertDigits } from "@/lib/i18n/digits";
import type { Settings } from "@/lib/settings/settings-schema";

const DATE_STYLES = {
  day: { day: "numeric" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  dayMonth: { day: "numeric", month: "long" },
  dayMonthShort: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "long", year: "numeric" },
  dayMonthYearShort: { day: "numeric", month: "short", year: "numeric" },
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  weekdayDayMonthShort: { weekday: "short", day: "numeric", month: "short" },
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  fullShort: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  monthShort: { month: "short" },
  monthNarrow: { month: "narrow" },
  monthYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const TIME_STYLES: Record<Settings["clock"], Intl.DateTimeFormatOptions> = {
  h12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  h24: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
};

export interface DateFormatter {
  formatDate(timeMs: number, style: DateStyle): string;
  /** Both ends are inclusive. Ends that read the same are shown once. */
  formatDateRange(firstMs: number, lastMs: number, style: DateStyle): string;
  formatWeekdayInitial(timeMs: number): string;
  formatClockTime(timeMs: number): string;
  formatTimeRange(startMs: number, endMs: number): string;
}

export function createDateFormatter(
  locale: string,
  { language, clock }: Pick<Settings, "language" | "clock">,
  t: TFunction,
): DateFormatter {
  const formatCache = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  function formatWithOptions(timeMs: number, options: Intl.DateTimeFormatOptions): string {
    // The calendar grids are Gregorian, whatever the region's default calendar is.
    const format =
      formatCache.get(options) ??
      new Intl.DateTimeFormat(locale, { ...options, calendar: "gregory" });
    formatCache.set(options, format);
    // On iOS, Hermes ignores the numbering system of a date format.
    return convertDigits(format.format(timeMs), language);
  }

  const formatDate: DateFormatter["formatDate"] = (timeMs, style) =>
    formatWithOptions(timeMs, DATE_STYLES[style]);
  const formatClockTime: DateFormatter["formatClockTime"] = (timeMs) =>
    formatWithOptions(timeMs, TIME_STYLES[clock]).replace(/\s/g, "\u00A0");

  return {
    formatDate,
    formatClockTime,
    // Translated, because the narrow weekday names of Intl are Latin letters in Urdu.
    formatWeekdayInitial: (timeMs) =>
      t("calendar.weekdayInitials").split(",")[new Date(timeMs).getDay()],
    formatDateRange(firstMs, lastMs, style) {
      const [first, last] = [formatDate(firstMs, style), formatDate(lastMs, style)];
      return first === last ? first : t("common.range", { start: first, end: last });
    },
    formatTimeRange: (startMs, endMs) =>
      t("common.range", { start: formatClockTime(startMs), end: formatClockTime(endMs) }),
  };
}
