import type { TextDirection } from "@/lib/i18n/languages";

export const SURFACE_COMMANDS = ["start", "end"] as const;
export type SurfaceCommand = (typeof SURFACE_COMMANDS)[number];

export type SurfaceState = "idle" | "recording" | "paused";

export interface SurfaceContent {
  state: SurfaceState;
  direction: TextDirection;
  /** Holds every label, so that Android can return to `idle` by itself after a process kill. */
  labels: Record<SurfaceState | SurfaceCommand, string>;
}

export interface SurfaceTap {
  command: SurfaceCommand;
  /** The reading of `UptimeClock` at the tap. */
  uptimeMs: number;
}

/** The home-screen widget, the quick settings tile and the launcher shortcut. */
export interface SystemSurfaces {
  showContent(content: SurfaceContent): Promise<void>;
  /** Delivers each tap once, including the one that launched the process. Other apps cannot cause one. */
  setTapListener(listener: (tap: SurfaceTap) => void): void;
}
