import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { insertReminder } from "@/lib/reminders/reminder-list";
import type { PermissionStatus } from "@/lib/services/location-provider";
import type { Reminder } from "@/lib/settings/settings-schema";
import type { AppThunk } from "@/lib/store/create-store";
import { changeSettings } from "@/lib/store/settings-slice";

/** The reminders themselves are a setting. */
interface RemindersState {
  notificationPermission: PermissionStatus;
}

const initialState: RemindersState = { notificationPermission: "undetermined" };

export const remindersSlice = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<PermissionStatus>) {
      state.notificationPermission = payload;
    },
  },
});

const { permissionChanged } = remindersSlice.actions;

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChanged(await services.notificationService.getPermission()));
  };
}

/** The system shows its prompt only while the permission is neither granted nor blocked. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChanged(await services.notificationService.requestPermission()));
  };
}

/** A null `previous` adds `next`, and a null `next` removes `previous`. */
export function replaceReminder(
  previous: Reminder | null,
  next: Reminder | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const others = getState().settings.reminders.filter((reminder) => reminder !== previous);
    return dispatch(changeSettings({ reminders: next ? insertReminder(others, next) : others }));
  };
}
