import { listRepresentativeTrips } from "@/lib/database/network-repository";
import type { Coordinate, Mode, ResolvedTrip } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { loadTripRoute } from "@/lib/timeline/trip-detail";

const MAX_ROUTE_COUNT = 80;

export interface StreetRoute {
  mode: Mode;
  coordinates: readonly Coordinate[];
}

/** Returns the routes of the most traveled connections, the most traveled first. */
export async function loadStreetRoutes(database: SqlDatabase): Promise<StreetRoute[]> {
  const trips = await listRepresentativeTrips(database, MAX_ROUTE_COUNT);
  return Promise.all(
    trips.map(async (trip) => ({
      mode: trip.mode,
      coordinates: await loadTripRoute(database, trip),
    })),
  );
}

/** Returns whether streets under the route of `trip` would locate a hidden trip or stay. */
export function revealsHiddenItem(trip: ResolvedTrip): boolean {
  return (
    trip.hidden ||
    trip.originPlaceId !== trip.startPlaceId ||
    trip.destinationPlaceId !== trip.endPlaceId
  );
}
