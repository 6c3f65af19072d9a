import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { CanvasOverlay } from "@/components/transit/canvas-overlay";
import { PlaceMarker } from "@/components/transit/place-marker";
import { AppText } from "@/components/ui/app-text";
import { useAppearance } from "@/hooks/use-appearance";
import type { Size } from "@/lib/geo/route-geometry";
import { getBoundsCenter } from "@/lib/map-view/bounds";
import { LABEL_PADDING } from "@/lib/map-view/label-metrics";
import type { MapScene, SceneLabel } from "@/lib/map-view/map-scene";
import { isUnnamedPlace } from "@/lib/timeline/labels";

const FLEX_ALIGNMENTS = { left: "flex-start", center: "center", right: "flex-end" } as const;

function NodeLabel({
  label,
  hasBackground,
}: {
  label: SceneLabel;
  hasBackground: boolean;
}): ReactElement {
  const { palette } = useAppearance();
  const { text, width, fontSize, lineHeight, lineCount, alignment, direction } = label;
  return (
    <View style={{ width, alignItems: FLEX_ALIGNMENTS[alignment] }}>
      <View style={{ maxWidth: width, paddingHorizontal: LABEL_PADDING }}>
        {hasBackground && (
          <View
            className="absolute inset-0 rounded-md opacity-90"
            style={{ backgroundColor: palette.cardBackground }}
          />
        )}
        <AppText
          testID="map-label"
          weight={isUnnamedPlace(label.place) ? "semibold" : "bold"}
          color={isUnnamedPlace(label.place) ? "textSecondary" : "textPrimary"}
          numberOfLines={lineCount}
          // `fontSize` already includes the font scale, because the layout depends on it.
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight, textAlign: alignment, writingDirection: direction }}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

interface NodeLayerProps {
  scene: MapScene;
  size: Size;
  /** Gives every label a background, and not only those that cover a stroke. */
  hasLabelBackgrounds?: boolean;
}

/** Markers and labels are native views, since SVG text does not join Arabic letters on Android. */
export const NodeLayer = memo(function NodeLayer({
  scene,
  size,
  hasLabelBackgrounds = false,
}: NodeLayerProps) {
  return (
    <>
      {scene.labels.map((label) => (
        <CanvasOverlay
          key={label.place.id}
          canvasSize={size}
          center={getBoundsCenter(label.bounds)}
        >
          <NodeLabel label={label} hasBackground={hasLabelBackgrounds || label.coversStroke} />
        </CanvasOverlay>
      ))}
      {scene.nodes.map(({ place, center, markerScale }) => (
        <CanvasOverlay key={place.id} canvasSize={size} center={center}>
          <View style={{ transform: [{ scale: markerScale }] }}>
            <PlaceMarker category={place.category} />
          </View>
        </CanvasOverlay>
      ))}
    </>
  );
});
