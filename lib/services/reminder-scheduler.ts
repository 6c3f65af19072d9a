import type { NotificationText } from "@/lib/services/notification-service";
import type { Unsubscribe } from "@/lib/services/subscription";

/** In the device time zone. */
export interface WeeklyTime {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export interface ReminderScheduler {
  /** Replaces all scheduled reminders with one repeating notification for each entry of `times`. */
  replaceSchedule(times: WeeklyTime[], text: NotificationText): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}
