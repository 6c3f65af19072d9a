import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { TimeColumn } from "@/components/timeline/time-column";
import { VerticalStroke } from "@/components/timeline/vertical-stroke";
import { CardSlice } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Touchable } from "@/components/ui/touchable";
import type { RowLayout } from "@/lib/timeline/types";

interface RowFrameProps {
  layout: RowLayout;
  /** The whole row as one sentence, for screen readers. */
  spokenLabel: string;
  timesMs?: readonly number[];
  marker?: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}

/** The three columns of a timeline row: times, stroke with marker, and content. */
export function RowFrame({
  layout,
  spokenLabel,
  timesMs = [],
  marker,
  onPress,
  children,
}: RowFrameProps): ReactElement {
  const { isFirstInLine, isLastInLine, strokeAbove, strokeBelow } = layout;
  const columns = (
    <View className="min-h-[52px] flex-row gap-2.5 px-3">
      <TimeColumn timesMs={timesMs} />
      <View className="w-8 items-center">
        <VerticalStroke kind={strokeAbove} />
        {strokeBelow !== strokeAbove && <VerticalStroke kind={strokeBelow} />}
        <View className="absolute inset-0 items-center justify-center">{marker}</View>
      </View>
      <View className="flex-1 justify-center py-2.5">{children}</View>
    </View>
  );
  return (
    <CardSlice
      isFirst={isFirstInLine}
      isLast={isLastInLine}
      className={mergeClassNames(isFirstInLine && "mt-3 pt-1.5", isLastInLine && "pb-1.5")}
    >
      {onPress ? (
        <Touchable aria-label={spokenLabel} onPress={onPress}>
          {columns}
        </Touchable>
      ) : (
        <View accessible aria-label={spokenLabel}>
          {columns}
        </View>
      )}
    </CardSlice>
  );
}
