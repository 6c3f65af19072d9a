/** Rates how a node's straight edges collide with the rest of the drawing. Distances are in cells. */
import type { Point } from "@/lib/geo/route-geometry";

const PREFERRED_EDGE_CLEARANCE = 1.6;
/** Cosine of 40°: closer edges compete for one of a node's eight directions. */
const NARROW_ANGLE_COSINE = 0.766;
const WEIGHTS = { narrowAngle: 2.5, obstruction: 5, crossing: 4 };

/** From (x, y) to (x + deltaX, y + deltaY). */
export interface Segment extends Point {
  deltaX: number;
  deltaY: number;
  length: number;
}

/** What one edge of the moving node can collide with. */
interface EdgeObstacles {
  end: Point;
  /** The other edges at `end`, each starting there. */
  adjacentSegments: Segment[];
  points: Point[];
  segments: Segment[];
}

/** What a node and its edges can collide with, while only that node moves. */
export interface NodeObstacles {
  segments: Segment[];
  edges: EdgeObstacles[];
}

interface NodeSurroundings {
  /** The positions of the other nodes. */
  points: readonly Point[];
  /** The edges between the other nodes. */
  segments: readonly Segment[];
  neighbors: Pick<EdgeObstacles, "end" | "adjacentSegments">[];
}

export function createSegment({ x, y }: Point, end: Point): Segment {
  const deltaX = end.x - x;
  const deltaY = end.y - y;
  return { x, y, deltaX, deltaY, length: Math.sqrt(deltaX * deltaX + deltaY * deltaY) };
}

/** Returns whether the point lies in the rectangle that extends `margin` beyond `segment` on all sides. */
function isNearSegment({ x, y }: Point, segment: Segment, margin: number): boolean {
  const { deltaX, deltaY, length } = segment;
  const across = ((x - segment.x) * deltaY - (y - segment.y) * deltaX) / length;
  if (across >= margin || across <= -margin) return false;
  const along = ((x - segment.x) * deltaX + (y - segment.y) * deltaY) / length;
  return along > -margin && along < length + margin;
}

/** Keeps the `segments` that reach within `margin` of the line through `line`. With 0, they must cross it. */
function selectSegmentsAtLine(
  segments: readonly Segment[],
  { x, y, deltaX, deltaY, length }: Segment,
  margin: number,
): Segment[] {
  const limit = margin * length;
  const selectedSegments: Segment[] = [];
  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index];
    const startSide = deltaX * (segment.y - y) - deltaY * (segment.x - x);
    const endSide = startSide + deltaX * segment.deltaY - deltaY * segment.deltaX;
    if ((startSide < limit || endSide < limit) && (startSide > -limit || endSide > -limit))
      selectedSegments.push(segment);
  }
  return selectedSegments;
}

/** Returns whether `edge` can cross the line through `line` if its start moves by less than `margin`. */
function canCrossLine(edge: Segment, line: Segment, margin: number): boolean {
  const startSide = line.deltaX * (edge.y - line.y) - line.deltaY * (edge.x - line.x);
  const endSide = startSide + line.deltaX * edge.deltaY - line.deltaY * edge.deltaX;
  return endSide !== 0 && (endSide > 0 ? startSide : -startSide) < margin * line.length;
}

/** Discards what stays out of reach while the node moves at most `maxMoveLength` from `origin`. */
export function selectObstacles(
  origin: Point,
  maxMoveLength: number,
  { points, segments, neighbors }: NodeSurroundings,
): NodeObstacles {
  const margin = maxMoveLength + PREFERRED_EDGE_CLEARANCE;
  return {
    segments: segments.filter((segment) => isNearSegment(origin, segment, margin)),
    edges: neighbors.map(({ end, adjacentSegments }) => {
      const edge = createSegment(origin, end);
      return {
        end,
        adjacentSegments,
        points: points.filter((point) => point !== end && isNearSegment(point, edge, margin)),
        segments: selectSegmentsAtLine(segments, edge, maxMoveLength).filter((segment) =>
          canCrossLine(edge, segment, maxMoveLength),
        ),
      };
    }),
  };
}

function computeObstructionCost(point: Point, { x, y, deltaX, deltaY, length }: Segment): number {
  const offsetX = point.x - x;
  const offsetY = point.y - y;
  const across = (offsetX * deltaY - offsetY * deltaX) / length;
  if (across >= PREFERRED_EDGE_CLEARANCE || across <= -PREFERRED_EDGE_CLEARANCE) return 0;
  const projection = offsetX * deltaX + offsetY * deltaY;
  if (projection <= 0 || projection >= deltaX * deltaX + deltaY * deltaY) return 0;
  return WEIGHTS.obstruction * (1 - Math.abs(across) / PREFERRED_EDGE_CLEARANCE);
}

/** `edge` and `others` must all start, or all end, at one node. */
function computeAngleCost({ deltaX, deltaY, length }: Segment, others: readonly Segment[]): number {
  let cost = 0;
  for (let index = 0; index < others.length; index += 1) {
    const other = others[index];
    const dotProduct = deltaX * other.deltaX + deltaY * other.deltaY;
    if (dotProduct > 0 && dotProduct > NARROW_ANGLE_COSINE * length * other.length)
      cost += WEIGHTS.narrowAngle;
  }
  return cost;
}

function computeEdgeCost(
  edge: Segment,
  { adjacentSegments, points, segments }: EdgeObstacles,
): number {
  let cost = computeAngleCost(edge, adjacentSegments);
  for (let index = 0; index < points.length; index += 1)
    cost += computeObstructionCost(points[index], edge);
  const candidates = selectSegmentsAtLine(segments, edge, 0);
  for (let index = 0; index < candidates.length; index += 1)
    if (canCrossLine(edge, candidates[index], 0)) cost += WEIGHTS.crossing;
  return cost;
}

/** Returns the cost of the node at `position`, or any value from `limit` up once that is reached. */
export function computeConflictCost(
  position: Point,
  { segments, edges }: NodeObstacles,
  limit: number,
): number {
  let cost = 0;
  for (let index = 0; index < segments.length && cost < limit; index += 1)
    cost += computeObstructionCost(position, segments[index]);
  const ratedEdges: Segment[] = [];
  for (let index = 0; index < edges.length && cost < limit; index += 1) {
    const edge = createSegment(edges[index].end, position);
    cost += computeAngleCost(edge, ratedEdges) + computeEdgeCost(edge, edges[index]);
    ratedEdges.push(edge);
  }
  return cost;
}
