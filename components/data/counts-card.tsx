import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { HistoryCounts } from "@/lib/database/history-counts";

const COUNTED_TABLES = ["lines", "stays", "trips", "places"] as const;

interface CountsCardProps {
  counts: Partial<HistoryCounts>;
  caption?: string;
  /** Further figures at the end of the row. */
  children?: ReactNode;
}

export function CountsCard({ counts, caption, children }: CountsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const figures = COUNTED_TABLES.flatMap((table) => {
    const count = counts[table];
    return count === undefined
      ? []
      : { value: formatDecimal(count), label: t(`data.counts.${table}`) };
  });
  return (
    <Card className="gap-1 py-3">
      {caption && (
        <AppText variant="secondary" weight="semibold" color="textSecondary">
          {caption}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} className="grow" />
        ))}
        {children}
      </View>
    </Card>
  );
}
