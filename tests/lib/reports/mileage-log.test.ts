import { createReportFixture, getPeriod } from "@/tests/support/report-fixture";

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

const loadWeek = (request) => fixture.loadMileageLog(getPeriod("week"), request);
const listTripIds = ({ entries }) => entries.map(({ trip }) => trip.id);

test("lists the visible trips whose effective mode is vehicle, newest first", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { id: "guessed" });
  await fixture.insertTrip("2027-01-05T09:00", {
    id: "corrected",
    modeGuess: "bike",
    modeUser: "vehicle",
  });
  await fixture.insertTrip("2027-01-05T10:00", { modeUser: "train" });
  await fixture.insertTrip("2027-01-05T11:00", { hidden: true });

  expect(listTripIds(await loadWeek())).toEqual(["corrected", "guessed"]);
});

test("totals business, personal and unmarked drives apart", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { distanceM: 12_500, purpose: "business" });
  await fixture.insertTrip("2027-01-05T09:00", { distanceM: 12_700, purpose: "personal" });
  await fixture.insertTrip("2027-01-05T10:00", { distanceM: 4200 });

  expect((await loadWeek()).totals).toEqual({
    business: { tripCount: 1, distanceHundredths: 1250, amountHundredths: 375 },
    personal: { tripCount: 1, distanceHundredths: 1270, amountHundredths: 381 },
    unmarked: { tripCount: 1, distanceHundredths: 420, amountHundredths: 126 },
  });
});

test("a total is the sum of its rounded rows", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { distanceM: 1050 });
  await fixture.insertTrip("2027-01-05T09:00", { distanceM: 1050 });

  expect(await loadWeek()).toMatchObject({
    entries: [{ amountHundredths: 32 }, { amountHundredths: 32 }],
    totals: { unmarked: { amountHundredths: 64 } },
  });
});

test("a rate per mile applies to the distance in miles", async () => {
  await fixture.insertTrip("2027-01-05T08:00", { distanceM: 16_093 });

  const { entries } = await loadWeek({ mileageRate: "0.725", rateUnit: "mi" });

  expect(entries).toMatchObject([{ trip: { distanceHundredths: 1000 }, amountHundredths: 725 }]);
});

test.each([
  [null, null],
  ["0.00", 0],
])("the rate %j gives the amount %j", async (mileageRate, amountHundredths) => {
  await fixture.insertTrip("2027-01-05T08:00");

  expect(await loadWeek({ mileageRate })).toMatchObject({
    entries: [{ amountHundredths }],
    totals: { unmarked: { amountHundredths } },
  });
});

test("a custom period has the drives that start from its first day through its last", async () => {
  await fixture.insertTrip("2025-04-05T23:30");
  await fixture.insertTrip("2025-04-06T00:00", { id: "first" });
  await fixture.insertTrip("2026-04-05T23:59", { id: "last", durationMinutes: 1 });
  await fixture.insertTrip("2026-04-06T00:00");

  const log = await fixture.loadMileageLog({ firstDayKey: "2025-04-06", lastDayKey: "2026-04-05" });

  expect(listTripIds(log)).toEqual(["last", "first"]);
});

test.each([{ entryLimit: 1 }, { filter: "unmarked" }])(
  "%j narrows the entries but not the totals",
  async (request) => {
    await fixture.insertTrip("2027-01-05T08:00", { purpose: "business" });
    await fixture.insertTrip("2027-01-05T09:00", { id: "newest" });

    expect(await loadWeek(request)).toMatchObject({
      entries: [{ trip: { id: "newest" } }],
      totals: { business: { amountHundredths: 300 } },
    });
  },
);

describe("trips to review", () => {
  test("include a trip whose speeds hint at a drive", async () => {
    await fixture.insertTrip("2027-01-05T08:00", {
      id: "slow",
      modeGuess: "bike",
      modeHint: "vehicle",
    });
    await fixture.insertTrip("2027-01-05T09:00", { modeGuess: "bike" });

    expect(await loadWeek({ filter: "suggested" })).toMatchObject({
      suggestedDriveCount: 1,
      entries: [{ trip: { id: "slow" } }],
    });
  });

  test("include a trip between two places where an earlier one was corrected to a drive", async () => {
    const commute = { modeGuess: "bike", startPlaceId: "home", endPlaceId: "studio" };
    await fixture.insertTrip("2026-12-01T08:00", { ...commute, modeUser: "vehicle" });
    await fixture.insertTrip("2027-01-05T08:00", { ...commute, id: "repeated" });

    expect(listTripIds(await loadWeek({ filter: "suggested" }))).toEqual(["repeated"]);
  });

  test.each([{ hidden: true }, { modeUser: "bike" }])("exclude a trip with %j", async (fields) => {
    await fixture.insertTrip("2027-01-05T08:00", {
      modeGuess: "bike",
      modeHint: "vehicle",
      ...fields,
    });

    expect((await loadWeek()).suggestedDriveCount).toBe(0);
  });
});
