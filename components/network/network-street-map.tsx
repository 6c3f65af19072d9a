import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { NetworkMapProps } from "@/components/network/schematic-map";
import { StreetMap } from "@/components/street-map/street-map";
import { QueryFallback } from "@/components/ui/query-content";
import { useStreetRoutesQuery } from "@/hooks/queries/network-queries";
import { selectLocalPlaces } from "@/lib/map-tiles/street-scene";

export function NetworkStreetMap({ graph, size, onSelectPlace }: NetworkMapProps): ReactElement {
  const { t } = useTranslation();
  const routesQuery = useStreetRoutesQuery();
  const routes = routesQuery.data;
  const content = useMemo(() => {
    const places = graph.nodes.map(({ place }) => place);
    return { places, routes: routes ?? [], focus: selectLocalPlaces(places) };
  }, [graph.nodes, routes]);

  if (routesQuery.isError) {
    return (
      <View className="flex-1 justify-center p-4">
        <QueryFallback query={routesQuery} />
      </View>
    );
  }
  return (
    <StreetMap
      label={t("streetMap.title")}
      content={content}
      size={size}
      onSelectPlace={onSelectPlace}
    />
  );
}
