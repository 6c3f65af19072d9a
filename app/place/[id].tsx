import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlaceEditorScreen } from "@/components/place/place-editor-screen";
import { SelectedVisit } from "@/components/place/selected-visit";
import { VisitList } from "@/components/place/visit-list";
import { MissingContent } from "@/components/ui/missing-content";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { usePlaceDetailQuery } from "@/hooks/queries/timeline-queries";

const VISIT_PAGE_SIZE = 30;

export default function PlaceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id: placeId, stayId = null } = useLocalSearchParams<{ id: string; stayId?: string }>();
  const [visitLimit, setVisitLimit] = useState(VISIT_PAGE_SIZE);
  const query = usePlaceDetailQuery({ placeId, stayId, visitLimit });
  // The recorder can retract a provisional stay with its place. The form stays, and Save creates the place again.
  const [detail, setDetail] = useState(query.data);
  if (query.data && query.data !== detail) setDetail(query.data);

  if (!detail) {
    return (
      <StackScreen title={t("place.title")}>
        <QueryContent query={query}>{() => <MissingContent />}</QueryContent>
      </StackScreen>
    );
  }
  return (
    <PlaceEditorScreen
      key={detail.place.id}
      place={detail.place}
      visitCenters={detail.visits}
      isNameRequired={detail.place.name !== null}
      header={query.data?.selectedStay && <SelectedVisit stay={query.data.selectedStay} />}
      footer={
        <VisitList detail={detail} onLoadMore={() => setVisitLimit(visitLimit + VISIT_PAGE_SIZE)} />
      }
    />
  );
}
