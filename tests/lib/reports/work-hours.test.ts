import { getDayKey } from "@/lib/time/days";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/durations";
import { createReportFixture, getPeriod } from "@/tests/support/report-fixture";
import { offsetFromOrigin } from "@/tests/support/runtime-fixture";

const SUNDAY = 0;

const listHours = (totals) =>
  totals.map(({ startMs, durationMs }) => [getDayKey(startMs), durationMs / HOUR_MS]);

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

test("a day sums the stays at every work place", async () => {
  await fixture.storePlace(offsetFromOrigin(5000), { id: "depot", category: "work" });
  await fixture.insertStay("studio", "2027-01-05T09:00", "2027-01-05T12:00");
  await fixture.insertStay("depot", "2027-01-05T13:00", "2027-01-05T17:30");
  await fixture.insertStay("studio", "2027-01-06T09:00", "2027-01-06T10:00");

  const { weeks } = await fixture.loadWorkHours();

  expect(listHours(weeks[0].days)).toEqual([
    ["2027-01-06", 1],
    ["2027-01-05", 7.5],
  ]);
});

test.each([
  ["at another kind of place", "home", {}],
  ["that is hidden", "studio", { hidden: true }],
])("a stay %s does not count", async (_, placeId, fields) => {
  await fixture.insertStay(placeId, "2027-01-05T09:00", "2027-01-05T12:00", fields);

  expect(await fixture.loadWorkHours()).toMatchObject({ durationMs: 0, dayCount: 0, weeks: [] });
});

test("a night shift is split at midnight", async () => {
  await fixture.insertStay("studio", "2027-01-05T22:00", "2027-01-06T06:00");

  const { weeks } = await fixture.loadWorkHours();

  expect(listHours(weeks[0].days)).toEqual([
    ["2027-01-06", 6],
    ["2027-01-05", 2],
  ]);
});

test("a stay that began before the period counts from the period's start", async () => {
  await fixture.insertStay("studio", "2027-01-03T22:00", "2027-01-04T06:00");

  expect((await fixture.loadWorkHours()).durationMs).toBe(6 * HOUR_MS);
});

test("a stay in progress counts up to the current time", async () => {
  await fixture.insertStay("studio", "2027-01-08T07:30", null);

  expect((await fixture.loadWorkHours()).durationMs).toBe(90 * MINUTE_MS);
});

test("the total is the sum of the days as they are shown, in whole minutes", async () => {
  await fixture.insertStay("studio", "2027-01-04T09:00:00", "2027-01-04T10:00:29");
  await fixture.insertStay("studio", "2027-01-05T09:00:00", "2027-01-05T10:00:29");

  expect((await fixture.loadWorkHours()).durationMs).toBe(2 * HOUR_MS);
});

describe("weeks", () => {
  beforeEach(async () => {
    await fixture.insertStay("studio", "2027-01-01T09:00", "2027-01-01T10:00");
    await fixture.insertStay("studio", "2027-01-03T09:00", "2027-01-03T11:00");
    await fixture.insertStay("studio", "2027-01-04T09:00", "2027-01-04T13:00");
  });

  test("are listed newest first, and clipped to the period", async () => {
    const { weeks } = await fixture.loadWorkHours(getPeriod("month"));

    expect(listHours(weeks)).toEqual([
      ["2027-01-04", 4],
      ["2027-01-01", 3],
    ]);
  });

  test("begin on the device's first weekday", async () => {
    const { weeks } = await fixture.loadWorkHours(getPeriod("month"), { firstWeekday: SUNDAY });

    expect(listHours(weeks)).toEqual([
      ["2027-01-03", 6],
      ["2027-01-01", 1],
    ]);
  });

  test("beyond the limit still count in the total", async () => {
    const workHours = await fixture.loadWorkHours(getPeriod("month"), { weekLimit: 1 });

    expect(workHours).toMatchObject({
      durationMs: 7 * HOUR_MS,
      weeks: [{ durationMs: 4 * HOUR_MS }],
    });
  });
});
