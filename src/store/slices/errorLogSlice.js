import { createSlice } from "@reduxjs/toolkit";

const MAX_ERROR_COUNT = 50;

/** The newest errors first: [{ at, text }]. */
const errorLogSlice = createSlice({
  name: "errorLog",
  initialState: [],
  reducers: {
    errorLogged: (state, { payload }) => [payload, ...state].slice(0, MAX_ERROR_COUNT),
    errorLogCleared: () => [],
  },
});

export const { errorLogged, errorLogCleared } = errorLogSlice.actions;
export const errorLogReducer = errorLogSlice.reducer;
