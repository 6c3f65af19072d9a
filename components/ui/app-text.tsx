import type { ReactElement } from "react";
import { PixelRatio, Text, type TextProps, type TextStyle } from "react-native";

import type { ColorToken } from "@/constants/palettes";
import {
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
  type Typeface,
  TYPEFACES,
} from "@/constants/typography";
import { useAppearance } from "@/hooks/use-appearance";
import { detectScript } from "@/lib/i18n/script-detection";

const SYSTEM_FONT_WEIGHTS = { regular: "400", semibold: "600", bold: "700" } as const;

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

/** The typeface follows the script of `text`, or of the app language when `text` is null. */
function useTypeface(text: string | null): Typeface {
  const { script } = useAppearance();
  return TYPEFACES[text === null ? script : detectScript(text, script)];
}

/** A phone clips text to its view. This enlarges the view by the glyphs' overhang without moving anything. */
function getOverhangStyle(
  { overhangRatio }: Typeface,
  variant: TextVariant = "body",
): TextStyle | null {
  if (!overhangRatio) return null;
  const overhang = Math.ceil(
    TEXT_VARIANTS[variant].fontSize * overhangRatio * PixelRatio.getFontScale(),
  );
  return {
    borderTopWidth: overhang,
    borderBottomWidth: overhang,
    borderColor: "transparent",
    marginVertical: -overhang,
  };
}

export function useTextStyle(
  text: string | null,
  { variant = "body", color = "textPrimary", weight, isNumeric, isCentered }: TextAppearance,
): TextStyle {
  const { palette, direction } = useAppearance();
  const typeface = useTypeface(text);
  const fontWeight = weight ?? TEXT_VARIANTS[variant].weight;
  const { fontSize } = TEXT_VARIANTS[variant];
  return {
    ...(typeface.families
      ? { fontFamily: typeface.families[fontWeight] }
      : { fontWeight: SYSTEM_FONT_WEIGHTS[fontWeight] }),
    fontSize,
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
    color: palette[color],
    writingDirection: direction,
    // On both platforms, "left" is the start of the layout direction.
    textAlign: isCentered ? "center" : "left",
    fontVariant: isNumeric ? ["tabular-nums"] : undefined,
  };
}

/** The only text component: it sets the font, the line height and the direction. */
export function AppText({
  variant,
  color,
  weight,
  isNumeric,
  isCentered,
  style,
  ...textProps
}: TextAppearance & TextProps): ReactElement {
  const text = typeof textProps.children === "string" ? textProps.children : null;
  const textStyle = useTextStyle(text, { variant, color, weight, isNumeric, isCentered });
  const overhangStyle = getOverhangStyle(useTypeface(text), variant);
  return <Text {...textProps} style={[textStyle, overhangStyle, style]} />;
}
