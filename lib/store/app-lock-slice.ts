import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * Screens are visible only while `unlocked`.
 * `covered`: the app is not active, and may return without a prompt.
 * `locked`: the prompt appears as soon as the app is active.
 * `failed`: the last prompt failed or was cancelled.
 */
export type LockStatus = "unlocked" | "covered" | "locked" | "prompting" | "failed";

type LockNotice = "screenLockRequired" | "screenLockRemoved";

interface AppLockState {
  status: LockStatus;
  notice: LockNotice | null;
}

const initialState: AppLockState = { status: "locked", notice: null };

export const appLockSlice = createSlice({
  name: "appLock",
  initialState,
  reducers: {
    lockStatusChanged(state, { payload }: PayloadAction<LockStatus>) {
      state.status = payload;
    },
    lockNoticeChanged(state, { payload }: PayloadAction<LockNotice | null>) {
      state.notice = payload;
    },
  },
});

export const { lockStatusChanged, lockNoticeChanged } = appLockSlice.actions;
