import { type FixTuple, readFixPages } from "@/lib/database/fix-pages";
import type { Coordinate, RawFix } from "@/lib/domain/types";
import type { ExportItem } from "@/lib/export/types";
import { yieldAfterTimeSlice } from "@/lib/files/event-loop";
import type { SqlDatabase } from "@/lib/services/sql-database";

const POINTS_PER_CHUNK = 500;

function listMissingEndpoint(
  coordinate: Coordinate | null,
  t: number,
  nearestFix: RawFix | undefined,
): RawFix[] {
  if (coordinate === null || nearestFix?.t === t) return [];
  const { lat, lon } = coordinate;
  return [{ t, lat, lon, accuracyM: null, speedMps: null, altitudeM: null }];
}

/**
 * Returns the item's fixes, with a point added at each end that has no fix: a stay can outlast its
 * last fix, and an imported item can have none.
 */
export async function loadItemPoints(database: SqlDatabase, item: ExportItem): Promise<RawFix[]> {
  const fixes: RawFix[] = [];
  for await (const page of readFixPages(database, item.lineId, item.firstFixMs, item.lastFixMs)) {
    const tuples: FixTuple[] = JSON.parse(page.json);
    for (const [t, , lat, lon, accuracyM, speedMps, altitudeM] of tuples)
      fixes.push({ t, lat, lon, accuracyM, speedMps, altitudeM });
    await yieldAfterTimeSlice();
  }
  return listMissingEndpoint(item.startCoordinate, item.startMs, fixes.at(0)).concat(
    fixes,
    listMissingEndpoint(item.endCoordinate, item.endMs, fixes.at(-1)),
  );
}

/** Yields `points.map(formatPoint).join(separator)` in pieces, so that a long route does not block the thread. */
export function* joinPoints<Point>(
  points: readonly Point[],
  formatPoint: (point: Point) => string,
  separator: string,
): Generator<string, void> {
  for (let index = 0; index < points.length; index += POINTS_PER_CHUNK) {
    const chunk = points.slice(index, index + POINTS_PER_CHUNK);
    yield (index === 0 ? "" : separator) + chunk.map(formatPoint).join(separator);
  }
}
