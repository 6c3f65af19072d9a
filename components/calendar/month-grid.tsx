import type { ReactElement } from "react";
import { View } from "react-native";

import { DayCell, WeekdayInitial } from "@/components/calendar/day-cell";
import { useDaySummariesQuery } from "@/hooks/queries/timeline-queries";
import { useAppSelector } from "@/hooks/use-runtime";
import { buildMonthGrid, type DayKey, getDayKey, listWeekDayKeys } from "@/lib/time/days";

interface MonthGridProps {
  month: Date;
  selectedDayKey: DayKey;
  onSelect: (dayKey: DayKey) => void;
}

export function MonthGrid({ month, selectedDayKey, onSelect }: MonthGridProps): ReactElement {
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const weeks = buildMonthGrid(getDayKey(month), firstWeekday);
  const { data: summaries } = useDaySummariesQuery(
    weeks.flat().filter((dayKey) => dayKey !== null),
  );
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekDayKeys(selectedDayKey, firstWeekday).map((dayKey) => (
          <View key={dayKey} className="flex-1">
            <WeekdayInitial dayKey={dayKey} />
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="min-h-12 flex-row">
          {week.map((dayKey, dayIndex) =>
            dayKey === null ? (
              <View key={dayIndex} className="flex-1" />
            ) : (
              <DayCell
                key={dayKey}
                dayKey={dayKey}
                modeDistances={summaries?.[dayKey]}
                isSelected={dayKey === selectedDayKey}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
