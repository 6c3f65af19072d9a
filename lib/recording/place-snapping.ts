import { findContainingPlace, loadPlacesById, savePlace } from "@/lib/database/place-repository";
import { createUnnamedPlace } from "@/lib/domain/places";
import type { Coordinate, Place } from "@/lib/domain/types";
import { computeDistanceM } from "@/lib/geo/distance";
import type { StaySegment } from "@/lib/segmentation/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Every fix moves the center of a stay in progress a little; a move below this is not worth a query. */
const OPEN_STAY_TOLERANCE_M = 10;

/** The place of a stored stay. */
export interface PlaceLink {
  /** The place as it was when the stay snapped to it. */
  place: Place;
  /** True if the place was created for this stay, so that it follows the stay's center. */
  isOwned: boolean;
  /** The stay's center when the link was last checked. */
  center: Coordinate;
}

async function loadCurrentPlace(transaction: SqlDatabase, { place }: PlaceLink): Promise<Place> {
  return (await loadPlacesById(transaction, [place.id])).get(place.id) ?? place;
}

/** Returns whether the user has changed the place since the stay snapped to it. */
export async function isPlaceEdited(transaction: SqlDatabase, link: PlaceLink): Promise<boolean> {
  const { name, category, radiusM } = await loadCurrentPlace(transaction, link);
  return (
    name !== link.place.name || category !== link.place.category || radiusM !== link.place.radiusM
  );
}

async function createPlaceLink(transaction: SqlDatabase, stay: StaySegment): Promise<PlaceLink> {
  const existingPlace = await findContainingPlace(transaction, stay);
  if (existingPlace) return { place: existingPlace, isOwned: false, center: stay };
  const place = createUnnamedPlace(stay, stay.arrivedAt);
  await savePlace(transaction, place);
  return { place, isOwned: true, center: stay };
}

async function keepPlaceLink(
  transaction: SqlDatabase,
  stay: StaySegment,
  link: PlaceLink,
): Promise<PlaceLink> {
  if (link.isOwned) {
    const place = await loadCurrentPlace(transaction, link);
    await savePlace(transaction, { ...place, lat: stay.lat, lon: stay.lon });
  }
  return { ...link, center: stay };
}

/**
 * Returns the link to the nearest place that contains `stay`, creating one if there is none.
 * `link` is the stay's previous link. A place that the user edited during the stay remains its place.
 */
export async function snapToPlace(
  transaction: SqlDatabase,
  stay: StaySegment,
  link: PlaceLink | undefined,
): Promise<PlaceLink> {
  if (!link) return createPlaceLink(transaction, stay);
  const toleranceM = stay.leftAt === null ? OPEN_STAY_TOLERANCE_M : 0;
  if (computeDistanceM(link.center, stay) <= toleranceM) return link;
  if (await isPlaceEdited(transaction, link)) return keepPlaceLink(transaction, stay, link);
  if (!link.isOwned) return createPlaceLink(transaction, stay);
  const otherPlace = await findContainingPlace(transaction, stay, link.place.id);
  return otherPlace
    ? { place: otherPlace, isOwned: false, center: stay }
    : keepPlaceLink(transaction, stay, link);
}
