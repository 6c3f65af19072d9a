import { moveDepartingTrip, moveLineRows } from "@/lib/database/deletion-repository";
import { listFixes } from "@/lib/database/fix-repository";
import { listLinesInRange, recomputeLineDistance, saveLine } from "@/lib/database/line-repository";
import { listLinePauses, replacePauses } from "@/lib/database/pause-repository";
import { findContainingPlace } from "@/lib/database/place-repository";
import { upsertRow } from "@/lib/database/statements";
import { listStaysInRange } from "@/lib/database/stay-repository";
import { listTripsInRange } from "@/lib/database/trip-repository";
import { splitTripMetrics } from "@/lib/deletion/trip-parts";
import { generateId } from "@/lib/domain/ids";
import type { Pause, ResolvedTrip, Stay, Trip } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

function splitPause(pause: Pause, timeMs: number): Pause[] {
  if (pause.startAt >= timeMs || (pause.endAt ?? Infinity) <= timeMs) return [pause];
  return [
    { ...pause, endAt: timeMs },
    { ...pause, startAt: timeMs },
  ];
}

async function splitStay(transaction: SqlDatabase, stay: Stay, timeMs: number): Promise<void> {
  const laterStay: Stay = { ...stay, id: generateId(), arrivedAt: timeMs };
  await upsertRow(transaction, "stays", { ...stay, leftAt: timeMs });
  await upsertRow(transaction, "stays", laterStay);
  await moveDepartingTrip(transaction, stay.id, laterStay.id);
}

async function splitTrip(
  transaction: SqlDatabase,
  { mode, suggestedMode, originPlaceId, destinationPlaceId, ...trip }: ResolvedTrip,
  timeMs: number,
): Promise<void> {
  const findPlaceId = async (lat: number, lon: number): Promise<string | null> =>
    (await findContainingPlace(transaction, { lat, lon }))?.id ?? null;
  const fixes = await listFixes(transaction, trip.lineId, trip.startAt, trip.endAt);
  const [earlier, later] = splitTripMetrics(trip, fixes, timeMs);
  await upsertRow<Trip>(transaction, "trips", {
    ...trip,
    ...earlier,
    toStayId: null,
    endPlaceId: await findPlaceId(earlier.endLat, earlier.endLon),
  });
  await upsertRow<Trip>(transaction, "trips", {
    ...trip,
    ...later,
    id: generateId(),
    fromStayId: null,
    startPlaceId: await findPlaceId(later.startLat, later.startLon),
  });
}

/** Cuts the line that crosses `timeMs`, if there is one, into a line that ends and a line that starts there. */
export async function splitLineAt(transaction: SqlDatabase, timeMs: number): Promise<void> {
  // Only a row that starts before and ends after an empty range overlaps it.
  const instant = { startMs: timeMs, endMs: timeMs };
  const line = (await listLinesInRange(transaction, instant)).at(0);
  if (!line) return;

  for (const stay of await listStaysInRange(transaction, instant))
    await splitStay(transaction, stay, timeMs);
  for (const trip of await listTripsInRange(transaction, instant))
    await splitTrip(transaction, trip, timeMs);
  const pauses = await listLinePauses(transaction, line.id);
  const splitPauses = pauses.flatMap((pause) => splitPause(pause, timeMs));
  await replacePauses(transaction, line.id, splitPauses);

  const laterLineId = generateId();
  await saveLine(transaction, { ...line, state: "ended", endedAt: timeMs, endReason: null });
  await saveLine(transaction, { ...line, id: laterLineId, startedAt: timeMs });
  await moveLineRows(transaction, line.id, laterLineId, timeMs);
  await recomputeLineDistance(transaction, line.id);
  await recomputeLineDistance(transaction, laterLineId);
}
