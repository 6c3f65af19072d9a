import { addMonths } from "date-fns/addMonths";
import { min } from "date-fns/min";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WEEK_ROW_CLASS_NAME } from "@/components/calendar/day-cell";
import { MonthGrid } from "@/components/calendar/month-grid";
import { YearGrid } from "@/components/calendar/year-grid";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SwipeArea } from "@/components/ui/swipe-area";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import { capitalizeFirstLetter } from "@/lib/i18n/text";
import { type DayKey, getDayStartMs } from "@/lib/time/days";

export interface CalendarProps {
  selectedDayKey: DayKey;
  onSelect: (dayKey: DayKey) => void;
}

/** Picks today or a past day. Its title switches between paging by month and paging by year. */
export function Calendar({ selectedDayKey, onSelect }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const latestMonth = startOfMonth(getDayStartMs(todayKey));
  const [month, setMonth] = useState(() => startOfMonth(getDayStartMs(selectedDayKey)));
  const [pageUnit, setPageUnit] = useState<"month" | "year">("month");
  const isMonthPage = pageUnit === "month";
  const isLastPage = isMonthPage
    ? month >= latestMonth
    : month.getFullYear() >= latestMonth.getFullYear();

  function shiftPage(step: number): void {
    setMonth(min([addMonths(month, isMonthPage ? step : 12 * step), latestMonth]));
  }

  function selectMonth(selectedMonth: Date): void {
    setMonth(selectedMonth);
    setPageUnit("month");
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityHint={t("calendar.chooseMonth")}
          aria-expanded={!isMonthPage}
          onPress={() => setPageUnit(isMonthPage ? "year" : "month")}
          className="flex-1 flex-row items-center ps-1"
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.5} className="shrink">
            {capitalizeFirstLetter(formatDate(month.getTime(), isMonthPage ? "monthYear" : "year"))}
          </AppText>
          <Icon name={isMonthPage ? "menu-down" : "menu-up"} />
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={t(`calendar.previous.${pageUnit}`)}
          onPress={() => shiftPage(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t(`calendar.next.${pageUnit}`)}
          isDisabled={isLastPage}
          onPress={() => shiftPage(1)}
        />
      </View>
      <SwipeArea testID="calendar-swipe" onSwipe={shiftPage} className={WEEK_ROW_CLASS_NAME}>
        {isMonthPage ? (
          <MonthGrid month={month} selectedDayKey={selectedDayKey} onSelect={onSelect} />
        ) : (
          <YearGrid selectedMonth={month} latestMonth={latestMonth} onSelect={selectMonth} />
        )}
      </SwipeArea>
    </View>
  );
}
