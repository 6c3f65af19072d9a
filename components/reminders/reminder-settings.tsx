import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotificationsOffBanner } from "@/components/reminders/notifications-off-banner";
import { ReminderSheet } from "@/components/reminders/reminder-sheet";
import { AppText } from "@/components/ui/app-text";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { ListCard } from "@/components/ui/list-card";
import { LinkRow } from "@/components/ui/list-row";
import { useFormatter } from "@/hooks/use-formatter";
import { useAppSelector } from "@/hooks/use-runtime";
import { useWeekDays } from "@/hooks/use-week-days";
import { capitalizeFirstLetter } from "@/lib/i18n/text";
import { describeReminder } from "@/lib/reminders/reminder-labels";
import { MAX_REMINDER_COUNT, type Reminder } from "@/lib/settings/settings-schema";

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const weekDaysMs = useWeekDays();
  const reminders = useAppSelector((state) => state.settings.reminders);
  const [editTarget, setEditTarget] = useState<Reminder | "new" | null>(null);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;

  return (
    <LabeledGroup label={t("reminders.title")}>
      <NotificationsOffBanner hasReminders={reminders.length > 0} />
      <ListCard>
        {reminders.map((reminder, index) => {
          const { timeLabel, daysLabel } = describeReminder(reminder, weekDaysMs, formatter, t);
          return (
            <LinkRow
              key={index}
              icon="bell-outline"
              title={timeLabel}
              subtitle={capitalizeFirstLetter(daysLabel)}
              onPress={() => setEditTarget(reminder)}
            />
          );
        })}
        {!isFull && (
          <LinkRow
            icon="bell-plus-outline"
            title={t("reminders.add")}
            subtitle={reminders.length === 0 ? t("reminders.description") : undefined}
            onPress={() => setEditTarget("new")}
          />
        )}
      </ListCard>
      {isFull && (
        <AppText variant="secondary" color="textSecondary" className="px-1">
          {t("reminders.limitReached")}
        </AppText>
      )}
      {editTarget && (
        <ReminderSheet
          reminder={editTarget === "new" ? null : editTarget}
          onClose={() => setEditTarget(null)}
        />
      )}
    </LabeledGroup>
  );
}
