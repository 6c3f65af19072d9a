import { router } from "expo-router";

import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { pastDaySelected, todaySelected } from "@/lib/store/timeline-slice";
import type { DayKey } from "@/lib/time/days";

interface SelectedDay {
  dayKey: DayKey;
  todayKey: DayKey;
  /** A future day selects today. */
  selectDay(dayKey: DayKey): void;
  /** Selects the day and shows its timeline, from any screen. */
  openDay(dayKey: DayKey): void;
}

export function useSelectedDay(): SelectedDay {
  const dispatch = useAppDispatch();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const pastDayKey = useAppSelector((state) => state.timeline.pastDayKey);

  function selectDay(dayKey: DayKey): void {
    dispatch(dayKey < todayKey ? pastDaySelected(dayKey) : todaySelected());
  }

  function openDay(dayKey: DayKey): void {
    selectDay(dayKey);
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
  }

  return { dayKey: pastDayKey ?? todayKey, todayKey, selectDay, openDay };
}
