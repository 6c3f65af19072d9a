import type { Place } from "@/lib/domain/types";
import type { GraphEdge, NetworkGraph } from "@/lib/network-graph/types";

export interface Connection extends Pick<GraphEdge, "mode" | "tripCount"> {
  place: Place;
}

/** Returns the other ends of a node's edges, the most used first. */
export function listConnections(
  { nodes, topology }: NetworkGraph,
  nodeIndex: number,
): Connection[] {
  return topology.edges
    .filter(({ hubIndex, spokeIndex }) => hubIndex === nodeIndex || spokeIndex === nodeIndex)
    .map(({ hubIndex, spokeIndex, mode, tripCount }) => ({
      place: nodes[hubIndex === nodeIndex ? spokeIndex : hubIndex].place,
      mode,
      tripCount,
    }));
}
