import { loadPlacesById } from "@/lib/database/place-repository";
import {
  findStay,
  listPlaceVisits,
  sumPlaceVisits,
  type VisitTotals,
} from "@/lib/database/stay-repository";
import type { Place, Stay } from "@/lib/domain/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

export interface PlaceDetailRequest {
  placeId: string;
  /** The stay from which the place was opened. */
  stayId: string | null;
  visitLimit: number;
}

export interface PlaceDetail extends VisitTotals {
  place: Place;
  selectedStay: Stay | null;
  visits: Stay[];
}

export async function loadPlaceDetail(
  database: SqlDatabase,
  { placeId, stayId, visitLimit }: PlaceDetailRequest,
  nowMs: number,
): Promise<PlaceDetail | null> {
  const place = (await loadPlacesById(database, [placeId])).get(placeId);
  if (!place) return null;
  return {
    place,
    selectedStay: stayId === null ? null : await findStay(database, stayId),
    visits: await listPlaceVisits(database, placeId, visitLimit),
    ...(await sumPlaceVisits(database, placeId, nowMs)),
  };
}
