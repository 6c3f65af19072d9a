import { chooseBarUnit } from "@/lib/reports/buckets";
import { getCalendarPeriod, getComparisonPeriod } from "@/lib/reports/periods";
import { getDayRange } from "@/lib/time/days";

test.each([
  ["week", "2027-01-01", 1, "2026-12-28", "2027-01-03"],
  ["week", "2027-01-01", 0, "2026-12-27", "2027-01-02"],
  ["week", "2027-01-01", 6, "2026-12-26", "2027-01-01"],
  ["month", "2028-02-10", 1, "2028-02-01", "2028-02-29"],
  ["year", "2027-06-15", 1, "2027-01-01", "2027-12-31"],
])(
  "the %s of %s with first weekday %i runs from %s to %s",
  (unit, dayKey, firstWeekday, firstDayKey, lastDayKey) => {
    expect(getCalendarPeriod(unit, dayKey, firstWeekday)).toEqual({
      unit,
      firstDayKey,
      lastDayKey,
    });
  },
);

test.each([
  ["week", "2027-01-05", "2026-12-28", "2026-12-29"],
  ["month", "2027-03-30", "2027-02-01", "2027-02-28"],
  ["year", "2028-02-29", "2027-01-01", "2027-02-28"],
])(
  "the %s in progress on %s is compared with %s to %s",
  (unit, todayKey, firstDayKey, lastDayKey) => {
    const period = getCalendarPeriod(unit, todayKey, 1);

    expect(getComparisonPeriod(period, todayKey)).toEqual({ firstDayKey, lastDayKey });
  },
);

test("a past month is compared with the whole month before it", () => {
  const february = getCalendarPeriod("month", "2027-02-01", 1);

  expect(getComparisonPeriod(february, "2027-06-15")).toEqual({
    firstDayKey: "2027-01-01",
    lastDayKey: "2027-01-31",
  });
});

test.each([
  ["2026-10-01", "2026-10-31", "day"],
  ["2026-10-01", "2026-11-01", "month"],
  ["2025-04-06", "2026-04-05", "month"],
  ["2017-01-01", "2026-12-31", "year"],
])("%s to %s has one bar per %s", (firstDayKey, lastDayKey, expectedUnit) => {
  expect(chooseBarUnit(getDayRange(firstDayKey, lastDayKey))).toBe(expectedUnit);
});
