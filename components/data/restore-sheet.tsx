import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountsCard } from "@/components/data/counts-card";
import { DestructiveActions } from "@/components/data/destructive-actions";
import { type TaskPresentation, TaskSheet } from "@/components/data/task-sheet";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { type DataTask, useDataTask } from "@/hooks/use-data-task";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppDispatch } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";
import { BackupError } from "@/lib/backup/backup-error";
import { type BackupInspection, restoreBackup } from "@/lib/backup/restore-backup";

const SETTING_ICONS = { lockOn: "fingerprint", streetMapOn: "map-outline" } as const;

function BackupContents({ inspection }: { inspection: BackupInspection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatter();
  const { createdAt, rowCounts, withheldSettings } = inspection;
  const caption = t("data.restore.madeAt", {
    date: formatDate(createdAt, "dayMonthYear"),
    time: formatClockTime(createdAt),
  });
  return (
    <>
      <CountsCard counts={rowCounts} caption={caption} />
      <AppText color="textSecondary">{t("data.restore.body")}</AppText>
      {withheldSettings.map((setting) => (
        <Banner
          key={setting}
          tone="neutral"
          icon={SETTING_ICONS[setting]}
          message={t(`data.restore.withheld.${setting}`)}
        />
      ))}
    </>
  );
}

interface RestoreSheetProps {
  inspection: DataTask<BackupInspection>;
  onChooseFile: () => void;
  onClose: () => void;
}

/** Shows the inspection of a backup, asks, then restores it. */
export function RestoreSheet({
  inspection,
  onChooseFile,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const restoration = useDataTask<void>();
  const { state } = inspection;
  const fault =
    state.status === "failed" && state.error instanceof BackupError
      ? state.error.fault
      : "unreadable";

  function cancelInspection(): void {
    inspection.cancelTask();
    onClose();
  }

  function finishRestoring(): void {
    onClose();
    // Unlike `t`, this follows the language that the backup has just set.
    showToast({ text: i18n.t("data.restore.done") });
  }

  function startRestoring(): void {
    if (state.status !== "succeeded") return;
    restoration.startTask(
      (monitor) => dispatch(restoreBackup(state.result, monitor)),
      finishRestoring,
    );
  }

  const inspectionPresentation: TaskPresentation = {
    task: { ...inspection, cancelTask: cancelInspection },
    runningTitle: t("data.restore.checking"),
    isCancellable: true,
    failureTitle: t("import.refusal.title"),
    failureMessage: t(`data.restore.fault.${fault}`),
    failureAction: { label: t("import.chooseAgain"), onPress: onChooseFile },
  };
  const restorationPresentation: TaskPresentation = {
    task: restoration,
    runningTitle: t("data.restore.running"),
    isCancellable: true,
    failureTitle: t("data.restore.writeError"),
    failureMessage: t("data.restore.unchanged"),
    failureAction: { label: t("common.retry"), onPress: startRestoring },
  };

  return (
    <TaskSheet
      {...(state.status === "succeeded" ? restorationPresentation : inspectionPresentation)}
      title={t("data.restore.question")}
      onClose={onClose}
    >
      {state.status === "succeeded" && (
        <>
          <BackupContents inspection={state.result} />
          <DestructiveActions
            label={t("data.restore.start")}
            onConfirm={startRestoring}
            onCancel={onClose}
          />
        </>
      )}
    </TaskSheet>
  );
}
