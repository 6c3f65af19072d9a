import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { STROKE_STYLES, type StrokeKind } from "@/constants/stroke-styles";
import { useAppearance } from "@/hooks/use-appearance";

interface StrokePathProps {
  kind: StrokeKind;
  path: string;
  widthScale?: number;
  /** Defaults to `widthScale`. */
  dashScale?: number;
}

/** An SVG path in the stroke of a mode. A dash pattern begins and ends in the middle of a gap. */
export function StrokePath({
  kind,
  path,
  widthScale = 1,
  dashScale = widthScale,
}: StrokePathProps): ReactElement {
  const { palette } = useAppearance();
  const { color, width, dash, centerStripeWidth } = STROKE_STYLES[kind];
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={palette[color]}
        strokeWidth={width * widthScale}
        strokeLinejoin="round"
        strokeLinecap={dash?.cap}
        strokeDasharray={dash && [dash.length * dashScale, dash.gap * dashScale]}
        strokeDashoffset={dash && (dash.length + dash.gap / 2) * dashScale}
      />
      {centerStripeWidth && (
        <Path
          d={path}
          fill="none"
          stroke={palette.cardBackground}
          strokeWidth={centerStripeWidth * widthScale}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
