import { useSyncExternalStore } from "react";

import { useRuntime } from "@/hooks/use-runtime";

/**
 * Returns the time rounded down to `resolutionMs`, and re-renders the caller when that changes.
 * A non-null `fixedTimeMs` is returned instead, and causes no re-renders.
 */
export function useCurrentTime(resolutionMs: number, fixedTimeMs: number | null = null): number {
  const { clock } = useRuntime().services;
  return useSyncExternalStore(
    clock.subscribeToTicks,
    () => fixedTimeMs ?? Math.floor(clock.getNowMs() / resolutionMs) * resolutionMs,
  );
}
