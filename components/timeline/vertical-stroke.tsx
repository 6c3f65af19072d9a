import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { StrokePath } from "@/components/transit/stroke-path";
import { STROKE_STYLES, type StrokeKind } from "@/constants/stroke-styles";
import { useMeasuredSize } from "@/hooks/use-measured-size";

const CANVAS_WIDTH = 12;
/** Longer than any row; the canvas clips the rest. */
const PATH = `M${CANVAS_WIDTH / 2} 0V1000`;

/** Fills the available height with a whole number of dashes, so the pattern continues evenly into the next row. */
export function VerticalStroke({ kind }: { kind: StrokeKind | null }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const dash = kind && STROKE_STYLES[kind].dash;
  const dashCount = dash && size ? size.height / (dash.length + dash.gap) : 1;
  return (
    <View onLayout={handleLayout} className="w-3 flex-1">
      {kind && (
        <View className="absolute inset-0">
          <Svg width={CANVAS_WIDTH} height="100%">
            <StrokePath
              kind={kind}
              path={PATH}
              dashScale={dashCount / Math.max(1, Math.round(dashCount))}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
