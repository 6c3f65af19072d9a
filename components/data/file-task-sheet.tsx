import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TaskSheet } from "@/components/data/task-sheet";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useDataTask } from "@/hooks/use-data-task";
import { useAppDispatch } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import type { ShareableFile } from "@/lib/files/shareable-file";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import { isolateText } from "@/lib/i18n/text";
import { logError } from "@/lib/logging/log-error";
import type { AppThunk } from "@/lib/store/create-store";

interface FileTaskSheetProps {
  /** Selects the sheet's texts. */
  kind: "export" | "backup";
  createFile: (monitor: TaskMonitor) => AppThunk<Promise<ShareableFile>>;
  isStartDisabled?: boolean;
  onClose: () => void;
  /** The options and explanation above the start button. */
  children: ReactNode;
}

/** Writes a file and hands it to the share sheet, which does not report whether the user kept it. */
export function FileTaskSheet({
  kind,
  createFile,
  isStartDisabled,
  onClose,
  children,
}: FileTaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const task = useDataTask<ShareableFile>();
  const writtenFile = task.state.status === "succeeded" ? task.state.result : null;

  function shareFile(file: ShareableFile): void {
    file.openShareSheet().catch((error: unknown) => {
      logError(error);
      showToast({ text: t("data.file.shareError") });
    });
  }

  function startWriting(): void {
    task.startTask((monitor) => dispatch(createFile(monitor)), shareFile);
  }

  return (
    <TaskSheet
      task={task}
      title={writtenFile ? t("data.file.ready") : t(`data.${kind}.title`)}
      runningTitle={t(`data.${kind}.running`)}
      isCancellable
      failureTitle={t("data.file.writeError")}
      failureMessage={t("data.checkFreeSpace")}
      failureAction={{ label: t("common.retry"), onPress: startWriting }}
      onClose={onClose}
    >
      {writtenFile ? (
        <>
          <Card className="flex-row items-center gap-3 p-3">
            <IconTile icon="file-check-outline" />
            <AppText variant="secondary" weight="semibold" className="flex-1">
              {isolateText(writtenFile.name)}
            </AppText>
          </Card>
          <AppText color="textSecondary">{t("data.file.temporary")}</AppText>
          <SheetActions
            secondary={{ label: t("data.file.shareAgain"), onPress: () => shareFile(writtenFile) }}
            primary={{ label: t("common.done"), onPress: onClose }}
          />
        </>
      ) : (
        <>
          {children}
          <SheetActions
            secondary={{ label: t("common.cancel"), onPress: onClose }}
            primary={{
              label: t(`data.${kind}.start`),
              onPress: startWriting,
              isDisabled: isStartDisabled,
            }}
          />
        </>
      )}
    </TaskSheet>
  );
}
