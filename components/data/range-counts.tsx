import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountsCard } from "@/components/data/counts-card";
import { Banner } from "@/components/ui/banner";
import type { HistoryCounts } from "@/lib/database/history-counts";

interface CountsQuery {
  data?: Partial<HistoryCounts>;
  isError: boolean;
  refetch: () => unknown;
}

export function hasCountedRows({ data = {}, isError }: CountsQuery): boolean {
  return !isError && Object.values(data).some((count) => count > 0);
}

interface RangeCountsProps {
  query: CountsQuery;
  emptyMessage: string;
}

/** What the chosen dates hold. It keeps its height while it loads, so the sheet does not jump. */
export function RangeCounts({ query, emptyMessage }: RangeCountsProps): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    const actions = [{ label: t("common.retry"), onPress: query.refetch }];
    return <Banner icon="alert-circle-outline" message={t("common.loadError")} actions={actions} />;
  }
  return (
    <View className="min-h-[76px] justify-center">
      {query.data &&
        (hasCountedRows(query) ? (
          <CountsCard counts={query.data} />
        ) : (
          <Banner tone="neutral" icon="calendar-blank-outline" message={emptyMessage} />
        ))}
    </View>
  );
}
