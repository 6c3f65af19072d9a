import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyNetwork } from "@/components/network/empty-network";
import { NodeList } from "@/components/network/node-list";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { useNetworkGraphQuery } from "@/hooks/queries/network-queries";

export default function PlacesRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useNetworkGraphQuery();
  return (
    <StackScreen title={t("network.allPlaces")}>
      <QueryContent query={query}>
        {(graph) => (graph.nodes.length > 0 ? <NodeList graph={graph} /> : <EmptyNetwork />)}
      </QueryContent>
    </StackScreen>
  );
}
