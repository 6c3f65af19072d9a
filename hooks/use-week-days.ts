import { useAppSelector } from "@/hooks/use-runtime";
import { getDayStartMs, listWeekDayKeys } from "@/lib/time/days";

/** Returns the start of each day of the current week, from the device's first weekday. */
export function useWeekDays(): number[] {
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const firstWeekday = useAppSelector((state) => state.device.locale.firstWeekday);
  return listWeekDayKeys(todayKey, firstWeekday).map(getDayStartMs);
}
