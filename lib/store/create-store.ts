import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Database } from "@/lib/database/database";
import type { DeviceServices } from "@/lib/services/device-services";
import type { Settings } from "@/lib/settings/settings-schema";
import { appLockSlice } from "@/lib/store/app-lock-slice";
import { createDeviceReducer, type DeviceState } from "@/lib/store/device-slice";
import { historyApi } from "@/lib/store/history-api";
import { navigationSlice } from "@/lib/store/navigation-slice";
import { recordingSlice } from "@/lib/store/recording-slice";
import { remindersSlice } from "@/lib/store/reminders-slice";
import { createSettingsReducer } from "@/lib/store/settings-slice";
import { timelineSlice } from "@/lib/store/timeline-slice";

/** The extra argument of every thunk and query. */
export interface StoreContext {
  database: Database;
  services: DeviceServices;
}

export interface RootState {
  settings: Settings;
  device: DeviceState;
  recording: ReturnType<typeof recordingSlice.reducer>;
  timeline: ReturnType<typeof timelineSlice.reducer>;
  appLock: ReturnType<typeof appLockSlice.reducer>;
  navigation: ReturnType<typeof navigationSlice.reducer>;
  reminders: ReturnType<typeof remindersSlice.reducer>;
  history: ReturnType<typeof historyApi.reducer>;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(
  context: StoreContext,
  settings: Settings,
  device: DeviceState,
): AppStore {
  return configureStore({
    reducer: {
      settings: createSettingsReducer(settings),
      device: createDeviceReducer(device),
      recording: recordingSlice.reducer,
      timeline: timelineSlice.reducer,
      appLock: appLockSlice.reducer,
      navigation: navigationSlice.reducer,
      reminders: remindersSlice.reducer,
      history: historyApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(historyApi.middleware),
    // The default batches on animation frames, which stop while the screen is off.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
}
