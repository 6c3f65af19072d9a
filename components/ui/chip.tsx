import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { type Tone, TONES } from "@/components/ui/tones";
import type { IconName } from "@/constants/icons";

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small label. It is not a control; the row around it takes the press. */
export function Chip({ label, icon, tone = "brand" }: ChipProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        "max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1",
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
