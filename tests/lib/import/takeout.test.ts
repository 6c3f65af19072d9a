import {
  generateTrack,
  getMarchTime,
  HOME,
  importContents,
  importIntoEmptyApp,
  OFFICE,
} from "@/tests/support/import-fixture";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

const encodeE7 = ({ lat, lon }) => ({
  latitudeE7: Math.round(lat * 1e7),
  longitudeE7: Math.round(lon * 1e7),
});
const encodeDuration = (start, end) => ({
  startTimestamp: new Date(getMarchTime(start)),
  endTimestamp: new Date(getMarchTime(end)),
});
const buildVisit = (start, end, center, fields) => ({
  placeVisit: {
    duration: encodeDuration(start, end),
    location: { ...encodeE7(center), ...fields },
  },
});
const buildActivity = (start, end, fields) => ({
  activitySegment: { duration: encodeDuration(start, end), ...fields },
});
const formatMonth = (...timelineObjects) => JSON.stringify({ timelineObjects });
const importMonth = (...timelineObjects) => importIntoEmptyApp(formatMonth(...timelineObjects));

const ENDPOINTS = { startLocation: encodeE7(HOME), endLocation: encodeE7(OFFICE) };
const OFFICE_VISIT = buildVisit("09:00", "12:00", OFFICE, {
  name: "Acme",
  semanticType: "TYPE_WORK",
});
const PLACES_SQL = "SELECT name, category FROM places ORDER BY name";

describe("Semantic Location History", () => {
  test.each([
    ["quotes and markup", { name: `L'Étoile "); <b>` }, `L'Étoile "); <b>`],
    ["only an address", { address: "1 Quai Perrache\nLyon" }, "1 Quai Perrache Lyon"],
    ["an emoji at the length limit", { name: `${"a".repeat(59)}🚲` }, "a".repeat(59)],
  ])("a visit with %s names its place", async (_, fields, expectedName) => {
    const { queryRows } = await importMonth(buildVisit("09:00", "10:00", OFFICE, fields));

    expect(await queryRows(PLACES_SQL)).toEqual([{ name: expectedName, category: "other" }]);
  });

  test("an old export's epoch times and center coordinates are read", async () => {
    const duration = {
      startTimestampMs: `${getMarchTime("09:00")}`,
      endTimestampMs: `${getMarchTime("10:00")}`,
    };

    const { queryRows } = await importMonth({
      placeVisit: { duration, centerLatE7: 455000000, centerLngE7: 45000000 },
    });

    expect(await queryRows("SELECT arrivedAt, lat, lon FROM stays")).toEqual([
      { arrivedAt: getMarchTime("09:00"), lat: 45.5, lon: 4.5 },
    ]);
  });

  test("waypoints become the route, in order and strictly within the trip", async () => {
    const waypoints = [457600000, 457800000, 457700000].map((latE7) => ({
      latE7,
      lngE7: 48500000,
    }));

    const { queryRows } = await importMonth(
      buildActivity("08:00", "08:30", { waypointPath: { waypoints } }),
    );

    expect(
      await queryRows("SELECT lat FROM fixes, trips WHERE t > startAt AND t < endAt ORDER BY t"),
    ).toEqual([{ lat: 45.76 }, { lat: 45.78 }, { lat: 45.77 }]);
  });

  test.each([
    [70, "train"],
    [0, "walk"],
  ])("a ranked activity with probability %d gives the mode %s", async (probability, modeGuess) => {
    const activities = [{ activityType: "IN_TRAIN", probability }];

    const { queryRows } = await importMonth(
      buildActivity("08:00", "09:00", { ...ENDPOINTS, activities }),
    );

    expect(await queryRows("SELECT modeGuess FROM trips")).toEqual([{ modeGuess }]);
  });

  test("an activity without coordinates runs between its neighboring visits", async () => {
    const { queryRows } = await importMonth(
      buildVisit("06:00", "08:00", HOME),
      buildActivity("08:00", "09:00", { startLocation: {}, endLocation: {} }),
      OFFICE_VISIT,
    );

    expect(await queryRows("SELECT round(distanceM) AS distanceM FROM trips")).toEqual([
      { distanceM: 3000 },
    ]);
  });

  test("an activity without coordinates or neighbors is skipped as incomplete", async () => {
    const { summary } = await importMonth(buildActivity("01:00", "02:00"), OFFICE_VISIT);

    expect(summary).toMatchObject({ tripCount: 0, skippedCounts: { incomplete: 1 } });
  });
});

