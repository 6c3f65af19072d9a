import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TimePicker } from "@/components/reminders/time-picker";
import { WeekdayPicker } from "@/components/reminders/weekday-picker";
import { FieldError } from "@/components/ui/field-error";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { Sheet } from "@/components/ui/sheet";
import { SheetActions } from "@/components/ui/sheet-actions";
import { useReminderEdits } from "@/hooks/use-reminder-edits";
import { parseTimeOfDay, serializeTimeOfDay } from "@/lib/reminders/time-of-day";
import type { Reminder } from "@/lib/settings/settings-schema";

const DEFAULT_REMINDER: Reminder = { time: "08:00", days: [1, 2, 3, 4, 5] };

interface ReminderSheetProps {
  /** Null adds a reminder. */
  reminder: Reminder | null;
  onClose: () => void;
}

function ReminderForm({ reminder, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveReminder, removeReminder } = useReminderEdits();
  const initialReminder = reminder ?? DEFAULT_REMINDER;
  const [timeOfDay, setTimeOfDay] = useState(parseTimeOfDay(initialReminder.time));
  const [days, setDays] = useState(initialReminder.days);

  async function closeIfSaved(edit: Promise<boolean>): Promise<void> {
    if (await edit) onClose();
  }

  return (
    <>
      <TimePicker value={timeOfDay} onChange={setTimeOfDay} />
      <LabeledGroup label={t("reminders.days")}>
        <WeekdayPicker days={days} onChange={setDays} />
        {days.length === 0 && <FieldError message={t("reminders.dayRequired")} />}
      </LabeledGroup>
      <SheetActions
        secondary={{
          label: t(reminder ? "reminders.remove" : "common.cancel"),
          onPress: reminder ? () => closeIfSaved(removeReminder(reminder)) : onClose,
        }}
        primary={{
          label: t("common.save"),
          isDisabled: days.length === 0,
          onPress: () =>
            closeIfSaved(saveReminder(reminder, { time: serializeTimeOfDay(timeOfDay), days })),
        }}
      />
    </>
  );
}

export function ReminderSheet({ reminder, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(reminder ? "reminders.edit" : "reminders.add")} onClose={onClose}>
      <ReminderForm reminder={reminder} onClose={onClose} />
    </Sheet>
  );
}
