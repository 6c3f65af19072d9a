import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { MeasuredArea } from "@/components/map-view/measured-area";
import { StreetMap } from "@/components/street-map/street-map";
import { createUnnamedPlace } from "@/lib/domain/places";
import type { Coordinate, Place } from "@/lib/domain/types";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { getTripTitle } from "@/lib/timeline/labels";
import type { TripDetail } from "@/lib/timeline/trip-detail";

/** Returns the marker for a route's end: its place moved onto the route, or else one named `fallbackName`. */
function createEndpointMarker(
  id: string,
  coordinate: Coordinate,
  place: Place | null,
  fallbackName: string,
): Place {
  return {
    ...(place ?? { ...createUnnamedPlace(coordinate, 0), name: fallbackName }),
    ...coordinate,
    id,
  };
}

export function TripStreetMap({ detail }: { detail: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const { trip, origin, destination, route } = detail;
  const content = useMemo(
    () => ({
      places: [
        createEndpointMarker("origin", route[0], origin, t("trip.lineStart")),
        createEndpointMarker(
          "destination",
          route[route.length - 1],
          destination,
          t("trip.lineEnd"),
        ),
      ],
      routes: [{ mode: trip.mode, coordinates: route }],
      focus: route,
    }),
    [trip.mode, origin, destination, route, t],
  );
  const label = joinSpokenDetails(t("streetMap.title"), getTripTitle(detail, t));
  return (
    <MeasuredArea>
      {(size) => <StreetMap label={label} content={content} size={size} />}
    </MeasuredArea>
  );
}
