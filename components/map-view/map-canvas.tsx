import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { IconButton } from "@/components/ui/icon-button";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import type { MapCamera } from "@/hooks/use-map-camera";
import { useMapGestures } from "@/hooks/use-map-gestures";
import type { Bounds, Point, Size } from "@/lib/geo/route-geometry";
import {
  type Camera,
  computeRelativeCamera,
  type MapFrame,
  projectPoint,
} from "@/lib/map-view/camera";
import { findTappedPlace, type MapScene } from "@/lib/map-view/map-scene";

const EDGE_INSET = 4;
const NOTICE_INSET = 36;
const FOOTER_INSET = 50;

/** Returns the part of the viewport that the footer, and the notice if there is one, leave free. */
export function getMapArea({ width, height }: Size, hasNotice = false): Bounds {
  return {
    minX: EDGE_INSET,
    minY: hasNotice ? NOTICE_INSET : EDGE_INSET,
    maxX: width - EDGE_INSET,
    maxY: height - FOOTER_INSET,
  };
}

function buildTransform(from: Camera, to: Camera, size: Size): Pick<ViewStyle, "transform"> {
  "worklet";
  const relativeCamera = computeRelativeCamera(from, to);
  const center = { x: size.width / 2, y: size.height / 2 };
  const { x, y } = projectPoint(relativeCamera, center);
  return {
    transform: [
      { translateX: x - center.x },
      { translateY: y - center.y },
      { scale: relativeCamera.scale },
    ],
  };
}

interface MapCanvasProps {
  label: string;
  size: Size;
  frame: MapFrame;
  mapCamera: MapCamera;
  scene: MapScene;
  onSelectPlace?: (placeId: string) => void;
  /** Floats at the top. */
  notice: ReactNode;
  /** Shares the bottom row with the fit button. */
  footer: ReactNode;
  /** Layers drawn for `mapCamera.renderedCamera`. */
  children: ReactNode;
}

/**
 * A viewport with pan, pinch and double-tap. The UI thread owns the outer transform. The inner one
 * changes in the same commit as the layers, so a new render never jumps, and at rest the two cancel.
 */
export function MapCanvas({
  label,
  size,
  frame,
  mapCamera,
  scene,
  onSelectPlace,
  notice,
  footer,
  children,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  const { liveCamera, renderedCamera, anchorCamera } = mapCamera;
  const liveStyle = useAnimatedStyle(() => buildTransform(anchorCamera, liveCamera.get(), size));

  function handleTap(point: Point): void {
    const scenePoint = projectPoint(computeRelativeCamera(liveCamera.get(), renderedCamera), point);
    const place = findTappedPlace(scene, scenePoint);
    if (!place || !onSelectPlace) return;
    playFeedback("selection");
    onSelectPlace(place.id);
  }

  const { gesture, fitMap } = useMapGestures(mapCamera, frame, handleTap);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          testID="map-viewport"
          collapsable={false}
          // East stays east in a right-to-left language.
          style={[styles.viewport, { direction: "ltr" }]}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            <View
              collapsable={false}
              style={[styles.layer, buildTransform(renderedCamera, anchorCamera, size)]}
            >
              {children}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        aria-live="polite"
        className="pointer-events-none absolute inset-x-2 top-2 items-center"
      >
        {notice}
      </View>
      <View style={styles.footer}>
        {footer}
        <View className="ms-auto">
          <IconButton icon="fit-to-screen-outline" label={t("network.fitMap")} onPress={fitMap} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { position: "absolute", inset: 0, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  footer: {
    position: "absolute",
    insetInline: 8,
    bottom: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    pointerEvents: "box-none",
  },
});
