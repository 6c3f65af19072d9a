import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { RestoreSheet } from "@/components/data/restore-sheet";
import { LinkRow } from "@/components/ui/list-row";
import { useDataTask } from "@/hooks/use-data-task";
import { useAppDispatch, useRuntime } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import { type BackupInspection, inspectBackup } from "@/lib/backup/restore-backup";
import { logError } from "@/lib/logging/log-error";
import type { PickedFile } from "@/lib/services/file-service";

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { fileService } = useRuntime().services;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const inspection = useDataTask<BackupInspection>();
  const [file, setFile] = useState<PickedFile | null>(null);

  // The copy holds a whole history, so it lasts no longer than its sheet.
  useEffect(() => () => file?.deleteCopy(), [file]);

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = (await fileService.pickFiles({ allowsMultiple: false })).at(0);
      if (!pickedFile) return;
      setFile(pickedFile);
      inspection.startTask((monitor) => dispatch(inspectBackup(pickedFile, monitor)));
    } catch (error) {
      logError(error);
      showToast({ text: t("import.refusal.title") });
    }
  }

  return (
    <>
      <LinkRow
        icon="backup-restore"
        title={t("data.restore.title")}
        subtitle={t("data.restore.subtitle")}
        onPress={chooseFile}
      />
      {file && (
        <RestoreSheet
          inspection={inspection}
          onChooseFile={chooseFile}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}
