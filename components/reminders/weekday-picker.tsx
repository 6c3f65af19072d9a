import { getDay } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useWeekDays } from "@/hooks/use-week-days";

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

/** The week as a line with seven stations, each of which is a checkbox. */
export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { formatDate, formatWeekdayInitial } = useFormatter();
  const playFeedback = useHapticFeedback();
  const weekDaysMs = useWeekDays();

  function toggleDay(day: number): void {
    playFeedback("selection");
    onChange(days.includes(day) ? days.filter((otherDay) => otherDay !== day) : [...days, day]);
  }

  return (
    <View className="flex-row items-center">
      <View className="absolute end-[7%] start-[7%] h-1.5 bg-outline" />
      {weekDaysMs.map((dayMs) => {
        const isSelected = days.includes(getDay(dayMs));
        return (
          <Touchable
            key={dayMs}
            role="checkbox"
            aria-label={formatDate(dayMs, "weekday")}
            aria-checked={isSelected}
            onPress={() => toggleDay(getDay(dayMs))}
            className="min-w-0 flex-1 items-center justify-center"
          >
            <View
              className={mergeClassNames(
                "min-h-9 min-w-9 items-center justify-center rounded-full border-2",
                isSelected ? "border-brand bg-brand" : "border-textSecondary bg-cardBackground",
              )}
            >
              <AppText
                variant="secondary"
                weight="bold"
                color={isSelected ? "onBrand" : "textSecondary"}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekdayInitial(dayMs)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
