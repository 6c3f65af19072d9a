import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlaceNameField } from "@/components/place/place-name-field";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import { type Place } from "@/lib/domain/types";

interface RenameFormProps {
  place: Place;
  /** Shows Discard instead of Open place. */
  offersDiscard: boolean;
  onEdit: (isChanged: boolean) => void;
  onFinish: () => void;
}

function parseName(text: string): Place["name"] {
  return text.trim() || null;
}

export function RenameForm({
  place,
  offersDiscard,
  onEdit,
  onFinish,
}: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { savePlace } = useHistoryEdits();
  const playFeedback = useHapticFeedback();
  const [text, setText] = useState(place.name ?? "");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    onEdit(parseName(nextText) !== place.name);
  }

  /** Resolves to whether the form has finished. */
  async function saveAndFinish(): Promise<boolean> {
    const name = parseName(text);
    if (name !== place.name) {
      if (name === null) setErrorMessage(t("place.nameRequired"));
      if (name === null || !(await savePlace({ ...place, name }))) return false;
      playFeedback("success");
    }
    onFinish();
    return true;
  }

  async function saveAndOpenPlace(): Promise<void> {
    if (await saveAndFinish()) router.push({ pathname: "/place/[id]", params: { id: place.id } });
  }

  return (
    <>
      <PlaceNameField
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={saveAndFinish}
      />
      <SheetActions
        secondary={{
          label: offersDiscard ? t("common.discard") : t("network.openPlace"),
          onPress: offersDiscard ? onFinish : saveAndOpenPlace,
        }}
        primary={{ label: t("common.save"), onPress: saveAndFinish }}
      />
    </>
  );
}
