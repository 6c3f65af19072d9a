import { isSameYear } from "date-fns/isSameYear";
import { useTranslation } from "react-i18next";

import { useDayTimelineQuery } from "@/hooks/queries/timeline-queries";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { capitalizeFirstLetter, joinDetails } from "@/lib/i18n/text";
import { getDayStartMs } from "@/lib/time/days";

/** Returns the selected day's name, and below it the date and totals. */
export function useDayHeading(): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatLength } = useFormatter();
  const { dayKey, todayKey } = useSelectedDay();
  const { distanceM = 0, visibleStayCount = 0 } = useDayTimelineQuery(dayKey).data ?? {};
  const dayStartMs = getDayStartMs(dayKey);
  const isToday = dayKey === todayKey;
  const pastDateStyle = isSameYear(dayStartMs, getDayStartMs(todayKey))
    ? "dayMonth"
    : "dayMonthYear";
  return {
    title: isToday ? t("tabs.today") : capitalizeFirstLetter(formatDate(dayStartMs, "weekday")),
    subtitle: joinDetails(
      capitalizeFirstLetter(formatDate(dayStartMs, isToday ? "weekdayDayMonth" : pastDateStyle)),
      distanceM > 0 && formatLength(distanceM),
      visibleStayCount > 0 && t("timeline.stopCount", { count: visibleStayCount }),
    ),
  };
}
