import { useSegments } from "expo-router";
import { useContext, useEffect } from "react";

import { HasOpenSheetContext } from "@/components/ui/sheet-host";
import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { todayRequestHandled } from "@/lib/store/navigation-slice";

/** Opens Today after an unlock, or after a tap on a reminder or a system surface. */
export function TodayRedirect(): null {
  const dispatch = useAppDispatch();
  const request = useAppSelector((state) => state.navigation.todayRequest);
  const { todayKey, openDay } = useSelectedDay();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const isOnTabs = useSegments()[0] === "(tabs)" && !hasOpenSheet;

  useEffect(() => {
    if (request === null) return;
    dispatch(todayRequestHandled());
    if (request === "fromAnyScreen" || isOnTabs) openDay(todayKey);
  }, [request, isOnTabs, todayKey, openDay, dispatch]);

  return null;
}
