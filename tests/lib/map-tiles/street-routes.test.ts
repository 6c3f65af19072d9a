import { loadStreetRoutes } from "@/lib/map-tiles/street-routes";
import { createRuntimeFixture, ORIGIN, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const ROUND_TRIP = [travelTo("walk", 1200), stayFor(20), travelTo("bike", 0)];

async function listRouteModes({ runtime }) {
  return (await loadStreetRoutes(runtime.database)).map(({ mode }) => mode);
}

async function createRoundTripFixture() {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine("2027-01-04T08:00", ...ROUND_TRIP);
  return fixture;
}

test("includes trips with an unnamed end", async () => {
  expect(await listRouteModes(await createRoundTripFixture())).toEqual(["bike", "walk"]);
});

test("returns one route per place pair and mode", async () => {
  const fixture = await createRoundTripFixture();
  await fixture.storeLine("2027-01-05T08:00", ...ROUND_TRIP);
  await fixture.storePlace(ORIGIN, { name: "Home" });

  expect(await listRouteModes(fixture)).toEqual(["bike", "walk"]);
});

test("omits a hidden trip", async () => {
  const fixture = await createRoundTripFixture();

  await fixture.queryRows("UPDATE trips SET hidden = 1 WHERE modeGuess = 'bike'");

  expect(await listRouteModes(fixture)).toEqual(["walk"]);
});

test("omits the trips to and from a hidden stay", async () => {
  const fixture = await createRoundTripFixture();

  await fixture.queryRows("UPDATE stays SET hidden = 1");

  expect(await listRouteModes(fixture)).toEqual([]);
});

test("omits a line that ends at a place with only hidden stays", async () => {
  const fixture = await createRoundTripFixture();
  await fixture.storeLine("2027-01-05T08:00", travelTo("run", 1200));

  await fixture.queryRows("UPDATE stays SET hidden = 1");

  expect(await listRouteModes(fixture)).toEqual([]);
});
