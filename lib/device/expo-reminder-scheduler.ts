import * as Notifications from "expo-notifications";

import type { NotificationText } from "@/lib/services/notification-service";
import type { ReminderScheduler, WeeklyTime } from "@/lib/services/reminder-scheduler";

const CHANNEL_ID = "reminders";
const IDENTIFIER_PREFIX = "reminder-";

function scheduleReminder(
  { weekday, hour, minute }: WeeklyTime,
  { title, body }: NotificationText,
): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: `${IDENTIFIER_PREFIX}${weekday}-${hour}-${minute}`,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // expo-notifications numbers the weekdays from 1 (Sunday).
      weekday: weekday + 1,
      hour,
      minute,
    },
  });
}

export function createExpoReminderScheduler(): ReminderScheduler {
  return {
    async replaceSchedule(times, text) {
      // Reminders are the only notifications that the app schedules ahead.
      await Notifications.cancelAllScheduledNotificationsAsync();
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
