import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAppearance } from "@/hooks/use-appearance";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useMeasuredSize } from "@/hooks/use-measured-size";

const THUMB_SIZE = 24;
const DRAG_ACTIVATION_DISTANCE = 4;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

/** Drawn here because the native iOS slider mirrors with the system language, not the app language. */
export function Slider({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
}: SliderProps): ReactElement {
  const { direction } = useAppearance();
  const playFeedback = useHapticFeedback();
  const [size, handleLayout] = useMeasuredSize();

  function selectValue(rawValue: number): void {
    const nextValue = Math.min(max, Math.max(min, Math.round(rawValue / step) * step));
    if (nextValue === value) return;
    playFeedback("selection");
    onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }): void {
    if (size === null) return;
    const offsetFromStart = direction === "rtl" ? size.width - x : x;
    selectValue(
      min + ((max - min) * (offsetFromStart - THUMB_SIZE / 2)) / (size.width - THUMB_SIZE),
    );
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onEnd(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS does not map `role="slider"` to the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectValue(value + (nativeEvent.actionName === "increment" ? step : -step))
        }
        onLayout={handleLayout}
        className="h-12 flex-row items-center"
      >
        <View className="h-1.5 rounded-s-full bg-brand" style={{ flexGrow: value - min }} />
        <View className="rounded-full bg-brand" style={{ width: THUMB_SIZE, height: THUMB_SIZE }} />
        <View className="h-1.5 rounded-e-full bg-outline" style={{ flexGrow: max - value }} />
      </View>
    </GestureDetector>
  );
}
