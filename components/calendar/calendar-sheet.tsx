import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Calendar, type CalendarProps } from "@/components/calendar/calendar";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppSelector } from "@/hooks/use-runtime";
import type { DayKey } from "@/lib/time/days";

export function CalendarSheet({
  selectedDayKey,
  onSelect,
  onClose,
}: CalendarProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const todayKey = useAppSelector((state) => state.device.todayKey);

  function selectAndClose(dayKey: DayKey): void {
    onSelect(dayKey);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <Calendar selectedDayKey={selectedDayKey} onSelect={selectAndClose} />
      <Button
        variant="outlined"
        label={t("calendar.backToToday")}
        onPress={() => selectAndClose(todayKey)}
      />
    </Sheet>
  );
}
