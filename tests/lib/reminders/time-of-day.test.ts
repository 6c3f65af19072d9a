import { parseTimeOfDay, serializeTimeOfDay, shiftTimeOfDay } from "@/lib/reminders/time-of-day";

test.each([
  ["08:00", -1, "07:59"],
  ["08:59", 1, "09:00"],
  ["00:00", -1, "23:59"],
  ["23:59", 1, "00:00"],
])("%s shifted by %i minute is %s", (time, minuteCount, expectedTime) => {
  expect(serializeTimeOfDay(shiftTimeOfDay(parseTimeOfDay(time), minuteCount))).toBe(expectedTime);
});
