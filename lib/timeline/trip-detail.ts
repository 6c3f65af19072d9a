import { listFixCoordinates } from "@/lib/database/fix-repository";
import { loadPlacesById } from "@/lib/database/place-repository";
import { findTrip } from "@/lib/database/trip-repository";
import type { Coordinate, Place, ResolvedTrip, Trip } from "@/lib/domain/types";
import { simplifyRoute } from "@/lib/geo/route-geometry";
import type { SqlDatabase } from "@/lib/services/sql-database";

export interface TripDetail {
  trip: ResolvedTrip;
  origin: Place | null;
  destination: Place | null;
  /** Simplified for drawing. It has at least the two endpoints. */
  route: Coordinate[];
}

export async function loadTripRoute(database: SqlDatabase, trip: Trip): Promise<Coordinate[]> {
  const coordinates = await listFixCoordinates(database, trip.lineId, trip.startAt, trip.endAt);
  return simplifyRoute([
    { lat: trip.startLat, lon: trip.startLon },
    ...coordinates,
    { lat: trip.endLat, lon: trip.endLon },
  ]);
}

export async function loadTripDetail(
  database: SqlDatabase,
  tripId: string,
): Promise<TripDetail | null> {
  const trip = await findTrip(database, tripId);
  if (trip === null) return null;
  const placesById = await loadPlacesById(database, [trip.originPlaceId, trip.destinationPlaceId]);
  return {
    trip,
    origin: placesById.get(trip.originPlaceId) ?? null,
    destination: placesById.get(trip.destinationPlaceId) ?? null,
    route: await loadTripRoute(database, trip),
  };
}
