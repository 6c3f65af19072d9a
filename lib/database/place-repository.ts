import { upsertRow } from "@/lib/database/statements";
import { MAX_PLACE_RADIUS_M, selectContainingPlace } from "@/lib/domain/places";
import type { Coordinate, Place, PlaceCategory } from "@/lib/domain/types";
import { METERS_PER_LATITUDE_DEGREE } from "@/lib/geo/distance";
import type { SqlDatabase } from "@/lib/services/sql-database";

const MAX_RADIUS_DEGREES = MAX_PLACE_RADIUS_M / METERS_PER_LATITUDE_DEGREE;

const TRIP_ENDPOINT_COLUMNS = [
  { stayId: "fromStayId", placeId: "startPlaceId", lat: "startLat", lon: "startLon" },
  { stayId: "toStayId", placeId: "endPlaceId", lat: "endLat", lon: "endLon" },
] as const;

interface TripEndpoint extends Coordinate {
  tripId: string;
  placeId: string | null;
}

function listPlacesInLatitudeBand(
  database: SqlDatabase,
  lat: number,
  halfWidthDegrees: number,
): Promise<Place[]> {
  return database.queryRows<Place>("SELECT * FROM places WHERE lat BETWEEN ? AND ?", [
    lat - halfWidthDegrees,
    lat + halfWidthDegrees,
  ]);
}

/** Reassigns the stayless trip endpoints that a change to the place at `center` can affect. */
async function relinkTripEndpoints(database: SqlDatabase, center: Coordinate): Promise<void> {
  const candidates = await listPlacesInLatitudeBand(database, center.lat, 2 * MAX_RADIUS_DEGREES);
  for (const columns of TRIP_ENDPOINT_COLUMNS) {
    const endpoints = await database.queryRows<TripEndpoint>(
      `SELECT id AS tripId, ${columns.placeId} AS placeId, ${columns.lat} AS lat, ${columns.lon} AS lon
       FROM trips WHERE ${columns.stayId} IS NULL AND ${columns.lat} BETWEEN ? AND ?`,
      [center.lat - MAX_RADIUS_DEGREES, center.lat + MAX_RADIUS_DEGREES],
    );
    const changedLinks = endpoints.flatMap((endpoint) => {
      const placeId = selectContainingPlace(candidates, endpoint)?.id ?? null;
      return placeId === endpoint.placeId ? [] : [[endpoint.tripId, placeId]];
    });
    if (changedLinks.length === 0) continue;
    await database.runStatement(
      `UPDATE trips SET ${columns.placeId} = link.value ->> 1
       FROM json_each(?) AS link WHERE trips.id = link.value ->> 0`,
      [JSON.stringify(changedLinks)],
    );
  }
}

/** Inserts or updates `place`, and gives it the line endpoints inside its radius. */
export async function savePlace(transaction: SqlDatabase, place: Place): Promise<void> {
  await upsertRow(transaction, "places", place);
  await relinkTripEndpoints(transaction, place);
}

/** Deletes the place if it has no name, no category and no stay. */
export async function deletePlaceIfUnused(
  transaction: SqlDatabase,
  placeId: string,
): Promise<void> {
  const deletedCenters = await transaction.queryRows<Coordinate>(
    `DELETE FROM places
     WHERE id = ?1 AND name IS NULL AND category = 'other'
       AND NOT EXISTS (SELECT 1 FROM stays WHERE placeId = ?1)
     RETURNING lat, lon`,
    [placeId],
  );
  for (const center of deletedCenters) await relinkTripEndpoints(transaction, center);
}

export async function findContainingPlace(
  database: SqlDatabase,
  coordinate: Coordinate,
  excludedPlaceId?: string,
): Promise<Place | null> {
  const candidates = await listPlacesInLatitudeBand(database, coordinate.lat, MAX_RADIUS_DEGREES);
  return selectContainingPlace(
    candidates.filter(({ id }) => id !== excludedPlaceId),
    coordinate,
  );
}

export function listPlacesByCategory(
  database: SqlDatabase,
  category: PlaceCategory,
): Promise<Place[]> {
  return database.queryRows<Place>("SELECT * FROM places WHERE category = ?", [category]);
}

/** Accepts a null key, so that an optional place id needs no check before the lookup. */
export type PlacesById = ReadonlyMap<string | null, Place>;

/** Null and repeated entries of `placeIds` are ignored. */
export async function loadPlacesById(
  database: SqlDatabase,
  placeIds: readonly (string | null)[],
): Promise<PlacesById> {
  const places = await database.queryRows<Place>(
    "SELECT * FROM places WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(placeIds)],
  );
  return new Map(places.map((place) => [place.id, place]));
}
