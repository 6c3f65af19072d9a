import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAppearance } from "@/hooks/use-appearance";

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const MIN_SWIPE_DISTANCE = 56;

interface SwipeAreaProps {
  /** `step` is 1 for the next item in the reading direction, and -1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
  testID: string;
  className?: string;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, testID, className, children }: SwipeAreaProps): ReactElement {
  const { direction } = useAppearance();
  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onEnd(({ translationX }) => {
      const forwardDistance = direction === "rtl" ? translationX : -translationX;
      if (Math.abs(forwardDistance) >= MIN_SWIPE_DISTANCE) onSwipe(forwardDistance > 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
