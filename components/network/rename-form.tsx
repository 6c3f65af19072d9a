import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ROW_BUTTON_CLASS_NAME } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useHistoryEdits } from "@/hooks/use-history-edits";
import { MAX_PLACE_NAME_LENGTH, type Place } from "@/lib/domain/types";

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
      <TextField
        label={t("place.name")}
        placeholder={t("place.unnamed")}
        maxLength={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={saveAndFinish}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          label={offersDiscard ? t("common.discard") : t("network.openPlace")}
          onPress={offersDiscard ? onFinish : saveAndOpenPlace}
          className={ROW_BUTTON_CLASS_NAME}
        />
        <Button
          label={t("common.save")}
          onPress={saveAndFinish}
          className={ROW_BUTTON_CLASS_NAME}
        />
      </ButtonRow>
    </>
  );
}
