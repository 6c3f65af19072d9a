import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMapArea, MapCanvas } from "@/components/map-view/map-canvas";
import { NodeLayer } from "@/components/map-view/node-layer";
import { StrokeLayer } from "@/components/map-view/stroke-layer";
import { TileLayer } from "@/components/street-map/tile-layer";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Touchable } from "@/components/ui/touchable";
import { useLabelStyle } from "@/hooks/use-label-style";
import { useMapCamera } from "@/hooks/use-map-camera";
import { useMapTiles } from "@/hooks/use-map-tiles";
import type { Size } from "@/lib/geo/route-geometry";
import {
  buildStreetScene,
  frameStreetMap,
  type StreetMapContent,
} from "@/lib/map-tiles/street-scene";

const COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

function AttributionLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(COPYRIGHT_URL)}
      className="shrink justify-end"
    >
      <View className="rounded-lg bg-cardBackground px-2 py-0.5">
        <AppText
          variant="caption"
          weight="regular"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {t("streetMap.attribution")}
        </AppText>
      </View>
    </Touchable>
  );
}

interface StreetMapProps {
  label: string;
  /** Must be memoized. */
  content: StreetMapContent;
  size: Size;
  onSelectPlace?: (placeId: string) => void;
}

/** Requests tiles while it is mounted, so mount it only when `useIsStreetMapOn` is true. */
export function StreetMap({ label, content, size, onSelectPlace }: StreetMapProps): ReactElement {
  const { t } = useTranslation();
  const labelStyle = useLabelStyle();
  const frame = useMemo(() => frameStreetMap(content, getMapArea(size)), [content, size]);
  const mapCamera = useMapCamera(frame);
  const camera = mapCamera.renderedCamera;
  const { tiles, hasFailedTile } = useMapTiles(camera, size);
  const scene = useMemo(
    () => buildStreetScene(content, { camera, frame, viewportSize: size, labelStyle }),
    [content, camera, frame, size, labelStyle],
  );

  return (
    <View className="flex-1 bg-controlBackground">
      <MapCanvas
        label={label}
        size={size}
        frame={frame}
        mapCamera={mapCamera}
        scene={scene}
        onSelectPlace={onSelectPlace}
        notice={
          hasFailedTile && (
            <Chip tone="warning" icon="cloud-off-outline" label={t("streetMap.unavailable")} />
          )
        }
        footer={<AttributionLink />}
      >
        <TileLayer tiles={tiles} camera={camera} />
        <StrokeLayer strokes={scene.strokes} size={size} />
        <NodeLayer scene={scene} size={size} hasLabelBackgrounds />
      </MapCanvas>
    </View>
  );
}
