import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyStateCard } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";

export function EmptyNetwork(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyStateCard
        message={t("network.empty")}
        hint={t("network.emptyHint")}
        action={{ label: t("network.openToday"), onPress: () => router.navigate("/") }}
      />
    </ScrollContent>
  );
}
