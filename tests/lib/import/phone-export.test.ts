import {
  buildAndroidActivity,
  buildAndroidPath,
  buildAndroidVisit,
} from "@/dev/simulation/import-samples";
import { loadDayTimeline } from "@/lib/timeline/day-timeline";
import {
  COMMUTE_SEGMENTS,
  formatAndroidExport,
  getMarchRange,
  getMarchTime,
  HOME,
  importContents,
  importIntoEmptyApp,
  OFFICE,
} from "@/tests/support/import-fixture";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  START_MS,
  travelTo,
} from "@/tests/support/runtime-fixture";

const PLATFORM = offsetFromOrigin(600);
const importSegments = (...segments) => importIntoEmptyApp(formatAndroidExport(...segments));

const COMMUTE_SQL = `
  SELECT startAt, endAt, distanceM, modeGuess, origin.category AS origin, destination.category AS destination
  FROM trips JOIN places AS origin ON origin.id = startPlaceId JOIN places AS destination ON destination.id = endPlaceId`;
const EXPECTED_COMMUTE = {
  startAt: getMarchTime("08:00"),
  endAt: getMarchTime("08:20"),
  distanceM: 3400,
  modeGuess: "train",
  origin: "home",
  destination: "work",
};

const reverseKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["as written", formatAndroidExport(...COMMUTE_SEGMENTS)],
  ["in reverse order", formatAndroidExport(...[...COMMUTE_SEGMENTS].reverse())],
  [
    "with a byte order mark, CRLF, tabs and reversed keys",
    `\uFEFF${JSON.stringify({ semanticSegments: COMMUTE_SEGMENTS, rawSignals: [{ wifiScan: {} }] }, reverseKeys, "\t").replaceAll("\n", "\r\n")}`,
  ],
])("an Android export %s keeps its mode, distance, route, home and work", async (_, text) => {
  const { queryRows, countRows } = await importIntoEmptyApp(text);

  expect(await queryRows(COMMUTE_SQL)).toEqual([EXPECTED_COMMUTE]);
  expect(await countRows("fixes")).toBe(21);
});

test("an iPhone export keeps its mode, distance, route, home and work", async () => {
  const formatGeo = ({ lat, lon }) => `geo:${lat},${lon}`;
  const formatTimes = (start, end) => ({
    startTime: new Date(getMarchTime(start)),
    endTime: new Date(getMarchTime(end)),
  });
  const buildVisit = (center, semanticType) => ({
    hierarchyLevel: "0",
    topCandidate: { semanticType, placeLocation: formatGeo(center) },
  });
  const activity = {
    start: formatGeo(HOME),
    end: formatGeo(OFFICE),
    distanceMeters: "3400.000000",
    topCandidate: { type: "in tram" },
  };

  const { queryRows } = await importIntoEmptyApp(
    JSON.stringify([
      { ...formatTimes("06:00", "08:00"), visit: buildVisit(HOME, "Home") },
      { ...formatTimes("08:00", "08:20"), activity },
      { ...formatTimes("08:20", "17:00"), visit: buildVisit(OFFICE, "Inferred Work") },
      {
        ...formatTimes("07:00", "09:00"),
        timelinePath: [{ point: formatGeo(PLATFORM), durationMinutesOffsetFromStartTime: "65" }],
      },
    ]),
  );

  expect(await queryRows(COMMUTE_SQL)).toEqual([EXPECTED_COMMUTE]);
  expect(await queryRows("SELECT t FROM fixes")).toEqual([{ t: getMarchTime("08:05") }]);
});

test("path points of one minute keep their order, and lose only exact repeats", async () => {
  const time = new Date(getMarchTime("08:05"));
  const timelinePath = [45.3, 45.2, 45.2, 45.1].map((lat) => ({ point: `${lat}°, 4.85°`, time }));

  const { queryRows } = await importSegments({ timelinePath }, COMMUTE_SEGMENTS[2]);

  expect(await queryRows("SELECT lat FROM fixes ORDER BY t, id")).toEqual([
    { lat: 45.3 },
    { lat: 45.2 },
    { lat: 45.1 },
  ]);
});

test("a long path keeps every point in order", async () => {
  const time = new Date(getMarchTime("08:05"));
  const lats = Array.from({ length: 200 }, (_, index) => (45_900 - index) / 1000);
  const timelinePath = lats.map((lat) => ({ point: `${lat}°, 4.85°`, time }));

  const { queryRows } = await importSegments({ timelinePath }, COMMUTE_SEGMENTS[2]);

  expect(await queryRows("SELECT lat FROM fixes ORDER BY t, id")).toEqual(
    lats.map((lat) => ({ lat })),
  );
});

