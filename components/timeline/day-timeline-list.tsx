import { dequal } from "dequal";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EmptyDay } from "@/components/timeline/empty-day";
import { EndpointRow } from "@/components/timeline/endpoint-row";
import { ContinuationRow, PauseRow } from "@/components/timeline/gap-rows";
import { LivePositionRow } from "@/components/timeline/live-position-row";
import { StayRow } from "@/components/timeline/stay-row";
import { TripRow } from "@/components/timeline/trip-row";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { QueryFallback } from "@/components/ui/query-content";
import { useContentPadding } from "@/components/ui/screen";
import { SwipeArea } from "@/components/ui/swipe-area";
import { useDayTimelineQuery } from "@/hooks/queries/timeline-queries";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { shiftDayKey } from "@/lib/time/days";
import type { TimelineRow } from "@/lib/timeline/types";

function EarlierLinesHeading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mb-1.5 pt-3">
      <LabeledGroup label={t("timeline.earlierLines")} />
    </View>
  );
}

/** Compared deeply, because every fix reloads the day and changes only its last rows. */
const TimelineRowView = memo(function TimelineRowView({ row }: { row: TimelineRow }): ReactElement {
  switch (row.kind) {
    case "endpoint":
      return <EndpointRow row={row} />;
    case "stay":
      return <StayRow row={row} />;
    case "trip":
      return <TripRow row={row} />;
    case "pause":
      return <PauseRow row={row} />;
    case "continuation":
      return <ContinuationRow row={row} />;
    case "earlierLinesHeading":
      return <EarlierLinesHeading />;
    case "livePosition":
      return <LivePositionRow row={row} />;
  }
}, dequal);

export function DayTimelineList({ header }: { header: ReactElement }): ReactElement {
  const { dayKey, selectDay } = useSelectedDay();
  const query = useDayTimelineQuery(dayKey);
  const rows = query.isError ? undefined : query.data?.rows;
  return (
    <SwipeArea
      testID="day-swipe"
      onSwipe={(step) => selectDay(shiftDayKey(dayKey, step))}
      className="flex-1"
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => <TimelineRowView row={item} />}
        initialNumToRender={14}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View className="pt-3">{rows ? <EmptyDay /> : <QueryFallback query={query} />}</View>
        }
        contentContainerStyle={useContentPadding()}
      />
    </SwipeArea>
  );
}
