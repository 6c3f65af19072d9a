import type { Database } from "@/lib/database/database";
import { listLinesInRange } from "@/lib/database/line-repository";
import { listPausesInRange } from "@/lib/database/pause-repository";
import { loadPlacesById } from "@/lib/database/place-repository";
import { listStaysInRange } from "@/lib/database/stay-repository";
import { listTripsInRange } from "@/lib/database/trip-repository";
import type { Line, TimeRange } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { type DayKey, getDayRange } from "@/lib/time/days";
import { type DayRecords, listLineItems } from "@/lib/timeline/line-items";
import { layOutRows } from "@/lib/timeline/row-layout";
import type { DayTimeline, TimelineRow } from "@/lib/timeline/types";

async function loadDayRecords(connection: SqlDatabase, range: TimeRange): Promise<DayRecords> {
  const lines = await listLinesInRange(connection, range);
  const stays = await listStaysInRange(connection, range);
  const trips = await listTripsInRange(connection, range);
  const pauses = await listPausesInRange(connection, range);
  const placesById = await loadPlacesById(connection, [
    ...stays.map((stay) => stay.placeId),
    ...trips.flatMap((trip) => [trip.originPlaceId, trip.destinationPlaceId]),
  ]);
  return { range, lines, stays, trips, pauses, placesById };
}

/** Lists the lines in time order, except that today's active line comes first, next to its controls. */
function listDayRows(records: DayRecords, nowMs: number): TimelineRow[] {
  const listLineRows = (line: Line): TimelineRow[] =>
    layOutRows(line.id, listLineItems(line, records, nowMs));
  const activeLine = records.lines.find(
    (line) => line.endedAt === null && nowMs < records.range.endMs,
  );
  if (!activeLine || records.lines.length === 1) return records.lines.flatMap(listLineRows);
  return [
    ...listLineRows(activeLine),
    { kind: "earlierLinesHeading", key: "earlierLinesHeading" },
    ...records.lines.filter((line) => line !== activeLine).flatMap(listLineRows),
  ];
}

export async function loadDayTimeline(
  database: Database,
  dayKey: DayKey,
  nowMs: number,
): Promise<DayTimeline> {
  const range = getDayRange(dayKey);
  const records = await database.runExclusively((connection) => loadDayRecords(connection, range));
  const countedTrips = records.trips.filter(
    (trip) => !trip.hidden && trip.startAt >= range.startMs,
  );
  return {
    rows: listDayRows(records, nowMs),
    distanceM: countedTrips.reduce((sum, trip) => sum + trip.distanceM, 0),
    visibleStayCount: records.stays.filter((stay) => !stay.hidden).length,
  };
}
