import * as Notifications from "expo-notifications";

import type { NotificationText } from "@/lib/services/notification-service";
import type { ReminderScheduler, WeeklyTime } from "@/lib/services/reminder-scheduler";

const CHANNEL_ID = "reminders";
const IDENTIFIER_PREFIX = "reminder-";

function buildIdentifier({ weekday, hour, minute }: WeeklyTime): string {
  return `${IDENTIFIER_PREFIX}${weekday}-${hour}-${minute}`;
}

function scheduleReminder(time: WeeklyTime, { title, body }: NotificationText): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: buildIdentifier(time),
    content: { title, body, sound: true },
    trigger: {
      ...time,
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // expo-notifications numbers the weekdays from 1 (Sunday).
      weekday: time.weekday + 1,
    },
  });
}

/** The other reminders are replaced in place, so that a process kill midway loses none. */
async function cancelRemindersExcept(times: WeeklyTime[]): Promise<void> {
  const keptIdentifiers = times.map(buildIdentifier);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(IDENTIFIER_PREFIX) && !keptIdentifiers.includes(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export function createExpoReminderScheduler(): ReminderScheduler {
  return {
    async replaceSchedule(times, text) {
      await cancelRemindersExcept(times);
      if (times.length === 0) return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: text.channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Promise.all(times.map((time) => scheduleReminder(time, text)));
    },
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ notification }) => {
          if (notification.request.identifier.startsWith(IDENTIFIER_PREFIX)) listener();
        },
      );
      return () => subscription.remove();
    },
  };
}
