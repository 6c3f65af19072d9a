import type { Point } from "@/lib/geo/route-geometry";
import { DIRECTION_COUNT, findNearestDirection } from "@/lib/network-graph/directions";
import { listNeighborIndexes } from "@/lib/network-graph/node-placement";
import { getVertex, raiseLinkPenalty, type RoutingGrid } from "@/lib/network-graph/routing-grid";
import type { GraphEdge } from "@/lib/network-graph/types";

const EAST = 0;
const WEST = 4;
const MIN_HUB_DEGREE = 5;
/** In cells of extra route length. */
const LABEL_PORT_PENALTY = 5;

/** Keeps the east or the west link of each busy node free, so that its label has a gap to sit in. */
export function reserveLabelPorts(
  grid: RoutingGrid,
  positions: readonly Point[],
  edges: readonly GraphEdge[],
): void {
  listNeighborIndexes(positions.length, edges).forEach((neighborIndexes, index) => {
    if (neighborIndexes.length < MIN_HUB_DEGREE) return;
    const position = positions[index];
    // A neighbor in the same row counts double, because its edge would lose a straight route.
    const computeDemand = (direction: number): number =>
      neighborIndexes
        .map((neighborIndex) => positions[neighborIndex])
        .filter((neighbor) => findNearestDirection(position, neighbor) === direction)
        .reduce((demand, neighbor) => demand + (neighbor.y === position.y ? 2 : 1), 0);
    const direction = computeDemand(WEST) < computeDemand(EAST) ? WEST : EAST;
    raiseLinkPenalty(
      grid,
      getVertex(grid, position) * DIRECTION_COUNT + direction,
      LABEL_PORT_PENALTY,
    );
  });
}
