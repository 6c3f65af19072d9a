import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import { isolateText } from "@/lib/i18n/text";
import { type CalendarUnit, isPeriodInProgress, type Period } from "@/lib/reports/periods";

interface ComparisonChipProps {
  period: Period<CalendarUnit>;
  changePercent: number;
}

export function ComparisonChip({ period, changePercent }: ComparisonChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const periodState = isPeriodInProgress(period, todayKey) ? "inProgress" : "complete";
  const sign = changePercent < 0 ? "−" : "+";
  const change = isolateText(sign + formatPercent(Math.abs(changePercent)));
  return (
    <Chip
      label={t(`stats.change.${periodState}.${period.unit}`, { change })}
      tone={changePercent > 0 ? "brand" : "neutral"}
    />
  );
}
