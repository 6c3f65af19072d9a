import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/palettes";

const BUTTON_VARIANTS = {
  primary: { className: "bg-brand", color: "onBrand" },
  outlined: { className: "border border-outline bg-cardBackground", color: "textPrimary" },
  text: { className: "", color: "brand" },
  danger: { className: "bg-dangerText", color: "cardBackground" },
  emphasis: { className: "bg-onEmphasis", color: "emphasisBackground" },
  emphasisMuted: { className: "bg-emphasisControl", color: "onEmphasis" },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-1.5",
        variantClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" weight="bold" color={color} isCentered className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

/** For a button in a `ButtonRow`: equal widths, and a row of its own when its label does not fit. */
export const ROW_BUTTON_CLASS_NAME = "min-w-[48%] max-w-full grow";

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
