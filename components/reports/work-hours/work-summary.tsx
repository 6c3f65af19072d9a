import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarChart } from "@/components/reports/chart/bar-chart";
import type { ChartBar } from "@/components/reports/chart/bar-plot";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { EmptyStateCard } from "@/components/ui/empty-state";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportPeriod } from "@/hooks/use-report-period";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import { getPeriodKey } from "@/lib/reports/periods";
import type { WorkHours } from "@/lib/reports/work-hours";
import { HOUR_MS } from "@/lib/time/durations";

interface WorkSummaryProps {
  workHours: WorkHours;
  onOpenBucket: ReportPeriod["openBucket"];
}

export function WorkSummary({ workHours, onOpenBucket }: WorkSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatter();
  if (workHours.dayCount === 0) {
    return (
      <EmptyStateCard
        message={t("workHours.empty")}
        hint={t("workHours.emptyHint")}
        action={{ label: t("workHours.openNetwork"), onPress: () => router.dismissTo("/network") }}
      />
    );
  }

  const duration = formatTimeSpan(workHours.durationMs);
  const label = joinDetails(
    t("workHours.atWork"),
    t("workHours.dayCount", { count: workHours.dayCount }),
  );
  const bars = workHours.bars.map(({ startMs, endMs, durationMs }): ChartBar => ({
    startMs,
    endMs,
    valueLabel: formatTimeSpan(durationMs),
    segments: durationMs > 0 ? [{ value: durationMs / HOUR_MS, color: "brand" }] : [],
  }));
  return (
    <Card className="gap-1">
      <View accessible aria-label={joinSpokenDetails(label, duration)}>
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {duration}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </View>
      <BarChart
        key={getPeriodKey(workHours.period)}
        bars={bars}
        barUnit={workHours.barUnit}
        minTickStep={1}
        formatTick={(hours) => t("units.hours", { count: hours })}
        onOpenBucket={onOpenBucket}
      />
    </Card>
  );
}
