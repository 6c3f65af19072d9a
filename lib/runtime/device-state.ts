import { dequal } from "dequal";

import { logError } from "@/lib/logging/log-error";
import type { DeviceServices } from "@/lib/services/device-services";
import type { AppStore } from "@/lib/store/create-store";
import {
  type DeviceState,
  deviceStateChanged,
  type LocationAccess,
} from "@/lib/store/device-slice";
import { invalidateHistory } from "@/lib/store/history-api";
import { observeStore } from "@/lib/store/observe-store";
import { getDayKey } from "@/lib/time/days";

/** The quick settings panel switches location off without a lifecycle event, so access is also polled. */
const ACCESS_POLL_INTERVAL_TICKS = 3;

async function readLocationAccess({ locationProvider }: DeviceServices): Promise<LocationAccess> {
  const [permission, isServiceEnabled] = await Promise.all([
    locationProvider.getPermission(),
    locationProvider.isServiceEnabled(),
  ]);
  return { permission, isServiceEnabled };
}

export async function readDeviceState(services: DeviceServices): Promise<DeviceState> {
  return {
    locale: services.systemSettings.getLocale(),
    todayKey: getDayKey(services.clock.getNowMs()),
    locationAccess: await readLocationAccess(services),
  };
}

function storeIfChanged<Field extends keyof DeviceState>(
  store: AppStore,
  field: Field,
  value: DeviceState[Field],
): void {
  if (!dequal(store.getState().device[field], value))
    store.dispatch(deviceStateChanged({ [field]: value }));
}

export async function refreshLocationAccess(
  services: DeviceServices,
  store: AppStore,
): Promise<void> {
  storeIfChanged(store, "locationAccess", await readLocationAccess(services));
}

/** Keeps the store's device state current while the app is in the foreground. */
export function watchDeviceState(services: DeviceServices, store: AppStore): void {
  const { appLifecycle, clock, systemSettings } = services;
  let tickCount = 0;

  clock.subscribeToTicks(() => {
    storeIfChanged(store, "todayKey", getDayKey(clock.getNowMs()));
    tickCount += 1;
    if (tickCount % ACCESS_POLL_INTERVAL_TICKS === 0)
      refreshLocationAccess(services, store).catch(logError);
  });

  // Day boundaries depend on the time zone, and an active line reaches into each new day.
  observeStore(
    store,
    (state) => [state.device.locale.timeZone, state.device.todayKey],
    () => store.dispatch(invalidateHistory()),
  );

  appLifecycle.subscribeToState((state) => {
    if (state !== "active") return;
    storeIfChanged(store, "locale", systemSettings.getLocale());
    storeIfChanged(store, "todayKey", getDayKey(clock.getNowMs()));
    refreshLocationAccess(services, store).catch(logError);
  });
}
