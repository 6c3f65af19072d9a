import type { Database } from "@/lib/database/database";
import {
  countVisitedPlaces,
  listLineRanges,
  sumTripsByBucket,
} from "@/lib/database/stats-repository";
import type { TimeRange } from "@/lib/domain/types";
import { type BarUnit, chooseBarUnit, groupByBucket, listBuckets } from "@/lib/reports/buckets";
import {
  type CalendarUnit,
  getComparisonPeriod,
  getPeriodRange,
  type Period,
} from "@/lib/reports/periods";
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { DayKey } from "@/lib/time/days";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";
import { type ModeDistance, sumDistancesByMode } from "@/lib/timeline/day-summaries";

const MIN_COUNTED_LINE_MS = MINUTE_MS;

export interface StatsRequest {
  period: Period<CalendarUnit>;
  todayKey: DayKey;
}

interface DistanceSummary {
  distanceM: number;
  /** Longest first. */
  modeDistances: ModeDistance[];
}

export interface Stats extends DistanceSummary {
  period: Period<CalendarUnit>;
  movingMs: number;
  placeCount: number;
  lineDayCount: number;
  /** Rounded. Null when the comparison period has no distance. */
  distanceChangePercent: number | null;
  barUnit: BarUnit;
  bars: (TimeRange & DistanceSummary)[];
}

function summarizeDistances(totals: readonly ModeDistance[]): DistanceSummary {
  return {
    distanceM: totals.reduce((sum, { distanceM }) => sum + distanceM, 0),
    modeDistances: sumDistancesByMode(totals),
  };
}

async function countLineDays(
  connection: SqlDatabase,
  range: TimeRange,
  nowMs: number,
): Promise<number> {
  const lineRanges = await listLineRanges(connection, range, nowMs);
  const countedRanges = lineRanges.filter(
    ({ startMs, endMs }) => endMs - startMs >= MIN_COUNTED_LINE_MS,
  );
  const days = groupByBucket(countedRanges, listBuckets(range, "day"));
  return days.filter(({ items }) => items.length > 0).length;
}

async function computeDistanceChangePercent(
  connection: SqlDatabase,
  { period, todayKey }: StatsRequest,
  distanceM: number,
): Promise<number | null> {
  const range = getPeriodRange(getComparisonPeriod(period, todayKey));
  const baselineM = summarizeDistances(await sumTripsByBucket(connection, [range])).distanceM;
  return baselineM === 0 ? null : Math.round((100 * distanceM) / baselineM) - 100;
}

export function loadStats(
  database: Database,
  request: StatsRequest,
  nowMs: number,
): Promise<Stats> {
  const range = getPeriodRange(request.period);
  const barUnit = chooseBarUnit(range);
  const buckets = listBuckets(range, barUnit);
  return database.runExclusively(async (connection) => {
    const totals = await sumTripsByBucket(connection, buckets);
    const { distanceM, modeDistances } = summarizeDistances(totals);
    return {
      period: request.period,
      distanceM,
      modeDistances,
      movingMs: totals.reduce((sum, { movingS }) => sum + movingS * SECOND_MS, 0),
      placeCount: await countVisitedPlaces(connection, range),
      lineDayCount: await countLineDays(connection, range, nowMs),
      distanceChangePercent: await computeDistanceChangePercent(connection, request, distanceM),
      barUnit,
      bars: buckets.map((bucket, index) => ({
        ...bucket,
        ...summarizeDistances(totals.filter(({ bucketIndex }) => bucketIndex === index)),
      })),
    };
  });
}
