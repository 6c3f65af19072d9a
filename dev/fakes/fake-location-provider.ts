import type { RawFix } from "@/lib/domain/types";
import type { AppLifecycle } from "@/lib/services/app-lifecycle";
import type {
  LocationPermission,
  LocationProvider,
  LocationRequest,
} from "@/lib/services/location-provider";

import type { FakeProcess } from "@/dev/fakes/fake-process";

const APPROXIMATE_ACCURACY_M = 2000;

export interface FakeLocationProvider extends LocationProvider {
  state: {
    permission: LocationPermission;
    /** What the user chooses in the permission prompt. */
    promptResponse: LocationPermission;
    isServiceEnabled: boolean;
    /** The registered request. As on both platforms, it survives a process kill. */
    request: LocationRequest | null;
  };
  /** Delivers one batch, if the system would. */
  emitFixes(fixes: RawFix[]): Promise<void>;
}

export function createFakeLocationProvider(
  appProcess: FakeProcess,
  appLifecycle: AppLifecycle,
): FakeLocationProvider {
  const fixChannel = appProcess.createChannel<RawFix[]>();
  const state: FakeLocationProvider["state"] = {
    permission: "granted",
    promptResponse: "granted",
    isServiceEnabled: true,
    request: null,
  };
  const isPermitted = (): boolean =>
    state.permission === "granted" || state.permission === "approximate";

  return {
    state,
    getPermission: async () => state.permission,
    isServiceEnabled: async () => state.isServiceEnabled,
    subscribeToFixes: fixChannel.subscribe,
    async requestPermission() {
      if (state.permission === "undetermined" || state.permission === "denied")
        state.permission = state.promptResponse;
      return state.permission;
    },
    async requestUpdates(request) {
      if (!isPermitted()) throw new Error(`Location permission is ${state.permission}`);
      if (state.request === null && appLifecycle.getState() !== "active") {
        throw new Error(
          `Location updates cannot start in lifecycle state ${appLifecycle.getState()}`,
        );
      }
      state.request = request;
    },
    async stopUpdates() {
      state.request = null;
    },
    async emitFixes(fixes) {
      if (state.request === null || !state.isServiceEnabled || !isPermitted()) return;
      const isApproximate = state.permission === "approximate";
      await fixChannel.emit(
        isApproximate ? fixes.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M })) : fixes,
      );
    },
  };
}
