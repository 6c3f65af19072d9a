import { listLinesInRange } from "@/lib/database/line-repository";
import { listTripDistances } from "@/lib/database/trip-repository";
import type { Mode } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { type DayKey, getDayRange, getDayStartMs } from "@/lib/time/days";

export interface ModeDistance {
  mode: Mode;
  distanceM: number;
}

/** The distance per mode, longest first, for each day that has a line. */
type DaySummaries = Partial<Record<DayKey, ModeDistance[]>>;

export function sumDistancesByMode(trips: readonly ModeDistance[]): ModeDistance[] {
  const distancesM = new Map<Mode, number>();
  for (const { mode, distanceM } of trips)
    distancesM.set(mode, (distancesM.get(mode) ?? 0) + distanceM);
  return [...distancesM]
    .map(([mode, distanceM]) => ({ mode, distanceM }))
    .sort((first, second) => second.distanceM - first.distanceM);
}

/** `dayKeys` must be consecutive and ascending. */
export async function loadDaySummaries(
  database: SqlDatabase,
  dayKeys: readonly DayKey[],
  nowMs: number,
): Promise<DaySummaries> {
  const range = getDayRange(dayKeys[0], dayKeys[dayKeys.length - 1]);
  const lines = await listLinesInRange(database, range);
  const trips = await listTripDistances(database, range);
  const boundariesMs = [...dayKeys.map(getDayStartMs), range.endMs];

  const summaries: DaySummaries = {};
  dayKeys.forEach((dayKey, index) => {
    const [startMs, endMs] = [boundariesMs[index], boundariesMs[index + 1]];
    if (!lines.some((line) => line.startedAt < endMs && (line.endedAt ?? nowMs) > startMs)) return;
    summaries[dayKey] = sumDistancesByMode(
      trips.filter(({ startAt }) => startAt >= startMs && startAt < endMs),
    );
  });
  return summaries;
}
