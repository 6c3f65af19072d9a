import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/palettes";
import { useAppearance } from "@/hooks/use-appearance";

/** Callers name these icons as they point in a left-to-right layout. */
const MIRRORED_ICONS: Partial<Record<IconName, IconName>> = {
  "arrow-left": "arrow-right",
  "arrow-right": "arrow-left",
  "chevron-left": "chevron-right",
  "chevron-right": "chevron-left",
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 22, color = "textPrimary" }: IconProps): ReactElement {
  const { palette, direction } = useAppearance();
  const glyphName = direction === "rtl" ? (MIRRORED_ICONS[name] ?? name) : name;
  return <MaterialCommunityIcons aria-hidden name={glyphName} size={size} color={palette[color]} />;
}
