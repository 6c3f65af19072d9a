import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { LOGO } from "@/constants/logo";
import { PALETTES } from "@/constants/palettes";

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.viewBoxSize} ${LOGO.viewBoxSize}`}>
        <Rect
          width={LOGO.viewBoxSize}
          height={LOGO.viewBoxSize}
          rx={LOGO.cornerRadius}
          fill={PALETTES.light.brand}
        />
        <G stroke={PALETTES.light.onBrand} strokeWidth={LOGO.ringWidth} fill="none">
          <Path d={LOGO.linePath} strokeWidth={LOGO.lineWidth} strokeLinejoin="round" />
          <Circle {...LOGO.startRing} />
          <Circle {...LOGO.endRing} fill={PALETTES.dark.brand} />
        </G>
      </Svg>
    </View>
  );
}
