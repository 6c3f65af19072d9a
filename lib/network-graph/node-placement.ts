import type { Point, Size } from "@/lib/geo/route-geometry";
import { findNearestFreePoint, projectOverview } from "@/lib/network-graph/grid-projection";
import {
  areTooClose,
  computePlacementCost,
  findObstacles,
  type PlacementProblem,
} from "@/lib/network-graph/placement-cost";
import type { GraphEdge } from "@/lib/network-graph/types";

const MAX_SMALL_NODE_COUNT = 16;

/** Returns the offsets of a square of grid points, without its center. */
function listMoves(radius: number, step = 1): Point[] {
  const deltas = Array.from(
    { length: (2 * radius) / step + 1 },
    (_, index) => index * step - radius,
  );
  return deltas
    .flatMap((y) => deltas.map((x) => ({ x, y })))
    .filter(({ x, y }) => x !== 0 || y !== 0);
}

/** Each pass tries its moves on every node. Moving a node costs time in proportion to its degree. */
const SEARCH_LIMITS = {
  small: { passes: [3, 2, 1, 1].map((radius) => listMoves(radius)), maxDegree: 12 },
  large: { passes: [listMoves(2, 2), listMoves(1)], maxDegree: 6 },
};
/** In cells. A node with more edges needs more room for them to fan out. */
const CLEARANCE = { base: 1.6, perEdge: 0.17, max: 2.9 };
/** Only the most used edges shape the placement. */
const MAX_RATED_EDGE_COUNT = 36;

function computeBearing(from: Point, to: Point): Point {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

function isInsideGrid({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

export function listNeighborIndexes(nodeCount: number, edges: readonly GraphEdge[]): number[][] {
  const neighborIndexes = Array.from({ length: nodeCount }, (): number[] => []);
  for (const { hubIndex, spokeIndex } of edges) {
    neighborIndexes[hubIndex].push(spokeIndex);
    neighborIndexes[spokeIndex].push(hubIndex);
  }
  return neighborIndexes;
}

function createProblem(
  offsets: readonly Point[],
  edges: readonly GraphEdge[],
  gridSize: Size,
): PlacementProblem {
  const targets = projectOverview(offsets, gridSize);
  const positions: Point[] = [];
  const isFree = (point: Point): boolean =>
    isInsideGrid(point, gridSize) && !positions.some((other) => areTooClose(point, other));
  for (const target of targets) positions.push(findNearestFreePoint(target, isFree));

  const neighborIndexes = listNeighborIndexes(offsets.length, edges);
  const bearings = offsets.map((from) => offsets.map((to) => computeBearing(from, to)));
  const clearances = neighborIndexes.map(({ length }) =>
    Math.min(CLEARANCE.max, CLEARANCE.base + CLEARANCE.perEdge * length),
  );
  return { positions, targets, bearings, clearances, edges, neighborIndexes };
}

function moveToCheapestPoint(
  problem: PlacementProblem,
  index: number,
  moves: readonly Point[],
  gridSize: Size,
): void {
  const origin = problem.positions[index];
  // The first move is to a corner of the square, so none is longer.
  const obstacles = findObstacles(problem, index, Math.hypot(moves[0].x, moves[0].y));
  let cheapestPoint = origin;
  let lowestCost = computePlacementCost(problem, index, obstacles, Infinity);
  for (const move of moves) {
    const point = { x: origin.x + move.x, y: origin.y + move.y };
    if (!isInsideGrid(point, gridSize)) continue;
    problem.positions[index] = point;
    const cost = computePlacementCost(problem, index, obstacles, lowestCost);
    if (cost < lowestCost) {
      cheapestPoint = point;
      lowestCost = cost;
    }
  }
  problem.positions[index] = cheapestPoint;
}

/** Returns a grid point inside `gridSize` for each offset, improved by a bounded local search. */
export function placeNodes(
  offsets: readonly Point[],
  edges: readonly GraphEdge[],
  gridSize: Size,
): Point[] {
  const problem = createProblem(offsets, edges.slice(0, MAX_RATED_EDGE_COUNT), gridSize);
  const { passes, maxDegree } =
    SEARCH_LIMITS[offsets.length <= MAX_SMALL_NODE_COUNT ? "small" : "large"];
  for (const moves of passes) {
    for (let index = 0; index < offsets.length; index += 1) {
      if (problem.neighborIndexes[index].length > maxDegree) continue;
      moveToCheapestPoint(problem, index, moves, gridSize);
    }
  }
  return problem.positions;
}
