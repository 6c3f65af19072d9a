import { dequal } from "dequal";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlaceFields } from "@/components/place/place-fields";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { navigateBack, ScrollContent, StackScreen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { Coordinate, Place } from "@/lib/domain/types";

interface PlaceEditorScreenProps {
  place: Place;
  visitCenters: readonly Coordinate[];
  isNameRequired: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

export function PlaceEditorScreen({
  place,
  visitCenters,
  isNameRequired,
  header,
  footer,
}: PlaceEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { savePlace } = useHistoryEdits();
  const playFeedback = useHapticFeedback();
  const [edits, setEdits] = useState<Partial<Place>>({});
  const draft = { ...place, ...edits };
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const editedPlace = { ...draft, name: draft.name?.trim() || null };
  const isNameMissing = isNameRequired && editedPlace.name === null;
  const guard = useUnsavedChangesGuard(!dequal(editedPlace, place), navigateBack);

  async function saveAndLeave(): Promise<void> {
    setHasAttemptedSave(true);
    if (isNameMissing || !(await savePlace(editedPlace))) return guard.cancelLeave();
    playFeedback("success");
    guard.confirmLeave();
  }

  return (
    <StackScreen
      title={t("place.title")}
      action={
        <Button
          label={t("common.save")}
          onPress={saveAndLeave}
          className="max-w-[55%] rounded-full px-5"
        />
      }
    >
      <ScrollContent>
        {header}
        <PlaceFields
          draft={draft}
          visitCenters={visitCenters}
          nameError={hasAttemptedSave && isNameMissing ? t("place.nameRequired") : null}
          onChange={(changes) => setEdits((currentEdits) => ({ ...currentEdits, ...changes }))}
        />
        {footer}
      </ScrollContent>
      {guard.isLeaveRequested && (
        <Sheet title={t("place.unsaved.title")} onClose={guard.cancelLeave}>
          <AppText color="textSecondary">{t("place.unsaved.body")}</AppText>
          <SheetActions
            secondary={{ label: t("common.discard"), onPress: guard.confirmLeave }}
            primary={{ label: t("common.save"), onPress: saveAndLeave }}
          />
        </Sheet>
      )}
    </StackScreen>
  );
}
