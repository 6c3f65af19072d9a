import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { ZoomIn } from "react-native-reanimated";

import { HiddenRow } from "@/components/timeline/gap-rows";
import { PlaceSummary } from "@/components/timeline/place-summary";
import { PulseHalo } from "@/components/timeline/pulse-halo";
import { RowFrame } from "@/components/timeline/row-frame";
import { PlaceMarker } from "@/components/transit/place-marker";
import { TRANSITION_MS } from "@/constants/motion";
import { useStayTimes } from "@/hooks/use-stay-times";
import type { PlaceCategory } from "@/lib/domain/types";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import { getEndReasonLabel, getPlaceLabel, isUnnamedPlace, quoteNote } from "@/lib/timeline/labels";
import type { RowLayout, StayItem } from "@/lib/timeline/types";

/** Grows onto the line when the stay is detected. */
function CurrentStayMarker({ category }: { category: PlaceCategory }): ReactElement {
  return (
    <>
      <PulseHalo color="brand" />
      <Animated.View entering={ZoomIn.duration(TRANSITION_MS)}>
        <PlaceMarker category={category} />
      </Animated.View>
    </>
  );
}

export function StayRow({ row }: { row: StayItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { stay, place, endReason } = row;
  const { timeRange, duration } = useStayTimes(stay);
  const openPlace = (): void =>
    router.push({ pathname: "/place/[id]", params: { id: place.id, stayId: stay.id } });
  if (stay.hidden)
    return <HiddenRow layout={row} spokenLabel={t("timeline.hiddenStop")} onPress={openPlace} />;

  const title = getPlaceLabel(place, t);
  const details = [
    stay.leftAt === null && t("timeline.hereNow"),
    duration,
    getEndReasonLabel(endReason, t),
    quoteNote(stay.note, t),
  ];
  return (
    <RowFrame
      layout={row}
      spokenLabel={joinSpokenDetails(title, timeRange, ...details)}
      timesMs={stay.leftAt === null ? [stay.arrivedAt] : [stay.arrivedAt, stay.leftAt]}
      marker={
        stay.leftAt === null ? (
          <CurrentStayMarker category={place.category} />
        ) : (
          <PlaceMarker category={place.category} />
        )
      }
      onPress={openPlace}
    >
      <PlaceSummary
        title={title}
        details={joinDetails(...details)}
        isUnnamed={isUnnamedPlace(place)}
        isEditable
      />
    </RowFrame>
  );
}
