import { computeDistanceM } from "@/lib/geo/distance";
import { fitRoute, simplifyRoute } from "@/lib/geo/route-geometry";
import { chooseScaleLength } from "@/lib/geo/scale-length";

const ANTIMERIDIAN_ROUTE = [
  { lat: 0, lon: 179.995 },
  { lat: 0, lon: -179.995 },
];
const CANVAS_SIZE = { width: 300, height: 200 };

test("measures the short way across the antimeridian", () => {
  expect(computeDistanceM(...ANTIMERIDIAN_ROUTE)).toBeCloseTo(1112, 0);
});

test("draws an eastward route across the antimeridian from left to right", () => {
  expect(
    fitRoute(ANTIMERIDIAN_ROUTE, CANVAS_SIZE, 20).points.map(({ x }) => Math.round(x)),
  ).toEqual([20, 280]);
});

test("centers a route that has no extent", () => {
  expect(fitRoute([{ lat: 1, lon: 1 }], CANVAS_SIZE, 20).points).toEqual([{ x: 150, y: 100 }]);
});

test("simplifying keeps the corner and drops the collinear point", () => {
  const [start, collinear, corner, end] = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 0.01 },
    { lat: 0, lon: 0.02 },
    { lat: 0.02, lon: 0.02 },
  ];

  expect(simplifyRoute([start, collinear, corner, end])).toEqual([start, corner, end]);
});

test.each([
  { maxLengthM: 480, units: "km", expected: { value: 200, unit: "m" } },
  { maxLengthM: 7000, units: "km", expected: { value: 5, unit: "km" } },
  { maxLengthM: 480, units: "mi", expected: { value: 1000, unit: "ft" } },
])("the scale bar for $maxLengthM m in $units is $expected", ({ maxLengthM, units, expected }) => {
  expect(chooseScaleLength(maxLengthM, units)).toMatchObject(expected);
});
