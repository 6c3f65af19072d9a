import {
  listPlaceUsage,
  listTripGroups,
  type PlaceUsage,
  type TripGroup,
} from "@/lib/database/network-repository";
import { MODES } from "@/lib/domain/types";
import { computeOffset } from "@/lib/geo/distance";
import type { Point } from "@/lib/geo/route-geometry";
import type { GraphEdge, GraphNode, NetworkGraph } from "@/lib/network-graph/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/** Lines start and end at Home without a stay there, so two trips also count as a visit. */
function estimateVisits({ visitCount, tripCount }: GraphNode): number {
  return Math.max(visitCount, tripCount / 2);
}

function buildNodes(places: readonly PlaceUsage[], tripGroups: readonly TripGroup[]): GraphNode[] {
  const tripCounts = new Map<string | null, number>();
  for (const { originPlaceId, destinationPlaceId, tripCount } of tripGroups) {
    tripCounts.set(originPlaceId, (tripCounts.get(originPlaceId) ?? 0) + tripCount);
    if (destinationPlaceId !== originPlaceId)
      tripCounts.set(destinationPlaceId, (tripCounts.get(destinationPlaceId) ?? 0) + tripCount);
  }
  return places
    .map(({ visitCount, ...place }) => ({
      place,
      visitCount,
      tripCount: tripCounts.get(place.id) ?? 0,
    }))
    .filter((node) => estimateVisits(node) > 0)
    .sort((first, second) => estimateVisits(second) - estimateVisits(first));
}

function buildEdges(nodes: readonly GraphNode[], tripGroups: readonly TripGroup[]): GraphEdge[] {
  const nodeIndexes = new Map<string | null, number>(
    nodes.map(({ place }, index) => [place.id, index]),
  );
  const modeCountsByPair = new Map<number, number[]>();
  for (const { originPlaceId, destinationPlaceId, mode, tripCount } of tripGroups) {
    const origin = nodeIndexes.get(originPlaceId);
    const destination = nodeIndexes.get(destinationPlaceId);
    if (origin === undefined || destination === undefined || origin === destination) continue;
    const pairKey = Math.max(origin, destination) * nodes.length + Math.min(origin, destination);
    const modeCounts = modeCountsByPair.get(pairKey) ?? MODES.map(() => 0);
    modeCounts[MODES.indexOf(mode)] += tripCount;
    modeCountsByPair.set(pairKey, modeCounts);
  }
  return Array.from(modeCountsByPair, ([pairKey, modeCounts]) => ({
    hubIndex: pairKey % nodes.length,
    spokeIndex: Math.floor(pairKey / nodes.length),
    tripCount: modeCounts.reduce((total, count) => total + count),
    mode: MODES[modeCounts.indexOf(Math.max(...modeCounts))],
  }));
}

/** Among equally used edges the shorter comes first, since a crowded map draws only the leading ones. */
function sortEdges(edges: readonly GraphEdge[], offsets: readonly Point[]): GraphEdge[] {
  return edges
    .map((edge) => {
      const hub = offsets[edge.hubIndex];
      const spoke = offsets[edge.spokeIndex];
      return { edge, lengthM: Math.hypot(hub.x - spoke.x, hub.y - spoke.y) };
    })
    .sort(
      (first, second) =>
        second.edge.tripCount - first.edge.tripCount || first.lengthM - second.lengthM,
    )
    .map(({ edge }) => edge);
}

export function buildNetworkGraph(
  places: readonly PlaceUsage[],
  tripGroups: readonly TripGroup[],
): NetworkGraph {
  const nodes = buildNodes(places, tripGroups);
  const offsets = nodes.map(({ place }) => {
    const { eastM, northM } = computeOffset(nodes[0].place, place);
    return { x: eastM, y: -northM };
  });
  return { nodes, topology: { offsets, edges: sortEdges(buildEdges(nodes, tripGroups), offsets) } };
}

export async function loadNetworkGraph(database: SqlDatabase): Promise<NetworkGraph> {
  return buildNetworkGraph(await listPlaceUsage(database), await listTripGroups(database));
}
