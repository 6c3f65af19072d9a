import { createRandomSource } from "@/dev/simulation/random";
import { applyOffset, computeDistanceM } from "@/lib/geo/distance";
import { advanceSegmenter, INITIAL_SEGMENTER_STATE } from "@/lib/segmentation/segmenter";
import {
  createFix,
  createItineraryFixes,
  createTrack,
  displaceFixes,
  listSegmentKinds,
  removeAccuracyAndSpeed,
  removeFixes,
  segmentFixes,
} from "@/tests/lib/segmentation/support/segmentation-fixture";
import { offsetFromOrigin, stayFor, travelTo } from "@/tests/support/runtime-fixture";

/** 420 m in 300 s. */
const WALK = [300, 1.4];
const TRIP_STAY_TRIP = ["trip", "stay", "trip"];

const createOpenEnd = (timeS) => ({ timeMs: timeS * 1000, isClosed: false });

describe("stays", () => {
  test("a stay lasts from when movement ceased to when it resumed", () => {
    const { stays } = segmentFixes(createTrack(WALK, [600, 0], WALK));

    expect(stays).toMatchObject([{ arrivedAt: 300_000, leftAt: 900_000 }]);
  });

  test("the center excludes the way in and out", () => {
    const { stays } = segmentFixes(createTrack(WALK, [300, 0], [300, -1.4]));

    expect(computeDistanceM(stays[0], offsetFromOrigin(420))).toBeLessThan(1);
  });

  test("a halt of exactly 5 minutes is a stay", () => {
    expect(listSegmentKinds(createTrack(WALK, [300, 0], WALK))).toEqual(TRIP_STAY_TRIP);
  });

  test.each([240, 295])("a halt of %i s is part of the trip", (durationS) => {
    expect(listSegmentKinds(createTrack(WALK, [durationS, 0], WALK))).toEqual(["trip"]);
  });

  test("two short halts 85 m apart are one stay", () => {
    const fixes = createTrack(WALK, [150, 0], [60, 1.4], [150, 0], WALK);

    expect(listSegmentKinds(fixes)).toEqual(TRIP_STAY_TRIP);
  });

  test("walking about within the radius is a stay", () => {
    const laps = Array.from({ length: 20 }, (_, index) => [60, index % 2 ? -1.2 : 1.2]);

    expect(listSegmentKinds(createTrack(WALK, ...laps, WALK))).toEqual(TRIP_STAY_TRIP);
  });

  test("six minutes of fixes scattered over 30 m are a stay", () => {
    const random = createRandomSource(1);
    const fixes = createTrack(WALK, [360, 0], WALK).map((fix) =>
      fix.speedMps > 0
        ? fix
        : { ...fix, ...applyOffset(fix, { eastM: random(-21, 21), northM: random(-21, 21) }) },
    );

    expect(listSegmentKinds(fixes)).toEqual(TRIP_STAY_TRIP);
  });

  test("a slow walk is not a stay", () => {
    expect(listSegmentKinds(createTrack([3600, 0.6]))).toEqual(["trip"]);
  });

  test.each([
    ["with", (fixes) => fixes],
    ["without", removeAccuracyAndSpeed],
  ])("stays 150 m apart are separate, %s reported speed", (_, convertFixes) => {
    const fixes = createTrack([600, 0], [100, 1.5], [360, 0], [100, -1.5], [600, 0]);

    expect(listSegmentKinds(convertFixes(fixes))).toEqual(["stay", ...TRIP_STAY_TRIP, "stay"]);
  });

  test.each([
    ["on the antimeridian", { lat: -16.8, lon: 180 }],
    ["at 82 degrees north", { lat: 82.5, lon: -62.3 }],
  ])("finds the center of a stay %s", (_, center) => {
    const [origin, destination] = [-500, 500].map((eastM) =>
      applyOffset(center, { eastM, northM: 0 }),
    );
    const legs = [{ mode: "walk", to: center }, stayFor(20), { mode: "walk", to: destination }];

    const { stays } = segmentFixes(createItineraryFixes(legs, { origin }));

    expect(stays).toHaveLength(1);
    expect(computeDistanceM(stays[0], center)).toBeLessThan(2);
  });
});

