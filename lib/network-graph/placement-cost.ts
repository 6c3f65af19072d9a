/** Rates a node's grid point, with edges taken as straight segments. Distances are in cells. */
import type { Point } from "@/lib/geo/route-geometry";
import {
  computeConflictCost,
  createSegment,
  type NodeObstacles,
  type Segment,
  selectObstacles,
} from "@/lib/network-graph/edge-conflicts";
import type { GraphEdge } from "@/lib/network-graph/types";

/** Leaves a free grid point between any two nodes, so that every edge has a route. */
const MIN_NODE_SPACING = 2;
/** Labels are wide, so a horizontal gap counts for less than a vertical one. */
const HORIZONTAL_GAP_FACTOR = 0.85;
/** Cosine of 30°: a smaller error in the bearing between two places is free. */
const FREE_BEARING_COSINE = 0.866;

const WEIGHTS = {
  displacement: 0.04,
  crowding: 1.6,
  bearing: 3,
  edgeBearing: 6,
  edgeLength: 0.12,
  bend: 1.8,
};

export interface PlacementProblem {
  positions: Point[];
  targets: readonly Point[];
  /** `bearings[from][to]` is the geographic unit vector between two nodes. */
  bearings: readonly Point[][];
  /** The free radius that each node should have. */
  clearances: readonly number[];
  edges: readonly GraphEdge[];
  neighborIndexes: readonly number[][];
}

export function areTooClose(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < MIN_NODE_SPACING &&
    Math.abs(first.y - second.y) < MIN_NODE_SPACING
  );
}

function computeBearingError(cosine: number): number {
  return cosine < FREE_BEARING_COSINE ? (FREE_BEARING_COSINE - cosine) ** 2 : 0;
}

function computeSpacingCost(
  { positions, bearings, clearances }: PlacementProblem,
  index: number,
  limit: number,
): number {
  const position = positions[index];
  const { x, y } = position;
  const nodeBearings = bearings[index];
  const clearance = clearances[index];
  let cost = 0;
  for (let otherIndex = 0; otherIndex < positions.length && cost < limit; otherIndex += 1) {
    if (otherIndex === index) continue;
    const other = positions[otherIndex];
    const deltaX = other.x - x;
    const deltaY = other.y - y;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const preferredGap = clearance + clearances[otherIndex];
    if (distance * HORIZONTAL_GAP_FACTOR < preferredGap) {
      if (areTooClose(position, other)) return Infinity;
      const shortfall = preferredGap - Math.hypot(deltaX * HORIZONTAL_GAP_FACTOR, deltaY);
      if (shortfall > 0) cost += WEIGHTS.crowding * shortfall * shortfall;
    }
    const bearing = nodeBearings[otherIndex];
    const cosine = (deltaX * bearing.x + deltaY * bearing.y) / distance;
    if (cosine < FREE_BEARING_COSINE) cost += WEIGHTS.bearing * computeBearingError(cosine);
  }
  return cost;
}

function computeShapeCost(problem: PlacementProblem, index: number): number {
  const { positions, targets, bearings, neighborIndexes } = problem;
  const { x, y } = positions[index];
  let cost = WEIGHTS.displacement * ((x - targets[index].x) ** 2 + (y - targets[index].y) ** 2);
  for (const neighborIndex of neighborIndexes[index]) {
    const deltaX = positions[neighborIndex].x - x;
    const deltaY = positions[neighborIndex].y - y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const bearing = bearings[index][neighborIndex];
    const error = computeBearingError((deltaX * bearing.x + deltaY * bearing.y) / length);
    cost += WEIGHTS.edgeLength * length + WEIGHTS.edgeBearing * error;
    if (deltaX * deltaY !== 0 && Math.abs(deltaX) !== Math.abs(deltaY)) cost += WEIGHTS.bend;
  }
  return cost;
}

/** Returns what node `index` can collide with within `maxMoveLength` of its current position. */
export function findObstacles(
  { positions, edges, neighborIndexes }: PlacementProblem,
  index: number,
  maxMoveLength: number,
): NodeObstacles {
  const listAdjacentSegments = (neighborIndex: number): Segment[] =>
    neighborIndexes[neighborIndex]
      .filter((otherIndex) => otherIndex !== index)
      .map((otherIndex) => createSegment(positions[neighborIndex], positions[otherIndex]));
  return selectObstacles(positions[index], maxMoveLength, {
    points: positions.filter((_, otherIndex) => otherIndex !== index),
    segments: edges
      .filter(({ hubIndex, spokeIndex }) => hubIndex !== index && spokeIndex !== index)
      .map(({ hubIndex, spokeIndex }) => createSegment(positions[hubIndex], positions[spokeIndex])),
    neighbors: neighborIndexes[index].map((neighborIndex) => ({
      end: positions[neighborIndex],
      adjacentSegments: listAdjacentSegments(neighborIndex),
    })),
  });
}

/** Returns the cost of node `index` at its current position, or any value from `limit` up once that is reached. */
export function computePlacementCost(
  problem: PlacementProblem,
  index: number,
  obstacles: NodeObstacles,
  limit: number,
): number {
  let cost = computeShapeCost(problem, index);
  if (cost < limit) cost += computeSpacingCost(problem, index, limit - cost);
  if (cost < limit) cost += computeConflictCost(problem.positions[index], obstacles, limit - cost);
  return cost;
}
