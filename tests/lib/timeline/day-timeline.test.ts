import { HOUR_MS } from "@/lib/time/durations";
import { loadDaySummaries } from "@/lib/timeline/day-summaries";
import { loadDayTimeline } from "@/lib/timeline/day-timeline";
import { createRecordingFixture } from "@/tests/support/recording-fixture";
import { createRuntimeFixture, ORIGIN, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const TODAY = "2027-01-08";
const ERRAND_LEGS = [travelTo("bike", 1000), stayFor(20), travelTo("walk", 1500)];

const loadDay = ({ runtime, device }, dayKey) =>
  loadDayTimeline(runtime.database, dayKey, device.clock.getNowMs());
const listRowKinds = async (fixture, dayKey) =>
  (await loadDay(fixture, dayKey)).rows.map((row) => row.boundary ?? row.kind);

async function createFixtureWithLine(startTime, legs = ERRAND_LEGS) {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine(startTime, ...legs);
  return fixture;
}

test("a line runs from its start through trips and stays to its end", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T07:00");

  expect(await listRowKinds(fixture, TODAY)).toEqual([
    "lineStart",
    "trip",
    "stay",
    "trip",
    "lineEnd",
  ]);
});

test("a stay at either end of a line replaces the endpoint", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T07:00", [
    stayFor(10),
    travelTo("bike", 1000),
    stayFor(10),
  ]);

  expect(await listRowKinds(fixture, TODAY)).toEqual(["stay", "trip", "stay"]);
});

test("each row's stroke continues into the next", async () => {
  const { rows } = await loadDay(await createFixtureWithLine("2027-01-08T07:00"), TODAY);

  expect(rows.map((row) => row.strokeAbove)).toEqual([null, "bike", "bike", "walk", "walk"]);
  expect(rows.map((row) => row.strokeBelow)).toEqual(["bike", "bike", "walk", "walk", null]);
});

test("two lines of one day stay separate", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T06:00", [travelTo("bike", 1000)]);
  await fixture.storeLine("2027-01-08T07:00", travelTo("walk", 500));

  expect(await listRowKinds(fixture, TODAY)).toEqual([
    "lineStart",
    "trip",
    "lineEnd",
    "lineStart",
    "trip",
    "lineEnd",
  ]);
});

test("an endpoint takes the name of a place created later", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T07:00");

  await fixture.storePlace(ORIGIN, { name: "Home" });

  expect((await loadDay(fixture, TODAY)).rows[0].place.name).toBe("Home");
});

test("hidden items are left out of the totals", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T07:00");

  await fixture.runtime.database.executeScript(
    "UPDATE stays SET hidden = 1; UPDATE trips SET hidden = 1 WHERE modeGuess = 'bike'",
  );

  expect(await loadDay(fixture, TODAY)).toMatchObject({
    distanceM: expect.closeTo(500, -2),
    visibleStayCount: 0,
  });
});

test("the endpoint of a hidden trip reveals no place", async () => {
  const fixture = await createFixtureWithLine("2027-01-08T07:00");
  await fixture.storePlace(ORIGIN, { name: "Home" });

  await fixture.runtime.database.executeScript("UPDATE trips SET hidden = 1");

  expect((await loadDay(fixture, TODAY)).rows[0]).toMatchObject({ place: null, coordinate: null });
});

describe("an active line", () => {
  test("ends in the live position while moving", async () => {
    const fixture = await createRecordingFixture();

    await fixture.playLegs(travelTo("bike", 1000));

    expect(await listRowKinds(fixture, TODAY)).toEqual(["lineStart", "trip", "livePosition"]);
  });

  test("ends in the open stay while still", async () => {
    const fixture = await createRecordingFixture();

    await fixture.playLegs(travelTo("bike", 1000), stayFor(7));

    expect(await listRowKinds(fixture, TODAY)).toEqual(["lineStart", "trip", "stay"]);
  });

  test("comes before the day's ended lines", async () => {
    const fixture = await createRecordingFixture();

    await fixture.storeLine("2027-01-08T07:00", stayFor(10));

    expect(await listRowKinds(fixture, TODAY)).toEqual([
      "lineStart",
      "livePosition",
      "earlierLinesHeading",
      "stay",
    ]);
  });

  test("shows a pause between two endpoints", async () => {
    const fixture = await createRecordingFixture();
    await fixture.playLegs(travelTo("bike", 1000));

    await fixture.recorder.pauseLine();
    fixture.device.clock.advanceTime(HOUR_MS);
    await fixture.recorder.resumeLine();
    await fixture.playLegs(travelTo("bike", 2000));

    expect(await listRowKinds(fixture, TODAY)).toEqual([
      "lineStart",
      "trip",
      "pauseStart",
      "pause",
      "pauseEnd",
      "trip",
      "livePosition",
    ]);
  });
});

describe("day boundaries", () => {
  test("a stay across midnight shows on both days, marked as continuing", async () => {
    const fixture = await createFixtureWithLine("2027-01-07T23:50");

    expect(await listRowKinds(fixture, "2027-01-07")).toEqual([
      "lineStart",
      "trip",
      "stay",
      "continuation",
    ]);
    expect(await listRowKinds(fixture, TODAY)).toEqual(["continuation", "stay", "trip", "lineEnd"]);
  });

  test("a stay over a whole day shows on that day", async () => {
    const fixture = await createFixtureWithLine("2027-01-05T20:00", [stayFor(36 * 60)]);

    expect(await listRowKinds(fixture, "2027-01-06")).toEqual([
      "continuation",
      "stay",
      "continuation",
    ]);
  });

  test("a trip across midnight counts on the day that it starts", async () => {
    const fixture = await createFixtureWithLine("2027-01-07T23:58", [travelTo("bike", 2000)]);

    expect((await loadDay(fixture, "2027-01-07")).distanceM).toBeCloseTo(2000, -2);
    expect((await loadDay(fixture, TODAY)).distanceM).toBe(0);
  });

  test.each([
    {
      description: "the 25th hour of a long day",
      startTime: "2026-10-25T23:10",
      dayKey: "2026-10-25",
      expectedRowCount: 5,
    },
    {
      description: "the hour after a short day",
      startTime: "2026-03-30T00:10",
      dayKey: "2026-03-29",
      expectedRowCount: 0,
    },
  ])(
    "a line in $description gives that day $expectedRowCount rows",
    async ({ startTime, dayKey, expectedRowCount }) => {
      expect(await listRowKinds(await createFixtureWithLine(startTime), dayKey)).toHaveLength(
        expectedRowCount,
      );
    },
  );

  test("the calendar marks both days of a line across midnight with their own modes", async () => {
    const { runtime, device } = await createFixtureWithLine("2027-01-07T23:50");

    const summaries = await loadDaySummaries(
      runtime.database,
      ["2027-01-06", "2027-01-07", TODAY],
      device.clock.getNowMs(),
    );

    expect(summaries).toEqual({
      "2027-01-07": [expect.objectContaining({ mode: "bike" })],
      [TODAY]: [expect.objectContaining({ mode: "walk" })],
    });
  });
});
