import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { joinSpokenDetails } from "@/lib/i18n/text";

const MAX_DETAIL_LINE_COUNT = 4;

interface ValueRowProps {
  title: string;
  /** One paragraph each. Null entries are omitted. */
  details: readonly (string | null)[];
  value: string;
  onPress: () => void;
}

/** A pressable row of a report, with its value in bold at the end. */
export function ValueRow({ title, details, value, onPress }: ValueRowProps): ReactElement {
  return (
    <Touchable
      aria-label={joinSpokenDetails(title, ...details, value)}
      onPress={() => onPress()}
      className="gap-0.5 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label" className="max-w-full grow basis-28">
          {title}
        </AppText>
        <AppText variant="name" className="max-w-full">
          {value}
        </AppText>
      </View>
      {details.filter(Boolean).map((detail, index) => (
        <AppText
          key={index}
          variant="secondary"
          color="textSecondary"
          numberOfLines={MAX_DETAIL_LINE_COUNT}
        >
          {detail}
        </AppText>
      ))}
    </Touchable>
  );
}
