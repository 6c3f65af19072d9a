import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `fromTabs` leaves a pushed screen or an open sheet in place, since it can hold unfinished work. */
type TodayRequest = "fromAnyScreen" | "fromTabs";

interface NavigationState {
  /** Set by code outside React, and cleared by the root layout once it has navigated. */
  todayRequest: TodayRequest | null;
}

const initialState: NavigationState = { todayRequest: null };

export const navigationSlice = createSlice({
  name: "navigation",
  initialState,
  reducers: {
    todayRequested(state, { payload }: PayloadAction<TodayRequest>) {
      state.todayRequest = payload;
    },
    todayRequestHandled: () => initialState,
  },
});

export const { todayRequested, todayRequestHandled } = navigationSlice.actions;