describe("drift", () => {
  const hourAtRest = createTrack([3600, 0]);

  test("an excursion of 250 m without reported movement is part of the stay", () => {
    expect(listSegmentKinds(displaceFixes(hourAtRest, 1200, 1600, 250))).toEqual(["stay"]);
  });

  test("drift does not move the center", () => {
    const { stays } = segmentFixes(displaceFixes(hourAtRest, 1200, 1600, 250));

    expect(computeDistanceM(stays[0], offsetFromOrigin(0))).toBeLessThan(1);
  });

  test("drift in the first minutes does not delay the arrival", () => {
    const { stays } = segmentFixes(displaceFixes(createTrack(WALK, [900, 0]), 420, 540, 200));

    expect(stays).toMatchObject([{ arrivedAt: 300_000 }]);
  });

  test("a line that ends during drift gains no trip", () => {
    expect(listSegmentKinds(displaceFixes(hourAtRest, 3400, 3700, 200))).toEqual(["stay"]);
  });

  test("one drifted fix that reports a speed does not end the stay", () => {
    const fixes = [
      createFix(0, 0),
      createFix(600, 0),
      createFix(660, 130, { speedMps: 0.7 }),
      createFix(720, 130),
    ];

    expect(listSegmentKinds(fixes)).toEqual(["stay"]);
  });

  test("a position that holds for over 10 minutes is a new stay", () => {
    expect(listSegmentKinds(displaceFixes(hourAtRest, 1800, 3700, 200))).toEqual([
      "stay",
      "trip",
      "stay",
    ]);
  });

  test("a walk of 200 m and back is a trip", () => {
    const { trips } = segmentFixes(createTrack([600, 0], [200, 1], [200, -1], [600, 0]));

    expect(trips).toMatchObject([{ distanceM: expect.closeTo(400, 0) }]);
  });
});

describe("signal gaps", () => {
  test("a gap that ends where it began is a stay", () => {
    const { stays } = segmentFixes(removeFixes(createTrack(WALK, [3600, 0], WALK), 300, 3900));

    expect(stays).toMatchObject([{ arrivedAt: 300_000, leftAt: 3_900_000 }]);
  });

  test("the drive to the first fix after a gap is not part of the stay", () => {
    const { stays } = segmentFixes(removeFixes(createTrack(WALK, [3600, 0], [300, 8]), 300, 3960));

    expect(stays[0].leftAt / 1000).toBeCloseTo(3900, -1);
  });

  test("a gap that ends far away is travel in a straight line", () => {
    const { segments } = segmentFixes(removeFixes(createTrack(WALK, [900, 10], WALK), 300, 1205));

    expect(segments).toMatchObject([{ metrics: { distanceM: expect.closeTo(9840, 0) } }]);
  });

  test("a slow walk logged every 15 minutes has no stay", () => {
    const points = Array.from({ length: 8 }, (_, index) => createFix(index * 900, index * 700));

    expect(listSegmentKinds(removeAccuracyAndSpeed(points))).toEqual(["trip"]);
  });
});

describe("a span in progress", () => {
  test("has no stay before 5 minutes of silence", () => {
    expect(listSegmentKinds(createTrack(WALK), createOpenEnd(599))).toEqual(["trip"]);
  });

  test("has an open stay after 5 minutes of silence", () => {
    const { stays } = segmentFixes(createTrack(WALK), createOpenEnd(600));

    expect(stays).toMatchObject([{ arrivedAt: 300_000, leftAt: null }]);
  });

  test("has a stay 5 minutes after its only fix", () => {
    expect(listSegmentKinds([createFix(0, 0)], createOpenEnd(300))).toEqual(["stay"]);
  });

  test("has a stay at the one fix that followed a ride underground", () => {
    const { stays } = segmentFixes(
      [...createTrack(WALK), createFix(1200, 9000)],
      createOpenEnd(1500),
    );

    expect(stays).toMatchObject([{ arrivedAt: 1_200_000, leftAt: null }]);
  });

  test("has a stay in silence 200 m after a red light", () => {
    const fixes = [...createTrack([120, 10], [120, 0]), createFix(300, 1400), createFix(310, 1402)];

    expect(segmentFixes(fixes, createOpenEnd(610)).stays).toMatchObject([{ arrivedAt: 300_000 }]);
  });

  test("has no stay in a tunnel entered at motorway speed", () => {
    expect(listSegmentKinds(createTrack([300, 28]), createOpenEnd(900))).toEqual(["trip"]);
  });

  test("has no segment while standing for less than 5 minutes", () => {
    expect(listSegmentKinds(createItineraryFixes([stayFor(4)]), createOpenEnd(240))).toEqual([]);
  });

  test.each([
    ["walk", travelTo("walk", 60_000)],
    ["stay", stayFor(12 * 60)],
  ])("keeps only minutes of fixes after a 12-hour %s", (_, leg) => {
    const fixes = createItineraryFixes([leg]);

    const { state } = advanceSegmenter(
      INITIAL_SEGMENTER_STATE,
      fixes,
      createOpenEnd(fixes.at(-1).t / 1000),
    );

    expect(state.detector.pendingFixes.length).toBeLessThan(60);
  });
});
