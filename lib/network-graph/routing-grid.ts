/** The grid that edges are routed on. A link index is `vertex * DIRECTION_COUNT + direction`. */
import type { Bounds, Point } from "@/lib/geo/route-geometry";
import { containsPoint } from "@/lib/map-view/bounds";
import {
  DIRECTION_COUNT,
  DIRECTION_VECTORS,
  reverseDirection,
  rotateDirection,
} from "@/lib/network-graph/directions";
import type { Lane } from "@/lib/network-graph/types";

/** Penalties are in cells of extra route length. */
const NODE_PROXIMITY_PENALTY = 0.8;
const CROSSING_PENALTY = 1.3;
/** Indexed by the number of occupied lanes. */
const SHARING_PENALTIES = [0, 0.2, 1.5, 15];

export const LANES: readonly Lane[] = [0, 1, -1];

export interface RoutingGrid {
  bounds: Bounds;
  columnCount: number;
  /** The difference in vertex index for one link, by direction. */
  vertexSteps: number[];
  /** Infinite for a node and for the frame around `bounds`. */
  vertexPenalties: Float32Array;
  linkPenalties: Float32Array;
  /** Bit `lane + 1` is set when that lane of the link is occupied. */
  laneMasks: Uint8Array;
}

export function createRoutingGrid(bounds: Bounds): RoutingGrid {
  const columnCount = bounds.maxX - bounds.minX + 3;
  const rowCount = bounds.maxY - bounds.minY + 3;
  const vertexPenalties = new Float32Array(columnCount * rowCount).fill(Infinity);
  for (let row = 1; row < rowCount - 1; row += 1) {
    vertexPenalties.fill(0, row * columnCount + 1, (row + 1) * columnCount - 1);
  }
  return {
    bounds,
    columnCount,
    vertexSteps: DIRECTION_VECTORS.map(({ x, y }) => y * columnCount + x),
    vertexPenalties,
    linkPenalties: new Float32Array(vertexPenalties.length * DIRECTION_COUNT),
    laneMasks: new Uint8Array(vertexPenalties.length * DIRECTION_COUNT),
  };
}

export function getVertex({ bounds, columnCount }: RoutingGrid, { x, y }: Point): number {
  return (y - bounds.minY + 1) * columnCount + (x - bounds.minX + 1);
}

export function getStartVertex(link: number): number {
  return Math.floor(link / DIRECTION_COUNT);
}

/** Returns the length of the shortest route on an empty grid. */
export function computeGridDistance(
  { columnCount }: RoutingGrid,
  from: number,
  to: number,
): number {
  const width = Math.abs((from % columnCount) - (to % columnCount));
  const height = Math.abs(Math.floor(from / columnCount) - Math.floor(to / columnCount));
  return width + height - (2 - Math.SQRT2) * (width < height ? width : height);
}

export function reverseLink(grid: RoutingGrid, link: number): number {
  const direction = link % DIRECTION_COUNT;
  const endVertex = getStartVertex(link) + grid.vertexSteps[direction];
  return endVertex * DIRECTION_COUNT + reverseDirection(direction);
}

export function raiseLinkPenalty(grid: RoutingGrid, link: number, penalty: number): void {
  if (penalty <= grid.linkPenalties[link]) return;
  grid.linkPenalties[link] = penalty;
  grid.linkPenalties[reverseLink(grid, link)] = penalty;
}

/** Returns the other diagonal of the cell that the diagonal from `vertex` in `direction` crosses. */
function getCrossingLink(grid: RoutingGrid, vertex: number, direction: number): number {
  const startVertex = vertex + grid.vertexSteps[rotateDirection(direction, -1)];
  return startVertex * DIRECTION_COUNT + rotateDirection(direction, 2);
}

/** Blocks the node's vertex and the diagonals that graze it, so other routes keep a cell away. */
export function occupyNode(grid: RoutingGrid, position: Point): void {
  const vertex = getVertex(grid, position);
  grid.vertexPenalties[vertex] = Infinity;
  for (let diagonal = 1; diagonal < DIRECTION_COUNT; diagonal += 2) {
    raiseLinkPenalty(grid, getCrossingLink(grid, vertex, diagonal), Infinity);
    const cornerVertex = vertex + grid.vertexSteps[diagonal];
    for (const stepCount of [3, -3]) {
      const link = cornerVertex * DIRECTION_COUNT + rotateDirection(diagonal, stepCount);
      raiseLinkPenalty(grid, link, NODE_PROXIMITY_PENALTY);
    }
  }
}

/** A crossing at a bend looks like a junction, so it costs double. */
export function occupyBend(grid: RoutingGrid, vertex: number): void {
  grid.vertexPenalties[vertex] += CROSSING_PENALTY;
}

export function isLaneOccupied(grid: RoutingGrid, link: number, lane: Lane): boolean {
  return (grid.laneMasks[link] & (1 << (lane + 1))) !== 0;
}

export function occupyLane(grid: RoutingGrid, link: number, lane: Lane): void {
  grid.laneMasks[link] |= 1 << (lane + 1);
  grid.laneMasks[reverseLink(grid, link)] |= 1 << (1 - lane);
  const laneCount = LANES.filter((candidate) => isLaneOccupied(grid, link, candidate)).length;
  raiseLinkPenalty(grid, link, SHARING_PENALTIES[laneCount]);

  const direction = link % DIRECTION_COUNT;
  const vertex = getStartVertex(link);
  grid.vertexPenalties[vertex] += CROSSING_PENALTY;
  if (direction % 2 === 1) {
    raiseLinkPenalty(grid, getCrossingLink(grid, vertex, direction), CROSSING_PENALTY);
  }
}

/** Returns whether `point` and its eight neighbors are inside the grid and free of nodes and routes. */
export function hasRoomForNode(grid: RoutingGrid, point: Point): boolean {
  if (!containsPoint(grid.bounds, point)) return false;
  const vertex = getVertex(grid, point);
  return (
    grid.vertexPenalties[vertex] === 0 &&
    grid.vertexSteps.every((step) => grid.vertexPenalties[vertex + step] === 0)
  );
}
