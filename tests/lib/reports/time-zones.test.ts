/** @jest-environment ./tests/lib/reports/time-zone-environment.js */
import fc from "fast-check";

import { listBuckets } from "@/lib/reports/buckets";
import { getPeriodRange } from "@/lib/reports/periods";
import { getDayKey, getDayRange } from "@/lib/time/days";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";
import { createReportFixture, getPeriod } from "@/tests/support/report-fixture";

const YEAR = "2023";
const MONTH_START_KEYS = Array.from(
  { length: 12 },
  (_, index) => `${YEAR}-${String(index + 1).padStart(2, "0")}-01`,
);
const PROPERTY_OPTIONS = { numRuns: 10 };

/** `dayHours` has the length of each day with a clock change. */
const TIME_ZONES = [
  { timeZone: "Europe/Paris", dayHours: { "2023-03-26": 23, "2023-10-29": 25 } },
  { timeZone: "America/Los_Angeles", dayHours: { "2023-03-12": 23, "2023-11-05": 25 } },
  // Skips the midnight that begins a month.
  { timeZone: "America/Asuncion", dayHours: { "2023-03-25": 25, "2023-10-01": 23 } },
  // Repeats a midnight.
  { timeZone: "America/Havana", dayHours: { "2023-03-12": 23, "2023-11-05": 25 } },
  { timeZone: "Australia/Lord_Howe", dayHours: { "2023-04-02": 24.5, "2023-10-01": 23.5 } },
  { timeZone: "Pacific/Kiritimati", dayHours: {} },
];

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Generates disjoint ranges of whole minutes around month starts and clock changes. */
function createRangesArbitrary(dayHours) {
  const edgesMs = [...MONTH_START_KEYS, "2024-01-01", ...Object.keys(dayHours)].map(
    (dayKey) => getDayRange(dayKey).startMs,
  );
  const offsetMinutes = fc.oneof(fc.integer({ min: -90, max: 90 }), fc.nat(26 * 60));
  const rangeArbitraries = edgesMs.map((edgeMs) =>
    fc.tuple(offsetMinutes, fc.integer({ min: 1, max: 600 })).map(([offset, duration]) => ({
      startMs: edgeMs + offset * MINUTE_MS,
      endMs: edgeMs + (offset + duration) * MINUTE_MS,
    })),
  );
  return fc
    .tuple(...rangeArbitraries)
    .map((ranges) =>
      ranges.filter((range, index) =>
        ranges
          .slice(0, index)
          .every(({ startMs, endMs }) => endMs <= range.startMs || startMs >= range.endMs),
      ),
    );
}

describe.each(TIME_ZONES)("in $timeZone", ({ timeZone, dayHours }) => {
  // Intl with an explicit zone is the reference: it shares no code with the reports.
  const referenceFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });

  function countByReferenceDay(timesMs) {
    const counts = {};
    for (const dayKey of timesMs.map((timeMs) => referenceFormat.format(timeMs)))
      if (dayKey.startsWith(YEAR)) counts[dayKey] = (counts[dayKey] ?? 0) + 1;
    return counts;
  }

  function indexBarsByDay(reports, getValue) {
    const bars = reports.flatMap((report) => report.bars).filter((bar) => getValue(bar) > 0);
    return Object.fromEntries(bars.map((bar) => [getDayKey(bar.startMs), getValue(bar)]));
  }

  /** Stores random ranges with `insertRange`, and passes the year's and the months' reports to `check`. */
  function assertProperty(insertRange, loaderName, check) {
    const property = fc.asyncProperty(createRangesArbitrary(dayHours), async (ranges) => {
      const fixture = await createReportFixture();
      for (const range of ranges) await insertRange(fixture, range);
      const loadReport = fixture[loaderName];
      check({
        ranges,
        year: await loadReport(getPeriod("year", MONTH_START_KEYS[0])),
        months: await Promise.all(
          MONTH_START_KEYS.map((key) => loadReport(getPeriod("month", key))),
        ),
      });
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  }

  function insertTrip(fixture, { startMs, endMs }, fields) {
    const durationMinutes = (endMs - startMs) / MINUTE_MS;
    return fixture.insertTrip(startMs, {
      durationMinutes,
      distanceM: 137 * durationMinutes,
      ...fields,
    });
  }

  const insertOneMeterTrip = (fixture, range) => insertTrip(fixture, range, { distanceM: 1 });
  const insertWorkStay = (fixture, { startMs, endMs }) =>
    fixture.insertStay("studio", startMs, endMs);

  beforeAll(() => setTimeZone(timeZone));

  test("the process runs in that zone", () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  test("only the days with a clock change differ from 24 hours", () => {
    const days = listBuckets(getPeriodRange(getPeriod("year", MONTH_START_KEYS[0])), "day");

    const irregularDays = days
      .map(({ startMs, endMs }) => [getDayKey(startMs), (endMs - startMs) / HOUR_MS])
      .filter(([, hours]) => hours !== 24);

    expect(Object.fromEntries(irregularDays)).toEqual(dayHours);
  });

  test("a trip counts once, on the local day on which it starts", () =>
    assertProperty(insertOneMeterTrip, "loadStats", ({ ranges, months }) => {
      expect(indexBarsByDay(months, (bar) => bar.distanceM)).toEqual(
        countByReferenceDay(ranges.map(({ startMs }) => startMs)),
      );
    }));

  test("every minute at work counts on its local day", () =>
    assertProperty(insertWorkStay, "loadWorkHours", ({ ranges, months }) => {
      const minutesMs = ranges.flatMap(({ startMs, endMs }) =>
        Array.from(
          { length: (endMs - startMs) / MINUTE_MS },
          (_, index) => startMs + index * MINUTE_MS,
        ),
      );

      expect(indexBarsByDay(months, (bar) => bar.durationMs / MINUTE_MS)).toEqual(
        countByReferenceDay(minutesMs),
      );
    }));

  test.each([
    { field: "distanceM", insertRange: insertTrip, loaderName: "loadStats" },
    { field: "durationMs", insertRange: insertWorkStay, loaderName: "loadWorkHours" },
  ])(
    "$field of the days sums to the month's bar in the year",
    ({ field, insertRange, loaderName }) =>
      assertProperty(insertRange, loaderName, ({ year, months }) => {
        const daySums = months.map(({ bars }) => sumValues(bars.map((bar) => bar[field])));

        expect(months.map((month) => month[field])).toEqual(daySums);
        expect(year.bars.map((bar) => bar[field])).toEqual(daySums);
      }),
  );

  test("the stats of the months sum to the year", () =>
    assertProperty(insertTrip, "loadStats", ({ year, months }) => {
      for (const field of ["distanceM", "movingMs", "lineDayCount"])
        expect(sumValues(months.map((month) => month[field]))).toBe(year[field]);
    }));

  test("the work hours of the months, and of the weeks, sum to the year", () =>
    assertProperty(insertWorkStay, "loadWorkHours", ({ year, months }) => {
      for (const parts of [months, year.weeks])
        expect(sumValues(parts.map((part) => part.durationMs))).toBe(year.durationMs);
    }));

  test("the mileage amounts of the months sum to the year", () =>
    assertProperty(insertTrip, "loadMileageLog", ({ year, months }) => {
      const getAmount = ({ totals }) => totals.unmarked.amountHundredths;

      expect(sumValues(months.map(getAmount))).toBe(getAmount(year));
    }));
});
