import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { useSaveReporter } from "@/hooks/use-save-reporter";

interface DestructiveActionsProps {
  label: string;
  isDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Cancel and a button that rewrites the history. While a line is active, it asks to end that line first. */
export function DestructiveActions({
  label,
  isDisabled,
  onConfirm,
  onCancel,
}: DestructiveActionsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const reportSave = useSaveReporter();
  const hasActiveLine = useAppSelector((state) => state.recording.activeLine !== null);
  const endLineAction = {
    label: t("recording.command.end"),
    onPress: () => reportSave(recorder.endLine()),
  };
  const confirmButton = {
    label,
    variant: "danger",
    isDisabled: isDisabled || hasActiveLine,
    onPress: onConfirm,
  } as const;
  return (
    <>
      {hasActiveLine && (
        <Banner
          icon="record-circle-outline"
          message={t("data.endLineFirst")}
          actions={[endLineAction]}
        />
      )}
      <SheetActions
        secondary={{ label: t("common.cancel"), onPress: onCancel }}
        primary={confirmButton}
      />
    </>
  );
}
