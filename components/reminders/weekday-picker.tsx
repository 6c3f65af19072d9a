import { getDay } from "date-fns/getDay";
import type { ReactElement } from "react";
import { View } from "react-native";

import { WEEK_ROW_CLASS_NAME, WeekdayInitial } from "@/components/calendar/day-cell";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useWeekDays } from "@/hooks/use-week-days";
import { getDayKey } from "@/lib/time/days";

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  days: number[];
  onChange: (days: number[]) => void;
}

/** The week as a line with seven stations, each of which is a checkbox. */
export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { formatDate } = useFormatter();
  const playFeedback = useHapticFeedback();
  const weekDaysMs = useWeekDays();

  function toggleDay(day: number): void {
    playFeedback("selection");
    onChange(days.includes(day) ? days.filter((otherDay) => otherDay !== day) : [...days, day]);
  }

  return (
    <View className={mergeClassNames(WEEK_ROW_CLASS_NAME, "mb-2 flex-row")}>
      <View className="absolute bottom-[13px] end-[7%] start-[7%] h-1.5 bg-outline" />
      {weekDaysMs.map((dayMs) => {
        const isSelected = days.includes(getDay(dayMs));
        return (
          <Touchable
            key={dayMs}
            role="checkbox"
            aria-label={formatDate(dayMs, "weekday")}
            aria-checked={isSelected}
            onPress={() => toggleDay(getDay(dayMs))}
            className="min-w-0 flex-1 items-center justify-end gap-1"
          >
            <WeekdayInitial dayKey={getDayKey(dayMs)} />
            <View
              className={mergeClassNames(
                "h-8 w-8 items-center justify-center rounded-full border-[3px]",
                isSelected ? "border-brand bg-brand" : "border-textSecondary bg-cardBackground",
              )}
            >
              {isSelected && <Icon name="check-bold" size={18} color="onBrand" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
