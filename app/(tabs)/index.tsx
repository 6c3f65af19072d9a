import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CalendarSheet } from "@/components/calendar/calendar-sheet";
import { WeekStrip } from "@/components/calendar/week-strip";
import { RecordingBanners } from "@/components/recording/recording-banners";
import { RecordingControls } from "@/components/recording/recording-controls";
import { StartObstacleSheet } from "@/components/recording/start-obstacle-sheet";
import { DayTimelineList } from "@/components/timeline/day-timeline-list";
import { useDayHeading } from "@/components/timeline/use-day-heading";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { useSelectedDay } from "@/hooks/use-selected-day";

export default function TodayRoute(): ReactElement {
  const { t } = useTranslation();
  const { dayKey, selectDay } = useSelectedDay();
  const heading = useDayHeading();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <TabScreen
      {...heading}
      action={
        <IconButton
          icon="calendar-month"
          label={t("calendar.open")}
          onPress={() => setIsCalendarOpen(true)}
        />
      }
    >
      <DayTimelineList
        header={
          <View className="gap-3">
            <WeekStrip />
            <RecordingBanners />
            <RecordingControls />
          </View>
        }
      />
      <StartObstacleSheet />
      {isCalendarOpen && (
        <CalendarSheet
          selectedDayKey={dayKey}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
