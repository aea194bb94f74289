import { createSlice } from "@reduxjs/toolkit";
import { dogWiped } from "@/store/actions";

/**
 * Per-dog state that outlasts a relaunch but is not synced, such as a running practice session or a
 * declined suggestion. State shape: { [dogId]: { [name]: value } }.
 */
const localDogStateSlice = createSlice({
  name: "localDogState",
  initialState: {},
  reducers: {
    localDogStateChanged(state, { payload: { dogId, changes } }) {
      state[dogId] = { ...state[dogId], ...changes };
    },
  },
  extraReducers(builder) {
    builder.addCase(dogWiped, (state, { payload: { dogId } }) => {
      delete state[dogId];
    });
  },
});

export const { localDogStateChanged } = localDogStateSlice.actions;
export const localDogStateReducer = localDogStateSlice.reducer;
