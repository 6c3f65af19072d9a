import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { useSaveReporter } from "@/hooks/use-save-reporter";
import { useToast } from "@/hooks/use-toast";
import { logError } from "@/lib/logging/log-error";
import type { Reminder } from "@/lib/settings/settings-schema";
import { replaceReminder, requestReminderPermission } from "@/lib/store/reminders-slice";

/** Each edit reports a failure to the user and resolves to whether it was saved. */
interface ReminderEdits {
  /** Then asks for the notification permission, if it is missing. */
  saveReminder(previous: Reminder | null, next: Reminder): Promise<boolean>;
  /** Offers Undo. */
  removeReminder(reminder: Reminder): Promise<boolean>;
}

export function useReminderEdits(): ReminderEdits {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportSave = useSaveReporter();
  const permission = useAppSelector((state) => state.reminders.notificationPermission);

  return {
    async saveReminder(previous, next) {
      const isSaved = await reportSave(dispatch(replaceReminder(previous, next)));
      if (isSaved && permission !== "granted")
        dispatch(requestReminderPermission()).catch(logError);
      return isSaved;
    },
    async removeReminder(reminder) {
      const isSaved = await reportSave(dispatch(replaceReminder(reminder, null)));
      const undoRemoval = (): void => void reportSave(dispatch(replaceReminder(null, reminder)));
      if (isSaved) {
        showToast({
          text: t("reminders.removed"),
          action: { label: t("common.undo"), onPress: undoRemoval },
        });
      }
      return isSaved;
    },
  };
}
