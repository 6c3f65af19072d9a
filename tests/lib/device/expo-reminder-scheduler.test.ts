import * as Notifications from "expo-notifications";

import { createExpoReminderScheduler } from "@/lib/device/expo-reminder-scheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TEXT = { title: "Heading out?", body: "Open Metromio.", channelName: "Reminders" };
const SUNDAY_MORNING = { weekday: 0, hour: 7, minute: 45 };

test("schedules Sunday as weekday 1, with no action buttons", async () => {
  await createExpoReminderScheduler().replaceSchedule([SUNDAY_MORNING], TEXT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder-0-7-45",
    content: { title: TEXT.title, body: TEXT.body, sound: true },
    trigger: { type: "weekly", channelId: "reminders", weekday: 1, hour: 7, minute: 45 },
  });
});

test("names the Android channel in the app language", async () => {
  await createExpoReminderScheduler().replaceSchedule([SUNDAY_MORNING], {
    ...TEXT,
    channelName: "Rappels",
  });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "reminders",
    expect.objectContaining({ name: "Rappels" }),
  );
});

test("cancels only the reminders that the new schedule lacks", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    ["reminder-0-7-45", "reminder-1-8-0", "autoStop"].map((identifier) => ({ identifier })),
  );

  await createExpoReminderScheduler().replaceSchedule([SUNDAY_MORNING], TEXT);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["reminder-1-8-0"]]);
});

test("an empty schedule creates no Android channel", async () => {
  await createExpoReminderScheduler().replaceSchedule([], TEXT);

  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test.each([
  ["reminder-0-7-45", 1],
  ["recording", 0],
])("a tap on notification %s is reported %i times", (identifier, expectedCount) => {
  const listener = jest.fn();
  createExpoReminderScheduler().subscribeToTaps(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request: { identifier } } });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
