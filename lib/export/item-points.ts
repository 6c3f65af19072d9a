import { type FixTuple, readFixPages } from "@/lib/database/fix-pages";
import { addMissingEndpoints } from "@/lib/domain/route-endpoints";
import type { RawFix } from "@/lib/domain/types";
import type { ExportItem } from "@/lib/export/types";
import { yieldAfterTimeSlice } from "@/lib/files/event-loop";
import type { SqlDatabase } from "@/lib/services/sql-database";

const POINTS_PER_CHUNK = 500;

/** Returns the item's points, from its start to its end. */
export async function loadItemPoints(database: SqlDatabase, item: ExportItem): Promise<RawFix[]> {
  const fixes: RawFix[] = [];
  for await (const page of readFixPages(database, item.lineId, item.firstFixMs, item.lastFixMs)) {
    const tuples: FixTuple[] = JSON.parse(page.json);
    for (const [t, , lat, lon, accuracyM, speedMps, altitudeM] of tuples)
      fixes.push({ t, lat, lon, accuracyM, speedMps, altitudeM });
    await yieldAfterTimeSlice();
  }
  // During a signal gap a stay continues at its last fix, which is where the next trip starts.
  const end = (item.kind === "stay" && fixes.at(-1)) || item.endCoordinate;
  const { startMs: startAt, endMs: endAt, startCoordinate: start } = item;
  return addMissingEndpoints(fixes, { startAt, endAt, start, end });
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
