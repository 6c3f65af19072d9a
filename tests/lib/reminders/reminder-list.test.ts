import { insertReminder } from "@/lib/reminders/reminder-list";
import { MAX_REMINDER_COUNT } from "@/lib/settings/settings-schema";

test("inserts in time order", () => {
  const reminders = insertReminder([{ time: "17:30", days: [1] }], { time: "08:00", days: [1] });

  expect(reminders.map(({ time }) => time)).toEqual(["08:00", "17:30"]);
});

test("merges the days of reminders at the same time", () => {
  const reminders = insertReminder([{ time: "08:00", days: [1, 5] }], {
    time: "08:00",
    days: [5, 0],
  });

  expect(reminders).toEqual([{ time: "08:00", days: [0, 1, 5] }]);
});

test("never exceeds the limit of the settings schema", () => {
  const fullList = Array.from({ length: MAX_REMINDER_COUNT }, (_, hour) => ({
    time: `0${hour}:00`,
    days: [1],
  }));

  expect(insertReminder(fullList, { time: "23:00", days: [1] })).toEqual(fullList);
});
