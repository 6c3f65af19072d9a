import { isSameYear } from "date-fns/isSameYear";

import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import type { TimeRange } from "@/lib/domain/types";
import { capitalizeFirstLetter } from "@/lib/i18n/text";
import type { BucketUnit } from "@/lib/reports/buckets";
import { getDayStartMs } from "@/lib/time/days";

const DATE_STYLES = {
  day: { currentYear: "weekdayDayMonthShort", otherYear: "fullShort" },
  week: { currentYear: "dayMonthShort", otherYear: "dayMonthYearShort" },
  month: { currentYear: "monthYear", otherYear: "monthYear" },
  year: { currentYear: "year", otherYear: "year" },
} as const;

/** Returns a function that names a day, week, month or year. Days and weeks omit the current year. */
export function useBucketTitle(): (bucket: TimeRange, unit: BucketUnit) => string {
  const { formatDateRange } = useFormatter();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  return ({ startMs, endMs }, unit) => {
    const isCurrentYear = isSameYear(startMs, getDayStartMs(todayKey));
    const style = DATE_STYLES[unit][isCurrentYear ? "currentYear" : "otherYear"];
    const lastMs = unit === "week" ? endMs - 1 : startMs;
    return capitalizeFirstLetter(formatDateRange(startMs, lastMs, style));
  };
}
