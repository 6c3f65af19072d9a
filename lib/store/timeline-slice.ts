import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { DayKey } from "@/lib/time/days";

interface TimelineState {
  /** Null follows the current day, across midnight too. */
  pastDayKey: DayKey | null;
}

const initialState: TimelineState = { pastDayKey: null };

export const timelineSlice = createSlice({
  name: "timeline",
  initialState,
  reducers: {
    pastDaySelected(state, { payload }: PayloadAction<DayKey>) {
      state.pastDayKey = payload;
    },
    todaySelected: () => initialState,
  },
});

export const { pastDaySelected, todaySelected } = timelineSlice.actions;
