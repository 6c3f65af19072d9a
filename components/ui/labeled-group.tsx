import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

export function LabeledGroup({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1.5 pt-1">
      <AppText
        role="heading"
        variant="secondary"
        weight="semibold"
        color="textSecondary"
        className="px-1"
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}
