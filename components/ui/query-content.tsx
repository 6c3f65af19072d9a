import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Card } from "@/components/ui/card";
import { EmptyStateCard } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/screen";
import { TRANSITION_MS } from "@/constants/motion";

const SKELETON_WIDTH_CLASS_NAMES = ["w-2/3", "w-1/2", "w-3/5"];

interface QueryState<Data> {
  data?: Data;
  isError: boolean;
  refetch: () => unknown;
}

/** Appears only after a delay, so that a fast load does not flash. */
function LoadingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(TRANSITION_MS).duration(TRANSITION_MS)}>
      <Card accessible role="progressbar" aria-label={t("common.loading")} className="gap-6 py-6">
        {SKELETON_WIDTH_CLASS_NAMES.map((widthClassName) => (
          <View key={widthClassName} className="flex-row items-center gap-4">
            <View className="h-7 w-7 rounded-full border-4 border-controlBackground" />
            <View className={`h-4 rounded-full bg-controlBackground ${widthClassName}`} />
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingCard />;
  return (
    <EmptyStateCard
      message={t("common.loadError")}
      hint={t("common.historyIsSafe")}
      action={{ label: t("common.retry"), onPress: query.refetch }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a screen's body from the query's data, or the fallback inside the screen margins. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && !query.isError) return children(query.data);
  return (
    <ScrollContent>
      <QueryFallback query={query} />
    </ScrollContent>
  );
}
