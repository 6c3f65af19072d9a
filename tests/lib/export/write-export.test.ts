import { XMLParser, XMLValidator } from "fast-xml-parser";
import Papa from "papaparse";

import { generateFixes } from "@/dev/simulation/itinerary";
import { storeRecordedLine } from "@/dev/simulation/sample-history";
import { createExportFile } from "@/lib/export/create-export-file";
import { EXPORT_FORMATS } from "@/lib/export/write-export";
import { shiftDayKey } from "@/lib/time/days";
import {
  createErrandFixture,
  ERRAND_DAY,
  exportDays,
  getLastSharedFile,
  runSql,
} from "@/tests/support/data-fixture";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const MARKUP_TEXT = `<b>Tom & "Jerry"</b> ]]> مخبز 🥐`;
const ERRAND_DAYS = { firstDayKey: ERRAND_DAY, lastDayKey: ERRAND_DAY };

function parseXml(text) {
  expect(XMLValidator.validate(text)).toBe(true);
  const isArray = (tagName) => ["wpt", "trk", "trkseg", "trkpt", "Placemark"].includes(tagName);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "", isArray }).parse(text);
}

const exportGpx = async (fixture, ...days) =>
  parseXml(await exportDays(fixture, "gpx", ...days)).gpx;
const exportPlacemarks = async (fixture) =>
  parseXml(await exportDays(fixture, "kml")).kml.Document.Placemark;
const exportFeatures = async (fixture, ...days) =>
  JSON.parse(await exportDays(fixture, "geojson", ...days)).features;
const exportCsvRows = async (fixture, ...days) =>
  Papa.parse(await exportDays(fixture, "csv", ...days), { header: true, skipEmptyLines: true })
    .data;

describe("GPX", () => {
  test("holds each fix once, in one segment", async () => {
    const fixture = await createErrandFixture();
    const fixes = await fixture.queryRows("SELECT t FROM fixes ORDER BY t");

    const [{ trkseg }] = (await exportGpx(fixture)).trk;

    expect(trkseg.map(({ trkpt }) => trkpt.map(({ time }) => ({ t: Date.parse(time) })))).toEqual([
      fixes,
    ]);
  });

  test("holds each stay as a waypoint", async () => {
    const { wpt } = await exportGpx(await createErrandFixture());

    expect(wpt.map(({ name }) => name)).toEqual(["Bakery", "Clinic"]);
  });

  test("starts a new segment after a hidden trip", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE trips SET hidden = 1 WHERE modeGuess = 'bike'");

    expect((await exportGpx(fixture)).trk[0].trkseg).toHaveLength(2);
  });

  test("holds one track per line across many days", async () => {
    const fixture = await createRuntimeFixture();
    const dayKeys = Array.from({ length: 65 }, (_, index) => shiftDayKey("2026-10-01", index));
    for (const dayKey of dayKeys) await fixture.storeLine(`${dayKey}T10:00`, travelTo("bike", 400));

    const { trk } = await exportGpx(fixture, dayKeys[0], dayKeys.at(-1));

    expect(trk.map(({ name }) => name)).toEqual(dayKeys);
  });

  test("holds every fix of a trip that is longer than a page", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.storeLine(`${ERRAND_DAY}T08:00`, travelTo("bike", 70_000));

    const { trkpt } = (await exportGpx(fixture)).trk[0].trkseg[0];

    expect(trkpt.length).toBeGreaterThan(2000);
    expect(trkpt).toHaveLength(await fixture.countRows("fixes"));
  });

  test.each([
    [180, "-180.000000000"],
    [1e-8, "0.000000010"],
  ])("writes the longitude %d as the schema's %s", async (lon, expectedText) => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE stays SET lon = ?", [lon]);

    expect((await exportGpx(fixture)).wpt[0].lon).toBe(expectedText);
  });

  test("keeps markup in a name as text, and drops control characters", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE places SET name = ?", [`${MARKUP_TEXT}\u0007`]);

    expect((await exportGpx(fixture)).wpt[0].name).toBe(MARKUP_TEXT);
  });
});

describe("KML", () => {
  test("holds a line string per trip and a point per stay", async () => {
    expect(await exportPlacemarks(await createErrandFixture())).toMatchObject([
      { name: "… → Bakery", styleUrl: "#walk", LineString: {} },
      { name: "Bakery", Point: { coordinates: expect.stringMatching(/^4\.85\d+,45\.7\d+$/) } },
      { name: "Bakery → Clinic", styleUrl: "#bike", LineString: {} },
      { name: "Clinic", Point: {} },
      { name: "Clinic → …", styleUrl: "#vehicle", LineString: {} },
    ]);
  });

  test("keeps markup in a note as text", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE trips SET note = ?", [MARKUP_TEXT]);

    const [{ ExtendedData }] = await exportPlacemarks(fixture);

    expect(ExtendedData.Data).toContainEqual({ name: "note", value: MARKUP_TEXT });
  });
});

