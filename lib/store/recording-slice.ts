import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecorderStatus } from "@/lib/recording/recorder-status";
import type { StartObstacle } from "@/lib/recording/start-flow";

interface RecordingSessionState extends RecorderStatus {
  /** What stopped the latest Start, until the user resolves or dismisses it. */
  startObstacle: StartObstacle | null;
}

const initialState: RecordingSessionState = {
  activeLine: null,
  hasStorageError: false,
  startObstacle: null,
};

export const recordingSlice = createSlice({
  name: "recording",
  initialState,
  reducers: {
    recorderStatusChanged: (state, { payload }: PayloadAction<RecorderStatus>) => ({
      ...state,
      ...payload,
    }),
    startObstacleChanged(state, { payload }: PayloadAction<StartObstacle | null>) {
      state.startObstacle = payload;
    },
  },
});

export const { recorderStatusChanged, startObstacleChanged } = recordingSlice.actions;
