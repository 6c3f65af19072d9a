import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportErrorSheet } from "@/components/import/import-error-sheet";
import { ImportProgressSheet } from "@/components/import/import-progress-sheet";
import { ImportSummarySheet } from "@/components/import/import-summary-sheet";
import { LinkRow } from "@/components/ui/list-row";
import { useImport } from "@/hooks/use-import";

/** Opens the file picker, and shows the import's progress and outcome in sheets. */
export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { state, startImport, cancelImport, dismissResult } = useImport();
  return (
    <>
      <LinkRow
        icon="tray-arrow-down"
        title={t("import.title")}
        subtitle={t("import.subtitle")}
        onPress={startImport}
      />
      {state.status === "running" && (
        <ImportProgressSheet progress={state.progress} onCancel={cancelImport} />
      )}
      {state.status === "finished" && (
        <ImportSummarySheet summary={state.summary} onClose={dismissResult} />
      )}
      {state.status === "failed" && (
        <ImportErrorSheet
          refusal={state.refusal}
          onChooseFile={startImport}
          onClose={dismissResult}
        />
      )}
    </>
  );
}
