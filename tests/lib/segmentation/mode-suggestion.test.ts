import { editTrip } from "@/lib/database/trip-repository";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

/** Stores the trips with a stay around each, sets the first trip's mode, and returns the suggestions. */
async function listSuggestionsAfterCorrection(modeUser, ...tripLegs) {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine(
    "2027-01-04T08:00",
    stayFor(10),
    ...tripLegs.flatMap((leg) => [leg, stayFor(10)]),
  );
  const [{ id }] = await fixture.queryRows("SELECT id FROM trips ORDER BY startAt");
  await editTrip(fixture.runtime.database, id, { modeUser });
  const trips = await fixture.queryRows("SELECT suggestedMode FROM resolvedTrips ORDER BY startAt");
  return trips.map(({ suggestedMode }) => suggestedMode);
}

test("a correction is suggested for a later trip between the same two places", async () => {
  const suggestions = await listSuggestionsAfterCorrection(
    "vehicle",
    travelTo("bike", 2000),
    travelTo("bike", 0),
  );

  expect(suggestions).toEqual([null, "vehicle"]);
});

test("a correction is not suggested for a trip to another place", async () => {
  const suggestions = await listSuggestionsAfterCorrection(
    "vehicle",
    travelTo("bike", 2000),
    travelTo("bike", 4000),
  );

  expect(suggestions).toEqual([null, null]);
});

test("a correction is not suggested for a trip with another guess", async () => {
  const suggestions = await listSuggestionsAfterCorrection(
    "vehicle",
    travelTo("bike", 2000),
    travelTo("walk", 0),
  );

  expect(suggestions).toEqual([null, null]);
});

test.each([
  [null, "vehicle"],
  ["bike", null],
])(
  "with modeUser %s, the hint vehicle gives the suggestion %s",
  async (modeUser, suggestedMode) => {
    const fixture = await createRuntimeFixture();
    await fixture.storeLine("2027-01-04T08:00", travelTo("bike", 2000));

    await fixture.runtime.database.runStatement(
      "UPDATE trips SET modeHint = 'vehicle', modeUser = ?",
      [modeUser],
    );

    expect(await fixture.queryRows("SELECT suggestedMode FROM resolvedTrips")).toEqual([
      { suggestedMode },
    ]);
  },
);
