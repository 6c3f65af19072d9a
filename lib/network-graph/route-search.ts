import FlatQueue from "flatqueue";

import { DIRECTION_COUNT, LINK_LENGTHS } from "@/lib/network-graph/directions";
import {
  computeGridDistance,
  getStartVertex,
  type RoutingGrid,
} from "@/lib/network-graph/routing-grid";
import type { Lane } from "@/lib/network-graph/types";

/** In cells of extra length, indexed by the clockwise turn in steps of 45°. No turn exceeds 90°. */
const BEND_PENALTIES = [0, 2, 6, Infinity, Infinity, Infinity, 6, 2];
const NO_LINK = -1;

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

function traceLinks(previousLinks: ReadonlyMap<number, number>, lastLink: number): number[] {
  const links: number[] = [];
  for (let link = lastLink; link !== NO_LINK; link = previousLinks.get(link) ?? NO_LINK) {
    links.push(link);
  }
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

  const queue = new FlatQueue<number>();
  const costs = new Map<number, number>();
  const previousLinks = new Map<number, number>();
  const expandedLinks = new Set<number>();
  const weightDecay = 0.5 ** (1 / profile.halvingExpansionCount);
  let { costWeight } = profile;

  function estimateRemainingCost(vertex: number, trunkLink: TrunkLink | undefined): number {
    if (vertex === hubVertex) return 0;
    if (trunkLink) return profile.trunkLengthFactor * trunkLink.remainingLength;
    return computeGridDistance(grid, vertex, target.vertex) + target.remainingCost;
  }

  function relaxLink(vertex: number, direction: number, baseCost: number, previous: number): void {
    const link = vertex * DIRECTION_COUNT + direction;
    const endVertex = vertex + vertexSteps[direction];
    const trunkLink = trunk.get(link);
    let cost = baseCost + LINK_LENGTHS[direction];
    if (!trunkLink) {
      cost += linkPenalties[link] + (endVertex === hubVertex ? 0 : vertexPenalties[endVertex]);
    }
    if (cost >= (costs.get(link) ?? Infinity) || expandedLinks.has(link)) return;
    costs.set(link, cost);
    previousLinks.set(link, previous);
    queue.push(link, costWeight * cost + estimateRemainingCost(endVertex, trunkLink));
  }

  for (let direction = 0; direction < DIRECTION_COUNT; direction += 1) {
    relaxLink(startVertex, direction, 0, NO_LINK);
  }
  for (let link = queue.pop(); link !== undefined; link = queue.pop()) {
    if (expandedLinks.has(link)) continue;
    expandedLinks.add(link);
    costWeight *= weightDecay;
    const direction = link % DIRECTION_COUNT;
    const vertex = getStartVertex(link) + vertexSteps[direction];
    if (vertex === hubVertex || trunk.has(link)) return traceLinks(previousLinks, link);
    const cost = costs.get(link) ?? 0;
    for (let turn = 0; turn < BEND_PENALTIES.length; turn += 1) {
      if (BEND_PENALTIES[turn] === Infinity) continue;
      relaxLink(vertex, (direction + turn) % DIRECTION_COUNT, cost + BEND_PENALTIES[turn], link);
    }
  }
  throw new Error(`No route from startVertex ${startVertex} to hubVertex ${hubVertex}`);
}
