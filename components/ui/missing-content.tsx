import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyStateCard } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";
import { useSelectedDay } from "@/hooks/use-selected-day";

/** The body of a screen whose record was deleted, or whose link is invalid. */
export function MissingContent(): ReactElement {
  const { t } = useTranslation();
  const { todayKey, openDay } = useSelectedDay();
  return (
    <ScrollContent>
      <EmptyStateCard
        message={t("common.notFound")}
        action={{ label: t("calendar.backToToday"), onPress: () => openDay(todayKey) }}
      />
    </ScrollContent>
  );
}
