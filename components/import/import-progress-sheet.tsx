import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/figure";
import { ProgressTrack } from "@/components/ui/progress-track";
import { Sheet } from "@/components/ui/sheet";
import { useFormatter } from "@/hooks/use-formatter";
import { isolateText, joinDetails } from "@/lib/i18n/text";
import type { ImportProgress } from "@/lib/import/types";

/** A title does not scroll, so a longer name could push Cancel off the screen. */
const MAX_TITLE_NAME_LENGTH = 28;

interface ImportProgressSheetProps {
  progress: ImportProgress;
  onCancel: () => void;
}

function truncateFileName(fileName: string): string {
  const characters = [...fileName];
  if (characters.length <= MAX_TITLE_NAME_LENGTH) return fileName;
  return `${characters.slice(0, MAX_TITLE_NAME_LENGTH).join("")}…`;
}

/** Only Cancel ends the import: a tap that keeps the screen awake must not discard minutes of work. */
function ignoreCloseRequest(): void {}

export function ImportProgressSheet({
  progress,
  onCancel,
}: ImportProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDecimal, formatPercent } = useFormatter();
  const { phase, percent, fileName, recordTimeMs } = progress;
  const title = t("import.progress.title", { fileName: isolateText(truncateFileName(fileName)) });
  const activity =
    recordTimeMs === null
      ? t(`import.progress.${phase}`)
      : t("import.progress.readingMonth", { month: formatDate(recordTimeMs, "monthYear") });
  const figures = [
    { label: t("data.counts.stays"), value: formatDecimal(progress.stayCount) },
    { label: t("data.counts.trips"), value: formatDecimal(progress.tripCount) },
    { label: t("import.progress.skipped"), value: formatDecimal(progress.skippedCount) },
  ];

  return (
    <Sheet title={title} onClose={ignoreCloseRequest}>
      <AppText variant="secondary" color="textSecondary" isNumeric>
        {joinDetails(activity, formatPercent(percent))}
      </AppText>
      <ProgressTrack fraction={percent / 100} label={title} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} className="min-w-[30%]" />
        ))}
      </View>
      <Button variant="outlined" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
