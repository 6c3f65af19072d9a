import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={mergeClassNames(
        "overflow-hidden rounded-2xl border border-outline bg-cardBackground p-4",
        className,
      )}
    />
  );
}

interface CardSliceProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function CardSlice({
  isFirst,
  isLast,
  className,
  ...viewProps
}: CardSliceProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={mergeClassNames(
        "border-x border-outline bg-cardBackground",
        isFirst && "rounded-t-2xl border-t",
        isLast && "rounded-b-2xl border-b",
        className,
      )}
    />
  );
}
