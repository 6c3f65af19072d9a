import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { Easing, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_MS } from "@/constants/motion";
import type { MapCamera } from "@/hooks/use-map-camera";
import type { Point } from "@/lib/geo/route-geometry";
import { type Camera, type MapFrame, panCamera, zoomCamera } from "@/lib/map-view/camera";

/** Below the touch slop of a scroll view, so that a map inside one receives the drag. */
const PAN_ACTIVATION_DISTANCE = 7;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 2.4;
/** A fling glides as far as its release velocity carries in this time. */
const FLING_TRAVEL_S = 0.15;
const FLING_DURATION_MS = 450;

interface MapGestures {
  gesture: ComposedGesture;
  fitMap(): void;
}

export function useMapGestures(
  { liveCamera, renderCamera }: MapCamera,
  frame: MapFrame,
  onTap: (point: Point) => void,
): MapGestures {
  const settleCamera = (): void => {
    "worklet";
    scheduleOnRN(renderCamera, liveCamera.get());
  };

  const animateCamera = (camera: Camera, duration: number): void => {
    "worklet";
    liveCamera.set(
      withTiming(camera, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) scheduleOnRN(renderCamera, camera);
      }),
    );
  };

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, frame));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const travel = { x: velocityX * FLING_TRAVEL_S, y: velocityY * FLING_TRAVEL_S };
      animateCamera(panCamera(liveCamera.get(), travel, frame), FLING_DURATION_MS);
    });

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(settleCamera);

  const doubleTap = Gesture.Tap()
    .withTestId("map-double-tap")
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const camera = zoomCamera(liveCamera.get(), DOUBLE_TAP_ZOOM_FACTOR, { x, y }, frame);
      animateCamera(camera, TRANSITION_MS);
    });

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap)),
    fitMap: () => animateCamera(frame.fittedCamera, TRANSITION_MS),
  };
}
