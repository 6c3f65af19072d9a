import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { TRANSITION_MS } from "@/constants/motion";
import type { ColorToken } from "@/constants/palettes";
import { useAppearance } from "@/hooks/use-appearance";
import type { TimeRange } from "@/lib/domain/types";
import { layOutBar } from "@/lib/reports/bar-geometry";

export const PLOT_HEIGHT = 126;
/** Room above the top grid line, for its label and for segments drawn at their minimum height. */
export const PLOT_TOP_MARGIN = 18;
const MAX_CORNER_RADIUS = 5;
const UNSELECTED_OPACITY = 0.3;

export interface ChartBar extends TimeRange {
  /** Bottom first, in the unit of the value axis. Empty for a bar without a value. */
  segments: { value: number; color: ColorToken }[];
  valueLabel: string;
}

interface BarPlotProps {
  bars: readonly ChartBar[];
  ticks: readonly number[];
  /** Undefined before the first layout. */
  width: number | undefined;
  selectedIndex: number | null;
}

function RisingBars({
  bars,
  ticks,
  width,
  selectedIndex,
}: BarPlotProps & { width: number }): ReactElement {
  const { palette, direction } = useAppearance();
  const scaleY = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));
  useEffect(() => scaleY.set(withTiming(1, { duration: TRANSITION_MS })), [scaleY]);
  const maxValue = ticks[ticks.length - 1];

  function renderBar({ segments }: ChartBar, barIndex: number): ReactElement[] {
    const rectangles = layOutBar(
      segments.map(({ value }) => value / maxValue),
      direction === "rtl" ? bars.length - 1 - barIndex : barIndex,
      bars.length,
      { width, height: PLOT_HEIGHT },
    );
    return rectangles.map((rectangle, segmentIndex) => (
      <Rect
        key={`${barIndex}-${segmentIndex}`}
        {...rectangle}
        y={PLOT_TOP_MARGIN + rectangle.y}
        rx={Math.min(MAX_CORNER_RADIUS, rectangle.width / 3, rectangle.height / 2)}
        fill={palette[segments[segmentIndex].color]}
        opacity={selectedIndex === null || selectedIndex === barIndex ? 1 : UNSELECTED_OPACITY}
      />
    ));
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: "bottom" }, riseStyle]}>
      <Svg width={width} height={PLOT_TOP_MARGIN + PLOT_HEIGHT}>
        {bars.flatMap(renderBar)}
      </Svg>
    </Animated.View>
  );
}

/** The grid lines and the bars. */
export function BarPlot({ width, ...barProps }: BarPlotProps): ReactElement {
  return (
    <View aria-hidden>
      <View className="justify-between" style={{ height: PLOT_HEIGHT, marginTop: PLOT_TOP_MARGIN }}>
        {barProps.ticks.map((tick) => (
          <View key={tick} className="h-px bg-outline" />
        ))}
      </View>
      {width !== undefined && <RisingBars {...barProps} width={width} />}
    </View>
  );
}
