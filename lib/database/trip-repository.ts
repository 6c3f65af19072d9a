import {
  buildOverlapCondition,
  decodeHiddenFlag,
  type StoredRow,
  updateRow,
  upsertRow,
} from "@/lib/database/statements";
import type { ResolvedTrip, TimeRange, Trip } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export type TripEdits = Pick<Trip, "modeUser" | "note" | "hidden" | "purpose">;
export type DetectedTrip = Omit<Trip, keyof TripEdits>;
type TripDistance = Pick<ResolvedTrip, "startAt" | "mode" | "distanceM">;

export const TRIP_OVERLAP_CONDITION = buildOverlapCondition("trips", "startAt", "endAt");

/** Inserts or updates the detected columns, and leaves the user's edits as they are. */
export function saveDetectedTrip(database: SqlDatabase, trip: DetectedTrip): Promise<void> {
  return upsertRow(database, "trips", trip);
}

export function editTrip(
  database: SqlDatabase,
  tripId: string,
  edits: Partial<TripEdits>,
): Promise<void> {
  return updateRow(database, "trips", tripId, edits);
}

export async function deleteTrip(database: SqlDatabase, tripId: string): Promise<void> {
  await database.runStatement("DELETE FROM trips WHERE id = ?", [tripId]);
}

export async function findTrip(
  database: SqlDatabase,
  tripId: string,
): Promise<ResolvedTrip | null> {
  const rows = await database.queryRows<StoredRow<ResolvedTrip>>(
    "SELECT * FROM resolvedTrips WHERE id = ?",
    [tripId],
  );
  return rows.map(decodeHiddenFlag).at(0) ?? null;
}

export async function findLastTrip(database: SqlDatabase, lineId: string): Promise<Trip | null> {
  const rows = await database.queryRows<StoredRow<Trip>>(
    "SELECT * FROM trips WHERE lineId = ? ORDER BY startAt DESC LIMIT 1",
    [lineId],
  );
  return rows.map(decodeHiddenFlag).at(0) ?? null;
}

export function setTripEndPlace(
  database: SqlDatabase,
  tripId: string,
  endPlaceId: string | null,
): Promise<void> {
  return updateRow(database, "trips", tripId, { endPlaceId });
}

export async function unlinkArrivingTrip(database: SqlDatabase, stayId: string): Promise<void> {
  await database.runStatement("UPDATE trips SET toStayId = NULL WHERE toStayId = ?", [stayId]);
}

/** Includes hidden trips. */
export async function listTripsInRange(
  database: SqlDatabase,
  range: TimeRange,
): Promise<ResolvedTrip[]> {
  const rows = await database.queryRows<StoredRow<ResolvedTrip>>(
    `SELECT * FROM resolvedTrips WHERE ${TRIP_OVERLAP_CONDITION} ORDER BY startAt`,
    [range.startMs, range.endMs],
  );
  return rows.map(decodeHiddenFlag);
}

/** Returns the visible trips that start in `range`. */
export function listTripDistances(
  database: SqlDatabase,
  range: TimeRange,
): Promise<TripDistance[]> {
  return database.queryRows<TripDistance>(
    "SELECT startAt, mode, distanceM FROM visibleTrips WHERE startAt >= ? AND startAt < ? ORDER BY startAt",
    [range.startMs, range.endMs],
  );
}
