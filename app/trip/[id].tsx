import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TripEditor } from "@/components/trip/trip-editor";
import { TripFigures } from "@/components/trip/trip-figures";
import { TripRouteCard } from "@/components/trip/trip-route-card";
import { Banner } from "@/components/ui/banner";
import { MissingContent } from "@/components/ui/missing-content";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollContent, StackScreen } from "@/components/ui/screen";
import { useTripDetailQuery } from "@/hooks/queries/timeline-queries";
import { getTripTitle } from "@/lib/timeline/labels";

export default function TripRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTripDetailQuery(id);
  return (
    <StackScreen title={query.data ? getTripTitle(query.data, t) : t("trip.fallbackTitle")}>
      <QueryContent query={query}>
        {(detail) =>
          detail === null ? (
            <MissingContent />
          ) : (
            <ScrollContent>
              <TripRouteCard detail={detail} />
              <TripFigures trip={detail.trip} />
              <TripEditor trip={detail.trip} />
              {detail.trip.hidden && (
                <Banner
                  tone="neutral"
                  icon="eye-off-outline"
                  message={t("timeline.hiddenExplanation")}
                />
              )}
            </ScrollContent>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
