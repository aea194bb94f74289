import { createSlice } from "@reduxjs/toolkit";

const syncSlice = createSlice({
  name: "sync",
  initialState: { isOnline: true, isRecentDataLoaded: false, isHistoryLoaded: false, hasStorageError: false },
  reducers: {
    syncStatusChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { syncStatusChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
