import {
  filterFixes,
  hasAcceptableAccuracy,
  INITIAL_FILTER_STATE,
} from "@/lib/segmentation/fix-filter";
import {
  createFix,
  createTrack,
  displaceFixes,
  removeAccuracyAndSpeed,
  segmentFixes,
} from "@/tests/lib/segmentation/support/segmentation-fixture";

function listDroppedTimesS(fixes) {
  const { acceptedFixes } = segmentFixes(fixes);
  return fixes.filter((fix) => !acceptedFixes.includes(fix)).map(({ t }) => t / 1000);
}

test.each([
  [50, true],
  [null, true],
  [50.1, false],
  [0, false],
  [-1, false],
])("an accuracy of %s m is acceptable: %s", (accuracyM, expected) => {
  expect(hasAcceptableAccuracy(createFix(0, 0, { accuracyM }))).toBe(expected);
});

test("drops an inaccurate fix", () => {
  const fixes = [createFix(0, 0), createFix(5, 5, { accuracyM: 65 }), createFix(10, 10)];

  expect(listDroppedTimesS(fixes)).toEqual([5]);
});

test("drops a fix with a repeated timestamp", () => {
  expect(listDroppedTimesS([createFix(0, 0), createFix(5, 5), createFix(5, 9)])).toEqual([5]);
});

test("drops a fix that is out of order", () => {
  const fixes = [createFix(0, 0), createFix(10, 10), createFix(5, 5), createFix(15, 15)];

  expect(listDroppedTimesS(fixes)).toEqual([5]);
});

test("holds back no fix of ordinary movement", () => {
  const fixes = createTrack([60, 1.4], [5, 8], [5, 16], [60, 25]);

  expect(filterFixes(INITIAL_FILTER_STATE, fixes).acceptedFixes).toEqual(fixes);
});

describe.each([
  ["a phone's fixes", (fixes) => fixes],
  ["points without accuracy or speed", removeAccuracyAndSpeed],
])("%s", (_, convertFixes) => {
  const walk = convertFixes(createTrack([120, 1.4]));

  test.each([120, 1000, 50_000])("drops a spike of %i m in a walk", (distanceM) => {
    expect(listDroppedTimesS(displaceFixes(walk, 55, 65, distanceM))).toEqual([60]);
  });

  test("drops a run of three outliers", () => {
    expect(listDroppedTimesS(displaceFixes(walk, 55, 75, 800))).toEqual([60, 65, 70]);
  });

  test("drops a spike at motorway speed", () => {
    const drive = convertFixes(createTrack([120, 30]));

    expect(listDroppedTimesS(displaceFixes(drive, 55, 65, 400))).toEqual([60]);
  });

  test.each([400, 1_000_000])("drops a first fix that is %i m from the rest", (distanceM) => {
    expect(listDroppedTimesS(displaceFixes(walk, -5, 5, distanceM))).toEqual([0]);
  });

  test("keeps the first fix when the second is a spike", () => {
    expect(listDroppedTimesS(displaceFixes(walk, 0, 10, 900))).toEqual([5]);
  });

  test("drops a spike that is the last fix", () => {
    expect(listDroppedTimesS(displaceFixes(walk, 115, 125, 900))).toEqual([120]);
  });

  test("drops fixes for as long as they imply more than 300 m/s", () => {
    expect(listDroppedTimesS(displaceFixes(walk, 60, 125, 5000))).toEqual([65, 70, 75]);
  });

  test("keeps a flight at 320 m/s", () => {
    const flight = createTrack([20, 10], [10, 40], [60, 90], [60, 180], [60, 260], [600, 320]);

    expect(listDroppedTimesS(convertFixes(flight))).toEqual([]);
  });

  test("keeps a track that begins at 320 m/s", () => {
    expect(listDroppedTimesS(convertFixes(createTrack([600, 320])))).toEqual([]);
  });
});

test("drops a lone fix without speed between two silences at one place", () => {
  const fixes = [createFix(0, 0), createFix(60, 0), createFix(3600, 2000), createFix(7200, 5)];

  expect(listDroppedTimesS(fixes)).toEqual([3600]);
});

test("keeps the turning point of a sparse round trip", () => {
  const points = [createFix(0, 0), createFix(60, 0), createFix(3600, 2000), createFix(7200, 5)];

  expect(listDroppedTimesS(removeAccuracyAndSpeed(points))).toEqual([]);
});

test("keeps both points of a two-point track", () => {
  expect(listDroppedTimesS(removeAccuracyAndSpeed([createFix(0, 0), createFix(60, 900)]))).toEqual(
    [],
  );
});
