import { computeTripMetrics } from "@/lib/segmentation/trip-metrics";
import {
  createFix,
  createTrack,
  displaceFixes,
} from "@/tests/lib/segmentation/support/segmentation-fixture";

test("the distance is the sum of the steps", () => {
  expect(computeTripMetrics(createTrack([100, 5], [40, -5])).distanceM).toBeCloseTo(700, 1);
});

test("the moving time excludes a halt", () => {
  expect(computeTripMetrics(createTrack([100, 5], [120, 0], [100, 5])).movingS).toBe(200);
});

test("the maximum speed is that of the fastest stretch", () => {
  expect(computeTripMetrics(createTrack([100, 10], [20, 22], [100, 10])).maxSpeedMps).toBeCloseTo(
    22,
    1,
  );
});

test("the maximum speed ignores a displaced fix", () => {
  const fixes = displaceFixes(createTrack([600, 1.2], [60, 1.6]), 295, 305, 45);

  expect(computeTripMetrics(fixes).maxSpeedMps).toBeCloseTo(1.6, 1);
});

test("the maximum speed of a single step is its average", () => {
  expect(computeTripMetrics([createFix(0, 0), createFix(60, 600)]).maxSpeedMps).toBeCloseTo(10, 1);
});

test("a single fix has no distance, time or speed", () => {
  expect(computeTripMetrics([createFix(0, 0)])).toMatchObject({
    distanceM: 0,
    movingS: 0,
    maxSpeedMps: 0,
    modeGuess: "walk",
  });
});

test("fixes with equal timestamps add distance at a finite speed", () => {
  const fixes = [createFix(0, 0), createFix(60, 300), createFix(60, 400), createFix(120, 600)];

  expect(computeTripMetrics(fixes)).toMatchObject({
    distanceM: expect.closeTo(600, 1),
    maxSpeedMps: expect.closeTo(5, 1),
  });
});
