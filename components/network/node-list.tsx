import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { NodeSheet } from "@/components/network/node-sheet";
import { PlaceMarker } from "@/components/transit/place-marker";
import { AppText } from "@/components/ui/app-text";
import { CardSlice } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListSeparator } from "@/components/ui/list-card";
import { useContentPadding } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/touchable";
import { joinDetails, joinSpokenDetails } from "@/lib/i18n/text";
import type { GraphNode, NetworkGraph } from "@/lib/network-graph/types";
import { getPlaceLabel, isUnnamedPlace } from "@/lib/timeline/labels";

const INITIAL_ROW_COUNT = 14;

function NodeRow({ node, onPress }: { node: GraphNode; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { place, visitCount, tripCount } = node;
  const name = getPlaceLabel(place, t);
  const details = [
    visitCount > 0 && t("place.visitCount", { count: visitCount }),
    tripCount > 0 && t("network.tripCount", { count: tripCount }),
  ];
  return (
    <Touchable
      aria-label={joinSpokenDetails(name, ...details)}
      onPress={onPress}
      className="flex-row items-center py-2.5 pe-2 ps-3.5"
    >
      <PlaceMarker category={place.category} />
      <View className="flex-1 ps-2.5">
        <AppText variant="label" color={isUnnamedPlace(place) ? "textSecondary" : "textPrimary"}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(...details)}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

/** The text equivalent of the maps: every place by visits. A row opens the same sheet as a marker. */
export function NodeList({ graph }: { graph: NetworkGraph }): ReactElement {
  const contentPadding = useContentPadding();
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  return (
    <>
      <FlatList
        data={graph.nodes}
        keyExtractor={({ place }) => place.id}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={contentPadding}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === graph.nodes.length - 1}>
            {index > 0 && <ListSeparator />}
            <NodeRow node={item} onPress={() => setSelectedPlaceId(item.place.id)} />
          </CardSlice>
        )}
      />
      {selectedPlaceId && (
        <NodeSheet
          graph={graph}
          placeId={selectedPlaceId}
          onClose={() => setSelectedPlaceId(null)}
        />
      )}
    </>
  );
}
