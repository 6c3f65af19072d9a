import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ModePicker } from "@/components/trip/mode-picker";
import { PurposeControl } from "@/components/trip/purpose-control";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { NoteField } from "@/components/ui/note-field";
import { MODE_ICONS } from "@/constants/icons";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import type { Mode, ResolvedTrip } from "@/lib/domain/types";
import { joinDetails } from "@/lib/i18n/text";

/** The corrections to a trip. Each is saved as it is made. */
export function TripEditor({ trip }: { trip: ResolvedTrip }): ReactElement {
  const { t } = useTranslation();
  const { editTrip } = useHistoryEdits();
  const playFeedback = useHapticFeedback();
  const { suggestedMode } = trip;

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
      {suggestedMode && (
        <Banner
          tone="brand"
          icon={MODE_ICONS[suggestedMode]}
          message={t(`trip.suggestion.${suggestedMode}`)}
          actions={[
            { label: t("common.no"), onPress: () => selectMode(trip.modeGuess) },
            { label: t("common.yes"), onPress: () => selectMode(suggestedMode) },
          ]}
        />
      )}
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
