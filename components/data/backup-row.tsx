import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountsCard } from "@/components/data/counts-card";
import { FileTaskSheet } from "@/components/data/file-task-sheet";
import { SheetRow } from "@/components/data/sheet-row";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { useHistoryOverviewQuery, useLastBackupTimeQuery } from "@/hooks/queries/data-queries";
import { useFormatter } from "@/hooks/use-formatter";
import { createBackupFile } from "@/lib/backup/write-backup";

function BackupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const counts = useHistoryOverviewQuery().data?.counts;
  return (
    <FileTaskSheet kind="backup" createFile={createBackupFile} onClose={onClose}>
      {counts?.lines === 0 && counts.places === 0 ? (
        <AppText color="textSecondary">{t("data.backup.empty")}</AppText>
      ) : (
        <>
          <AppText color="textSecondary">{t("data.backup.body")}</AppText>
          {counts && <CountsCard counts={counts} />}
          <Banner icon="lock-open-variant-outline" message={t("data.backup.unencrypted")} />
        </>
      )}
    </FileTaskSheet>
  );
}

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const lastBackupMs = useLastBackupTimeQuery().data ?? null;
  const subtitle =
    lastBackupMs === null
      ? t("data.backup.subtitle")
      : t("data.backup.lastMade", { date: formatDate(lastBackupMs, "dayMonthYearShort") });
  return (
    <SheetRow
      icon="content-save-outline"
      title={t("data.backup.title")}
      subtitle={subtitle}
      renderSheet={(closeSheet) => <BackupSheet onClose={closeSheet} />}
    />
  );
}
