import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { Trip } from "@/lib/domain/types";
import { capitalizeFirstLetter, joinDetails } from "@/lib/i18n/text";
import { SECOND_MS } from "@/lib/time/durations";

export function TripFigures({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, getLength, getSpeed, getTimeSpan } = useFormatter();
  const durationMs = trip.endAt - trip.startAt;
  const averageSpeedMps = durationMs > 0 ? trip.distanceM / (durationMs / SECOND_MS) : 0;
  const figures = [
    { ...getLength(trip.distanceM), label: t("trip.distance") },
    { ...getTimeSpan(durationMs), label: t("trip.duration") },
    { ...getSpeed(averageSpeedMps), label: t("trip.averageSpeed") },
    { ...getSpeed(trip.maxSpeedMps), label: t("trip.maxSpeed") },
  ];
  return (
    <Card className="gap-2">
      <AppText variant="secondary" weight="semibold" color="textSecondary">
        {joinDetails(
          capitalizeFirstLetter(formatDate(trip.startAt, "fullShort")),
          formatTimeRange(trip.startAt, trip.endAt),
        )}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} className="min-w-[48%]" />
        ))}
      </View>
    </Card>
  );
}
