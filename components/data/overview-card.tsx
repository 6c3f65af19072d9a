import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountsCard } from "@/components/data/counts-card";
import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { HistoryOverview } from "@/lib/database/history-counts";

const BYTES_PER_MB = 1_000_000;

export function OverviewCard({ overview }: { overview: HistoryOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { lines, places } = overview.counts;
  const sizeMb = overview.sizeBytes / BYTES_PER_MB;
  return (
    <CountsCard counts={{ lines, places }}>
      <Figure
        value={formatDecimal(sizeMb, sizeMb < 10 ? 1 : 0)}
        unit={t("data.megabytes")}
        label={t("data.onThisPhone")}
        className="grow"
      />
    </CountsCard>
  );
}
