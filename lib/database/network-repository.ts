import { decodeHiddenFlag, type StoredRow } from "@/lib/database/statements";
import { HIDDEN_STAY_PLACE_IDS } from "@/lib/database/views";
import type { Mode, Place, ResolvedTrip } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export interface PlaceUsage extends Place {
  visitCount: number;
}

/** The visible trips in one mode from one place to another. A null id is an endpoint without a place. */
export interface TripGroup {
  originPlaceId: string | null;
  destinationPlaceId: string | null;
  mode: Mode;
  tripCount: number;
}

/**
 * The places whose stays are all hidden. A line that starts or ends at one does not reveal it.
 * Home and Work are exempt, because line ends are often their only visits.
 */
const CONCEALED_PLACE_IDS_SQL = `
  SELECT id FROM places
  WHERE category = 'other'
    AND id IN ${HIDDEN_STAY_PLACE_IDS}
    AND NOT EXISTS (SELECT 1 FROM visibleStays WHERE placeId = places.id)`;

/** Returns every place that is not concealed, with the number of its visible stays. */
export function listPlaceUsage(database: SqlDatabase): Promise<PlaceUsage[]> {
  return database.queryRows<PlaceUsage>(
    `SELECT *, (SELECT count(*) FROM visibleStays WHERE placeId = places.id) AS visitCount
     FROM places WHERE id NOT IN (${CONCEALED_PLACE_IDS_SQL}) ORDER BY createdAt, id`,
  );
}

/** There can be thousands of groups, so they cross from native code as one string. */
export async function listTripGroups(database: SqlDatabase): Promise<TripGroup[]> {
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object(
       'originPlaceId', originPlaceId, 'destinationPlaceId', destinationPlaceId,
       'mode', mode, 'tripCount', tripCount
     )) AS json
     FROM (
       SELECT originPlaceId, destinationPlaceId, mode, count(*) AS tripCount
       FROM visibleTrips GROUP BY originPlaceId, destinationPlaceId, mode
     )`,
  );
  return JSON.parse(json);
}

/**
 * Returns the latest trip of each place pair and mode, the most traveled first. A trip with an
 * unnamed end is a group of its own. Trips whose route would point at a hidden stay are excluded.
 */
export async function listRepresentativeTrips(
  database: SqlDatabase,
  limit: number,
): Promise<ResolvedTrip[]> {
  const rows = await database.queryRows<StoredRow<ResolvedTrip>>(
    `WITH concealedPlaces AS (${CONCEALED_PLACE_IDS_SQL}),
     latestTrips AS (
       SELECT id, max(startAt) AS latestStartAt, count(*) AS tripCount FROM visibleTrips
       WHERE originPlaceId IS startPlaceId AND destinationPlaceId IS endPlaceId
         AND (startPlaceId IN concealedPlaces OR endPlaceId IN concealedPlaces) IS NOT TRUE
       GROUP BY coalesce(min(startPlaceId, endPlaceId), id), max(startPlaceId, endPlaceId), mode
       ORDER BY tripCount DESC, latestStartAt DESC LIMIT ?
     )
     SELECT visibleTrips.* FROM latestTrips JOIN visibleTrips USING (id)
     ORDER BY tripCount DESC, latestStartAt DESC`,
    [limit],
  );
  return rows.map(decodeHiddenFlag);
}
