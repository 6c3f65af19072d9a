import type { Bounds, Point, Size } from "@/lib/geo/route-geometry";

export function getViewportBounds({ width, height }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

export function createCenteredBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  "worklet";
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** A negative `margin` shrinks the bounds. */
export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function uniteBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

export function containsPoint({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function computeDistanceToBounds({ x, y }: Point, bounds: Bounds): number {
  const gapX = Math.max(bounds.minX - x, x - bounds.maxX, 0);
  const gapY = Math.max(bounds.minY - y, y - bounds.maxY, 0);
  return Math.sqrt(gapX * gapX + gapY * gapY);
}
