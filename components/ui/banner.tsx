import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { LabeledAction } from "@/components/ui/button";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { type Tone, TONES } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";

/** A longer message takes the full width, with the actions below it. */
const MAX_INLINE_MESSAGE_LENGTH = 60;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  actions?: LabeledAction[];
}

export function Banner({
  icon,
  message,
  tone = "warning",
  actions = [],
}: BannerProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(
        "flex-row flex-wrap items-center justify-end rounded-2xl px-2",
        className,
      )}
    >
      <View
        className={mergeClassNames(
          "max-w-full grow flex-row items-center gap-3 px-2 py-3",
          message.length > MAX_INLINE_MESSAGE_LENGTH ? "basis-full" : "basis-48",
        )}
      >
        <Icon name={icon} color={color} />
        <AppText variant="secondary" weight="semibold" color={color} className="flex-1">
          {message}
        </AppText>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            onPress={() => onPress()}
            className="max-w-full justify-center px-2"
          >
            <AppText variant="label" weight="bold" color={color}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