describe("places", () => {
  test("visits to one place share it, although their centers differ", async () => {
    const { queryRows } = await importMonth(
      OFFICE_VISIT,
      buildVisit("13:00", "17:00", offsetFromOrigin(3040), { name: "Acme" }),
    );

    expect(await queryRows(PLACES_SQL)).toEqual([{ name: "Acme", category: "work" }]);
  });

  test("a differently named neighbor gets a place of its own", async () => {
    const { queryRows } = await importMonth(
      OFFICE_VISIT,
      buildVisit("12:00", "13:00", offsetFromOrigin(3040), { name: "Café" }),
    );

    expect(await queryRows(PLACES_SQL)).toEqual([
      { name: "Acme", category: "work" },
      { name: "Café", category: "other" },
    ]);
  });

  test.each([
    { name: "Studio", category: "other" },
    { name: null, category: "home" },
  ])("a place that the user set to %j takes the visit and stays as it is", async (label) => {
    const fixture = await createRuntimeFixture();
    await fixture.storePlace(offsetFromOrigin(3020), label);

    await importContents(fixture, [formatMonth(OFFICE_VISIT)]);

    expect(await fixture.queryRows(PLACES_SQL)).toEqual([label]);
  });

  test("an unnamed place takes the visit's name and category", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.storePlace(offsetFromOrigin(3020));

    await importContents(fixture, [formatMonth(OFFICE_VISIT)]);

    expect(await fixture.queryRows(PLACES_SQL)).toEqual([{ name: "Acme", category: "work" }]);
  });

  test("a later import does not bring back a category that the user removed", async () => {
    const fixture = await importMonth(
      buildVisit("09:00", "12:00", OFFICE, { semanticType: "TYPE_WORK" }),
    );
    await fixture.runtime.database.runStatement("UPDATE places SET category = 'other'");

    await importContents(fixture, [
      formatMonth(buildVisit("13:00", "17:00", OFFICE, { semanticType: "TYPE_WORK" })),
    ]);

    expect(await fixture.queryRows(PLACES_SQL)).toEqual([{ name: null, category: "other" }]);
  });

  test("a recorded line that ends inside an imported place takes its name", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.storeLine("2027-01-05T08:00", travelTo("bike", 3000));

    await importContents(fixture, [formatMonth(OFFICE_VISIT)]);

    expect(
      await fixture.queryRows("SELECT name FROM trips JOIN places ON places.id = endPlaceId"),
    ).toEqual([{ name: "Acme" }]);
  });

  test("an imported trip that starts inside an existing place starts there", async () => {
    const fixture = await createRuntimeFixture();
    const home = await fixture.storePlace(HOME, { name: "Home" });

    await importContents(fixture, [formatMonth(buildActivity("08:00", "09:00", ENDPOINTS))]);

    expect(await fixture.queryRows("SELECT startPlaceId, endPlaceId FROM trips")).toEqual([
      { startPlaceId: home.id, endPlaceId: null },
    ]);
  });
});

describe("Records.json", () => {
  const encodeLocations = (fixes, deviceTag = 1) =>
    fixes.map((fix) => ({ ...encodeE7(fix), accuracy: 10, timestampMs: `${fix.t}`, deviceTag }));
  const importLocations = (locations) => importIntoEmptyApp(JSON.stringify({ locations }));
  const ERRAND = [travelTo("walk", 700), stayFor(20), travelTo("bike", 3000)];

  test("positions that run newest first get stop detection", async () => {
    const { summary } = await importLocations(
      encodeLocations(generateTrack(getMarchTime("09:00"), ERRAND)).reverse(),
    );

    expect(summary).toMatchObject({ lineCount: 1, stayCount: 1, tripCount: 2 });
  });

  test("each day becomes a line", async () => {
    const fixes = [10, 11].flatMap((day) => generateTrack(getMarchTime("09:00", day), ERRAND));

    const { summary } = await importLocations(encodeLocations(fixes));

    expect(summary.lineCount).toBe(2);
  });

  test("of two devices, the one that moved is imported", async () => {
    const tablet = encodeLocations(generateTrack(getMarchTime("01:00"), [stayFor(1200)]), 2);
    const phone = encodeLocations(generateTrack(getMarchTime("09:00"), ERRAND));

    const { summary } = await importLocations(
      [...tablet, ...phone].sort((first, second) => first.timestampMs - second.timestampMs),
    );

    expect(summary).toMatchObject({ tripCount: 2, skippedCounts: { duplicate: 1 } });
  });
});
