import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/lib/geo/route-geometry";

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen measures 0; keeping its last size avoids a jump when it returns.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
