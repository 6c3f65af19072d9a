import { type ReactElement, type ReactNode, useState } from "react";
import { type TextInputProps, View } from "react-native";

import { AppText, useTextStyle } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { AppTextInput } from "@/components/ui/inert-controls";
import { useAppearance } from "@/hooks/use-appearance";

interface EmphasisFieldProps {
  label: string;
  children: ReactNode;
}

interface EmphasisTextFieldProps extends Omit<TextInputProps, "style" | "onFocus"> {
  label: string;
  value: string;
  isInvalid?: boolean;
}

/** A labelled control on the emphasis background. Fields share a row, and wrap when they do not fit. */
export function EmphasisField({ label, children }: EmphasisFieldProps): ReactElement {
  return (
    <View className="min-w-16 max-w-full grow gap-1">
      <AppText aria-hidden variant="caption" color="onEmphasisSecondary" className="px-1">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function EmphasisTextField({
  label,
  isInvalid,
  onBlur,
  ...inputProps
}: EmphasisTextFieldProps): ReactElement {
  const { palette } = useAppearance();
  const textStyle = useTextStyle(inputProps.value || (inputProps.placeholder ?? null), {
    variant: "label",
    color: "onEmphasis",
    isCentered: true,
  });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <EmphasisField label={label}>
      <View className="min-h-12 grow">
        {/* Out of the flow, so that the field keeps its width while its text changes. */}
        <AppTextInput
          {...inputProps}
          aria-label={label}
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={palette.onEmphasisSecondary}
          cursorColor={palette.onEmphasisBrand}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            "absolute inset-0 rounded-xl border-2 border-emphasisControl bg-emphasisControl p-0",
            isFocused && "border-onEmphasisBrand",
            isInvalid && "border-onEmphasisWarning",
          )}
          // iOS misplaces a single line that has a line height.
          style={{ ...textStyle, lineHeight: undefined }}
        />
      </View>
    </EmphasisField>
  );
}
