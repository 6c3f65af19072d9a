import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { MODE_ICONS } from "@/constants/icons";
import { useAppearance } from "@/hooks/use-appearance";
import type { Mode } from "@/lib/domain/types";

export function ModeBadge({ mode }: { mode: Mode }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View
      className="h-[34px] w-[34px] items-center justify-center rounded-[10px]"
      style={{ backgroundColor: palette[mode] }}
    >
      <Icon name={MODE_ICONS[mode]} size={21} color="cardBackground" />
    </View>
  );
}
