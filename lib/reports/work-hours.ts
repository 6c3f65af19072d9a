import type { Day } from "date-fns";

import type { Database } from "@/lib/database/database";
import { listPlacesByCategory } from "@/lib/database/place-repository";
import { listWorkStays } from "@/lib/database/work-stay-repository";
import type { Place, TimeRange } from "@/lib/domain/types";
import { type BarUnit, chooseBarUnit, groupByBucket, listBuckets } from "@/lib/reports/buckets";
import { getPeriodRange, type Period } from "@/lib/reports/periods";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { MINUTE_MS } from "@/lib/time/durations";

export interface WorkHoursRequest {
  period: Period;
  firstWeekday: Day;
  /** Limits `weeks` only. The totals and bars always cover the whole period. */
  weekLimit: number;
}

/** A stay at a work place. While it is in progress, `endMs` is the current time. */
export interface WorkStay extends TimeRange {
  place: Place;
  isInProgress: boolean;
}

interface WorkTotal extends TimeRange {
  durationMs: number;
}

export interface WorkDay extends WorkTotal {
  /** A stay that crosses midnight extends beyond the day. */
  stays: WorkStay[];
}

export interface WorkWeek extends WorkTotal {
  /** The days with work, newest first. */
  days: WorkDay[];
}

export interface WorkHours {
  period: Period;
  durationMs: number;
  dayCount: number;
  barUnit: BarUnit;
  bars: WorkTotal[];
  /** The weeks with work, newest first, clipped to the period. */
  weeks: WorkWeek[];
}

async function loadWorkStays(
  connection: SqlDatabase,
  range: TimeRange,
  nowMs: number,
): Promise<WorkStay[]> {
  const places = await listPlacesByCategory(connection, "work");
  const placesById = Object.fromEntries(places.map((place) => [place.id, place]));
  return (await listWorkStays(connection, range)).map(([placeId, arrivedAt, leftAt]) => ({
    place: placesById[placeId],
    startMs: arrivedAt,
    endMs: leftAt ?? Math.max(arrivedAt, nowMs),
    isInProgress: leftAt === null,
  }));
}

/** Returns the part of `stay` that lies in `day`. */
export function clipStayToDay(stay: TimeRange, day: TimeRange): TimeRange {
  return { startMs: Math.max(stay.startMs, day.startMs), endMs: Math.min(stay.endMs, day.endMs) };
}

/** Each day is rounded to the minute, so that the days on screen add up to every total. */
function listWorkDays(stays: readonly WorkStay[], range: TimeRange): WorkDay[] {
  return groupByBucket(stays, listBuckets(range, "day"))
    .map((day) => {
      const exactDurationMs = day.items.reduce((sum, stay) => {
        const { startMs, endMs } = clipStayToDay(stay, day);
        return sum + endMs - startMs;
      }, 0);
      const durationMs = Math.round(exactDurationMs / MINUTE_MS) * MINUTE_MS;
      return { startMs: day.startMs, endMs: day.endMs, durationMs, stays: day.items };
    })
    .filter(({ durationMs }) => durationMs > 0);
}

function sumDurations(days: readonly WorkDay[]): number {
  return days.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

export async function loadWorkHours(
  database: Database,
  { period, firstWeekday, weekLimit }: WorkHoursRequest,
  nowMs: number,
): Promise<WorkHours> {
  const range = getPeriodRange(period);
  const stays = await database.runExclusively((connection) =>
    loadWorkStays(connection, range, nowMs),
  );
  const days = listWorkDays(stays, range);
  const barUnit = chooseBarUnit(range);
  return {
    period,
    durationMs: sumDurations(days),
    dayCount: days.length,
    barUnit,
    bars: groupByBucket(days, listBuckets(range, barUnit)).map(({ items, ...bucket }) => ({
      ...bucket,
      durationMs: sumDurations(items),
    })),
    weeks: groupByBucket(days, listBuckets(range, "week", firstWeekday))
      .filter(({ items }) => items.length > 0)
      .reverse()
      .slice(0, weekLimit)
      .map(({ items, ...week }) => ({
        ...week,
        durationMs: sumDurations(items),
        days: items.reverse(),
      })),
  };
}
