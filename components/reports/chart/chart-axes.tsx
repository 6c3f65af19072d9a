import type { ReactElement } from "react";
import { View } from "react-native";

import { PLOT_HEIGHT, PLOT_TOP_MARGIN } from "@/components/reports/chart/bar-plot";
import { AppText } from "@/components/ui/app-text";
import { useAppearance } from "@/hooks/use-appearance";
import { useFormatter } from "@/hooks/use-formatter";
import type { TimeRange } from "@/lib/domain/types";
import type { BarUnit } from "@/lib/reports/buckets";

/** The plot does not grow with the font scale. A selected bar shows its date and value at full size. */
const MAX_AXIS_FONT_SCALE = 1.15;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const MAX_SPARSE_LABEL_COUNTS = { day: 5, month: 4, year: 4 };
const SPARSE_LABEL_STYLES = { day: "day", month: "monthShort", year: "year" } as const;

interface ValueAxisProps {
  ticks: readonly number[];
  formatTick: (value: number) => string;
}

interface TimeAxisProps {
  bars: readonly TimeRange[];
  barUnit: BarUnit;
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {text}
    </AppText>
  );
}

export function ValueAxis({ ticks, formatTick }: ValueAxisProps): ReactElement {
  const { formatDecimal } = useFormatter();
  const labelHeight = 2 * PLOT_TOP_MARGIN;
  return (
    <View
      aria-hidden
      className="flex-col-reverse items-end justify-between"
      style={{ height: PLOT_HEIGHT + labelHeight }}
    >
      {ticks.map((tick) => (
        <View key={tick} className="justify-center" style={{ height: labelHeight }}>
          <AxisLabel text={tick === 0 ? formatDecimal(0) : formatTick(tick)} />
        </View>
      ))}
    </View>
  );
}

/** Labels every bar with an initial where that fits, and evenly spaced bars otherwise. */
export function TimeAxis({ bars, barUnit }: TimeAxisProps): ReactElement {
  const { script } = useAppearance();
  const { formatDate, formatWeekdayInitial } = useFormatter();
  // In the other scripts, Intl's narrow month names are too wide, unfamiliar or Latin letters.
  const hasMonthInitials = script === "latinCyrillic" || script === "han";

  function getLabel(startMs: number, index: number): string | null {
    if (barUnit === "day" && bars.length <= DAYS_PER_WEEK) return formatWeekdayInitial(startMs);
    if (barUnit === "month" && bars.length <= MONTHS_PER_YEAR && hasMonthInitials)
      return formatDate(startMs, "monthNarrow");
    const labelInterval = Math.ceil(bars.length / MAX_SPARSE_LABEL_COUNTS[barUnit]);
    return index % labelInterval === 0 ? formatDate(startMs, SPARSE_LABEL_STYLES[barUnit]) : null;
  }

  return (
    <View aria-hidden className="flex-row pt-1.5">
      {bars.map(({ startMs }, index) => {
        const label = getLabel(startMs, index);
        return (
          <View key={startMs} className="flex-1 items-center">
            {/* Wider than its slot, so that a label does not wrap. */}
            <View className="w-16 items-center">{label && <AxisLabel text={label} />}</View>
          </View>
        );
      })}
    </View>
  );
}