test("consecutive activities are trips of one line that share their boundary point", async () => {
  const { summary, countRows } = await importSegments(
    buildAndroidPath(getMarchRange("08:00", "08:20"), HOME, OFFICE),
    buildAndroidActivity(getMarchRange("08:00", "08:08"), HOME, PLATFORM, "WALKING", 600),
    buildAndroidActivity(getMarchRange("08:08", "08:20"), PLATFORM, OFFICE, "IN_SUBWAY", 2400),
  );

  expect(summary).toMatchObject({ lineCount: 1, tripCount: 2 });
  expect(await countRows("fixes")).toBe(21);
});

test("a night at home is one stay, from which the morning's trip leaves", async () => {
  const night = { startMs: getMarchTime("19:00"), endMs: getMarchTime("08:00", 11) };
  const { runtime } = await importSegments(
    buildAndroidVisit(night, HOME, "HOME"),
    buildAndroidActivity(getMarchRange("08:00", "08:20", 11), HOME, OFFICE, "CYCLING", 3000),
  );

  const { rows } = await loadDayTimeline(runtime.database, "2026-03-11", START_MS);

  expect(rows.map((row) => row.kind)).toEqual(["continuation", "stay", "trip", "endpoint"]);
  expect(rows[2].trip.fromStayId).toBe(rows[1].stay.id);
});

test("an activity without a type or distance gets them from its geometry", async () => {
  const { queryRows } = await importSegments(
    buildAndroidActivity(getMarchRange("08:00", "08:10"), HOME, OFFICE, "UNKNOWN_ACTIVITY_TYPE"),
  );

  expect(await queryRows("SELECT round(distanceM) AS distanceM, modeGuess FROM trips")).toEqual([
    { distanceM: 3000, modeGuess: "bike" },
  ]);
});

test("a visit nested in another is skipped", async () => {
  const range = getMarchRange("09:00", "17:00");

  const { summary, queryRows } = await importSegments(
    buildAndroidVisit(range, OFFICE, "UNKNOWN", 1),
    buildAndroidVisit(range, OFFICE, "WORK"),
  );

  expect(summary).toMatchObject({ stayCount: 1, skippedCounts: { duplicate: 1 } });
  expect(await queryRows("SELECT category FROM places")).toEqual([{ category: "work" }]);
});

test("a nested visit without a parent is kept", async () => {
  const { summary } = await importSegments(
    buildAndroidVisit(getMarchRange("09:00", "10:00"), OFFICE, "UNKNOWN", 1),
  );

  expect(summary.stayCount).toBe(1);
});

test("a record that overlaps its predecessor slightly is trimmed", async () => {
  const { queryRows } = await importSegments(
    buildAndroidVisit(getMarchRange("06:00", "08:02"), HOME),
    COMMUTE_SEGMENTS[2],
  );

  expect(await queryRows("SELECT startAt FROM trips")).toEqual([
    { startAt: getMarchTime("08:02") },
  ]);
});

test("a visit without an end time is skipped as incomplete", async () => {
  const { summary } = await importSegments(
    { ...COMMUTE_SEGMENTS[0], endTime: undefined },
    COMMUTE_SEGMENTS[2],
  );

  expect(summary).toMatchObject({ addedCount: 1, skippedCounts: { incomplete: 1 } });
});

test.each([
  ["half an hour at one place", "08:30", HOME, 1],
  ["half an hour that hides travel", "08:30", OFFICE, 2],
  ["two hours", "10:00", HOME, 2],
])("a gap of %s decides the number of lines", async (_, startTime, center, expectedLineCount) => {
  const { summary } = await importSegments(
    COMMUTE_SEGMENTS[0],
    buildAndroidVisit(getMarchRange(startTime, "12:00"), center),
  );

  expect(summary.lineCount).toBe(expectedLineCount);
});

test("only the records that overlap a recorded line are skipped", async () => {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine(getMarchTime("08:05"), travelTo("walk", 400));

  const summary = await importContents(fixture, [formatAndroidExport(...COMMUTE_SEGMENTS)]);

  expect(summary).toMatchObject({
    lineCount: 2,
    stayCount: 2,
    tripCount: 0,
    skippedCounts: { overlap: 1 },
  });
});

test("a line does not bridge a gap that holds a recorded line", async () => {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine(getMarchTime("08:05"), travelTo("walk", 400));
  const laterVisit = buildAndroidVisit(getMarchRange("08:30", "12:00"), HOME);

  const summary = await importContents(fixture, [
    formatAndroidExport(COMMUTE_SEGMENTS[0], laterVisit),
  ]);

  expect(summary.lineCount).toBe(2);
});

test("the profile's label gives a visit its category", async () => {
  const visit = buildAndroidVisit(getMarchRange("09:00", "17:00"), OFFICE);
  const frequentPlaces = [{ placeId: visit.visit.topCandidate.placeId, label: "WORK" }];

  const { queryRows } = await importIntoEmptyApp(
    JSON.stringify({ semanticSegments: [visit], userLocationProfile: { frequentPlaces } }),
  );

  expect(await queryRows("SELECT category FROM places")).toEqual([{ category: "work" }]);
});
