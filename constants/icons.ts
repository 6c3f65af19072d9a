import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { Mode, PlaceCategory } from "@/lib/domain/types";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const MODE_ICONS: Record<Mode, IconName> = {
  walk: "walk",
  run: "run",
  bike: "bike",
  vehicle: "car",
  train: "train",
  plane: "airplane",
};

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  home: "home",
  work: "briefcase",
  other: "map-marker",
};
