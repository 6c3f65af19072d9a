import { Fragment, memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { StrokePath } from "@/components/transit/stroke-path";
import { STROKE_STYLES } from "@/constants/stroke-styles";
import { useAppearance } from "@/hooks/use-appearance";
import type { Mode } from "@/lib/domain/types";
import type { Size } from "@/lib/geo/route-geometry";
import { CANVAS_OVERSCAN, type SceneStroke } from "@/lib/map-view/map-scene";

/** Bottom to top. Broken strokes pass under solid ones, where a gap is least noticeable. */
const LAYER_ORDER: Mode[] = ["plane", "walk", "run", "bike", "vehicle", "train"];
const CASING_WIDTH = 1.5;

function Casing({ path, width }: { path: string; width: number }): ReactElement {
  const { palette } = useAppearance();
  return (
    <Path
      d={path}
      fill="none"
      stroke={palette.cardBackground}
      strokeWidth={width}
      strokeLinejoin="round"
    />
  );
}

/** All casings come first, so that strokes of one mode join without a gap. */
function ModeStrokes({ mode, strokes }: { mode: Mode; strokes: SceneStroke[] }): ReactElement {
  const { palette } = useAppearance();
  const style = STROKE_STYLES[mode];
  return (
    <>
      {strokes.map(({ key, path, width }) => (
        <Casing key={key} path={path} width={width + 2 * CASING_WIDTH} />
      ))}
      {strokes.map(({ key, path, width, arrowheadPath }) => (
        <Fragment key={key}>
          {/* Hides the dashes of an overlapped stroke, which would fill the gaps of this one. */}
          {style.dash && <Casing path={path} width={width + 1} />}
          <StrokePath kind={mode} path={path} widthScale={width / style.width} />
          {arrowheadPath && <Path d={arrowheadPath} fill={palette[style.color]} />}
        </Fragment>
      ))}
    </>
  );
}

interface StrokeLayerProps {
  strokes: readonly SceneStroke[];
  size: Size;
}

export const StrokeLayer = memo(function StrokeLayer({ strokes, size }: StrokeLayerProps) {
  const width = size.width + 2 * CANVAS_OVERSCAN;
  const height = size.height + 2 * CANVAS_OVERSCAN;
  const viewBox = [-CANVAS_OVERSCAN, -CANVAS_OVERSCAN, width, height].join(" ");
  return (
    <View style={{ position: "absolute", inset: -CANVAS_OVERSCAN }}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {LAYER_ORDER.map((mode) => (
          <ModeStrokes
            key={mode}
            mode={mode}
            strokes={strokes.filter((stroke) => stroke.mode === mode)}
          />
        ))}
      </Svg>
    </View>
  );
});
