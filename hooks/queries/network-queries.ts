import { loadStreetRoutes, type StreetRoute } from "@/lib/map-tiles/street-routes";
import { loadNetworkGraph } from "@/lib/network-graph/network-graph";
import type { NetworkGraph } from "@/lib/network-graph/types";
import { defineHistoryQuery, historyApi } from "@/lib/store/history-api";

export const { useNetworkGraphQuery, useStreetRoutesQuery } = historyApi.injectEndpoints({
  endpoints: (build) => ({
    networkGraph: build.query(
      defineHistoryQuery<NetworkGraph>(({ database }) => loadNetworkGraph(database), ["structure"]),
    ),
    streetRoutes: build.query(
      defineHistoryQuery<StreetRoute[]>(
        ({ database }) => loadStreetRoutes(database),
        ["structure"],
      ),
    ),
  }),
});
