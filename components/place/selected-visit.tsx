import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, ButtonRow, ROW_BUTTON_CLASS_NAME } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { NoteField } from "@/components/ui/note-field";
import { useFormatter } from "@/hooks/use-formatter";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import { useStayTimes } from "@/hooks/use-stay-times";
import type { Stay } from "@/lib/domain/types";
import { capitalizeFirstLetter, joinDetails } from "@/lib/i18n/text";

/** The stay from which the place was opened, with its note and Hide. */
export function SelectedVisit({ stay }: { stay: Stay }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { editStay } = useHistoryEdits();
  const { timeRange, duration } = useStayTimes(stay);
  const [isNoteShown, setIsNoteShown] = useState(stay.note !== null);
  return (
    <Card className="gap-3">
      <View>
        <AppText role="heading" variant="name">
          {t("place.thisVisit")}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(
            capitalizeFirstLetter(formatDate(stay.arrivedAt, "fullShort")),
            timeRange,
            duration,
          )}
        </AppText>
      </View>
      {isNoteShown && (
        <NoteField initialNote={stay.note} onSave={(note) => editStay(stay.id, { note })} />
      )}
      <ButtonRow>
        {!isNoteShown && (
          <Button
            variant="outlined"
            icon="pencil-outline"
            label={t("common.notePlaceholder")}
            onPress={() => setIsNoteShown(true)}
            className={ROW_BUTTON_CLASS_NAME}
          />
        )}
        <Button
          variant="outlined"
          icon={stay.hidden ? "eye-outline" : "eye-off-outline"}
          label={t(stay.hidden ? "place.unhideVisit" : "place.hideVisit")}
          onPress={() => void editStay(stay.id, { hidden: !stay.hidden })}
          className={ROW_BUTTON_CLASS_NAME}
        />
      </ButtonRow>
      {stay.hidden && (
        <AppText variant="secondary" color="textSecondary">
          {t("timeline.hiddenExplanation")}
        </AppText>
      )}
    </Card>
  );
}
