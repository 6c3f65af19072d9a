import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { useAppearance } from "@/hooks/use-appearance";
import { useFormatter } from "@/hooks/use-formatter";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useAppSelector } from "@/hooks/use-runtime";
import { joinSpokenDetails } from "@/lib/i18n/text";
import { type DayKey, getDayStartMs } from "@/lib/time/days";
import type { ModeDistance } from "@/lib/timeline/day-summaries";

const MAX_BAR_MODE_COUNT = 3;
/** Seven columns share the screen width, which bounds their text. */
const MAX_DAY_FONT_SCALE = 1.5;
const MAX_WEEKDAY_FONT_SCALE = 1.1;

/** Where seven cells of 48 dp do not fit, their row extends into the screen's margins. */
export const WEEK_ROW_CLASS_NAME = "-mx-2.5 min-[368px]:mx-0";

function ModeBar({ modeDistances }: { modeDistances?: ModeDistance[] }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View className="h-1 w-[26px] flex-row justify-center gap-px">
      {modeDistances?.length === 0 && <View className="w-1 rounded-full bg-textSecondary" />}
      {modeDistances?.slice(0, MAX_BAR_MODE_COUNT).map(({ mode, distanceM }) => (
        <View
          key={mode}
          className="basis-1 rounded-full"
          style={{ flexGrow: distanceM, backgroundColor: palette[mode] }}
        />
      ))}
    </View>
  );
}

export function WeekdayInitial({ dayKey }: { dayKey: DayKey }): ReactElement {
  const { formatWeekdayInitial } = useFormatter();
  return (
    <AppText
      variant="caption"
      weight="regular"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
    >
      {formatWeekdayInitial(getDayStartMs(dayKey))}
    </AppText>
  );
}

interface DayCellProps {
  dayKey: DayKey;
  /** Undefined for a day without a line. */
  modeDistances?: ModeDistance[];
  isSelected: boolean;
  showsWeekday?: boolean;
  onSelect: (dayKey: DayKey) => void;
}

export function DayCell({
  dayKey,
  modeDistances,
  isSelected,
  showsWeekday,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatter();
  const playFeedback = useHapticFeedback();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const dayStartMs = getDayStartMs(dayKey);
  return (
    <Touchable
      aria-label={joinSpokenDetails(
        formatDate(dayStartMs, "full"),
        modeDistances && t("calendar.hasLine"),
      )}
      aria-selected={isSelected}
      disabled={dayKey > todayKey}
      onPress={() => {
        playFeedback("selection");
        onSelect(dayKey);
      }}
      className="min-w-0 flex-1 items-center justify-center py-1.5"
    >
      {isSelected && (
        <View className="absolute inset-0 rounded-[14px] border-2 border-textPrimary bg-cardBackground" />
      )}
      {showsWeekday && <WeekdayInitial dayKey={dayKey} />}
      <AppText
        variant="label"
        weight="bold"
        color={dayKey === todayKey && !isSelected ? "brand" : "textPrimary"}
        isNumeric
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        className="pb-0.5"
      >
        {formatDecimal(new Date(dayStartMs).getDate())}
      </AppText>
      <ModeBar modeDistances={modeDistances} />
    </Touchable>
  );
}
