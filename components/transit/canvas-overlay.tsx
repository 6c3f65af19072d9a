import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Point, Size } from "@/lib/geo/route-geometry";

interface CanvasOverlayProps {
  canvasSize: Size;
  center: Point;
  children: ReactNode;
}

/** Centers native views on a point of the parent drawing. A transform, unlike an inset, never mirrors. */
export function CanvasOverlay({ canvasSize, center, children }: CanvasOverlayProps): ReactElement {
  return (
    <View
      className="pointer-events-none absolute inset-0 items-center justify-center"
      style={{
        transform: [
          { translateX: center.x - canvasSize.width / 2 },
          { translateY: center.y - canvasSize.height / 2 },
        ],
      }}
    >
      {children}
    </View>
  );
}
