import { createAction, createReducer, type Reducer } from "@reduxjs/toolkit";

import type { Settings } from "@/lib/settings/settings-schema";
import { writeStoredSettings } from "@/lib/settings/settings-storage";
import type { AppThunk } from "@/lib/store/create-store";

const settingsChanged = createAction<Partial<Settings>>("settings/changed");

export function createSettingsReducer(initialSettings: Settings): Reducer<Settings> {
  return createReducer(initialSettings, (builder) => {
    builder.addCase(settingsChanged, (settings, { payload }) => ({ ...settings, ...payload }));
  });
}

/** Applies `changes` at once and stores them. If storing fails, it reverts them and rejects. */
export function changeSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const previousSettings = getState().settings;
    dispatch(settingsChanged(changes));
    try {
      await writeStoredSettings(services.keyValueStore, getState().settings);
    } catch (error) {
      dispatch(settingsChanged(previousSettings));
      throw error;
    }
  };
}
