import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useMeasuredSize } from "@/hooks/use-measured-size";
import type { Size } from "@/lib/geo/route-geometry";

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredArea({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View testID="measured-area" onLayout={handleLayout} className="flex-1">
      {size && children(size)}
    </View>
  );
}
