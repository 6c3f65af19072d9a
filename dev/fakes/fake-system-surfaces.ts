import type {
  SurfaceCommand,
  SurfaceContent,
  SurfaceTap,
  SystemSurfaces,
} from "@/lib/services/system-surfaces";
import type { UptimeClock } from "@/lib/services/uptime-clock";

import type { FakeAppLifecycle } from "@/dev/fakes/fake-app-lifecycle";
import type { FakeProcess } from "@/dev/fakes/fake-process";

export const SURFACE_NAMES = ["widget", "tile", "shortcut"] as const;
export type SurfaceName = (typeof SURFACE_NAMES)[number];

export interface FakeSystemSurfaces extends SystemSurfaces {
  state: { content: SurfaceContent | null };
  getCommand(surface: SurfaceName): SurfaceCommand;
  /** After `killProcess`, the tap waits for the next launch, as in a cold start. */
  tapSurface(surface: SurfaceName): void;
}

export function createFakeSystemSurfaces(
  appProcess: FakeProcess,
  appLifecycle: FakeAppLifecycle,
  uptimeClock: UptimeClock,
): FakeSystemSurfaces {
  const tapChannel = appProcess.createChannel();
  const state: FakeSystemSurfaces["state"] = { content: null };
  let pendingTap: SurfaceTap | null = null;

  function getCommand(surface: SurfaceName): SurfaceCommand {
    const isIdle = (state.content?.state ?? "idle") === "idle";
    return surface === "shortcut" || isIdle ? "start" : "end";
  }

  return {
    state,
    getCommand,
    async showContent(content) {
      state.content = content;
    },
    setTapListener(listener) {
      function deliverPendingTap(): void {
        const tap = pendingTap;
        pendingTap = null;
        if (tap) listener(tap);
      }
      tapChannel.subscribe(deliverPendingTap);
      deliverPendingTap();
    },
    tapSurface(surface) {
      const command = getCommand(surface);
      pendingTap = { command, uptimeMs: uptimeClock.getUptimeMs() };
      // The tap arrives before the app is active, and the tile ends a line without opening the app.
      void tapChannel.emit();
      if (surface !== "tile" || command === "start") appLifecycle.setState("active");
    },
  };
}
