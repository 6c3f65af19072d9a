import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { joinSpokenDetails } from "@/lib/i18n/text";

/** Figures are large already; the platforms' own large styles scale less than body text, too. */
const MAX_FIGURE_FONT_SCALE = 1.5;

export interface FigureProps {
  /** Digits only. */
  value: string;
  unit?: string;
  label: string;
  variant?: "display" | "figure";
  isOnEmphasis?: boolean;
  className?: string;
}

/** A large number with its unit, above its label. */
export function Figure({
  value,
  unit,
  label,
  variant = "figure",
  isOnEmphasis,
  className,
}: FigureProps): ReactElement {
  const color = isOnEmphasis ? "onEmphasis" : "textPrimary";
  return (
    <View
      accessible
      aria-label={joinSpokenDetails(label, unit ? `${value} ${unit}` : value)}
      className={mergeClassNames("max-w-full justify-between", className)}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText
          variant={variant}
          color={color}
          isNumeric
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        >
          {value}
        </AppText>
        {unit && (
          <AppText variant="label" color={color}>
            {unit}
          </AppText>
        )}
      </View>
      <AppText variant="secondary" color={isOnEmphasis ? "onEmphasisSecondary" : "textSecondary"}>
        {label}
      </AppText>
    </View>
  );
}
