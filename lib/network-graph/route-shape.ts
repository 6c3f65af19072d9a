import { buildPolylinePath, type Point } from "@/lib/geo/route-geometry";
import { LINK_LENGTHS, movePoint, rotateDirection } from "@/lib/network-graph/directions";
import type { EdgeRoute, Run } from "@/lib/network-graph/types";

const ZERO = { x: 0, y: 0 };

/** Returns the grid points where `route` starts, bends and ends. */
export function listRouteCorners({ edge, runs }: EdgeRoute, positions: readonly Point[]): Point[] {
  const corners = [positions[edge.spokeIndex]];
  runs.forEach((run, index) =>
    corners.push(movePoint(corners[index], run.direction, run.linkCount)),
  );
  return corners;
}

/** Returns the vector of `length` that points to the right of `run`. */
function computeNormal({ direction }: Run, length: number): Point {
  return movePoint(ZERO, rotateDirection(direction, 2), length / LINK_LENGTHS[direction]);
}

/** Returns where the lanes of two consecutive runs intersect, in lane widths from their corner. */
function computeLaneOffset(before: Run, after: Run): Point {
  if (before === after) return computeNormal(before, before.lane);
  const first = computeNormal(before, 1);
  const second = computeNormal(after, 1);
  const determinant = first.x * second.y - first.y * second.x;
  return {
    x: (before.lane * second.y - after.lane * first.y) / determinant,
    y: (after.lane * first.x - before.lane * second.x) / determinant,
  };
}

/** Returns the polyline of `route` with each run shifted into its lane. `laneWidth` is in cells. */
export function buildRoutePolyline(
  route: EdgeRoute,
  positions: readonly Point[],
  laneWidth: number,
): Point[] {
  const { runs, ending } = route;
  const lastRun = runs[runs.length - 1];
  const corners = listRouteCorners(route, positions);
  // The trunk may curve at the end of the shared link, where a straight branch would stick out.
  if (ending === "trunk")
    corners[runs.length] = movePoint(corners[runs.length], lastRun.direction, -0.5);
  return corners.map(({ x, y }, index) => {
    const offset = computeLaneOffset(runs[Math.max(0, index - 1)], runs.at(index) ?? lastRun);
    return { x: x + offset.x * laneWidth, y: y + offset.y * laneWidth };
  });
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the point `distance` from `from` toward `to`, but at most `maxFraction` of the way. */
function moveToward(from: Point, to: Point, distance: number, maxFraction: number): Point {
  const fraction = Math.min(maxFraction, distance / Math.hypot(to.x - from.x, to.y - from.y));
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns an SVG path whose curves begin `curveLength` before each corner. */
export function buildRoundedPath(points: readonly Point[], curveLength: number): string {
  const lastIndex = points.length - 1;
  let path = `M${formatPoint(points[0])}`;
  for (let index = 1; index < lastIndex; index += 1) {
    const corner = points[index];
    const entry = moveToward(corner, points[index - 1], curveLength, index === 1 ? 1 : 0.5);
    const exit = moveToward(
      corner,
      points[index + 1],
      curveLength,
      index + 1 === lastIndex ? 1 : 0.5,
    );
    path += `L${formatPoint(entry)}Q${formatPoint(corner)} ${formatPoint(exit)}`;
  }
  return `${path}L${formatPoint(points[lastIndex])}`;
}

/** Returns the SVG path of a triangle that continues the segment from `start` to `end`. */
export function buildArrowheadPath(start: Point, end: Point, halfWidth: number): string {
  const factor = halfWidth / Math.hypot(end.x - start.x, end.y - start.y);
  const x = (end.x - start.x) * factor;
  const y = (end.y - start.y) * factor;
  return buildPolylinePath([
    { x: end.x - x / 2 - y, y: end.y - y / 2 + x },
    { x: end.x + x, y: end.y + y },
    { x: end.x - x / 2 + y, y: end.y - y / 2 - x },
  ]);
}
