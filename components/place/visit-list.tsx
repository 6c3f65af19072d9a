import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { useStayTimes } from "@/hooks/use-stay-times";
import type { Stay } from "@/lib/domain/types";
import { capitalizeFirstLetter, joinDetails } from "@/lib/i18n/text";
import { getDayKey } from "@/lib/time/days";
import type { PlaceDetail } from "@/lib/timeline/place-detail";

function VisitRow({ stay }: { stay: Stay }): ReactElement {
  const { formatDate } = useFormatter();
  const { openDay } = useSelectedDay();
  const { timeRange, duration } = useStayTimes(stay);
  return (
    <LinkRow
      title={capitalizeFirstLetter(formatDate(stay.arrivedAt, "fullShort"))}
      subtitle={timeRange}
      value={duration}
      onPress={() => openDay(getDayKey(stay.arrivedAt))}
    />
  );
}

export function VisitList({
  detail,
  onLoadMore,
}: {
  detail: PlaceDetail;
  onLoadMore: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatter();
  const { visits, visitCount, totalDurationMs } = detail;
  if (visitCount === 0)
    return <Banner tone="neutral" icon="information-outline" message={t("place.noVisits")} />;
  return (
    <LabeledGroup
      label={joinDetails(
        t("place.visitCount", { count: visitCount }),
        t("place.totalDuration", { duration: formatTimeSpan(totalDurationMs) }),
      )}
    >
      <ListCard>
        {visits.map((stay) => (
          <VisitRow key={stay.id} stay={stay} />
        ))}
        {visits.length < visitCount && (
          <Button variant="text" label={t("place.earlierVisits")} onPress={onLoadMore} />
        )}
      </ListCard>
    </LabeledGroup>
  );
}
