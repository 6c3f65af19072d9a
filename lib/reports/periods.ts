import type { Day } from "date-fns";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";
import { subMonths } from "date-fns/subMonths";
import { subWeeks } from "date-fns/subWeeks";
import { subYears } from "date-fns/subYears";

import type { TimeRange } from "@/lib/domain/types";
import {
  type DayKey,
  type DayKeyRange,
  getDayKey,
  getDayRange,
  getDayStartMs,
  shiftDayKey,
} from "@/lib/time/days";

export const CALENDAR_UNITS = ["week", "month", "year"] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export const PERIOD_UNITS = [...CALENDAR_UNITS, "custom"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period<Unit extends PeriodUnit = PeriodUnit> extends DayKeyRange {
  unit: Unit;
}

interface CalendarOperations {
  getStart: typeof startOfWeek;
  getEnd: typeof endOfWeek;
  subtractUnits: typeof subWeeks;
}

const CALENDAR_OPERATIONS: Record<CalendarUnit, CalendarOperations> = {
  week: { getStart: startOfWeek, getEnd: endOfWeek, subtractUnits: subWeeks },
  month: { getStart: startOfMonth, getEnd: endOfMonth, subtractUnits: subMonths },
  year: { getStart: startOfYear, getEnd: endOfYear, subtractUnits: subYears },
};

/** Returns the week, month or year that contains `dayKey`. */
export function getCalendarPeriod(
  unit: CalendarUnit,
  dayKey: DayKey,
  firstWeekday: Day,
): Period<CalendarUnit> {
  const { getStart, getEnd } = CALENDAR_OPERATIONS[unit];
  const dayStartMs = getDayStartMs(dayKey);
  return {
    unit,
    firstDayKey: getDayKey(getStart(dayStartMs, { weekStartsOn: firstWeekday })),
    lastDayKey: getDayKey(getEnd(dayStartMs, { weekStartsOn: firstWeekday })),
  };
}

export function getPeriodRange({ firstDayKey, lastDayKey }: DayKeyRange): TimeRange {
  return getDayRange(firstDayKey, lastDayKey);
}

export function getPeriodKey({ firstDayKey, lastDayKey }: DayKeyRange): string {
  return `${firstDayKey}-to-${lastDayKey}`;
}

export function isPeriodInProgress({ lastDayKey }: DayKeyRange, todayKey: DayKey): boolean {
  return lastDayKey >= todayKey;
}

/**
 * Returns the period before `period`. While `period` is in progress, the result ends on the day
 * that corresponds to `todayKey`, so that a Tuesday is not compared with a whole week.
 */
export function getComparisonPeriod(period: Period<CalendarUnit>, todayKey: DayKey): DayKeyRange {
  const { subtractUnits } = CALENDAR_OPERATIONS[period.unit];
  const getEarlierDayKey = (dayKey: DayKey): DayKey =>
    getDayKey(subtractUnits(getDayStartMs(dayKey), 1));
  return {
    firstDayKey: getEarlierDayKey(period.firstDayKey),
    lastDayKey: isPeriodInProgress(period, todayKey)
      ? getEarlierDayKey(todayKey)
      : shiftDayKey(period.firstDayKey, -1),
  };
}
