import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { EmptyStateCard } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { useSelectedDay } from "@/hooks/use-selected-day";

export function EmptyDay(): ReactElement {
  const { t } = useTranslation();
  const { dayKey, todayKey, selectDay } = useSelectedDay();
  if (dayKey !== todayKey) {
    return (
      <EmptyStateCard
        message={t("timeline.emptyPastDay")}
        action={{ label: t("calendar.backToToday"), onPress: () => selectDay(todayKey) }}
      />
    );
  }
  return (
    <EmptyStateCard
      message={t("timeline.emptyToday")}
      action={{ label: t("timeline.importPastTrips"), onPress: () => router.push("/data") }}
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name="shield-lock-outline" size={16} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" className="shrink">
          {t("timeline.privacyNote")}
        </AppText>
      </View>
    </EmptyStateCard>
  );
}
