import type { SystemSurfaces } from "@/lib/services/system-surfaces";
import { type AndroidSystemModule, requireSystemModule } from "@/modules/metromio-system";

export function createNativeSystemSurfaces(): SystemSurfaces {
  const systemModule = requireSystemModule<AndroidSystemModule>();
  return {
    showContent: ({ state, direction, labels }) =>
      systemModule.showContent(state, direction === "rtl", labels),
    setTapListener(listener) {
      function deliverPendingTap(): void {
        const tap = systemModule.takePendingTap();
        if (tap) listener(tap);
      }
      systemModule.addListener("onTap", deliverPendingTap);
      deliverPendingTap();
    },
  };
}
