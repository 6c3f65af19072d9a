import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInputProps, View } from "react-native";

import { AppText, useTextStyle } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { FieldError } from "@/components/ui/field-error";
import { AppTextInput } from "@/components/ui/inert-controls";
import { LabeledGroup } from "@/components/ui/labeled-group";
import { useAppearance } from "@/hooks/use-appearance";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  value: string;
  errorMessage?: string | null;
  isDestructive?: boolean;
}

/** A multiline field with a `maxLength` shows its character count. */
export function TextField({
  label,
  errorMessage,
  isDestructive,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { palette, direction } = useAppearance();
  const { value, multiline, maxLength } = inputProps;
  const { lineHeight, ...textStyle } = useTextStyle(value || null, {
    variant: multiline ? "body" : "name",
    weight: multiline ? "regular" : "semibold",
  });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledGroup label={label}>
      <View
        className={mergeClassNames(
          "rounded-2xl border border-outline bg-cardBackground p-px",
          isFocused && "border-2 border-brand p-0",
          (errorMessage || (isFocused && isDestructive)) && "border-2 border-dangerText p-0",
        )}
      >
        <AppTextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.brand}
          textAlignVertical={multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={mergeClassNames("px-3.5 py-3", multiline ? "min-h-20" : "min-h-12")}
          // Unlike Text, an input aligns physically. iOS misplaces a single line that has a line height.
          style={[
            textStyle,
            { textAlign: direction === "rtl" ? "right" : "left" },
            multiline && { lineHeight },
          ]}
        />
        {multiline && maxLength && (
          <AppText
            variant="secondary"
            color="textSecondary"
            isNumeric
            className="self-end px-3.5 pb-2"
          >
            {t("common.characterCount", { length: value.length, maxLength })}
          </AppText>
        )}
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
    </LabeledGroup>
  );
}
