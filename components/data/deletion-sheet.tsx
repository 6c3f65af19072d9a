import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DestructiveActions } from "@/components/data/destructive-actions";
import { TaskSheet } from "@/components/data/task-sheet";
import { TextField } from "@/components/ui/text-field";
import { useDataTask } from "@/hooks/use-data-task";
import { useAppDispatch } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import { isConfirmationWord } from "@/lib/deletion/confirmation-word";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import type { AppThunk } from "@/lib/store/create-store";

interface TypedConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

function TypedConfirmation(actions: TypedConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const word = t("data.delete.word");
  return (
    <>
      <TextField
        isDestructive
        label={t("data.delete.prompt", { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DestructiveActions
        {...actions}
        label={t("data.delete.start")}
        isDisabled={!isConfirmationWord(typedText, word)}
      />
    </>
  );
}

interface DeletionSheetProps {
  title: string;
  doneMessage: string;
  deleteHistory: (monitor: TaskMonitor) => AppThunk<Promise<void>>;
  onClose: () => void;
  /** Says what will be deleted. */
  children: ReactNode;
}

export function DeletionSheet({
  title,
  doneMessage,
  deleteHistory,
  onClose,
  children,
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const task = useDataTask<void>();

  function finishDeleting(): void {
    onClose();
    showToast({ text: doneMessage });
  }

  function startDeleting(): void {
    task.startTask((monitor) => dispatch(deleteHistory(monitor)), finishDeleting);
  }

  return (
    <TaskSheet
      task={task}
      title={title}
      runningTitle={t("data.delete.running")}
      isCancellable={false}
      failureTitle={t("data.delete.error")}
      failureMessage={t("data.checkFreeSpace")}
      failureAction={{ label: t("common.retry"), onPress: startDeleting }}
      onClose={onClose}
    >
      {children}
      <TypedConfirmation onConfirm={startDeleting} onCancel={onClose} />
    </TaskSheet>
  );
}
