import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyStateCard } from "@/components/ui/empty-state";

export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      className="bg-screenBackground"
      contentContainerClassName="grow justify-center px-4 py-16"
    >
      <EmptyStateCard
        message={t("common.unexpectedError")}
        hint={t("common.historyIsSafe")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </ScrollView>
  );
}
