import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportCounts } from "@/components/import/import-counts";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ProgressTrack } from "@/components/ui/progress-track";
import { Sheet } from "@/components/ui/sheet";
import { useFormatter } from "@/hooks/use-formatter";
import { isolateText, joinDetails } from "@/lib/i18n/text";
import type { ImportProgress } from "@/lib/import/types";

interface ImportProgressSheetProps {
  progress: ImportProgress;
  onCancel: () => void;
}

/** Only Cancel ends the import: a tap that keeps the screen awake must not discard minutes of work. */
function ignoreCloseRequest(): void {}

export function ImportProgressSheet({
  progress,
  onCancel,
}: ImportProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const { phase, percent, fileName, recordTimeMs } = progress;
  const title = t("import.progress.title", { fileName: isolateText(fileName) });
  const activity =
    recordTimeMs === null
      ? t(`import.progress.${phase}`)
      : t("import.progress.readingMonth", { month: formatDate(recordTimeMs, "monthYear") });

  return (
    <Sheet title={title} onClose={ignoreCloseRequest}>
      <AppText variant="secondary" color="textSecondary" isNumeric>
        {joinDetails(activity, formatPercent(percent))}
      </AppText>
      <ProgressTrack fraction={percent / 100} label={title} />
      <ImportCounts
        counts={[
          { label: t("import.counts.stays"), count: progress.stayCount },
          { label: t("import.counts.trips"), count: progress.tripCount },
          { label: t("import.counts.skipped"), count: progress.skippedCount },
        ]}
      />
      <Button variant="outlined" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
