/** A bucket is one local day, week, month or year of a report's time range. */
import type { Day, Interval } from "date-fns";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { eachYearOfInterval } from "date-fns/eachYearOfInterval";
import { startOfDay } from "date-fns/startOfDay";

import type { TimeRange } from "@/lib/domain/types";

export type BarUnit = "day" | "month" | "year";
export type BucketUnit = BarUnit | "week";

const MAX_DAY_COUNT_FOR_DAY_BARS = 31;
const MAX_DAY_COUNT_FOR_MONTH_BARS = 2 * 366;

interface BucketGroup<Item> extends TimeRange {
  items: Item[];
}

function listBucketStarts(interval: Interval, unit: BucketUnit, firstWeekday?: Day): Date[] {
  switch (unit) {
    case "day":
      return eachDayOfInterval(interval);
    case "week":
      return eachWeekOfInterval(interval, { weekStartsOn: firstWeekday });
    case "month":
      // After a month whose first midnight is skipped by a clock change, date-fns returns 01:00.
      return eachMonthOfInterval(interval).map((start) => startOfDay(start));
    case "year":
      return eachYearOfInterval(interval);
  }
}

/** Returns consecutive buckets that cover `range` exactly: the first and last are clipped to it. */
export function listBuckets(range: TimeRange, unit: BucketUnit, firstWeekday?: Day): TimeRange[] {
  const interval = { start: range.startMs, end: range.endMs - 1 };
  return listBucketStarts(interval, unit, firstWeekday).map((start, index, starts) => ({
    startMs: index === 0 ? range.startMs : start.getTime(),
    endMs: index === starts.length - 1 ? range.endMs : starts[index + 1].getTime(),
  }));
}

export function chooseBarUnit({ startMs, endMs }: TimeRange): BarUnit {
  const dayCount = differenceInCalendarDays(endMs, startMs);
  if (dayCount <= MAX_DAY_COUNT_FOR_DAY_BARS) return "day";
  return dayCount <= MAX_DAY_COUNT_FOR_MONTH_BARS ? "month" : "year";
}

/**
 * Returns each bucket with the items that overlap it, in linear time. An item that crosses an edge
 * is in both buckets. `items` must be in ascending order and must not overlap each other.
 */
export function groupByBucket<Item extends TimeRange>(
  items: readonly Item[],
  buckets: readonly TimeRange[],
): BucketGroup<Item>[] {
  let startIndex = 0;
  let endIndex = 0;
  return buckets.map(({ startMs, endMs }) => {
    while (startIndex < items.length && items[startIndex].endMs <= startMs) startIndex += 1;
    while (endIndex < items.length && items[endIndex].startMs < endMs) endIndex += 1;
    return { startMs, endMs, items: items.slice(startIndex, endIndex) };
  });
}
