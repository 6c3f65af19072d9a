import { useCallback, useLayoutEffect, useState } from "react";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getBoundsCenter } from "@/lib/map-view/bounds";
import {
  type Camera,
  computeRelativeCamera,
  type MapFrame,
  projectPoint,
} from "@/lib/map-view/camera";
import { CANVAS_OVERSCAN } from "@/lib/map-view/map-scene";

interface DriftLimit {
  distance: number;
  zoomLevels: number;
}

/** Renders again before the edge of the canvas shows or its bitmap blurs. */
const RENDER_DRIFT: DriftLimit = { distance: 0.6 * CANVAS_OVERSCAN, zoomLevels: 0.4 };
/** Native transforms have single precision, which is exact to a pixel only within this range. */
const ANCHOR_DRIFT: DriftLimit = { distance: 500_000, zoomLevels: 9 };

export interface MapCamera {
  frame: MapFrame;
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** False once the user has moved the map, after which a new frame no longer moves it. */
  isFitted: SharedValue<boolean>;
  /** The camera that the scene is built for. It equals `liveCamera` at rest. */
  renderedCamera: Camera;
  /** The camera that the transforms of `MapCanvas` are relative to. */
  anchorCamera: Camera;
  renderCamera(camera: Camera): void;
}

function exceedsDrift(from: Camera, to: Camera, frame: MapFrame, limit: DriftLimit): boolean {
  "worklet";
  const relativeCamera = computeRelativeCamera(from, to);
  const center = getBoundsCenter(frame.area);
  const { x, y } = projectPoint(relativeCamera, center);
  return (
    Math.hypot(x - center.x, y - center.y) > limit.distance ||
    Math.abs(Math.log2(relativeCamera.scale)) > limit.zoomLevels
  );
}

/** `frame` must be memoized. */
export function useMapCamera(frame: MapFrame): MapCamera {
  const { fittedCamera } = frame;
  const liveCamera = useSharedValue(fittedCamera);
  const requestedCamera = useSharedValue(fittedCamera);
  const isFitted = useSharedValue(true);
  const [cameras, setCameras] = useState({
    renderedCamera: fittedCamera,
    anchorCamera: fittedCamera,
  });

  const renderCamera = useCallback(
    (camera: Camera) =>
      setCameras(({ anchorCamera }) => ({
        renderedCamera: camera,
        anchorCamera: exceedsDrift(anchorCamera, camera, frame, ANCHOR_DRIFT)
          ? camera
          : anchorCamera,
      })),
    [frame],
  );

  useLayoutEffect(() => {
    if (!isFitted.get()) return;
    liveCamera.set(fittedCamera);
    scheduleOnRN(renderCamera, fittedCamera);
  }, [fittedCamera, isFitted, liveCamera, renderCamera]);

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      if (!exceedsDrift(requestedCamera.get(), camera, frame, RENDER_DRIFT)) return;
      requestedCamera.set(camera);
      scheduleOnRN(renderCamera, camera);
    },
  );

  return { ...cameras, frame, liveCamera, isFitted, renderCamera };
}
