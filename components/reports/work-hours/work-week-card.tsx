import { dequal } from "dequal";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useBucketTitle } from "@/components/reports/use-bucket-title";
import { ValueRow } from "@/components/reports/value-row";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { isolateText, joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import {
  clipStayToDay,
  type WorkDay,
  type WorkStay,
  type WorkWeek,
} from "@/lib/reports/work-hours";
import { getDayKey } from "@/lib/time/days";
import { getPlaceLabel } from "@/lib/timeline/labels";

function WorkDayRow({ day }: { day: WorkDay }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatTimeRange, formatTimeSpan } = useFormatter();
  const title = useBucketTitle()(day, "day");
  const { openDay } = useSelectedDay();

  function describeStay(stay: WorkStay): string {
    const { startMs, endMs } = clipStayToDay(stay, day);
    const times =
      stay.isInProgress && endMs < day.endMs
        ? t("timeline.since", { time: formatClockTime(startMs) })
        : formatTimeRange(startMs, endMs);
    return joinDetails(isolateText(getPlaceLabel(stay.place, t)), times);
  }

  return (
    <ValueRow
      title={title}
      details={day.stays.map(describeStay)}
      value={formatTimeSpan(day.durationMs)}
      onPress={() => openDay(getDayKey(day.startMs))}
    />
  );
}

function WeekTotal({ week }: { week: WorkWeek }): ReactElement {
  const title = useBucketTitle()(week, "week");
  const duration = useFormatter().formatTimeSpan(week.durationMs);
  return (
    <View
      accessible
      role="heading"
      aria-label={joinSpokenDetails(title, duration)}
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pt-1"
    >
      <AppText variant="secondary" weight="semibold" color="textSecondary" className="max-w-full">
        {title}
      </AppText>
      <AppText variant="label" weight="bold" color="brand" className="max-w-full">
        {duration}
      </AppText>
    </View>
  );
}

/** Compared deeply, because every fix reloads the report and changes only its newest week. */
export const WorkWeekCard = memo(function WorkWeekCard({
  week,
  showsTotal,
}: {
  week: WorkWeek;
  showsTotal: boolean;
}): ReactElement {
  return (
    <View className="gap-1.5">
      {showsTotal && <WeekTotal week={week} />}
      <ListCard>
        {week.days.map((day) => (
          <WorkDayRow key={day.startMs} day={day} />
        ))}
      </ListCard>
    </View>
  );
}, dequal);
