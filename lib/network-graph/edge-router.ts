import type { Mode } from "@/lib/domain/types";
import type { Point } from "@/lib/geo/route-geometry";
import {
  DIRECTION_COUNT,
  findNearestDirection,
  LINK_LENGTHS,
  listPointsBetween,
  rotateDirection,
} from "@/lib/network-graph/directions";
import { type SearchProfile, searchRoute, type Trunk } from "@/lib/network-graph/route-search";
import {
  getVertex,
  isLaneOccupied,
  LANES,
  occupyBend,
  occupyLane,
  reverseLink,
  type RoutingGrid,
} from "@/lib/network-graph/routing-grid";
import type { EdgeRoute, GraphEdge, Lane } from "@/lib/network-graph/types";

/** In cells of extra length, per reserved vertex. */
const RESERVATION_PENALTY = 2;

interface EdgeRouter {
  /** Keeps other routes off the straight line that `edge` may take. `findRoute` ends the reservation. */
  reserveStraightRoute(edge: GraphEdge): void;
  /** Finds a route around everything that the grid holds, or an arrow if it must exceed `maxLength`. */
  findRoute(edge: GraphEdge, profile: SearchProfile, maxLength: number): EdgeRoute;
  /** Adds `route` to the grid, and lets later edges of its mode branch from it. */
  occupyRoute(route: EdgeRoute): void;
}

interface StraightSection {
  direction: number;
  links: number[];
}

/** One link of a route. Its lengths are measured from the start of the route. */
interface RouteStep {
  link: number;
  lane: Lane;
  startLength: number;
  endLength: number;
}

function splitAtBends(links: readonly number[]): StraightSection[] {
  const sections: StraightSection[] = [];
  for (const link of links) {
    const direction = link % DIRECTION_COUNT;
    const lastSection = sections.at(-1);
    if (lastSection?.direction === direction) lastSection.links.push(link);
    else sections.push({ direction, links: [link] });
  }
  return sections;
}

/** Returns the least occupied lane: the center, else the inside of the adjacent bend, which avoids a crossing. */
function chooseLane(grid: RoutingGrid, sections: readonly StraightSection[], index: number): Lane {
  const [before, after = before] = sections.slice(Math.max(0, index - 1));
  const isRightTurn = rotateDirection(after.direction, -before.direction) < DIRECTION_COUNT / 2;
  const lanes: readonly Lane[] = isRightTurn ? LANES : [0, -1, 1];
  const conflictCounts = lanes.map(
    (lane) => sections[index].links.filter((link) => isLaneOccupied(grid, link, lane)).length,
  );
  return lanes[conflictCounts.indexOf(Math.min(...conflictCounts))];
}

function createArrowRoute(edge: GraphEdge, positions: readonly Point[]): EdgeRoute {
  const direction = findNearestDirection(positions[edge.spokeIndex], positions[edge.hubIndex]);
  return { edge, runs: [{ direction, linkCount: 1, lane: 0 }], ending: "arrow" };
}

/** `positions` may grow while the router is in use. */
export function createEdgeRouter(grid: RoutingGrid, positions: readonly Point[]): EdgeRouter {
  const trunks = new Map<string, Trunk>();

  function getTrunk(nodeIndex: number, mode: Mode): Trunk {
    const key = `${nodeIndex} ${mode}`;
    const trunk: Trunk = trunks.get(key) ?? new Map();
    trunks.set(key, trunk);
    return trunk;
  }

  function penalizeStraightRoute({ hubIndex, spokeIndex }: GraphEdge, penalty: number): void {
    const vertices = listPointsBetween(positions[spokeIndex], positions[hubIndex]).map((point) =>
      getVertex(grid, point),
    );
    if (vertices.some((vertex) => grid.vertexPenalties[vertex] === Infinity)) return;
    for (const vertex of vertices) grid.vertexPenalties[vertex] += penalty;
  }

  return {
    reserveStraightRoute: (edge) => penalizeStraightRoute(edge, RESERVATION_PENALTY),

    findRoute(edge, profile, maxLength) {
      penalizeStraightRoute(edge, -RESERVATION_PENALTY);
      const trunk = getTrunk(edge.hubIndex, edge.mode);
      const startVertex = getVertex(grid, positions[edge.spokeIndex]);
      const hubVertex = getVertex(grid, positions[edge.hubIndex]);
      const links = searchRoute(grid, { startVertex, hubVertex, trunk, maxLength }, profile);
      if (links === null) return createArrowRoute(edge, positions);
      const junction = trunk.get(links[links.length - 1]);
      const runs = splitAtBends(links).map((section, index, sections) => ({
        direction: section.direction,
        linkCount: section.links.length,
        lane:
          junction && index === sections.length - 1
            ? junction.lane
            : chooseLane(grid, sections, index),
      }));
      return { edge, runs, ending: junction ? "trunk" : "hub" };
    },

    occupyRoute({ edge, runs, ending }) {
      const steps: RouteStep[] = [];
      let vertex = getVertex(grid, positions[edge.spokeIndex]);
      let length = 0;
      for (const { direction, linkCount, lane } of runs) {
        for (let index = 0; index < linkCount; index += 1) {
          const link = vertex * DIRECTION_COUNT + direction;
          const endLength = length + LINK_LENGTHS[direction];
          steps.push({ link, lane, startLength: length, endLength });
          vertex += grid.vertexSteps[direction];
          length = endLength;
        }
        occupyBend(grid, vertex);
      }

      const lastLink = steps[steps.length - 1].link;
      if (ending === "arrow") return occupyLane(grid, lastLink, 0);
      const hubTrunk = getTrunk(edge.hubIndex, edge.mode);
      const spokeTrunk = getTrunk(edge.spokeIndex, edge.mode);
      const sharedLength = hubTrunk.get(lastLink)?.remainingLength ?? 0;
      for (const { link, lane, startLength, endLength } of steps) {
        if (hubTrunk.has(link)) break;
        occupyLane(grid, link, lane);
        hubTrunk.set(link, { lane, remainingLength: length + sharedLength - endLength });
        spokeTrunk.set(reverseLink(grid, link), {
          lane: (0 - lane) as Lane,
          remainingLength: startLength,
        });
      }
    },
  };
}
