import type { TFunction } from "i18next";

import type { EndReason, Place, ResolvedTrip } from "@/lib/domain/types";
import { isolateText } from "@/lib/i18n/text";

type NamedPlace = Pick<Place, "name" | "category">;

interface TripEndpoints {
  trip: Pick<ResolvedTrip, "startPlaceId" | "endPlaceId">;
  origin: NamedPlace | null;
  destination: NamedPlace | null;
}

/** An imported Home or Work can lack a name, and then goes by its category. */
export function getPlaceLabel({ name, category }: NamedPlace, t: TFunction): string {
  return name ?? (category === "other" ? t("place.unnamed") : t(`place.category.${category}`));
}

export function isUnnamedPlace(place: NamedPlace | null): boolean {
  return place === null || (place.name === null && place.category === "other");
}

/** Returns "origin → destination". An endpoint with a place id but no place is a hidden stay. */
export function getTripTitle({ trip, origin, destination }: TripEndpoints, t: TFunction): string {
  function getEndpointLabel(
    place: NamedPlace | null,
    placeId: string | null,
    boundaryLabel: string,
  ): string {
    if (place) return isolateText(getPlaceLabel(place, t));
    return placeId === null ? boundaryLabel : t("timeline.hidden");
  }
  return t("trip.title", {
    origin: getEndpointLabel(origin, trip.startPlaceId, t("trip.lineStart")),
    destination: getEndpointLabel(destination, trip.endPlaceId, t("trip.lineEnd")),
  });
}

/** Returns null when the user ended the line, which needs no explanation. */
export function getEndReasonLabel(endReason: EndReason | null, t: TFunction): string | null {
  return endReason === null || endReason === "user" ? null : t(`timeline.endReason.${endReason}`);
}

export function quoteNote(note: string | null, t: TFunction): string | null {
  return note === null
    ? null
    : t("common.quotation", { text: isolateText(note.replace(/\s+/g, " ")) });
}
