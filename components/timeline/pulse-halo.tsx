import { type ReactElement, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import type { ColorToken } from "@/constants/palettes";
import { useAppearance } from "@/hooks/use-appearance";

const HALO_SIZE = 42;
const PULSE_DURATION_MS = 1100;

export function PulseHalo({ color }: { color: ColorToken }): ReactElement {
  const { palette } = useAppearance();
  const scale = useSharedValue(0.76);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          width: HALO_SIZE,
          height: HALO_SIZE,
          borderRadius: HALO_SIZE / 2,
          opacity: 0.24,
          backgroundColor: palette[color],
        },
        pulseStyle,
      ]}
    />
  );
}
