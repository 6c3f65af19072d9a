import { createI18n } from "@/lib/i18n/create-i18n";
import { createDateFormatter } from "@/lib/i18n/date-formatter";
import { describeReminder } from "@/lib/reminders/reminder-labels";
import { getDayStartMs, listWeekDayKeys } from "@/lib/time/days";

function describeInEnglish(
  reminder,
  { clock = "h24", dayKey = "2027-01-08", firstWeekday = 1 } = {},
) {
  const { t } = createI18n("en");
  const weekDaysMs = listWeekDayKeys(dayKey, firstWeekday).map(getDayStartMs);
  return describeReminder(
    reminder,
    weekDaysMs,
    createDateFormatter("en-US", { language: "en", clock }, t),
    t,
  );
}

test.each([
  [[0, 1, 2, 3, 4, 5, 6], /^Every day$/],
  [[1, 2, 3, 4, 5], /^Mon\s–\sFri$/],
  [[0, 6], /^Sat\s·\sSun$/],
  [[1, 2, 4], /^Mon\s·\sTue\s·\sThu$/],
  [[3], /^Wed$/],
])("days %j read as %s", (days, expectedLabel) => {
  expect(describeInEnglish({ time: "08:00", days }).daysLabel).toMatch(expectedLabel);
});

test("orders the days from the device's first weekday", () => {
  const { daysLabel } = describeInEnglish(
    { time: "08:00", days: [0, 1, 2, 3, 4] },
    { firstWeekday: 0 },
  );

  expect(daysLabel).toMatch(/^Sun\s–\sThu$/);
});

test("follows the 12-hour setting", () => {
  expect(describeInEnglish({ time: "00:05", days: [1] }, { clock: "h12" }).timeLabel).toMatch(
    /^12:05\sAM$/,
  );
});

test("shows a time that the current day's clock change skips", () => {
  const { timeLabel } = describeInEnglish(
    { time: "02:30", days: [0] },
    { dayKey: "2027-03-28", firstWeekday: 0 },
  );

  expect(timeLabel).toBe("02:30");
});
