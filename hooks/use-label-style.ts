import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useAppearance } from "@/hooks/use-appearance";
import { clampNumber } from "@/lib/map-view/camera";
import type { LabelStyle } from "@/lib/map-view/label-metrics";
import { getPlaceLabel } from "@/lib/timeline/labels";

/** Larger labels would cover the map. The list of places scales without a limit. */
const MAX_FONT_SCALE = 1.3;

export function useLabelStyle(): LabelStyle {
  const { t } = useTranslation();
  const { script } = useAppearance();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return useMemo(
    () => ({ getText: (place) => getPlaceLabel(place, t), script, fontScale }),
    [t, script, fontScale],
  );
}
