import type { SystemSurfaces } from "@/lib/services/system-surfaces";

/** Implemented once for each platform, because the SwiftUI widget cannot load on Android. */
export function createNativeSystemSurfaces(): SystemSurfaces;
