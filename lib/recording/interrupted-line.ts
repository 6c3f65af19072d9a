import type { Database } from "@/lib/database/database";
import { findLastFixTime } from "@/lib/database/fix-repository";
import { findActiveLine, findLatestLine, saveLine } from "@/lib/database/line-repository";
import { listLinePauses, replacePauses } from "@/lib/database/pause-repository";
import { deletePlaceIfUnused, findContainingPlace } from "@/lib/database/place-repository";
import { deleteStay, findOpenStay, saveDetectedStay } from "@/lib/database/stay-repository";
import { findLastTrip, setTripEndPlace, unlinkArrivingTrip } from "@/lib/database/trip-repository";
import type { Line } from "@/lib/domain/types";
import { MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import type { SqlDatabase } from "@/lib/services/sql-database";

const DISMISSED_LINE_ID_KEY = "dismissedInterruptedLineId";

/** A stay that no fix confirms for the minimum duration is dropped, unless the user edited it. */
async function completeOpenStay(
  transaction: SqlDatabase,
  lineId: string,
  endedAt: number,
): Promise<void> {
  const stay = await findOpenStay(transaction, lineId);
  if (stay === null) return;
  if (endedAt - stay.arrivedAt >= MIN_STAY_DURATION_MS || stay.note !== null || stay.hidden) {
    await saveDetectedStay(transaction, { ...stay, leftAt: Math.max(endedAt, stay.arrivedAt) });
  } else {
    // A restore runs this with foreign keys off.
    await unlinkArrivingTrip(transaction, stay.id);
    await deleteStay(transaction, stay.id);
    await deletePlaceIfUnused(transaction, stay.placeId);
  }
}

async function completeLastTrip(transaction: SqlDatabase, lineId: string): Promise<void> {
  const trip = await findLastTrip(transaction, lineId);
  if (trip === null || trip.toStayId !== null) return;
  const place = await findContainingPlace(transaction, { lat: trip.endLat, lon: trip.endLon });
  await setTripEndPlace(transaction, trip.id, place?.id ?? null);
}

/** Ends an open line as killed: at its last fix, or at a later Pause. */
export async function closeLineAtLastFix(transaction: SqlDatabase, line: Line): Promise<void> {
  const pauses = await listLinePauses(transaction, line.id);
  const lastFixMs = await findLastFixTime(transaction, line.id);
  const endedAt = Math.max(lastFixMs ?? line.startedAt, pauses.at(-1)?.startAt ?? line.startedAt);
  await replacePauses(
    transaction,
    line.id,
    pauses.filter((pause) => pause.startAt < endedAt),
  );
  await completeOpenStay(transaction, line.id, endedAt);
  await completeLastTrip(transaction, line.id);
  await saveLine(transaction, { ...line, state: "ended", endedAt, endReason: "killed" });
}

/** Closes the line that an earlier process left open. */
export async function closeInterruptedLine(database: Database): Promise<void> {
  const line = await findActiveLine(database);
  if (line) await database.runTransaction((transaction) => closeLineAtLastFix(transaction, line));
}

/** Returns the latest line if it was killed and the user has not dismissed the notice about it. */
export async function findInterruptedLine(
  database: SqlDatabase,
  keyValueStore: KeyValueStore,
): Promise<Line | null> {
  const line = await findLatestLine(database);
  if (line?.endReason !== "killed") return null;
  return (await keyValueStore.getItem(DISMISSED_LINE_ID_KEY)) === line.id ? null : line;
}

export function dismissInterruptedLine(
  keyValueStore: KeyValueStore,
  lineId: string,
): Promise<void> {
  return keyValueStore.setItem(DISMISSED_LINE_ID_KEY, lineId);
}
