import FlatQueue from "flatqueue";

import { DIRECTION_COUNT, DIRECTION_VECTORS, LINK_LENGTHS } from "@/lib/network-graph/directions";
import {
  computeGridDistance,
  getStartVertex,
  type RoutingGrid,
} from "@/lib/network-graph/routing-grid";
import type { Lane } from "@/lib/network-graph/types";

/** Clockwise in steps of 45°, with a penalty in cells of extra length. No turn exceeds 90°. */
const TURNS = [
  { stepCount: 0, penalty: 0 },
  { stepCount: 1, penalty: 2 },
  { stepCount: 2, penalty: 6 },
  { stepCount: 6, penalty: 6 },
  { stepCount: 7, penalty: 2 },
];
/** A route leaves its start in any direction. */
const INITIAL_TURNS = LINK_LENGTHS.map((_, stepCount) => ({ stepCount, penalty: 0 }));

/** A link of an existing route that leads to the hub. */
export interface TrunkLink {
  lane: Lane;
  /** The length from the end of the link to the hub. */
  remainingLength: number;
}

export type Trunk = Map<number, TrunkLink>;

export interface SearchProfile {
  /** The weight of the cost so far against the remaining length. A lower one searches more greedily. */
  costWeight: number;
  /** `costWeight` halves after this many expansions, which bounds the search in a crowded grid. */
  halvingExpansionCount: number;
  /** The cost of one cell along a trunk. A lower one bundles more routes. */
  trunkLengthFactor: number;
}

interface RouteRequest {
  startVertex: number;
  hubVertex: number;
  trunk: Trunk;
  maxLength: number;
}

/** The cheapest known path that ends with `link`. */
interface SearchNode {
  link: number;
  endVertex: number;
  cost: number;
  previous: SearchNode | null;
  /** An estimate, unless the path is complete. */
  remainingCost: number;
  isComplete: boolean;
  isExpanded: boolean;
}

interface SearchTarget {
  vertex: number;
  remainingCost: number;
}

/** Returns where the search should head: the hub, or the point of the trunk that is cheaper to join. */
function chooseTarget(
  grid: RoutingGrid,
  { startVertex, hubVertex, trunk }: RouteRequest,
  trunkLengthFactor: number,
): SearchTarget {
  let target = { vertex: hubVertex, remainingCost: 0 };
  let lowestCost = computeGridDistance(grid, startVertex, hubVertex);
  trunk.forEach(({ remainingLength }, link) => {
    const vertex = getStartVertex(link);
    const remainingCost =
      LINK_LENGTHS[link % DIRECTION_COUNT] + trunkLengthFactor * remainingLength;
    const cost = computeGridDistance(grid, startVertex, vertex) + remainingCost;
    if (cost >= lowestCost) return;
    target = { vertex, remainingCost };
    lowestCost = cost;
  });
  return target;
}

/** Returns the fewest turns of 45° that lead from `vertex`, heading in `direction`, to `targetVertex`. */
function countRemainingTurns(
  { columnCount }: RoutingGrid,
  vertex: number,
  direction: number,
  targetVertex: number,
): number {
  const deltaX = (targetVertex % columnCount) - (vertex % columnCount);
  const deltaY = (targetVertex - vertex - deltaX) / columnCount;
  const { x, y } = DIRECTION_VECTORS[direction];
  const along = deltaX * x + deltaY * y;
  const across = Math.abs(deltaX * y - deltaY * x);
  if (along >= across) return across === 0 ? 0 : 1;
  return along >= 0 ? 2 : 3;
}

function traceLinks(lastNode: SearchNode): number[] {
  const links: number[] = [];
  for (let node: SearchNode | null = lastNode; node; node = node.previous) links.push(node.link);
  return links.reverse();
}

/**
 * Weighted A* over directed links. Returns the links from `startVertex` to `hubVertex` or onto
 * `trunk`, or null when its target is further away than `maxLength`.
 */
export function searchRoute(
  grid: RoutingGrid,
  request: RouteRequest,
  profile: SearchProfile,
): number[] | null {
  const { vertexSteps, vertexPenalties, linkPenalties } = grid;
  const { startVertex, hubVertex, trunk, maxLength } = request;
  const target = chooseTarget(grid, request, profile.trunkLengthFactor);
  if (computeGridDistance(grid, startVertex, target.vertex) > maxLength) return null;

  const queue = new FlatQueue<SearchNode>();
  const nodesByLink = new Map<number, SearchNode>();
  const weightDecay = 0.5 ** (1 / profile.halvingExpansionCount);
  const turnCost = profile.costWeight * TURNS[1].penalty;
  let { costWeight } = profile;

  function addNode(link: number, endVertex: number, trunkLink: TrunkLink | undefined): SearchNode {
    const isComplete = endVertex === hubVertex || trunkLink !== undefined;
    const remainingCost = isComplete
      ? profile.trunkLengthFactor * (trunkLink?.remainingLength ?? 0)
      : computeGridDistance(grid, endVertex, target.vertex) +
        target.remainingCost +
        turnCost * countRemainingTurns(grid, endVertex, link % DIRECTION_COUNT, target.vertex);
    const node = {
      link,
      endVertex,
      cost: Infinity,
      previous: null,
      remainingCost,
      isComplete,
      isExpanded: false,
    };
    nodesByLink.set(link, node);
    return node;
  }

  function relaxLinksFrom(vertex: number, previous: SearchNode | null): void {
    const turns = previous ? TURNS : INITIAL_TURNS;
    const { link: previousLink, cost: previousCost } = previous ?? { link: 0, cost: 0 };
    const firstLink = vertex * DIRECTION_COUNT;
    for (let index = 0; index < turns.length; index += 1) {
      const { stepCount, penalty } = turns[index];
      const direction = (previousLink + stepCount) % DIRECTION_COUNT;
      const link = firstLink + direction;
      const endVertex = vertex + vertexSteps[direction];
      const trunkLink = trunk.get(link);
      let cost = previousCost + penalty + LINK_LENGTHS[direction];
      if (!trunkLink)
        cost += linkPenalties[link] + (endVertex === hubVertex ? 0 : vertexPenalties[endVertex]);
      if (cost === Infinity) continue;
      const node = nodesByLink.get(link) ?? addNode(link, endVertex, trunkLink);
      if (cost >= node.cost || node.isExpanded) continue;
      node.cost = cost;
      node.previous = previous;
      queue.push(node, costWeight * cost + node.remainingCost);
    }
  }

  relaxLinksFrom(startVertex, null);
  for (let node = queue.pop(); node; node = queue.pop()) {
    if (node.isComplete) return traceLinks(node);
    if (node.isExpanded) continue;
    node.isExpanded = true;
    costWeight *= weightDecay;
    relaxLinksFrom(node.endVertex, node);
  }
  throw new Error(`No route from startVertex ${startVertex} to hubVertex ${hubVertex}`);
}
