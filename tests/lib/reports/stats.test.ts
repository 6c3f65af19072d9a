import { MINUTE_MS } from "@/lib/time/durations";
import { createReportFixture, getPeriod } from "@/tests/support/report-fixture";

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

test.each([
  ["week", 7],
  ["month", 31],
  ["year", 12],
])("a %s has %i bars", async (unit, barCount) => {
  expect((await fixture.loadStats(getPeriod(unit))).bars).toHaveLength(barCount);
});

test("a bar is split by effective mode", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { modeGuess: "walk", distanceM: 900 });
  await fixture.insertTrip("2027-01-05T09:00", { modeGuess: "bike", modeUser: "vehicle" });
  await fixture.insertTrip("2027-01-05T10:00");

  expect((await fixture.loadStats()).bars[1].modeDistances).toEqual([
    { mode: "vehicle", distanceM: 20_000 },
    { mode: "walk", distanceM: 900 },
  ]);
});

test("a hidden trip adds no distance, moving time or place", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { hidden: true, startPlaceId: "home" });

  expect(await fixture.loadStats()).toMatchObject({ distanceM: 0, movingMs: 0, placeCount: 0 });
});

test("moving time excludes the waits within a trip", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { durationMinutes: 30, movingS: 600 });

  expect((await fixture.loadStats()).movingMs).toBe(10 * MINUTE_MS);
});

describe("places", () => {
  test("counts a place once, however often it is visited", async () => {
    await fixture.insertStay("studio", "2027-01-04T09:00", "2027-01-04T12:00");
    await fixture.insertStay("studio", "2027-01-05T09:00", "2027-01-05T12:00");
    await fixture.insertTrip("2027-01-06T08:00", { endPlaceId: "studio" });

    expect((await fixture.loadStats()).placeCount).toBe(1);
  });

  test("counts the places at which a line starts and ends", async () => {
    await fixture.insertTrip("2027-01-06T08:00", { startPlaceId: "home", endPlaceId: "studio" });

    expect((await fixture.loadStats()).placeCount).toBe(2);
  });

  test("omits the place of a hidden stay, although a visible trip ends there", async () => {
    await fixture.insertStay("clinic", "2027-01-06T09:00", "2027-01-06T10:00", {
      id: "visit",
      hidden: true,
    });
    await fixture.insertTrip("2027-01-06T08:40", { toStayId: "visit", endPlaceId: "clinic" });

    expect((await fixture.loadStats()).placeCount).toBe(0);
  });
});

describe("days with a line", () => {
  test.each([
    ["59 seconds", "2027-01-05T08:00:00", "2027-01-05T08:00:59", 0],
    ["one minute", "2027-01-05T08:00:00", "2027-01-05T08:01:00", 1],
    ["a night", "2027-01-05T23:00", "2027-01-06T01:00", 2],
    ["an evening up to midnight", "2027-01-05T23:00", "2027-01-06T00:00", 1],
    ["the night before the week", "2027-01-03T23:00", "2027-01-04T01:00", 1],
    ["the time since yesterday", "2027-01-07T23:00", null, 2],
  ])("counts the days of a line that spans %s", async (_, startTime, endTime, expectedCount) => {
    await fixture.insertLine(startTime, endTime);

    expect((await fixture.loadStats()).lineDayCount).toBe(expectedCount);
  });

  test("counts a day with two lines once", async () => {
    await fixture.insertLine("2027-01-05T08:00", "2027-01-05T09:00");
    await fixture.insertLine("2027-01-05T17:00", "2027-01-05T18:00");

    expect((await fixture.loadStats()).lineDayCount).toBe(1);
  });
});

describe("comparison", () => {
  test("on a Friday, it leaves out the previous weekend", async () => {
    await fixture.insertTrip("2027-01-01T18:00", { distanceM: 10_000 });
    await fixture.insertTrip("2027-01-02T08:00", { distanceM: 500_000 });
    await fixture.insertTrip("2027-01-05T08:00", { distanceM: 11_200 });

    expect((await fixture.loadStats()).distanceChangePercent).toBe(12);
  });

  test("is absent when the previous period has no distance", async () => {
    await fixture.insertTrip("2027-01-05T08:00");

    expect((await fixture.loadStats()).distanceChangePercent).toBeNull();
  });
});
