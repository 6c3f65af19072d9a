import simplify from "simplify-js";

import type { Coordinate } from "@/lib/domain/types";
import { computeOffset } from "@/lib/geo/distance";

/** Below the accuracy of a fix, so a simplified route still follows its street. */
const MIN_TOLERANCE_M = 4;
/** Less than a pixel when the whole route is on screen. */
const TOLERANCE_PER_EXTENT = 1 / 2000;
/** Douglas-Peucker takes quadratic time on a zigzag, so it runs on bounded chunks. */
const SIMPLIFICATION_CHUNK_SIZE = 128;
const MIN_METERS_PER_PIXEL = 0.5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function computeBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

/** Projects to meters around the route's middle, with y pointing south as on a screen. */
function projectRoute(route: readonly Coordinate[]): (Point & { coordinate: Coordinate })[] {
  const origin = route[Math.floor(route.length / 2)];
  return route.map((coordinate) => {
    const { eastM, northM } = computeOffset(origin, coordinate);
    return { x: eastM, y: -northM, coordinate };
  });
}

export function simplifyRoute(route: readonly Coordinate[]): Coordinate[] {
  const points = projectRoute(route);
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const toleranceM = Math.max(
    MIN_TOLERANCE_M,
    Math.max(maxX - minX, maxY - minY) * TOLERANCE_PER_EXTENT,
  );
  const keptPoints = [points[0]];
  for (let index = 0; index < points.length - 1; index += SIMPLIFICATION_CHUNK_SIZE) {
    const chunk = points.slice(index, index + SIMPLIFICATION_CHUNK_SIZE + 1);
    // simplify-js returns a subset of the same point objects. The first ended the previous chunk.
    keptPoints.push(...(simplify(chunk, toleranceM) as typeof points).slice(1));
  }
  return keptPoints.map((point) => point.coordinate);
}

interface FittedRoute {
  points: Point[];
  metersPerPixel: number;
}

/** Centers `route` in `size`, north up, with at least `padding` on every side. */
export function fitRoute(route: readonly Coordinate[], size: Size, padding: number): FittedRoute {
  const points = projectRoute(route);
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const metersPerPixel = Math.max(
    (maxX - minX) / (size.width - 2 * padding),
    (maxY - minY) / (size.height - 2 * padding),
    MIN_METERS_PER_PIXEL,
  );
  return {
    metersPerPixel,
    points: points.map(({ x, y }) => ({
      x: size.width / 2 + (x - (minX + maxX) / 2) / metersPerPixel,
      y: size.height / 2 + (y - (minY + maxY) / 2) / metersPerPixel,
    })),
  };
}

export function buildPolylinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join("");
}
