import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { type Tone, TONES } from "@/components/ui/tones";
import type { IconName } from "@/constants/icons";

export function IconTile({ icon, tone = "brand" }: { icon: IconName; tone?: Tone }): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames("h-8 w-8 items-center justify-center rounded-[10px]", className)}
    >
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}
