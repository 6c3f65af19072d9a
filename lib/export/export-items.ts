import { listLinesInRange } from "@/lib/database/line-repository";
import { listPausesInRange } from "@/lib/database/pause-repository";
import { loadPlacesById, type PlacesById } from "@/lib/database/place-repository";
import { listStaysInRange } from "@/lib/database/stay-repository";
import { listTripsInRange } from "@/lib/database/trip-repository";
import type { Pause, ResolvedTrip, Stay, TimeRange } from "@/lib/domain/types";
import type { ExportItem, ExportTrip, ItemExtent } from "@/lib/export/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

const LINES_PER_BATCH = 30;

/** A stay, a trip or, with neither, a pause. */
interface Interval extends TimeRange {
  lineId: string;
  stay?: Stay;
  trip?: ResolvedTrip;
}

function isHiddenInterval({ stay, trip }: Interval): boolean {
  return (stay ?? trip)?.hidden ?? false;
}

/** Stays are clipped to `range`, as in the work hours. */
function listIntervals(
  stays: readonly Stay[],
  trips: readonly ResolvedTrip[],
  pauses: readonly Pause[],
  range: TimeRange,
): Interval[] {
  return [
    ...pauses.map(({ lineId, startAt, endAt }) => ({
      lineId,
      startMs: startAt,
      endMs: endAt ?? range.endMs,
    })),
    ...trips.map((trip) => ({
      trip,
      lineId: trip.lineId,
      startMs: trip.startAt,
      endMs: trip.endAt,
    })),
    ...stays.map((stay) => ({
      stay,
      lineId: stay.lineId,
      startMs: Math.max(stay.arrivedAt, range.startMs),
      endMs: Math.min(stay.leftAt ?? range.endMs, range.endMs),
    })),
  ].sort((first, second) => first.startMs - second.startMs || first.endMs - second.endMs);
}

function buildTripItem(trip: ResolvedTrip, extent: ItemExtent, placesById: PlacesById): ExportTrip {
  // The view withholds the place of an endpoint at a hidden stay, which can lie outside the range.
  const startsAtHiddenStay = trip.originPlaceId !== trip.startPlaceId;
  const endsAtHiddenStay = trip.destinationPlaceId !== trip.endPlaceId;
  return {
    ...extent,
    kind: "trip",
    trip,
    origin: placesById.get(trip.originPlaceId),
    destination: placesById.get(trip.destinationPlaceId),
    firstFixMs: startsAtHiddenStay ? trip.startAt + 1 : extent.firstFixMs,
    lastFixMs: endsAtHiddenStay ? trip.endAt - 1 : extent.lastFixMs,
    startCoordinate: startsAtHiddenStay ? null : { lat: trip.startLat, lon: trip.startLon },
    endCoordinate: endsAtHiddenStay ? null : { lat: trip.endLat, lon: trip.endLon },
  };
}

/** Returns an empty list for a pause. */
function buildItem(
  { stay, trip, ...interval }: Interval,
  [previous, next]: (Interval | undefined)[],
  placesById: PlacesById,
): ExportItem[] {
  const hiddenUntilMs = previous && isHiddenInterval(previous) ? previous.endMs : -Infinity;
  const hiddenFromMs = next && isHiddenInterval(next) ? next.startMs : Infinity;
  const previousRow = previous?.stay ?? previous?.trip;
  const extent: ItemExtent = {
    ...interval,
    firstFixMs: Math.max(interval.startMs, hiddenUntilMs + 1),
    lastFixMs: Math.min(interval.endMs, hiddenFromMs - 1),
    followsGap: previousRow === undefined || previousRow.hidden,
  };
  if (trip) return [buildTripItem(trip, extent, placesById)];
  if (!stay) return [];
  const place = placesById.get(stay.placeId);
  return [{ ...extent, kind: "stay", stay, place, startCoordinate: stay, endCoordinate: stay }];
}

async function listItems(
  database: SqlDatabase,
  range: TimeRange,
  nowMs: number,
): Promise<ExportItem[]> {
  // Queued together, so that no write of a recording falls between the three.
  const [storedStays, trips, pauses] = await Promise.all([
    listStaysInRange(database, range),
    listTripsInRange(database, range),
    listPausesInRange(database, range),
  ]);
  const stays = storedStays.map((stay) => ({
    ...stay,
    leftAt: stay.leftAt ?? Math.max(stay.arrivedAt, nowMs),
  }));
  const placesById = await loadPlacesById(database, [
    ...stays.map((stay) => stay.placeId),
    ...trips.flatMap((trip) => [trip.originPlaceId, trip.destinationPlaceId]),
  ]);
  return listIntervals(stays, trips, pauses, range).flatMap((interval, index, intervals) =>
    // A trip belongs to the day on which it starts, as in the stats.
    isHiddenInterval(interval) || interval.startMs < range.startMs
      ? []
      : buildItem(interval, [intervals[index - 1], intervals[index + 1]], placesById),
  );
}

/** Yields the visible stays and trips of `range` in time order. A stay in progress ends at `nowMs`. */
export async function* readExportItems(
  database: SqlDatabase,
  range: TimeRange,
  nowMs: number,
): AsyncGenerator<ExportItem, void> {
  const lines = await listLinesInRange(database, range);
  for (let index = 0; index < lines.length; index += LINES_PER_BATCH) {
    const batchRange = {
      startMs: Math.max(lines[index].startedAt, range.startMs),
      endMs: lines.at(index + LINES_PER_BATCH)?.startedAt ?? range.endMs,
    };
    yield* await listItems(database, batchRange, nowMs);
  }
}
