import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { StrokePath } from "@/components/transit/stroke-path";
import { useAppearance } from "@/hooks/use-appearance";

const RINGS = [
  { cx: 14, cy: 86, r: 9 },
  { cx: 104, cy: 48, r: 12 },
  { cx: 206, cy: 18, r: 9 },
  { cx: 186, cy: 86, r: 7.5 },
];

export function LineIllustration(): ReactElement {
  const { palette } = useAppearance();
  return (
    <View aria-hidden className="pb-2">
      <Svg width={220} height={104}>
        <StrokePath kind="bike" path="M14 86H66L104 48" />
        <StrokePath kind="train" path="M104 48L134 18H206" />
        <StrokePath kind="walk" path="M104 48L142 86H186" />
        {RINGS.map((ring) => (
          <Circle
            key={ring.cx}
            {...ring}
            fill={palette.cardBackground}
            stroke={palette.textPrimary}
            strokeWidth={ring.r * 0.42}
          />
        ))}
      </Svg>
    </View>
  );
}
