import type { Recorder, StartResult } from "@/lib/recording/recorder";
import { refreshLocationAccess } from "@/lib/runtime/device-state";
import type { DeviceServices } from "@/lib/services/device-services";
import type { LocationPermission } from "@/lib/services/location-provider";
import type { AppStore, RootState } from "@/lib/store/create-store";
import { observeStore } from "@/lib/store/observe-store";
import { startObstacleChanged } from "@/lib/store/recording-slice";
import { todaySelected } from "@/lib/store/timeline-slice";

export type AccessObstacle = Exclude<LocationPermission, "granted"> | "serviceDisabled";
export type StartObstacle = AccessObstacle | Exclude<StartResult, "started">;

/** The only way to start a line: the Start button and every system surface call `requestStart`. */
export interface StartFlow {
  /** Starts a line, or stores the obstacle for Today to explain. */
  requestStart(): Promise<void>;
  /** Shows the system's location prompt, then continues as `requestStart`. */
  requestPermissionAndStart(): Promise<void>;
  cancelStart(): void;
}

export function selectAccessObstacle(state: RootState): AccessObstacle | null {
  const { permission, isServiceEnabled } = state.device.locationAccess;
  // iOS reports the permission as denied while location services are off, so the service comes first.
  if (!isServiceEnabled) return "serviceDisabled";
  return permission === "granted" ? null : permission;
}

/** A permission prompt can resolve before the app is active again, and updates start only when it is. */
function waitUntilActive({ appLifecycle }: DeviceServices): Promise<void> {
  if (appLifecycle.getState() === "active") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribeToState((state) => {
      if (state !== "active") return;
      unsubscribe();
      resolve();
    });
  });
}

export function createStartFlow(
  services: DeviceServices,
  store: AppStore,
  recorder: Recorder,
): StartFlow {
  const { locationProvider, notificationService } = services;

  async function attemptStart(): Promise<StartObstacle | null> {
    await refreshLocationAccess(services, store);
    const accessObstacle = selectAccessObstacle(store.getState());
    if (accessObstacle) return accessObstacle;
    // Android reports notifications as denied, not undetermined, before its first prompt.
    if (["undetermined", "denied"].includes(await notificationService.getPermission())) {
      await notificationService.requestPermission();
      await waitUntilActive(services);
    }
    const result = await recorder.startLine();
    return result === "started" ? null : result;
  }

  async function requestStart(): Promise<void> {
    store.dispatch(todaySelected());
    store.dispatch(startObstacleChanged(await attemptStart()));
  }

  function cancelStart(): void {
    store.dispatch(startObstacleChanged(null));
  }

  // Access granted in the system settings closes the explanation; only another Start records.
  observeStore(store, selectAccessObstacle, (obstacle) => {
    if (obstacle === null) cancelStart();
  });

  return {
    requestStart,
    async requestPermissionAndStart() {
      await locationProvider.requestPermission();
      await waitUntilActive(services);
      await requestStart();
    },
    cancelStart,
  };
}
