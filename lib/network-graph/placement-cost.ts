/** Rates a node's grid point, with edges taken as straight segments. Distances are in cells. */
import type { Point } from "@/lib/geo/route-geometry";
import type { GraphEdge } from "@/lib/network-graph/types";

/** Leaves a free grid point between any two nodes, so that every edge has a route. */
const MIN_NODE_SPACING = 2;
/** Labels are wide, so a horizontal gap counts for less than a vertical one. */
const HORIZONTAL_GAP_FACTOR = 0.85;
const PREFERRED_EDGE_CLEARANCE = 1.6;
/** Cosine of 40°: closer edges compete for one of a node's eight directions. */
const NARROW_ANGLE_COSINE = 0.766;
/** Cosine of 30°: a smaller error in the bearing between two places is free. */
const FREE_BEARING_COSINE = 0.866;

const WEIGHTS = {
  displacement: 0.04,
  crowding: 1.6,
  bearing: 3,
  edgeBearing: 6,
  edgeLength: 0.12,
  bend: 1.8,
  narrowAngle: 2.5,
  obstruction: 5,
  crossing: 4,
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

function computeBearingError(bearing: Point, unitX: number, unitY: number): number {
  const excess = FREE_BEARING_COSINE - (unitX * bearing.x + unitY * bearing.y);
  return excess > 0 ? excess * excess : 0;
}

function computeSpacingCost(
  { positions, bearings, clearances }: PlacementProblem,
  index: number,
): number {
  const position = positions[index];
  const nodeBearings = bearings[index];
  let cost = 0;
  for (let otherIndex = 0; otherIndex < positions.length; otherIndex += 1) {
    if (otherIndex === index) continue;
    const other = positions[otherIndex];
    const deltaX = other.x - position.x;
    const deltaY = other.y - position.y;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const preferredGap = clearances[index] + clearances[otherIndex];
    if (distance * HORIZONTAL_GAP_FACTOR < preferredGap) {
      if (areTooClose(position, other)) return Infinity;
      const gap = Math.hypot(deltaX * HORIZONTAL_GAP_FACTOR, deltaY);
      cost += WEIGHTS.crowding * Math.max(0, preferredGap - gap) ** 2;
    }
    cost +=
      WEIGHTS.bearing *
      computeBearingError(nodeBearings[otherIndex], deltaX / distance, deltaY / distance);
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
    const error = computeBearingError(
      bearings[index][neighborIndex],
      deltaX / length,
      deltaY / length,
    );
    cost += WEIGHTS.edgeLength * length + WEIGHTS.edgeBearing * error;
    if (deltaX * deltaY !== 0 && Math.abs(deltaX) !== Math.abs(deltaY)) cost += WEIGHTS.bend;
  }
  return cost;
}

function computeObstructionCost(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const crossProduct = offsetX * deltaY - offsetY * deltaX;
  const squaredClearance = (crossProduct * crossProduct) / squaredLength;
  if (squaredClearance >= PREFERRED_EDGE_CLEARANCE * PREFERRED_EDGE_CLEARANCE) return 0;
  const projection = offsetX * deltaX + offsetY * deltaY;
  if (projection <= 0 || projection >= squaredLength) return 0;
  return WEIGHTS.obstruction * (1 - Math.sqrt(squaredClearance) / PREFERRED_EDGE_CLEARANCE);
}

function computeAngleCost(vertex: Point, firstEnd: Point, secondEnd: Point): number {
  const firstX = firstEnd.x - vertex.x;
  const firstY = firstEnd.y - vertex.y;
  const secondX = secondEnd.x - vertex.x;
  const secondY = secondEnd.y - vertex.y;
  const cosine =
    (firstX * secondX + firstY * secondY) /
    Math.sqrt((firstX * firstX + firstY * firstY) * (secondX * secondX + secondY * secondY));
  return firstEnd !== secondEnd && cosine > NARROW_ANGLE_COSINE ? WEIGHTS.narrowAngle : 0;
}

/** Returns whether the line through `start` and `end` has the other two points on opposite sides. */
function separatesPoints(start: Point, end: Point, first: Point, second: Point): boolean {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const firstSide = deltaX * (first.y - start.y) - deltaY * (first.x - start.x);
  return firstSide * (deltaX * (second.y - start.y) - deltaY * (second.x - start.x)) < 0;
}

/** Rates the edge from `start` to `end`, which are elements of `positions`, against all nodes and edges. */
function computeConflictCost(
  { positions, edges }: PlacementProblem,
  start: Point,
  end: Point,
): number {
  let cost = 0;
  for (let index = 0; index < positions.length; index += 1) {
    cost += computeObstructionCost(positions[index], start, end);
  }
  for (let index = 0; index < edges.length; index += 1) {
    const hub = positions[edges[index].hubIndex];
    const spoke = positions[edges[index].spokeIndex];
    if (hub === end || spoke === end) {
      cost += computeAngleCost(end, start, hub === end ? spoke : hub);
    } else if (hub === start || spoke === start) {
      // The other edge at `start` counts the same angle again.
      cost += computeAngleCost(start, end, hub === start ? spoke : hub) / 2;
    } else if (separatesPoints(start, end, hub, spoke) && separatesPoints(hub, spoke, start, end)) {
      cost += WEIGHTS.crossing;
    }
  }
  return cost;
}

/** Returns the cost of node `index` at its current position, or any value from `limit` up once that is reached. */
export function computePlacementCost(
  problem: PlacementProblem,
  index: number,
  limit: number,
): number {
  const { positions, edges } = problem;
  const neighborIndexes = problem.neighborIndexes[index];
  let cost = computeShapeCost(problem, index);
  if (cost < limit) cost += computeSpacingCost(problem, index);
  for (let edgeIndex = 0; edgeIndex < edges.length && cost < limit; edgeIndex += 1) {
    const { hubIndex, spokeIndex } = edges[edgeIndex];
    cost += computeObstructionCost(positions[index], positions[hubIndex], positions[spokeIndex]);
  }
  for (let rank = 0; rank < neighborIndexes.length && cost < limit; rank += 1) {
    cost += computeConflictCost(problem, positions[index], positions[neighborIndexes[rank]]);
  }
  return cost;
}
