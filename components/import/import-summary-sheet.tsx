import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountsCard } from "@/components/data/counts-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useFormatter } from "@/hooks/use-formatter";
import { useSelectedDay } from "@/hooks/use-selected-day";
import { capitalizeFirstLetter } from "@/lib/i18n/text";
import { countSkippedRecords } from "@/lib/import/import-session";
import { type ImportSummary, SKIP_REASONS } from "@/lib/import/types";
import { type DayKey, getDayKey, getDayStartMs } from "@/lib/time/days";

interface ImportSummarySheetProps {
  summary: ImportSummary;
  onClose: () => void;
}

interface DayLink {
  dayKey: DayKey;
  titleKey: "showDay" | "showFirstDay" | "showLastDay";
}

function listDayLinks({ addedRange }: ImportSummary): DayLink[] {
  if (addedRange === null) return [];
  const firstDayKey = getDayKey(addedRange.startMs);
  const lastDayKey = getDayKey(addedRange.endMs - 1);
  if (firstDayKey === lastDayKey) return [{ dayKey: firstDayKey, titleKey: "showDay" }];
  return [
    { dayKey: firstDayKey, titleKey: "showFirstDay" },
    { dayKey: lastDayKey, titleKey: "showLastDay" },
  ];
}

function SkippedRecords({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { skippedCounts, droppedPointCount } = summary;
  const count = countSkippedRecords(summary);
  return (
    <View className="gap-1.5 rounded-2xl bg-screenBackground px-4 py-3">
      <AppText variant="label">
        {count > 0 ? t("import.summary.skipped", { count }) : t("import.summary.nothingSkipped")}
      </AppText>
      {SKIP_REASONS.filter((reason) => skippedCounts[reason] > 0).map((reason) => (
        <View key={reason} accessible className="flex-row items-center gap-3">
          <AppText variant="secondary" color="textSecondary" className="flex-1">
            {t(`import.skipReason.${reason}`)}
          </AppText>
          <AppText variant="secondary" weight="semibold" isNumeric>
            {formatDecimal(skippedCounts[reason])}
          </AppText>
        </View>
      ))}
      {droppedPointCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t("import.summary.droppedPoints", { count: droppedPointCount })}
        </AppText>
      )}
    </View>
  );
}

export function ImportSummarySheet({ summary, onClose }: ImportSummarySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { openDay } = useSelectedDay();
  const { addedCount, lineCount, stayCount, tripCount } = summary;
  const title =
    addedCount > 0
      ? t("import.summary.added", { count: addedCount })
      : t("import.summary.nothingAdded");

  function showDay(dayKey: DayKey): void {
    onClose();
    openDay(dayKey);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {addedCount > 0 && (
        <>
          <CountsCard counts={{ lines: lineCount, stays: stayCount, trips: tripCount }} />
          <ListCard>
            {listDayLinks(summary).map(({ dayKey, titleKey }) => (
              <LinkRow
                key={dayKey}
                icon="calendar-blank-outline"
                title={t(`import.summary.${titleKey}`)}
                subtitle={capitalizeFirstLetter(formatDate(getDayStartMs(dayKey), "full"))}
                onPress={() => showDay(dayKey)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SkippedRecords summary={summary} />
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
