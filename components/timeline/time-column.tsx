import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";

/** The widest morning time and the widest evening time. */
const SIZING_HOURS = [10, 22];
const MAX_TIME_FONT_SCALE = 1.3;

function TimeText({
  timeMs,
  isSecondary,
}: {
  timeMs: number;
  isSecondary?: boolean;
}): ReactElement {
  const { formatClockTime } = useFormatter();
  const isDigitsOnly = useAppSelector((state) => state.settings.clock === "h24");
  return (
    <AppText
      variant={isDigitsOnly ? "secondary" : "caption"}
      weight="semibold"
      color={isSecondary ? "textSecondary" : "textPrimary"}
      isNumeric
      maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
    >
      {formatClockTime(timeMs)}
    </AppText>
  );
}

/** Invisible sample times give the column one width in every row, at any language, clock and font scale. */
export function TimeColumn({ timesMs }: { timesMs: readonly number[] }): ReactElement {
  return (
    <View className="items-end justify-center">
      <View aria-hidden className="h-0 overflow-hidden opacity-0">
        {SIZING_HOURS.map((hour) => (
          <TimeText key={hour} timeMs={new Date(2000, 0, 1, hour).getTime()} />
        ))}
      </View>
      {timesMs.map((timeMs, index) => (
        <TimeText key={index} timeMs={timeMs} isSecondary={index > 0} />
      ))}
    </View>
  );
}
