import { getDay } from "date-fns/getDay";
import { set } from "date-fns/set";
import { startOfYear } from "date-fns/startOfYear";
import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/i18n/formatter";
import { joinDetails } from "@/lib/i18n/text";
import { parseTimeOfDay } from "@/lib/reminders/time-of-day";
import type { Reminder } from "@/lib/settings/settings-schema";

const MIN_RANGE_DAY_COUNT = 3;

/** `weekDaysMs` holds the start of each day of one week, in the order of the device's calendar. */
export function describeReminder(
  { time, days }: Reminder,
  weekDaysMs: number[],
  formatter: Formatter,
  t: TFunction,
): { timeLabel: string; daysLabel: string } {
  const { hour, minute } = parseTimeOfDay(time);
  // 1 January has no clock change, which would turn 02:30 into 03:30.
  const date = set(startOfYear(weekDaysMs[0]), { hours: hour, minutes: minute });
  const selectedDaysMs = weekDaysMs.filter((dayMs) => days.includes(getDay(dayMs)));
  return {
    timeLabel: formatter.formatClockTime(date.getTime()),
    daysLabel:
      selectedDaysMs.length === weekDaysMs.length
        ? t("reminders.everyDay")
        : formatDayList(selectedDaysMs, weekDaysMs, formatter),
  };
}

function formatDayList(daysMs: number[], weekDaysMs: number[], formatter: Formatter): string {
  const [firstMs, lastMs] = [daysMs[0], daysMs[daysMs.length - 1]];
  const isContiguous = weekDaysMs.indexOf(lastMs) - weekDaysMs.indexOf(firstMs) < daysMs.length;
  return isContiguous && daysMs.length >= MIN_RANGE_DAY_COUNT
    ? formatter.formatDateRange(firstMs, lastMs, "weekdayShort")
    : joinDetails(...daysMs.map((dayMs) => formatter.formatDate(dayMs, "weekdayShort")));
}
