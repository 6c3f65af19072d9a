import type { ReactElement } from "react";
import { View } from "react-native";

const RING_CLASS_NAME = "h-5 w-5 rounded-full border-[3px] border-textPrimary bg-cardBackground";

/** A progress bar drawn as a line between two stations. `fraction` is from 0 to 1. */
export function ProgressTrack({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center py-2"
    >
      <View className={RING_CLASS_NAME} />
      <View className="h-2 bg-brand" style={{ flexGrow: percent }} />
      <View className="h-[22px] w-[22px] rounded-full border-[3px] border-cardBackground bg-brand" />
      <View className="h-2 bg-controlBackground" style={{ flexGrow: 100 - percent }} />
      <View className={RING_CLASS_NAME} />
    </View>
  );
}
