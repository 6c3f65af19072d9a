import { parseTimeOfDay } from "@/lib/reminders/time-of-day";
import type { WeeklyTime } from "@/lib/services/reminder-scheduler";
import { MAX_REMINDER_COUNT, type Reminder } from "@/lib/settings/settings-schema";

/** Keeps the list in time order, and merges reminders of the same time. A full list stays as it is. */
export function insertReminder(reminders: Reminder[], { time, days }: Reminder): Reminder[] {
  const others = reminders.filter((reminder) => reminder.time !== time);
  if (others.length >= MAX_REMINDER_COUNT) return reminders;
  const existingDays = reminders.flatMap((reminder) =>
    reminder.time === time ? reminder.days : [],
  );
  const mergedDays = [...new Set([...existingDays, ...days])].sort(
    (first, second) => first - second,
  );
  return [...others, { time, days: mergedDays }].sort((first, second) =>
    first.time.localeCompare(second.time),
  );
}

export function listWeeklyTimes(reminders: Reminder[]): WeeklyTime[] {
  return reminders.flatMap(({ time, days }) =>
    days.map((weekday) => ({ weekday, ...parseTimeOfDay(time) })),
  );
}
