import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodControl } from "@/components/reports/period-control";
import { ReportLinks } from "@/components/reports/stats/report-links";
import { StatsSummary } from "@/components/reports/stats/stats-summary";
import { QueryFallback } from "@/components/ui/query-content";
import { ScrollContent, TabScreen } from "@/components/ui/screen";
import { useStatsQuery } from "@/hooks/queries/report-queries";
import { useActiveLineRefresh } from "@/hooks/use-active-line-refresh";
import { useReportPeriod } from "@/hooks/use-report-period";
import { useAppSelector } from "@/hooks/use-runtime";
import { CALENDAR_UNITS } from "@/lib/reports/periods";

export default function StatsRoute(): ReactElement {
  const { t } = useTranslation();
  const reportPeriod = useReportPeriod();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const query = useStatsQuery({ period: reportPeriod.calendarPeriod, todayKey });
  const stats = query.isError ? undefined : query.data;
  useActiveLineRefresh();
  return (
    <TabScreen title={t("tabs.stats")}>
      <ScrollContent>
        <PeriodControl units={CALENDAR_UNITS} reportPeriod={reportPeriod} />
        {stats ? (
          <StatsSummary stats={stats} onOpenBucket={reportPeriod.openBucket} />
        ) : (
          <QueryFallback query={query} />
        )}
        <ReportLinks reportPeriod={reportPeriod} stats={stats} />
      </ScrollContent>
    </TabScreen>
  );
}
