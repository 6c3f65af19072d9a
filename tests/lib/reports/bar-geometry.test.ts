import fc from "fast-check";

import { computeAxisTicks, layOutBar } from "@/lib/reports/bar-geometry";

const PLOT = { width: 280, height: 100 };

test.each([
  [0, [0, 1]],
  [8.25, [0, 4, 8, 12]],
  [27, [0, 10, 20, 30]],
  [30, [0, 10, 20, 30]],
  [1368, [0, 500, 1000, 1500]],
])("the axis for a maximum of %d has the ticks %j", (maxValue, expectedTicks) => {
  expect(computeAxisTicks(maxValue, 1)).toEqual(expectedTicks);
});

test("the axis covers any maximum", () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (meters) => {
      expect(computeAxisTicks(meters / 1000, 0.1).at(-1)).toBeGreaterThanOrEqual(meters / 1000);
    }),
  );
});

test("a stacked bar reaches the height of its sum, gaps included", () => {
  expect(layOutBar([0.5, 0.25], 0, 7, PLOT).at(-1).y).toBe(25);
});

test("a bar is centered in its slot", () => {
  const [{ x, width }] = layOutBar([1], 2, 7, PLOT);

  expect(x + width / 2).toBeCloseTo(100);
});

test("a tiny segment stays visible", () => {
  expect(layOutBar([0.0001], 0, 7, PLOT)[0].height).toBe(2);
});
