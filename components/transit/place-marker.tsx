import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { CATEGORY_ICONS } from "@/constants/icons";
import type { PlaceCategory } from "@/lib/domain/types";

/** A ring, or for Home and Work a filled disc with its icon, centered in a 32 dp square. */
export function PlaceMarker({ category }: { category: PlaceCategory }): ReactElement {
  if (category === "other") {
    return (
      <View className="h-8 w-8 items-center justify-center">
        <View className="h-6 w-6 rounded-full border-4 border-textPrimary bg-cardBackground" />
      </View>
    );
  }
  return (
    <View className="h-8 w-8 items-center justify-center">
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-cardBackground bg-textPrimary">
        <Icon name={CATEGORY_ICONS[category]} size={16} color="cardBackground" />
      </View>
    </View>
  );
}
