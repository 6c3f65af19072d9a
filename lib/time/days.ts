import type { Day } from "date-fns";
import { addDays } from "date-fns/addDays";
import { addWeeks } from "date-fns/addWeeks";
import { formatISO } from "date-fns/formatISO";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

import type { TimeRange } from "@/lib/domain/types";

/** A calendar day in the device time zone, as `yyyy-MM-dd`. Keys sort chronologically. */
export type DayKey = string;

/** Both days are included. */
export interface DayKeyRange {
  firstDayKey: DayKey;
  lastDayKey: DayKey;
}

export function getDayKey(time: number | Date): DayKey {
  return formatISO(time, { representation: "date" });
}

export function getDayStartMs(dayKey: DayKey): number {
  return parseISO(dayKey).getTime();
}

export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  return getDayKey(addDays(parseISO(dayKey), dayCount));
}

/** Returns the range from the start of `firstDayKey` to the end of `lastDayKey`. */
export function getDayRange(firstDayKey: DayKey, lastDayKey: DayKey = firstDayKey): TimeRange {
  return { startMs: getDayStartMs(firstDayKey), endMs: getDayStartMs(shiftDayKey(lastDayKey, 1)) };
}

export function listWeekDayKeys(dayKey: DayKey, firstWeekday: Day): DayKey[] {
  const weekStart = startOfWeek(parseISO(dayKey), { weekStartsOn: firstWeekday });
  return Array.from({ length: 7 }, (_, dayIndex) => getDayKey(addDays(weekStart, dayIndex)));
}

/** Returns the month of `dayKey` as six weeks, with null in the cells of the neighboring months. */
export function buildMonthGrid(dayKey: DayKey, firstWeekday: Day): (DayKey | null)[][] {
  const monthStart = startOfMonth(parseISO(dayKey));
  return Array.from({ length: 6 }, (_, weekIndex) =>
    listWeekDayKeys(getDayKey(addWeeks(monthStart, weekIndex)), firstWeekday).map((cellKey) =>
      isSameMonth(parseISO(cellKey), monthStart) ? cellKey : null,
    ),
  );
}
