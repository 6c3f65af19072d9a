import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  /** Sizes the control to its labels. On a phone, growing options take all available width. */
  isCompact?: boolean;
  /** Also called for a press on the selected option. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const playFeedback = useHapticFeedback();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-[14px] bg-controlBackground"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textPrimary" : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playFeedback("selection");
              onChange(option.value);
            }}
            className={mergeClassNames("max-w-full p-1", !isCompact && "grow")}
          >
            <View
              className={mergeClassNames(
                "grow flex-row items-center justify-center gap-1.5 rounded-[11px] border px-2",
                isSelected
                  ? "border-outline bg-cardBackground"
                  : "border-controlBackground bg-controlBackground",
              )}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText variant="label" color={color} isCentered className="min-w-8 shrink">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
