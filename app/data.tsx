import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackupRow } from "@/components/data/backup-row";
import { DeleteAllRow } from "@/components/data/delete-all-row";
import { DeleteRangeRow } from "@/components/data/delete-range-row";
import { ExportRow } from "@/components/data/export-row";
import { OverviewCard } from "@/components/data/overview-card";
import { RestoreRow } from "@/components/data/restore-row";
import { ImportRow } from "@/components/import/import-row";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { QueryFallback } from "@/components/ui/query-content";
import { ScrollContent, StackScreen } from "@/components/ui/screen";
import { useHistoryOverviewQuery } from "@/hooks/queries/data-queries";

export default function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHistoryOverviewQuery();
  return (
    <StackScreen title={t("settings.yourData")}>
      <ScrollContent>
        {/* The rows do not wait for the overview: Restore must work when the history cannot be read. */}
        {query.data && !query.isError ? (
          <OverviewCard overview={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
        <LabeledGroup label={t("data.sections.outgoing")}>
          <ListCard>
            <ExportRow />
            <BackupRow />
          </ListCard>
        </LabeledGroup>
        <LabeledGroup label={t("data.sections.incoming")}>
          <ListCard>
            <ImportRow />
            <RestoreRow />
          </ListCard>
        </LabeledGroup>
        <LabeledGroup label={t("data.sections.deletion")}>
          <ListCard>
            <DeleteRangeRow />
            <DeleteAllRow />
          </ListCard>
        </LabeledGroup>
      </ScrollContent>
    </StackScreen>
  );
}
