import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";
import { CATEGORY_ICONS, MODE_ICONS } from "@/constants/icons";
import { useWorkHoursQuery } from "@/hooks/queries/report-queries";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportPeriod } from "@/hooks/use-report-period";
import { useAppSelector } from "@/hooks/use-runtime";
import type { Stats } from "@/lib/reports/stats";

interface ReportLinksProps {
  reportPeriod: ReportPeriod;
  stats: Stats | undefined;
}

/** Opens the other two reports on the period that Stats shows. */
export function ReportLinks({ reportPeriod, stats }: ReportLinksProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatTimeSpan, getLongLength } = useFormatter();
  const { period, selection } = reportPeriod;
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const { data: workHours } = useWorkHoursQuery({ period, firstWeekday, weekLimit: 0 });
  const drives = stats?.modeDistances.find(({ mode }) => mode === "vehicle");
  return (
    <ListCard>
      <LinkRow
        icon={MODE_ICONS.vehicle}
        title={t("mileage.title")}
        value={drives && formatQuantity(getLongLength(drives.distanceM))}
        onPress={() => router.push({ pathname: "/mileage", params: selection })}
      />
      <LinkRow
        icon={CATEGORY_ICONS.work}
        title={t("workHours.title")}
        value={workHours?.durationMs ? formatTimeSpan(workHours.durationMs) : undefined}
        onPress={() => router.push({ pathname: "/work-hours", params: selection })}
      />
    </ListCard>
  );
}
