import { useTranslation } from "react-i18next";

import {
  useEditStayMutation,
  useEditTripMutation,
  useSavePlaceMutation,
} from "@/hooks/queries/timeline-queries";
import { useSaveReporter } from "@/hooks/use-save-reporter";
import { useToast } from "@/hooks/use-toast";
import type { StayEdits } from "@/lib/database/stay-repository";
import type { TripEdits } from "@/lib/database/trip-repository";
import type { Place } from "@/lib/domain/types";

/** Each edit reports a failure to the user and resolves to whether it was saved. Hiding offers Undo. */
interface HistoryEdits {
  editTrip(tripId: string, edits: Partial<TripEdits>): Promise<boolean>;
  editStay(stayId: string, edits: Partial<StayEdits>): Promise<boolean>;
  savePlace(place: Place): Promise<boolean>;
}

export function useHistoryEdits(): HistoryEdits {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportSave = useSaveReporter();
  const [mutateTrip] = useEditTripMutation();
  const [mutateStay] = useEditStayMutation();
  const [mutatePlace] = useSavePlaceMutation();

  async function saveEdits(
    mutate: typeof mutateTrip,
    id: string,
    edits: Partial<TripEdits>,
  ): Promise<boolean> {
    const isSaved = await reportSave(mutate({ id, edits }).unwrap());
    if (isSaved && edits.hidden) {
      const undoHide = (): void => void saveEdits(mutate, id, { hidden: false });
      showToast({
        text: t("timeline.hiddenNotice"),
        action: { label: t("common.undo"), onPress: undoHide },
      });
    }
    return isSaved;
  }

  return {
    editTrip: (tripId, edits) => saveEdits(mutateTrip, tripId, edits),
    editStay: (stayId, edits) => saveEdits(mutateStay, stayId, edits),
    savePlace: (place) => reportSave(mutatePlace(place).unwrap()),
  };
}
