import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountsCard } from "@/components/data/counts-card";
import { DeletionSheet } from "@/components/data/deletion-sheet";
import { SheetRow } from "@/components/data/sheet-row";
import { AppText } from "@/components/ui/app-text";
import { useHistoryOverviewQuery } from "@/hooks/queries/data-queries";
import { deleteAllHistory } from "@/lib/deletion/delete-history";

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const counts = useHistoryOverviewQuery().data?.counts;
  return (
    <SheetRow
      isDestructive
      icon="trash-can-outline"
      title={t("data.deleteAll.title")}
      renderSheet={(closeSheet) => (
        <DeletionSheet
          title={t("data.deleteAll.question")}
          doneMessage={t("data.deleteAll.done")}
          deleteHistory={deleteAllHistory}
          onClose={closeSheet}
        >
          <AppText color="textSecondary">{t("data.deleteAll.body")}</AppText>
          {counts && <CountsCard counts={counts} />}
        </DeletionSheet>
      )}
    />
  );
}
