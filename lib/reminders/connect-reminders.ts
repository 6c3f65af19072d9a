import pLimit from "p-limit";

import { logError } from "@/lib/logging/log-error";
import { listWeeklyTimes } from "@/lib/reminders/reminder-list";
import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import { todayRequested } from "@/lib/store/navigation-slice";
import { observeStore } from "@/lib/store/observe-store";
import { refreshNotificationPermission } from "@/lib/store/reminders-slice";

function syncSchedule({ services: { reminderScheduler }, store, i18n }: RuntimeCore): void {
  const enqueue = pLimit(1);
  observeStore(
    store,
    (state) => ({
      reminders: state.settings.reminders,
      language: state.settings.language,
      // Android schedules an instant, not a local time, and iOS schedules nothing without permission.
      timeZone: state.device.locale.timeZone,
      permission: state.reminders.notificationPermission,
    }),
    ({ reminders, language }) => {
      const t = i18n.getFixedT(language);
      const text = {
        title: t("reminders.notification.title"),
        body: t("reminders.notification.body"),
        channelName: t("reminders.title"),
      };
      enqueue(() => reminderScheduler.replaceSchedule(listWeeklyTimes(reminders), text)).catch(
        logError,
      );
    },
  );
}

/** Keeps the system's scheduled notifications equal to the `reminders` setting. */
export async function connectReminders(core: RuntimeCore): Promise<void> {
  const { services, store } = core;
  const refreshPermission = (): Promise<void> =>
    store.dispatch(refreshNotificationPermission()).catch(logError);

  await refreshPermission();
  syncSchedule(core);
  services.appLifecycle.subscribeToState((state) => {
    if (state === "active") void refreshPermission();
  });
  services.reminderScheduler.subscribeToTaps(() => {
    store.dispatch(todayRequested("fromAnyScreen"));
  });
}
