import { createSlice } from "@reduxjs/toolkit";

/** Settings of this phone. They are not synced and outlast sign-out. */
const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {
    appearance: "system",
    // null follows the phone's locale.
    weightUnit: null,
    isErrorLogEnabled: false,
    isDoseReminderEnabled: true,
    isAppointmentReminderEnabled: true,
    isVaccinationReminderEnabled: true,
    isPottyReminderEnabled: false,
    quietHoursStartTime: "22:00",
    quietHoursEndTime: "07:00",
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
