import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { z } from "zod";

import { useAppSelector } from "@/hooks/use-runtime";
import { useSelectedDay } from "@/hooks/use-selected-day";
import type { BarUnit } from "@/lib/reports/buckets";
import {
  CALENDAR_UNITS,
  type CalendarUnit,
  getCalendarPeriod,
  isPeriodInProgress,
  type Period,
  type PeriodUnit,
} from "@/lib/reports/periods";
import { type DayKey, type DayKeyRange, shiftDayKey } from "@/lib/time/days";

/** Also the route parameters of a report. Without `dayKey`, the period follows today. */
const calendarSelectionSchema = z.object({
  unit: z.enum(CALENDAR_UNITS).catch("week"),
  dayKey: z.iso.date().optional().catch(undefined),
});

type CalendarSelection = z.infer<typeof calendarSelectionSchema>;

export interface ReportPeriod {
  period: Period;
  /** Equals `period`, unless that is custom. */
  calendarPeriod: Period<CalendarUnit>;
  selection: CalendarSelection;
  hasNextPeriod: boolean;
  selectUnit(unit: PeriodUnit): void;
  selectCustomRange(range: DayKeyRange): void;
  selectPreviousPeriod(): void;
  selectNextPeriod(): void;
  /** Shows a day on the timeline, or a month or year in this report. */
  openBucket(unit: BarUnit, dayKey: DayKey): void;
}

/** Holds the period of a report screen. It starts from the route parameters. */
export function useReportPeriod(): ReportPeriod {
  const { todayKey, openDay } = useSelectedDay();
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const routeParameters = useLocalSearchParams();
  const [selection, setSelection] = useState(() => calendarSelectionSchema.parse(routeParameters));
  const [customRange, setCustomRange] = useState<DayKeyRange | null>(null);
  const { unit, dayKey = todayKey } = selection;
  const calendarPeriod = getCalendarPeriod(unit, dayKey, firstWeekday);
  const { firstDayKey, lastDayKey } = calendarPeriod;
  const hasNextPeriod = !isPeriodInProgress(calendarPeriod, todayKey);

  function selectCalendarPeriod(nextUnit: CalendarUnit, nextDayKey: DayKey): void {
    const nextPeriod = getCalendarPeriod(nextUnit, nextDayKey, firstWeekday);
    const followsToday = isPeriodInProgress(nextPeriod, todayKey);
    setSelection(followsToday ? { unit: nextUnit } : { unit: nextUnit, dayKey: nextDayKey });
    setCustomRange(null);
  }

  return {
    period: customRange ? { ...customRange, unit: "custom" } : calendarPeriod,
    calendarPeriod,
    selection,
    hasNextPeriod,
    selectCustomRange: setCustomRange,
    selectPreviousPeriod: () => selectCalendarPeriod(unit, shiftDayKey(firstDayKey, -1)),
    selectNextPeriod: () => selectCalendarPeriod(unit, shiftDayKey(lastDayKey, 1)),
    selectUnit(nextUnit) {
      if (nextUnit !== "custom") selectCalendarPeriod(nextUnit, dayKey);
      else if (customRange === null)
        setCustomRange({ firstDayKey, lastDayKey: hasNextPeriod ? lastDayKey : todayKey });
    },
    openBucket(bucketUnit, bucketDayKey) {
      if (bucketUnit === "day") openDay(bucketDayKey);
      else selectCalendarPeriod(bucketUnit, bucketDayKey);
    },
  };
}
