import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { BarPlot, type ChartBar } from "@/components/reports/chart/bar-plot";
import { TimeAxis, ValueAxis } from "@/components/reports/chart/chart-axes";
import { useBucketTitle } from "@/components/reports/use-bucket-title";
import { AppPressable } from "@/components/ui/inert-controls";
import { LinkRow } from "@/components/ui/list-row";
import { useAppearance } from "@/hooks/use-appearance";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useAppSelector } from "@/hooks/use-runtime";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { computeAxisTicks } from "@/lib/reports/bar-geometry";
import type { BarUnit } from "@/lib/reports/buckets";
import { type DayKey, getDayKey } from "@/lib/time/days";

const DRAG_ACTIVATION_DISTANCE = 8;

interface BarChartProps {
  bars: readonly ChartBar[];
  barUnit: BarUnit;
  minTickStep: number;
  formatTick: (value: number) => string;
  onOpenBucket: (unit: BarUnit, dayKey: DayKey) => void;
  renderLegend?: (selectedIndex: number | null) => ReactNode;
}

function sumSegments({ segments }: ChartBar): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

/**
 * A press selects a bar, and so does a horizontal drag, since a month's bars are narrower than a
 * finger. Give the chart a new `key` for each period: that clears the selection and raises the bars.
 */
export function BarChart({
  bars,
  barUnit,
  minTickStep,
  formatTick,
  onOpenBucket,
  renderLegend,
}: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const getBucketTitle = useBucketTitle();
  const playFeedback = useHapticFeedback();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const [size, handleLayout] = useMeasuredSize();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const selectedBar = selectedIndex === null ? null : bars[selectedIndex];
  const selectableCount = bars.filter(({ startMs }) => getDayKey(startMs) <= todayKey).length;
  const ticks = computeAxisTicks(Math.max(...bars.map(sumSegments)), minTickStep);

  function selectBar(index: number | null): void {
    if (index === selectedIndex) return;
    playFeedback("selection");
    setSelectedIndex(index);
  }

  function toggleBar(index: number): void {
    if (!isDragging) selectBar(index === selectedIndex ? null : index);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => setIsDragging(true))
    // Deferred, because the release of a mouse button also presses the bar where the drag began.
    .onEnd(() => setTimeout(() => setIsDragging(false)))
    .onUpdate(({ x }) => {
      if (size === null) return;
      const fraction = direction === "rtl" ? 1 - x / size.width : x / size.width;
      selectBar(Math.max(0, Math.min(selectableCount - 1, Math.floor(fraction * bars.length))));
    });

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View collapsable={false} onLayout={handleLayout} className="flex-1">
            <BarPlot bars={bars} ticks={ticks} width={size?.width} selectedIndex={selectedIndex} />
            <TimeAxis bars={bars} barUnit={barUnit} />
            <View testID="chart-bars" className="absolute inset-0 flex-row">
              {bars.map((bar, index) => (
                <AppPressable
                  key={bar.startMs}
                  role="button"
                  aria-label={joinSpokenDetails(getBucketTitle(bar, barUnit), bar.valueLabel)}
                  aria-expanded={index === selectedIndex}
                  disabled={index >= selectableCount}
                  onPress={() => toggleBar(index)}
                  className="flex-1 rounded-md bg-textSecondary opacity-0 active:opacity-10"
                />
              ))}
            </View>
          </View>
        </GestureDetector>
        <ValueAxis ticks={ticks} formatTick={formatTick} />
      </View>
      {renderLegend?.(selectedIndex)}
      {selectedBar && (
        <View className="rounded-[14px] bg-controlBackground">
          <LinkRow
            title={getBucketTitle(selectedBar, barUnit)}
            subtitle={t(`period.open.${barUnit}`)}
            value={selectedBar.valueLabel}
            onPress={() => onOpenBucket(barUnit, getDayKey(selectedBar.startMs))}
          />
        </View>
      )}
    </View>
  );
}
