import { createSlice } from "@reduxjs/toolkit";
import { DOG_SUBCOLLECTIONS } from "@/features/records/collections";
import { dogCreated, dogWiped } from "@/store/actions";

function advanceCursor(state, { dogId, collection, syncedAt }) {
  state[dogId] ??= {};
  state[dogId][collection] = Math.max(state[dogId][collection] ?? 0, syncedAt);
}

/**
 * The newest syncedAt received per collection: { [dogId]: { [collection]: syncedAt } }. A collection
 * without a cursor has never been downloaded.
 */
const cursorsSlice = createSlice({
  name: "cursors",
  initialState: {},
  reducers: {
    cursorsLoaded(state, { payload }) {
      for (const { dogId, collection, value } of payload)
        advanceCursor(state, { dogId, collection, syncedAt: value });
    },
    cursorAdvanced: (state, { payload }) => advanceCursor(state, payload),
    cursorReset(state, { payload: { dogId, collection } }) {
      delete state[dogId]?.[collection];
    },
  },
  extraReducers(builder) {
    builder
      .addCase(dogCreated, (state, { payload: dog }) => {
        state[dog.id] = Object.fromEntries(DOG_SUBCOLLECTIONS.map((collection) => [collection, 0]));
      })
      .addCase(dogWiped, (state, { payload: { dogId } }) => {
        delete state[dogId];
      });
  },
});

export const { cursorsLoaded, cursorAdvanced, cursorReset } = cursorsSlice.actions;
export const cursorsReducer = cursorsSlice.reducer;
