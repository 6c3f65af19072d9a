import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MileageTotalsCard } from "@/components/reports/mileage/mileage-totals-card";
import { Banner } from "@/components/ui/banner";
import type { LabeledAction } from "@/components/ui/button";
import { EmptyStateCard } from "@/components/ui/empty-state";
import { MODE_ICONS } from "@/constants/icons";
import type { MileageFilter } from "@/lib/database/mileage-repository";
import type { MileageLog } from "@/lib/reports/mileage-log";

interface MileageSummaryProps {
  log: MileageLog;
  filter: MileageFilter;
  onFilterChange: (filter: MileageFilter) => void;
}

/** The totals, and a banner for each kind of trip that waits for a decision. */
export function MileageSummary({ log, filter, onFilterChange }: MileageSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { totals, driveCount, suggestedDriveCount } = log;

  function createFilterToggle(bannerFilter: MileageFilter): LabeledAction {
    const nextFilter = filter === bannerFilter ? "all" : bannerFilter;
    return { label: t(`mileage.filter.${nextFilter}`), onPress: () => onFilterChange(nextFilter) };
  }

  return (
    <>
      <MileageTotalsCard totals={totals} />
      {suggestedDriveCount > 0 && filter !== "unmarked" && (
        <Banner
          tone="neutral"
          icon={MODE_ICONS.vehicle}
          message={t("mileage.suggestedCount", { count: suggestedDriveCount })}
          actions={[createFilterToggle("suggested")]}
        />
      )}
      {totals.unmarked.tripCount > 0 && filter !== "suggested" && (
        <Banner
          icon="tag-outline"
          message={t("mileage.unmarkedCount", { count: totals.unmarked.tripCount })}
          actions={[createFilterToggle("unmarked")]}
        />
      )}
      {driveCount === 0 && filter === "all" && (
        <EmptyStateCard message={t("mileage.empty")} hint={t("mileage.emptyHint")} />
      )}
    </>
  );
}
