import { createSlice } from "@reduxjs/toolkit";

/** permission is "granted", "denied", "undetermined", or null until it is read. */
const remindersSlice = createSlice({
  name: "reminders",
  initialState: { permission: null, isExact: true, hasReminders: false },
  reducers: {
    reminderStatusChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { reminderStatusChanged } = remindersSlice.actions;
export const remindersReducer = remindersSlice.reducer;
