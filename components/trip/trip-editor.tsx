import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ModePicker } from "@/components/trip/mode-picker";
import { ModeSuggestion } from "@/components/trip/mode-suggestion";
import { PurposeControl } from "@/components/trip/purpose-control";
import { Button } from "@/components/ui/button";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { NoteField } from "@/components/ui/note-field";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import type { Mode, ResolvedTrip } from "@/lib/domain/types";
import { joinDetails } from "@/lib/i18n/text";

/** The corrections to a trip. Each is saved as it is made. */
export function TripEditor({ trip }: { trip: ResolvedTrip }): ReactElement {
  const { t } = useTranslation();
  const { editTrip } = useHistoryEdits();
  const playFeedback = useHapticFeedback();

  function selectMode(modeUser: Mode): void {
    playFeedback("selection");
    void editTrip(trip.id, { modeUser });
  }

  return (
    <>
      <LabeledGroup
        label={joinDetails(
          t("trip.mode"),
          t("trip.guessedMode", { mode: t(`mode.${trip.modeGuess}`) }),
        )}
      >
        <ModePicker value={trip.mode} onChange={selectMode} />
      </LabeledGroup>
      <ModeSuggestion trip={trip} onSelectMode={selectMode} />
      {trip.mode === "vehicle" && (
        <LabeledGroup label={t("trip.purpose.title")}>
          <PurposeControl
            value={trip.purpose}
            onChange={(purpose) => void editTrip(trip.id, { purpose })}
          />
        </LabeledGroup>
      )}
      <NoteField
        key={trip.id}
        initialNote={trip.note}
        onSave={(note) => editTrip(trip.id, { note })}
      />
      <Button
        variant="outlined"
        icon={trip.hidden ? "eye-outline" : "eye-off-outline"}
        label={t(trip.hidden ? "trip.unhide" : "trip.hide")}
        onPress={() => void editTrip(trip.id, { hidden: !trip.hidden })}
      />
    </>
  );
}
