import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HiddenRow } from "@/components/timeline/gap-rows";
import { RowFrame } from "@/components/timeline/row-frame";
import { ModeBadge } from "@/components/transit/mode-badge";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { MODE_ICONS } from "@/constants/icons";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import { quoteNote } from "@/lib/timeline/labels";
import type { RowLayout, TripItem } from "@/lib/timeline/types";

export function TripRow({ row }: { row: TripItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatLength, formatTimeRange, formatTimeSpan } = useFormatter();
  const { trip, isInProgress } = row;
  const openTrip = (): void => router.push({ pathname: "/trip/[id]", params: { id: trip.id } });
  if (trip.hidden)
    return <HiddenRow layout={row} spokenLabel={t("timeline.hiddenTrip")} onPress={openTrip} />;

  const modeLabel = t(`mode.${trip.mode}`);
  const distance = formatLength(trip.distanceM);
  const suggestedMode = isInProgress ? null : trip.suggestedMode;
  const isBusinessDrive = trip.mode === "vehicle" && trip.purpose === "business";
  const details = [
    isInProgress
      ? t("timeline.since", { time: formatClockTime(trip.startAt) })
      : formatTimeRange(trip.startAt, trip.endAt),
    formatTimeSpan(trip.endAt - trip.startAt),
    quoteNote(trip.note, t),
  ];
  const spokenLabel = joinSpokenDetails(
    modeLabel,
    distance,
    ...details,
    isBusinessDrive && t("trip.purpose.business"),
    suggestedMode && t(`trip.suggestion.${suggestedMode}`),
  );
  return (
    <RowFrame layout={row} spokenLabel={spokenLabel} onPress={openTrip}>
      <View className="flex-row items-center gap-2.5">
        <View>
          <ModeBadge mode={trip.mode} />
          {isBusinessDrive && (
            <View className="absolute -bottom-1.5 -end-1.5 rounded-full border-2 border-cardBackground bg-textPrimary p-0.5">
              <Icon name="briefcase" size={11} color="cardBackground" />
            </View>
          )}
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <AppText variant="label" weight="bold" color={trip.mode} className="max-w-full">
              {modeLabel}
            </AppText>
            <AppText variant="label" className="grow">
              {distance}
            </AppText>
            {suggestedMode && (
              <Chip icon={MODE_ICONS[suggestedMode]} label={t("common.questionMark")} />
            )}
          </View>
          <AppText variant="secondary" color="textSecondary" numberOfLines={4}>
            {joinDetails(...details)}
          </AppText>
        </View>
      </View>
    </RowFrame>
  );
}
