import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MeasuredArea } from "@/components/map-view/measured-area";
import { NetworkStreetMap } from "@/components/network/network-street-map";
import { NodeSheet } from "@/components/network/node-sheet";
import { SchematicMap } from "@/components/network/schematic-map";
import { ConsentSheet } from "@/components/street-map/consent-sheet";
import { Card } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useStreetMapSwitch } from "@/hooks/use-street-map-switch";
import type { NetworkGraph } from "@/lib/network-graph/types";

type MapKind = "schematic" | "street";

/** The schematic and the street map, with the control that switches between them. */
export function NetworkMaps({ graph }: { graph: NetworkGraph }): ReactElement {
  const { t } = useTranslation();
  const { isOn, setIsOn, consentRequest } = useStreetMapSwitch();
  const [mapKind, setMapKind] = useState<MapKind>("schematic");
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const visibleKind = isOn ? mapKind : "schematic";
  const VisibleMap = visibleKind === "street" ? NetworkStreetMap : SchematicMap;
  const options: { value: MapKind; label: string }[] = [
    { value: "schematic", label: t("network.schematic") },
    { value: "street", label: t("streetMap.title") },
  ];

  function selectMapKind(kind: MapKind): void {
    setMapKind(kind);
    if (kind === "street") setIsOn(true);
  }

  return (
    <View className="flex-1 gap-3 px-4 pb-4">
      <SegmentedControl
        label={t("network.view")}
        options={options}
        value={visibleKind}
        onChange={selectMapKind}
      />
      <Card className="flex-1 p-0">
        <MeasuredArea>
          {(size) => <VisibleMap graph={graph} size={size} onSelectPlace={setSelectedPlaceId} />}
        </MeasuredArea>
      </Card>
      {consentRequest && <ConsentSheet {...consentRequest} />}
      {selectedPlaceId && (
        <NodeSheet
          graph={graph}
          placeId={selectedPlaceId}
          onClose={() => setSelectedPlaceId(null)}
        />
      )}
    </View>
  );
}
