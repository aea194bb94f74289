import { createSlice } from "@reduxjs/toolkit";

/** The screen that a link or notification asked for, until navigation can open it: { name, params, dogId? }. */
const pendingRouteSlice = createSlice({
  name: "pendingRoute",
  initialState: null,
  reducers: {
    routeRequested: (state, { payload: route }) => route,
    routeHandled: () => null,
  },
});

export const { routeRequested, routeHandled } = pendingRouteSlice.actions;
export const pendingRouteReducer = pendingRouteSlice.reducer;
