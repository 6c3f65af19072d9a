import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { HistoryCounts } from "@/lib/database/history-counts";

const COUNTED_TABLES = ["lines", "stays", "trips", "places"] as const;

interface CountFiguresProps {
  counts: Partial<HistoryCounts>;
  /** Further figures at the end of the row. */
  children?: ReactNode;
}

export function CountFigures({ counts, children }: CountFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {COUNTED_TABLES.map(
        (table) =>
          counts[table] !== undefined && (
            <Figure
              key={table}
              value={formatDecimal(counts[table])}
              label={t(`data.counts.${table}`)}
              className="grow"
            />
          ),
      )}
      {children}
    </View>
  );
}
