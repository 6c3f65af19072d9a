import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedCallback } from "use-debounce";

import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_LENGTH } from "@/lib/domain/types";

const AUTOSAVE_DELAY_MS = 600;

interface NoteFieldProps {
  initialNote: string | null;
  /** Resolves to whether the note was stored. */
  onSave: (note: string | null) => Promise<boolean>;
}

/** Saves shortly after typing stops and when it unmounts, so Back never drops the text. */
export function NoteField({ initialNote, onSave }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialNote ?? "");
  const [isSaved, setIsSaved] = useState(true);
  const saveText = useDebouncedCallback(
    async (nextText: string) => setIsSaved(await onSave(nextText.trim() || null)),
    AUTOSAVE_DELAY_MS,
  );
  useEffect(() => () => void saveText.flush(), [saveText]);
  return (
    <TextField
      label={t("common.note")}
      placeholder={t("common.notePlaceholder")}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      errorMessage={isSaved ? null : t("common.saveError")}
      onChangeText={(nextText) => {
        setText(nextText);
        void saveText(nextText);
      }}
    />
  );
}
