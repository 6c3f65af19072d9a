import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyNetwork } from "@/components/network/empty-network";
import { NetworkMaps } from "@/components/network/network-maps";
import { IconButton } from "@/components/ui/icon-button";
import { QueryContent } from "@/components/ui/query-content";
import { TabScreen } from "@/components/ui/screen";
import { useNetworkGraphQuery } from "@/hooks/queries/network-queries";
import { joinDetails } from "@/lib/i18n/text";

function openPlaceList(): void {
  router.push("/places");
}

export default function NetworkRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useNetworkGraphQuery();
  const nodeCount = query.data?.nodes.length ?? 0;
  const edgeCount = query.data?.topology.edges.length ?? 0;
  const summary = joinDetails(
    t("network.stationCount", { count: nodeCount }),
    edgeCount > 0 && t("network.connectionCount", { count: edgeCount }),
  );
  return (
    <TabScreen
      title={t("tabs.network")}
      subtitle={nodeCount > 0 ? summary : undefined}
      action={
        nodeCount > 0 && (
          <IconButton
            icon="format-list-bulleted"
            label={t("network.allPlaces")}
            onPress={openPlaceList}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(graph) => (nodeCount > 0 ? <NetworkMaps graph={graph} /> : <EmptyNetwork />)}
      </QueryContent>
    </TabScreen>
  );
}
