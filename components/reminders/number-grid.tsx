import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Touchable } from "@/components/ui/touchable";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";

interface NumberGridProps {
  label: string;
  /** Their count is a multiple of `rowCount`. */
  options: number[];
  rowCount: number;
  value: number;
  getLabel: (option: number) => string;
  onChange: (option: number) => void;
}

export function NumberGrid({
  label,
  options,
  rowCount,
  value,
  getLabel,
  onChange,
}: NumberGridProps): ReactElement {
  const playFeedback = useHapticFeedback();
  const columnCount = options.length / rowCount;
  return (
    <View role="radiogroup" aria-label={label} className="rounded-2xl bg-screenBackground p-1">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {options.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={getLabel(option)}
              aria-checked={option === value}
              onPress={() => {
                playFeedback("selection");
                onChange(option);
              }}
              className={mergeClassNames(
                "min-w-0 flex-1 items-center justify-center rounded-xl",
                option === value ? "bg-brand" : "bg-screenBackground",
              )}
            >
              <AppText
                variant="name"
                weight="semibold"
                color={option === value ? "onBrand" : "textPrimary"}
                isNumeric
                maxFontSizeMultiplier={1.5}
              >
                {getLabel(option)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
