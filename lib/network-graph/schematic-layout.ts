import { computeBounds, type Point, type Size } from "@/lib/geo/route-geometry";
import { expandBounds } from "@/lib/map-view/bounds";
import { createEdgeRouter } from "@/lib/network-graph/edge-router";
import { findNearestFreePoint, projectDetail } from "@/lib/network-graph/grid-projection";
import { reserveLabelPorts } from "@/lib/network-graph/label-ports";
import { placeNodes } from "@/lib/network-graph/node-placement";
import { listRouteCorners } from "@/lib/network-graph/route-shape";
import { createRoutingGrid, hasRoomForNode, occupyNode } from "@/lib/network-graph/routing-grid";
import type { EdgeRoute, GraphEdge, LayoutLevel, Topology } from "@/lib/network-graph/types";

/**
 * What the first level shows of a network that fits it completely, and of a larger one.
 * Each finer level doubles `edgeCount`, and every level also draws one edge per node.
 */
const COMPLETE_OVERVIEW = { nodeCount: 30, edgeCount: 40 };
const PARTIAL_OVERVIEW = { nodeCount: 16, edgeCount: 24 };
/** Each level has four times the grid points; growing by less leaves room for longer routes. */
const NODE_GROWTH_FACTOR = 3;
/** At this resolution the edge limit exceeds the number of pairs in a complete network. */
const MAX_RESOLUTION_FOR_EDGES = 16;
const COLUMNS_PER_ROOT_NODE = 2.9;
const MAX_COLUMN_COUNT = 15;
const GRID_ASPECT_RATIO = 1.55;
/** In cells. Longer routes from rarely visited places would bury a large network in lines. */
const MAX_DETAIL_ROUTE_LENGTH = 18;
const MAX_SPARSE_EDGE_COUNT = 24;
const ROUTING_PROFILES = {
  sparse: { costWeight: 0.9, halvingExpansionCount: 2000, trunkLengthFactor: 1.05 },
  dense: { costWeight: 0.6, halvingExpansionCount: 120, trunkLengthFactor: 0.55 },
};

/** Yields after each unit of work, so that the caller can spread the layout over several frames. */
type LayoutTask = Generator<void, LayoutLevel>;

function getOverviewLimits(nodeCount: number): typeof COMPLETE_OVERVIEW {
  return nodeCount <= COMPLETE_OVERVIEW.nodeCount ? COMPLETE_OVERVIEW : PARTIAL_OVERVIEW;
}

function computeGridSize(nodeCount: number): Size {
  const width = Math.min(MAX_COLUMN_COUNT, Math.ceil(COLUMNS_PER_ROOT_NODE * Math.sqrt(nodeCount)));
  return { width, height: Math.round(width * GRID_ASPECT_RATIO) };
}

/** Returns the unrouted edges to add: the strongest of each unattached node, then the strongest of all. */
function selectEdges(
  { offsets, edges }: Topology,
  nodeCount: number,
  { routes, resolution }: Pick<LayoutLevel, "routes" | "resolution">,
): GraphEdge[] {
  const routedEdges = new Set(routes.map(({ edge }) => edge));
  const attachedIndexes = new Set(routes.map(({ edge }) => edge.spokeIndex));
  const edgeLimit = resolution * getOverviewLimits(offsets.length).edgeCount;
  return edges
    .filter((edge) => edge.spokeIndex < nodeCount)
    .filter((edge, rank) => {
      if (routedEdges.has(edge)) return false;
      const isAttachment = !attachedIndexes.has(edge.spokeIndex);
      attachedIndexes.add(edge.spokeIndex);
      return isAttachment || rank < edgeLimit;
    });
}