describe("GeoJSON", () => {
  test("gives positions as longitude, then latitude", async () => {
    const [trip, stay] = await exportFeatures(await createErrandFixture());

    expect(trip.geometry.coordinates[0]).toEqual([expect.closeTo(4.85), expect.closeTo(45.75)]);
    expect(stay.geometry.coordinates).toEqual([expect.closeTo(4.859), expect.closeTo(45.75)]);
  });

  test("gives the corrected mode", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE trips SET modeUser = 'run' WHERE modeGuess = 'walk'");

    expect((await exportFeatures(fixture))[0].properties.mode).toBe("run");
  });

  test("cuts a route at the antimeridian", async () => {
    const fixture = await createRuntimeFixture();
    const legs = [{ mode: "vehicle", to: { lat: -16.8, lon: -179.98 }, isStraight: true }];
    const fixes = generateFixes(
      { origin: { lat: -16.8, lon: 179.98 }, legs },
      { startMs: Date.parse(`${ERRAND_DAY}T10:00`) },
    );
    await storeRecordedLine(fixture.runtime.database, fixes);

    const [{ geometry }] = await exportFeatures(fixture);

    expect(geometry.type).toBe("MultiLineString");
    expect([geometry.coordinates[0].at(-1)[0], geometry.coordinates[1][0][0]]).toEqual([180, -180]);
  });

  test("draws a trip without fixes between its endpoints", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "DELETE FROM fixes");

    expect((await exportFeatures(fixture))[0].geometry.coordinates).toHaveLength(2);
  });

  test("gives a trip without fixes only its endpoints that are not at a hidden stay", async () => {
    const fixture = await createErrandFixture();
    await fixture.runtime.database.executeScript("DELETE FROM fixes; UPDATE stays SET hidden = 1");

    expect(await exportFeatures(fixture)).toMatchObject([
      { geometry: { type: "Point" } },
      { geometry: null },
      { geometry: { type: "Point" } },
    ]);
  });
});

describe("CSV", () => {
  test("holds one row per stay and trip, in time order", async () => {
    expect(await exportCsvRows(await createErrandFixture())).toMatchObject([
      { type: "trip", start: expect.stringMatching(/^2027-01-05T10:00:00/), mode: "walk" },
      { type: "stay", name: "Bakery" },
      { type: "trip", origin: "Bakery", destination: "Clinic" },
      { type: "stay", name: "Clinic" },
      { type: "trip", mode: "vehicle" },
    ]);
  });

  test("keeps a note that looks like a formula as text", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE trips SET note = '=1+1'");

    expect((await exportCsvRows(fixture))[0].note).toBe("'=1+1");
  });
});

describe("the edges of the range", () => {
  test("a trip across midnight belongs to the day on which it starts", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.storeLine("2027-01-05T23:55", travelTo("bike", 4000));

    expect(await exportCsvRows(fixture, "2027-01-05")).toHaveLength(1);
    expect(await exportCsvRows(fixture, "2027-01-06")).toHaveLength(0);
  });

  test("a stay across midnight is cut there", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.storeLine("2027-01-05T23:00", stayFor(180));

    expect(await exportCsvRows(fixture, "2027-01-05")).toMatchObject([{ duration_s: "3600" }]);
    expect(await exportCsvRows(fixture, "2027-01-06")).toMatchObject([{ duration_s: "7200" }]);
  });

  test("a stay in progress ends at the time of the export", async () => {
    const fixture = await createRuntimeFixture();
    await fixture.runtime.recorder.startLine();
    await fixture.playLegs(stayFor(10));

    expect(await exportCsvRows(fixture, "2027-01-08")).toMatchObject([{ duration_s: "600" }]);
  });

  test("a range without lines gives a well-formed file", async () => {
    const fixture = await createErrandFixture();

    expect((await exportGpx(fixture, "2026-01-01")).trk).toBeUndefined();
    expect(await exportFeatures(fixture, "2026-01-01")).toEqual([]);
  });
});

describe.each(EXPORT_FORMATS)("hidden items in %s", (format) => {
  const MARKER_LATITUDE = 12.3456;

  test("a hidden trip leaves neither a fix nor its note", async () => {
    const fixture = await createErrandFixture();
    await runSql(fixture, "UPDATE trips SET hidden = 1, note = 'Secret' WHERE modeGuess = 'bike'");
    await runSql(
      fixture,
      "UPDATE fixes SET lat = ? FROM trips WHERE hidden AND t BETWEEN startAt AND endAt",
      [MARKER_LATITUDE],
    );

    expect(await exportDays(fixture, format)).not.toMatch(/Secret|12\.3456/);
  });

  test("a hidden stay leaves no coordinate, name or note, not even in the trips beside it", async () => {
    const fixture = await createErrandFixture();
    await fixture.runtime.database.executeScript(`
      UPDATE stays SET hidden = 1, note = 'Secret', lat = ${MARKER_LATITUDE} WHERE placeId = 'clinic';
      UPDATE fixes SET lat = stays.lat FROM stays WHERE hidden AND t BETWEEN arrivedAt AND leftAt;
      UPDATE trips SET endLat = ${MARKER_LATITUDE} WHERE endPlaceId = 'clinic';
      UPDATE trips SET startLat = ${MARKER_LATITUDE} WHERE startPlaceId = 'clinic';
    `);

    expect(await exportDays(fixture, format)).not.toMatch(/Secret|Clinic|12\.3456/);
  });
});

describe("the file", () => {
  test("is named after its days and shared with its format's type", async () => {
    const fixture = await createErrandFixture();

    await exportDays(fixture, "gpx", "2027-01-01", "2027-01-07");

    expect(getLastSharedFile(fixture)).toMatchObject({
      name: "metromio-2027-01-01-to-2027-01-07.gpx",
      mimeType: "application/gpx+xml",
    });
  });

  test("reports progress after each item", async () => {
    const { runtime } = await createErrandFixture();
    const onProgress = jest.fn();

    await runtime.store.dispatch(createExportFile("kml", ERRAND_DAYS, { onProgress }));

    expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  test("is discarded when the export is cancelled", async () => {
    const { runtime, device } = await createErrandFixture();
    const controller = new AbortController();
    const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

    const writing = runtime.store.dispatch(createExportFile("gpx", ERRAND_DAYS, monitor));

    await expect(writing).rejects.toThrow("aborted");
    expect(device.fileService.state.temporaryFileNames.size).toBe(0);
  });
});
