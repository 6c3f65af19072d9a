import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { StrokePath } from "@/components/transit/stroke-path";
import { Icon } from "@/components/ui/icon";
import { MODE_ICONS } from "@/constants/icons";
import { MODES } from "@/lib/domain/types";
import type { EdgeRoute } from "@/lib/network-graph/types";

const SAMPLE_SIZE = { width: 24, height: 8 };
const SAMPLE_PATH = `M0 ${SAMPLE_SIZE.height / 2}H${SAMPLE_SIZE.width}`;
const SAMPLE_WIDTH_SCALE = 0.55;

/** The key to the strokes of `routes`. */
export function ModeLegend({ routes }: { routes: readonly EdgeRoute[] }): ReactElement | null {
  const modes = MODES.filter((mode) => routes.some(({ edge }) => edge.mode === mode));
  if (modes.length === 0) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none flex-row gap-2 rounded-xl border border-outline bg-cardBackground px-2.5"
    >
      {modes.map((mode) => (
        <View key={mode} className="items-center gap-0.5 py-1.5">
          <Icon name={MODE_ICONS[mode]} size={16} color={mode} />
          <Svg {...SAMPLE_SIZE}>
            <StrokePath kind={mode} path={SAMPLE_PATH} widthScale={SAMPLE_WIDTH_SCALE} />
          </Svg>
        </View>
      ))}
    </View>
  );
}
