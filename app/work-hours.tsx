import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodControl } from "@/components/reports/period-control";
import { ReportList } from "@/components/reports/report-list";
import { WorkSummary } from "@/components/reports/work-hours/work-summary";
import { WorkWeekCard } from "@/components/reports/work-hours/work-week-card";
import { QueryFallback } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { useWorkHoursQuery } from "@/hooks/queries/report-queries";
import { useActiveLineRefresh } from "@/hooks/use-active-line-refresh";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useReportPeriod } from "@/hooks/use-report-period";
import { useAppSelector } from "@/hooks/use-runtime";
import { getPeriodKey, PERIOD_UNITS } from "@/lib/reports/periods";

export default function WorkHoursRoute(): ReactElement {
  const { t } = useTranslation();
  const reportPeriod = useReportPeriod();
  const { period, openBucket } = reportPeriod;
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const [weekLimit, extendLimit] = usePageLimit(getPeriodKey(period));
  const query = useWorkHoursQuery({ period, firstWeekday, weekLimit });
  const workHours = query.isError ? undefined : query.data;
  useActiveLineRefresh();
  return (
    <StackScreen title={t("workHours.title")}>
      <ReportList
        items={workHours?.weeks}
        getItemKey={(week) => String(week.startMs)}
        renderItem={(week) => <WorkWeekCard week={week} showsTotal={period.unit !== "week"} />}
        onEndReached={extendLimit}
      >
        <PeriodControl units={PERIOD_UNITS} reportPeriod={reportPeriod} />
        {workHours ? (
          <WorkSummary workHours={workHours} onOpenBucket={openBucket} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ReportList>
    </StackScreen>
  );
}
