import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlaceSummary } from "@/components/timeline/place-summary";
import { RowFrame } from "@/components/timeline/row-frame";
import { PlaceMarker } from "@/components/transit/place-marker";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import { getEndReasonLabel, getPlaceLabel, isUnnamedPlace } from "@/lib/timeline/labels";
import type { EndpointItem, RowLayout } from "@/lib/timeline/types";

function getPlaceHref({ place, coordinate }: EndpointItem): Href | null {
  if (place) return { pathname: "/place/[id]", params: { id: place.id } };
  return coordinate && { pathname: "/place/new", params: { ...coordinate } };
}

export function EndpointRow({ row }: { row: EndpointItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const { boundary, timeMs, place, endReason } = row;
  const boundaryLabel = t(`timeline.boundary.${boundary}`);
  const title = place ? getPlaceLabel(place, t) : boundaryLabel;
  const details = [place && boundaryLabel, getEndReasonLabel(endReason, t)];
  const href = getPlaceHref(row);
  return (
    <RowFrame
      layout={row}
      spokenLabel={joinSpokenDetails(title, ...details, formatClockTime(timeMs))}
      timesMs={[timeMs]}
      marker={
        place ? (
          <PlaceMarker category={place.category} />
        ) : (
          <View className="h-2 w-[26px] rounded-full bg-textPrimary" />
        )
      }
      onPress={href ? () => router.push(href) : undefined}
    >
      <PlaceSummary
        title={title}
        details={joinDetails(...details)}
        isUnnamed={isUnnamedPlace(place)}
        isEditable={href !== null}
      />
    </RowFrame>
  );
}
