import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarChart } from "@/components/reports/chart/bar-chart";
import { ComparisonChip } from "@/components/reports/stats/comparison-chip";
import { ModeLegend } from "@/components/reports/stats/mode-legend";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { useFormatter } from "@/hooks/use-formatter";
import type { ReportPeriod } from "@/hooks/use-report-period";
import { useSetting } from "@/hooks/use-setting";
import { METERS_PER_UNIT } from "@/lib/geo/distance";
import { getPeriodKey } from "@/lib/reports/periods";
import type { Stats } from "@/lib/reports/stats";

const MIN_TICK_STEP = 0.1;

interface DistanceCardProps {
  stats: Stats;
  onOpenBucket: ReportPeriod["openBucket"];
}

export function DistanceCard({ stats, onOpenBucket }: DistanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal, formatQuantity, getLongLength } = useFormatter();
  const [units] = useSetting("units");
  const modes = stats.modeDistances.map(({ mode }) => mode);
  const bars = stats.bars.map(({ startMs, endMs, distanceM, modeDistances }) => ({
    startMs,
    endMs,
    valueLabel: formatQuantity(getLongLength(distanceM)),
    // Every bar stacks its modes in the order of the legend.
    segments: [...modeDistances]
      .sort((first, second) => modes.indexOf(first.mode) - modes.indexOf(second.mode))
      .map((entry) => ({ value: entry.distanceM / METERS_PER_UNIT[units], color: entry.mode })),
  }));
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-start gap-2">
        <Figure variant="display" {...getLongLength(stats.distanceM)} label={t("trip.distance")} />
        {stats.distanceChangePercent !== null && (
          <View className="max-w-full grow basis-32 items-end">
            <ComparisonChip period={stats.period} changePercent={stats.distanceChangePercent} />
          </View>
        )}
      </View>
      <BarChart
        key={getPeriodKey(stats.period)}
        bars={bars}
        barUnit={stats.barUnit}
        minTickStep={MIN_TICK_STEP}
        formatTick={(value) => formatDecimal(value, Number.isInteger(value) ? 0 : 1)}
        onOpenBucket={onOpenBucket}
        renderLegend={(selectedIndex) => (
          <ModeLegend
            modes={modes}
            modeDistances={
              (selectedIndex === null ? stats : stats.bars[selectedIndex]).modeDistances
            }
          />
        )}
      />
    </Card>
  );
}
