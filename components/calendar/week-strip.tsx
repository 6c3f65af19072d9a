import type { ReactElement } from "react";

import { DayCell, WEEK_ROW_CLASS_NAME } from "@/components/calendar/day-cell";
import { mergeClassNames } from "@/components/ui/class-names";
import { SwipeArea } from "@/components/ui/swipe-area";
import { useDaySummariesQuery } from "@/hooks/queries/timeline-queries";
import { useAppSelector } from "@/hooks/use-runtime";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { listWeekDayKeys, shiftDayKey } from "@/lib/time/days";

export function WeekStrip(): ReactElement {
  const { dayKey: selectedDayKey, selectDay } = useSelectedDay();
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  const dayKeys = listWeekDayKeys(selectedDayKey, firstWeekday);
  const { data: summaries } = useDaySummariesQuery(dayKeys);
  return (
    <SwipeArea
      testID="week-swipe"
      onSwipe={(step) => selectDay(shiftDayKey(selectedDayKey, 7 * step))}
      className={mergeClassNames(WEEK_ROW_CLASS_NAME, "flex-row")}
    >
      {dayKeys.map((dayKey) => (
        <DayCell
          key={dayKey}
          dayKey={dayKey}
          modeDistances={summaries?.[dayKey]}
          isSelected={dayKey === selectedDayKey}
          showsWeekday
          onSelect={selectDay}
        />
      ))}
    </SwipeArea>
  );
}
