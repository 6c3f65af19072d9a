import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DistanceCard } from "@/components/reports/stats/distance-card";
import { Card } from "@/components/ui/card";
import { EmptyStateCard } from "@/components/ui/empty-state";
import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportPeriod } from "@/hooks/use-report-period";
import type { Stats } from "@/lib/reports/stats";

interface StatsSummaryProps {
  stats: Stats;
  onOpenBucket: ReportPeriod["openBucket"];
}

export function StatsSummary({ stats, onOpenBucket }: StatsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal, getTimeSpan } = useFormatter();
  const { distanceM, movingMs, placeCount, lineDayCount } = stats;
  if (lineDayCount === 0 && distanceM === 0)
    return <EmptyStateCard message={t("stats.empty")} hint={t("stats.emptyHint")} />;
  return (
    <>
      <DistanceCard stats={stats} onOpenBucket={onOpenBucket} />
      <Card className="flex-row flex-wrap gap-3">
        <Figure {...getTimeSpan(movingMs)} label={t("stats.movingTime")} className="grow" />
        <Figure value={formatDecimal(placeCount)} label={t("stats.places")} className="grow" />
        <Figure value={formatDecimal(lineDayCount)} label={t("stats.lineDays")} />
      </Card>
    </>
  );
}
