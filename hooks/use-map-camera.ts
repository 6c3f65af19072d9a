import { dequal } from "dequal";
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

interface RenderState {
  /** The camera that the scene is built for. It equals `liveCamera` at rest. */
  renderedCamera: Camera;
  /** The camera that the transforms of `MapCanvas` are relative to. */
  anchorCamera: Camera;
}

export interface MapCamera extends RenderState {
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<Camera>;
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

/** Follows the fitted camera of `frame`, which must be memoized, until the user moves the map. */
export function useMapCamera(frame: MapFrame): MapCamera {
  const { fittedCamera } = frame;
  const [movedState, setMovedState] = useState<RenderState | null>(null);
  const isFitted = movedState === null;
  const state = movedState ?? { renderedCamera: fittedCamera, anchorCamera: fittedCamera };
  const liveCamera = useSharedValue(state.renderedCamera);
  const requestedCamera = useSharedValue(state.renderedCamera);

  const renderCamera = useCallback(
    (camera: Camera) =>
      setMovedState((currentState) => {
        if (dequal(camera, frame.fittedCamera)) return null;
        const anchorCamera = currentState?.anchorCamera ?? frame.fittedCamera;
        const needsNewAnchor = exceedsDrift(anchorCamera, camera, frame, ANCHOR_DRIFT);
        return { renderedCamera: camera, anchorCamera: needsNewAnchor ? camera : anchorCamera };
      }),
    [frame],
  );

  useLayoutEffect(() => {
    if (!isFitted) return;
    requestedCamera.set(fittedCamera);
    liveCamera.set(fittedCamera);
  }, [isFitted, fittedCamera, liveCamera, requestedCamera]);

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      if (!exceedsDrift(requestedCamera.get(), camera, frame, RENDER_DRIFT)) return;
      requestedCamera.set(camera);
      scheduleOnRN(renderCamera, camera);
    },
  );

  return { ...state, liveCamera, renderCamera };
}
