import { type ReactElement, useId } from "react";
import { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { useAppearance } from "@/hooks/use-appearance";

const DOT_SPACING = 20;

/** The dotted background of a drawing. It fills its `Svg`. */
export function DotGrid(): ReactElement {
  const { palette } = useAppearance();
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={palette.outline} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
