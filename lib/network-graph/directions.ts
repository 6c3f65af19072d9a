import type { Point } from "@/lib/geo/route-geometry";

/** Clockwise from east, with y pointing down. Odd directions are diagonal. */
export const DIRECTION_VECTORS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: 0 },
  { x: -1, y: -1 },
  { x: 0, y: -1 },
  { x: 1, y: -1 },
];

export const DIRECTION_COUNT = DIRECTION_VECTORS.length;

export const LINK_LENGTHS = DIRECTION_VECTORS.map(({ x, y }) => Math.hypot(x, y));

/** Rotates `direction` clockwise by `stepCount` times 45°. */
export function rotateDirection(direction: number, stepCount: number): number {
  return (direction + stepCount + DIRECTION_COUNT) % DIRECTION_COUNT;
}

export function reverseDirection(direction: number): number {
  return rotateDirection(direction, DIRECTION_COUNT / 2);
}

export function movePoint({ x, y }: Point, direction: number, linkCount: number): Point {
  const vector = DIRECTION_VECTORS[direction];
  return { x: x + vector.x * linkCount, y: y + vector.y * linkCount };
}

export function findNearestDirection(from: Point, to: Point): number {
  const turns = Math.atan2(to.y - from.y, to.x - from.x) / (2 * Math.PI);
  return rotateDirection(0, Math.round(turns * DIRECTION_COUNT));
}

/** Returns the grid points strictly between two points, or none if no single direction joins them. */
export function listPointsBetween(from: Point, to: Point): Point[] {
  const direction = findNearestDirection(from, to);
  const linkCount = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  const end = movePoint(from, direction, linkCount);
  if (end.x !== to.x || end.y !== to.y) return [];
  return Array.from({ length: linkCount - 1 }, (_, index) => movePoint(from, direction, index + 1));
}
