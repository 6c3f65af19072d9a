import { formatGpxDocument } from "@/dev/simulation/import-samples";
import { MAX_RECORD_LENGTH } from "@/lib/import/limits";
import { generateTrack, getMarchTime, importIntoEmptyApp } from "@/tests/support/import-fixture";
import {
  createRuntimeFixture,
  offsetFromOrigin,
  stayFor,
  travelTo,
} from "@/tests/support/runtime-fixture";

const WALK = generateTrack(getMarchTime("09:00"), [travelTo("walk", 800)]);
const LATER_WALK = generateTrack(
  getMarchTime("11:00"),
  [travelTo("walk", 5800)],
  offsetFromOrigin(5000),
);
const WALK_GPX = formatGpxDocument([WALK]);
const FIXES_SQL = "SELECT t, lat, lon, accuracyM, altitudeM FROM fixes ORDER BY t";

test("a track gets the stays and trips that recording it would give", async () => {
  const legs = [travelTo("walk", 700), stayFor(20), travelTo("bike", 4000)];
  const recorded = await createRuntimeFixture();
  await recorded.storeLine(getMarchTime("09:00"), ...legs);

  const imported = await importIntoEmptyApp(
    formatGpxDocument([generateTrack(getMarchTime("09:00"), legs)]),
  );

  const sql = `SELECT startAt, endAt, modeGuess, round(distanceM), fromStayId IS NULL, toStayId IS NULL,
    startPlaceId IS NULL, endPlaceId IS NULL FROM trips ORDER BY startAt`;
  expect(imported.summary).toMatchObject({ addedCount: 1, stayCount: 1, tripCount: 2 });
  expect(await imported.queryRows(sql)).toEqual(await recorded.queryRows(sql));
});

test("each track becomes an ended line without an end reason", async () => {
  const { queryRows } = await importIntoEmptyApp(formatGpxDocument([LATER_WALK], [WALK]));

  expect(await queryRows("SELECT * FROM lines ORDER BY startedAt")).toMatchObject(
    [WALK, LATER_WALK].map((fixes) => ({
      startedAt: fixes[0].t,
      endedAt: fixes.at(-1).t,
      state: "ended",
      endReason: null,
    })),
  );
});

test("a segment boundary is a pause that adds no distance", async () => {
  const { queryRows } = await importIntoEmptyApp(formatGpxDocument([WALK, LATER_WALK]));

  expect(await queryRows("SELECT startAt, endAt FROM pauses")).toEqual([
    { startAt: WALK.at(-1).t, endAt: LATER_WALK[0].t },
  ]);
  expect((await queryRows("SELECT distanceM FROM lines"))[0].distanceM).toBeLessThan(1700);
});

test("a track longer than a chunk and a page keeps every point", async () => {
  const fixes = generateTrack(getMarchTime("09:00"), [travelTo("bike", 60_000)]);

  const { countRows } = await importIntoEmptyApp(formatGpxDocument([fixes]));

  expect(await countRows("fixes")).toBe(fixes.length);
});

test.each([
  ["a byte order mark and CRLF", `\uFEFF${WALK_GPX.replaceAll("\n", "\r\n")}`],
  ["UTF-16", Buffer.from(`\uFEFF${WALK_GPX}`, "utf16le")],
  ["ISO-8859-1", Buffer.from(WALK_GPX.replace("<trk>", "<trk><name>Été</name>"), "latin1")],
  ["white space around every tag", `\n ${WALK_GPX.replace(/<[^>]+>/g, "\n\t$& ")}`],
  ["a namespace prefix", WALK_GPX.replace(/<(\/?)(?=\w)/g, "<$1gpx:")],
  ["single quotes", WALK_GPX.replaceAll('"', "'")],
  ["lon before lat", WALK_GPX.replace(/(lat="\S+") (lon="[^"]+")/g, "$2 $1")],
  ["times in CDATA", WALK_GPX.replace(/<time>([^<]+)/g, "<time><![CDATA[$1]]>")],
  ["character references", WALK_GPX.replaceAll("Z<", "&#43;00&#x3A;00<")],
  ["times without a zone", WALK_GPX.replaceAll("Z<", "<")],
  [
    "a nested accuracy extension",
    WALK_GPX.replace(/<accuracy>(\d+)<\/accuracy>/g, "<x:a><x:hAcc>$1</x:hAcc></x:a>"),
  ],
  [
    "an extension that has its own time and elevation",
    WALK_GPX.replaceAll(
      "<ele>",
      "<extensions><x:time>0</x:time><x:ele>1</x:ele></extensions><ele>",
    ),
  ],
  ["points in reverse order", formatGpxDocument([[...WALK].reverse()])],
  ["segments that repeat earlier points", formatGpxDocument([WALK.slice(0, 40), WALK])],
  ["empty tracks and segments", formatGpxDocument([], [[], WALK, []])],
])("a file with %s gives the same fixes and one trip", async (_, content) => {
  const expected = await importIntoEmptyApp(WALK_GPX);

  const actual = await importIntoEmptyApp(content);

  expect(await actual.queryRows(FIXES_SQL)).toEqual(await expected.queryRows(FIXES_SQL));
  expect(actual.summary).toMatchObject({ addedCount: 1, tripCount: 1 });
});

test.each([
  ["at 0,0", { lat: 0, lon: 0 }],
  ["at latitude 100", { lat: 100 }],
  ["with an accuracy of 80 m", { accuracyM: 80 }],
  ["dated 1970", { t: 0 }],
  ["dated in the future", { t: Date.UTC(2080, 0) }],
])("a point %s is dropped from its line", async (_, changes) => {
  const fixes = WALK.with(50, { ...WALK[50], ...changes });

  const { summary, countRows } = await importIntoEmptyApp(formatGpxDocument([fixes]));

  expect(summary).toMatchObject({ lineCount: 1, droppedPointCount: 1 });
  expect(await countRows("fixes")).toBe(WALK.length - 1);
});

test("a point dated years too early does not stretch the line", async () => {
  const fixes = [{ ...WALK[0], t: Date.UTC(2006, 6) }, ...WALK];

  const { summary } = await importIntoEmptyApp(formatGpxDocument([fixes]));

  expect(summary.addedRange).toEqual({ startMs: WALK[0].t, endMs: WALK.at(-1).t });
});

test("a track without times is skipped as incomplete", async () => {
  const untimedTrack = '<trk><trkseg><trkpt lat="45" lon="4"/></trkseg></trk>';

  const { summary } = await importIntoEmptyApp(WALK_GPX.replace("<trk>", `${untimedTrack}<trk>`));

  expect(summary).toMatchObject({ addedCount: 1, skippedCounts: { incomplete: 1 } });
});

test("a point with endless values is refused as too large", async () => {
  const values = "<ele>1</ele>".repeat(MAX_RECORD_LENGTH / 10);

  await expect(
    importIntoEmptyApp(WALK_GPX.replace("<ele>", `${values}<ele>`)),
  ).rejects.toMatchObject({ reason: "recordTooLarge" });
});

test("a repeated track is skipped as a duplicate", async () => {
  const { summary } = await importIntoEmptyApp(formatGpxDocument([WALK], [WALK]));

  expect(summary).toMatchObject({ addedCount: 1, skippedCounts: { duplicate: 1 } });
});

test("tracks that only touch are both added", async () => {
  const { summary } = await importIntoEmptyApp(
    formatGpxDocument([WALK.slice(0, 51)], [WALK.slice(50)]),
  );

  expect(summary.addedCount).toBe(2);
});