/** Adds a node near each of `targets`, then routes `edges`. Nothing in `base` moves. */
function* extendLevel(
  base: LayoutLevel,
  targets: readonly Point[],
  edges: readonly GraphEdge[],
): LayoutTask {
  const positions = [...base.positions];
  const routes = [...base.routes];
  // The margin alone has room for every new node, so the search for a free point always ends.
  const margin = 1 + 2 * Math.ceil(Math.sqrt(targets.length));
  const grid = createRoutingGrid(expandBounds(base.bounds, margin));
  const router = createEdgeRouter(grid, positions);
  for (const position of positions) occupyNode(grid, position);
  for (const route of routes) yield router.occupyRoute(route);
  for (const target of targets) {
    const position = findNearestFreePoint(target, (point) => hasRoomForNode(grid, point));
    positions.push(position);
    yield occupyNode(grid, position);
  }
  const isSparse = base.resolution === 1 && edges.length <= MAX_SPARSE_EDGE_COUNT;
  const profile = isSparse ? ROUTING_PROFILES.sparse : ROUTING_PROFILES.dense;
  reserveLabelPorts(grid, positions, edges);
  for (const edge of edges) router.reserveStraightRoute(edge);
  for (const edge of edges) {
    const maxLength =
      edge.spokeIndex < COMPLETE_OVERVIEW.nodeCount ? Infinity : MAX_DETAIL_ROUTE_LENGTH;
    const route = router.findRoute(edge, profile, maxLength);
    routes.push(route);
    yield router.occupyRoute(route);
  }
  const corners = routes.flatMap((route) => listRouteCorners(route, positions));
  const bounds = computeBounds([...positions, ...corners]);
  return { resolution: base.resolution, bounds, positions, routes };
}

export function completeLayoutTask(task: LayoutTask): LayoutLevel {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Lays out the first level. `topology` must have a node. */
export function layOutOverview(topology: Topology): LayoutLevel {
  const { offsets } = topology;
  const nodeCount = Math.min(offsets.length, getOverviewLimits(offsets.length).nodeCount);
  const emptyLevel = { resolution: 1, routes: [] };
  const edges = selectEdges(topology, nodeCount, emptyLevel);
  const positions = placeNodes(offsets.slice(0, nodeCount), edges, computeGridSize(nodeCount));
  const base = { ...emptyLevel, positions, bounds: computeBounds(positions) };
  return completeLayoutTask(extendLevel(base, [], edges));
}

/** Returns the number of levels, the last of which has every node. */
export function countLevels({ offsets, edges }: Topology): number {
  const { nodeCount, edgeCount } = getOverviewLimits(offsets.length);
  const nodeDepth = Math.log(offsets.length / nodeCount) / Math.log(NODE_GROWTH_FACTOR);
  const edgeDepth = Math.log2(Math.min(edges.length / edgeCount, MAX_RESOLUTION_FOR_EDGES));
  return 1 + Math.ceil(Math.max(0, nodeDepth, edgeDepth));
}

function doubleRoute(route: EdgeRoute): EdgeRoute {
  if (route.ending === "arrow") return route;
  return { ...route, runs: route.runs.map((run) => ({ ...run, linkCount: 2 * run.linkCount })) };
}

/** Doubles the grid of `level`, and fills the gaps with the next most visited nodes. */
export function refineLevel(
  topology: Topology,
  overview: LayoutLevel,
  level: LayoutLevel,
): LayoutTask {
  const { minX, minY, maxX, maxY } = level.bounds;
  const base: LayoutLevel = {
    resolution: 2 * level.resolution,
    bounds: { minX: 2 * minX, minY: 2 * minY, maxX: 2 * maxX, maxY: 2 * maxY },
    positions: level.positions.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })),
    routes: level.routes.map(doubleRoute),
  };
  const nodeCount = NODE_GROWTH_FACTOR * level.positions.length;
  const targets = projectDetail(topology.offsets, overview.positions)
    .slice(level.positions.length, nodeCount)
    .map(({ x, y }) => ({ x: x * base.resolution, y: y * base.resolution }));
  return extendLevel(base, targets, selectEdges(topology, nodeCount, base));
}
