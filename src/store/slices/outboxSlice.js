import { createSlice } from "@reduxjs/toolkit";
import { createDogOperationItem, createRecordItem, getRecordItemId } from "@/features/records/outboxItems";
import { dogCreated, dogWiped, recordDiscarded, recordSaved, remoteRecordsAccepted } from "@/store/actions";

function addItem(state, item) {
  state[item.id] = item;
}

function isUnchangedSincePush(state, pushedItem) {
  return state[pushedItem.id]?.payload.updatedAt === pushedItem.payload.updatedAt;
}

/** One item per unsynced record, holding its newest payload. State shape: { [itemId]: item }. */
const outboxSlice = createSlice({
  name: "outbox",
  initialState: {},
  reducers: {
    outboxLoaded(state, { payload }) {
      for (const { value: item } of payload) addItem(state, item);
    },
    pushesAcknowledged(state, { payload: items }) {
      for (const item of items) {
        if (isUnchangedSincePush(state, item)) delete state[item.id];
      }
    },
    pushFailed(state, { payload: { item, isRefused } }) {
      if (isUnchangedSincePush(state, item))
        Object.assign(state[item.id], { tries: item.tries + 1, isRefused });
    },
    outboxItemRemoved(state, { payload: itemId }) {
      delete state[itemId];
    },
    outboxCleared: () => ({}),
    backOffReset(state) {
      for (const item of Object.values(state)) item.tries = 0;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(recordSaved, (state, { payload }) => addItem(state, createRecordItem(payload)))
      .addCase(dogCreated, (state, { payload: dog }) =>
        addItem(state, createDogOperationItem("createDog", dog)),
      )
      .addCase(remoteRecordsAccepted, (state, { payload: { dogId, collection, records } }) => {
        for (const record of records) delete state[getRecordItemId(dogId, collection, record.id)];
      })
      .addCase(recordDiscarded, (state, { payload: { dogId, collection, recordId } }) => {
        delete state[getRecordItemId(dogId, collection, recordId)];
      })
      .addCase(dogWiped, (state, { payload: { dogId, dog, reason } }) => {
        for (const item of Object.values(state)) {
          if (item.dogId === dogId && item.op !== "deleteDog") delete state[item.id];
        }
        if (reason === "deleted") addItem(state, createDogOperationItem("deleteDog", dog));
      });
  },
});

export const {
  outboxLoaded,
  pushesAcknowledged,
  pushFailed,
  outboxItemRemoved,
  outboxCleared,
  backOffReset,
} = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;
