import { createAction, createReducer, type Reducer } from "@reduxjs/toolkit";

import type { LocationPermission } from "@/lib/services/location-provider";
import type { DeviceLocale } from "@/lib/services/system-settings";
import type { DayKey } from "@/lib/time/days";

export interface LocationAccess {
  permission: LocationPermission;
  isServiceEnabled: boolean;
}

/** Device state that can change while the app runs. */
export interface DeviceState {
  locale: DeviceLocale;
  todayKey: DayKey;
  locationAccess: LocationAccess;
}

export const deviceStateChanged = createAction<Partial<DeviceState>>("device/changed");

export function createDeviceReducer(initialState: DeviceState): Reducer<DeviceState> {
  return createReducer(initialState, (builder) => {
    builder.addCase(deviceStateChanged, (state, { payload }) => ({ ...state, ...payload }));
  });
}
