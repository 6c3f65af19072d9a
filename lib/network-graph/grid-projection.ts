/** Maps geographic offsets to grid coordinates one axis at a time, which keeps their compass order. */
import type { Point, Size } from "@/lib/geo/route-geometry";

/** Consecutive places are one step apart, or a little more when they are in different cities. */
const MIN_INTERCITY_GAP_M = 50_000;
const INTERCITY_STEP = 1.5;

function sortIndexes(values: readonly number[]): number[] {
  return values.map((_, index) => index).sort((first, second) => values[first] - values[second]);
}

function rankCoordinates(valuesM: readonly number[]): number[] {
  const ranks = valuesM.map(() => 0);
  const indexes = sortIndexes(valuesM);
  indexes.slice(1).forEach((index, order) => {
    const previousIndex = indexes[order];
    const isIntercity = valuesM[index] - valuesM[previousIndex] > MIN_INTERCITY_GAP_M;
    ranks[index] = ranks[previousIndex] + (isIntercity ? INTERCITY_STEP : 1);
  });
  return ranks;
}

/** Fills `gridSize` with `offsets` by rank. A dense center spreads, and distant places move in. */
export function projectOverview(offsets: readonly Point[], gridSize: Size): Point[] {
  const columns = rankCoordinates(offsets.map(({ x }) => x));
  const rows = rankCoordinates(offsets.map(({ y }) => y));
  const width = Math.max(...columns, 1);
  const height = Math.max(...rows, 1);
  return columns.map((column, index) => ({
    x: (column / width) * gridSize.width,
    y: (rows[index] / height) * gridSize.height,
  }));
}

/** Spaces `values` evenly, by rank, between the `anchors` of the leading values. */
function interpolateRanks(values: readonly number[], anchors: readonly number[]): number[] {
  const stops = [...anchors].sort((first, second) => first - second);
  const start = stops[0] - 1;
  const end = stops[stops.length - 1] + 1;
  // Anchors often share a grid line. Moving each halfway to an even spacing opens the intervals between them.
  const limits = [start, ...stops, end].map(
    (limit, rank) => (limit + start + ((end - start) * rank) / (stops.length + 1)) / 2,
  );
  const intervals: number[][] = [[]];
  for (const index of sortIndexes(values)) {
    if (index < anchors.length) intervals.push([]);
    else intervals[intervals.length - 1].push(index);
  }
  const results = values.map((_, index) => anchors.at(index) ?? 0);
  intervals.forEach((indexes, intervalIndex) => {
    const step = (limits[intervalIndex + 1] - limits[intervalIndex]) / (indexes.length + 1);
    indexes.forEach((index, rank) => (results[index] = limits[intervalIndex] + (rank + 1) * step));
  });
  return results;
}

/** Returns a grid point for every offset, relative to the placed nodes of the overview. */
export function projectDetail(
  offsets: readonly Point[],
  overviewPositions: readonly Point[],
): Point[] {
  const [columns, rows] = (["x", "y"] as const).map((axis) =>
    interpolateRanks(
      offsets.map((offset) => offset[axis]),
      overviewPositions.map((position) => position[axis]),
    ),
  );
  return columns.map((x, index) => ({ x, y: rows[index] }));
}

/** Searches squares of growing radius around `target`. `isFree` must accept some point. */
export function findNearestFreePoint(target: Point, isFree: (point: Point) => boolean): Point {
  const centerX = Math.round(target.x);
  const centerY = Math.round(target.y);
  for (let radius = 0; ; radius += 1) {
    let nearestPoint: Point | null = null;
    let nearestDistance = Infinity;
    for (let deltaY = -radius; deltaY <= radius; deltaY += 1) {
      const stepX = Math.abs(deltaY) === radius ? 1 : 2 * radius;
      for (let deltaX = -radius; deltaX <= radius; deltaX += stepX) {
        const point = { x: centerX + deltaX, y: centerY + deltaY };
        const distance = (point.x - target.x) ** 2 + (point.y - target.y) ** 2;
        if (distance < nearestDistance && isFree(point)) {
          nearestPoint = point;
          nearestDistance = distance;
        }
      }
    }
    if (nearestPoint) return nearestPoint;
  }
}
