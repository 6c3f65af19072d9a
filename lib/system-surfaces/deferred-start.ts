import type { RuntimeCore } from "@/lib/runtime/app-runtime";
import { observeStore } from "@/lib/store/observe-store";
import { MINUTE_MS } from "@/lib/time/durations";

/** Long enough for a cold start and a PIN. A later unlock no longer means that the user wants to record. */
const TAP_TIMEOUT_MS = MINUTE_MS;

/** Returns a function that takes a Start tap, and calls `onReady` once the app is active and unlocked. */
export function createDeferredStart(
  { services: { appLifecycle, uptimeClock }, store }: RuntimeCore,
  onReady: () => void,
): (tapUptimeMs: number) => void {
  let deadlineMs: number | null = null;

  function startIfReady(): void {
    const isReady =
      appLifecycle.getState() === "active" && store.getState().appLock.status === "unlocked";
    if (deadlineMs === null || !isReady) return;
    const isExpired = uptimeClock.getUptimeMs() > deadlineMs;
    deadlineMs = null;
    if (!isExpired) onReady();
  }

  function handleStateChange(): void {
    const hasLeftLockScreen =
      appLifecycle.getState() === "background" && store.getState().appLock.status === "failed";
    if (hasLeftLockScreen) deadlineMs = null;
    startIfReady();
  }

  appLifecycle.subscribeToState(handleStateChange);
  observeStore(store, (state) => state.appLock.status, handleStateChange);

  return (tapUptimeMs) => {
    deadlineMs = tapUptimeMs + TAP_TIMEOUT_MS;
    startIfReady();
  };
}
