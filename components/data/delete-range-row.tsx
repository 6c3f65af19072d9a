import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DayRangePicker } from "@/components/calendar/day-range-picker";
import { DeletionSheet } from "@/components/data/deletion-sheet";
import { hasCountedRows, RangeCounts } from "@/components/data/range-counts";
import { SheetRow } from "@/components/data/sheet-row";
import { AppText } from "@/components/ui/app-text";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useRangeCountsQuery } from "@/hooks/queries/data-queries";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import { deleteHistoryRange } from "@/lib/deletion/delete-history";
import { getDayRange } from "@/lib/time/days";

function DeleteRangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const todayKey = useAppSelector((state) => state.device.todayKey);
  const [days, setDays] = useState({ firstDayKey: todayKey, lastDayKey: todayKey });
  const [isRangeChosen, setIsRangeChosen] = useState(false);
  const range = getDayRange(days.firstDayKey, days.lastDayKey);
  const countsQuery = useRangeCountsQuery(range);
  const counts = <RangeCounts query={countsQuery} emptyMessage={t("data.deleteRange.empty")} />;

  if (isRangeChosen) {
    const dates = formatDateRange(range.startMs, range.endMs - 1, "dayMonthYearShort");
    return (
      <DeletionSheet
        title={t("data.deleteRange.question", { dates })}
        doneMessage={t("data.deleteRange.done")}
        deleteHistory={(monitor) => deleteHistoryRange(range, monitor)}
        onClose={onClose}
      >
        <AppText color="textSecondary">{t("data.deleteRange.body")}</AppText>
        {counts}
      </DeletionSheet>
    );
  }
  return (
    <Sheet title={t("data.deleteRange.title")} onClose={onClose}>
      <DayRangePicker range={days} onChange={setDays} />
      {counts}
      <AppText variant="secondary" color="textSecondary" className="px-1">
        {t("data.deleteRange.trimNote")}
      </AppText>
      <SheetActions
        secondary={{ label: t("common.cancel"), onPress: onClose }}
        primary={{
          label: t("common.continue"),
          onPress: () => setIsRangeChosen(true),
          isDisabled: !hasCountedRows(countsQuery),
        }}
      />
    </Sheet>
  );
}

export function DeleteRangeRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow
      isDestructive
      icon="calendar-remove-outline"
      title={t("data.deleteRange.title")}
      renderSheet={(closeSheet) => <DeleteRangeSheet onClose={closeSheet} />}
    />
  );
}
