import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { LinkRow, type RowText } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";

interface ChoiceRowProps<Value> extends RowText {
  description?: string;
  choices: readonly Value[];
  value: Value;
  getLabel: (choice: Value) => string;
  onChange: (choice: Value) => void;
}

/** A row that shows the current choice and opens a sheet with all of them. */
export function ChoiceRow<Value extends string | number | null>({
  description,
  choices,
  value,
  getLabel,
  onChange,
  ...rowText
}: ChoiceRowProps<Value>): ReactElement {
  const playFeedback = useHapticFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectChoice(choice: Value): void {
    playFeedback("selection");
    setIsSheetOpen(false);
    onChange(choice);
  }

  return (
    <>
      <LinkRow {...rowText} value={getLabel(value)} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={rowText.title} onClose={() => setIsSheetOpen(false)}>
          {description && <AppText color="textSecondary">{description}</AppText>}
          <View role="radiogroup" aria-label={rowText.title}>
            {choices.map((choice) => (
              <Touchable
                key={String(choice)}
                role="radio"
                aria-label={getLabel(choice)}
                aria-checked={choice === value}
                onPress={() => selectChoice(choice)}
                className={mergeClassNames(
                  "flex-row items-center justify-between gap-3 rounded-[14px] px-4",
                  choice === value ? "bg-brandBackground" : "bg-cardBackground",
                )}
              >
                <AppText
                  variant="label"
                  color={choice === value ? "brand" : "textPrimary"}
                  className="shrink"
                >
                  {getLabel(choice)}
                </AppText>
                {choice === value && <Icon name="check" color="brand" />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
