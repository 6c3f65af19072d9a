import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MileageCard } from "@/components/reports/mileage/mileage-card";
import { MileageSummary } from "@/components/reports/mileage/mileage-summary";
import { PeriodControl } from "@/components/reports/period-control";
import { ReportList } from "@/components/reports/report-list";
import { IconButton } from "@/components/ui/icon-button";
import { QueryFallback } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { useMileageLogQuery } from "@/hooks/queries/report-queries";
import { useMileageExport } from "@/hooks/use-mileage-export";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useReportPeriod } from "@/hooks/use-report-period";
import { useSetting } from "@/hooks/use-setting";
import type { MileageFilter } from "@/lib/database/mileage-repository";
import { getPeriodKey, PERIOD_UNITS } from "@/lib/reports/periods";

export default function MileageRoute(): ReactElement {
  const { t } = useTranslation();
  const reportPeriod = useReportPeriod();
  const [mileageRate] = useSetting("mileageRate");
  const [rateUnit] = useSetting("rateUnit");
  const request = { period: reportPeriod.period, mileageRate, rateUnit };
  const [filter, setFilter] = useState<MileageFilter>("all");
  const [entryLimit, extendLimit] = usePageLimit(`${getPeriodKey(request.period)}/${filter}`);
  const query = useMileageLogQuery({ ...request, filter, entryLimit });
  const log = query.isError ? undefined : query.data;
  const { isExporting, exportMileage } = useMileageExport();

  // A filter ends when its last trip is resolved.
  if (filter !== "all" && query.currentData?.entries.length === 0) setFilter("all");

  return (
    <StackScreen
      title={t("mileage.title")}
      action={
        <IconButton
          icon="export-variant"
          label={t("mileage.export")}
          isDisabled={isExporting || !log?.driveCount}
          onPress={() => void exportMileage(request)}
        />
      }
    >
      <ReportList
        items={log?.entries}
        getItemKey={(entry) => entry.trip.id}
        renderItem={(entry) => <MileageCard entry={entry} />}
        onEndReached={extendLimit}
      >
        <PeriodControl units={PERIOD_UNITS} reportPeriod={reportPeriod} />
        {log ? (
          <MileageSummary log={log} filter={filter} onFilterChange={setFilter} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ReportList>
    </StackScreen>
  );
}
