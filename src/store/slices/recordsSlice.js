import { createSlice, freeze, original } from "@reduxjs/toolkit";
import { flatGroup } from "d3-array";
import isEqual from "fast-deep-equal";
import { SINGLE_PARTITION_KEY } from "@/features/records/collections";
import { findPartitionKey, findStaleCopies, getChangedPartitions } from "@/features/records/partitions";
import { dogCreated, dogWiped, recordDiscarded, recordSaved, remoteRecordsAccepted } from "@/store/actions";

// Reading the original state avoids creating an Immer draft for every partition and record.
function readPartitions(state, { dogId, collection }) {
  return original(state)[dogId]?.[collection] ?? {};
}

function getDraftPartitions(state, { dogId, collection }) {
  state[dogId] ??= {};
  state[dogId][collection] ??= {};
  return state[dogId][collection];
}

function upsertRecords(state, { dogId, collection }, records) {
  const partitions = readPartitions(state, { dogId, collection });
  for (const [partitionKey, partition] of Object.entries(
    getChangedPartitions(partitions, collection, records),
  )) {
    // A shallow freeze stops Immer from walking every record.
    getDraftPartitions(state, { dogId, collection })[partitionKey] = freeze(partition);
  }
}

/** State shape: { [dogId]: { [collection]: { [partitionKey]: { [recordId]: record } } } }. */
const recordsSlice = createSlice({
  name: "records",
  initialState: {},
  reducers: {
    /** payload: [{ dogId, collection, partitionKey, value }], as read from storage. */
    partitionsLoaded(state, { payload }) {
      for (const { partitionKey, value: partition, ...path } of payload) {
        // Records written before their partition was loaded are newer than the stored ones.
        const newerRecords = readPartitions(state, path)[partitionKey];
        const mergedPartition = freeze(newerRecords ? { ...partition, ...newerRecords } : partition);
        getDraftPartitions(state, path)[partitionKey] = mergedPartition;
      }
    },
    outboxReplayed(state, { payload: items }) {
      for (const [dogId, collection, collectionItems] of flatGroup(
        items,
        (item) => item.dogId,
        (item) => item.collection,
      )) {
        upsertRecords(
          state,
          { dogId, collection },
          collectionItems.map((item) => item.payload),
        );
      }
    },
    /** A record is stored twice when the app stopped between saving its new month and its old month. */
    staleCopiesRemoved(state) {
      for (const [dogId, collections] of Object.entries(original(state))) {
        for (const [collection, partitions] of Object.entries(collections)) {
          for (const { partitionKey, recordId } of findStaleCopies(partitions)) {
            delete state[dogId][collection][partitionKey][recordId];
          }
        }
      }
    },
    membersReceived(state, { payload: { dogId, members } }) {
      const path = { dogId, collection: "members" };
      const partition = Object.fromEntries(members.map((member) => [member.id, member]));
      if (isEqual(readPartitions(state, path)[SINGLE_PARTITION_KEY], partition)) return;
      getDraftPartitions(state, path)[SINGLE_PARTITION_KEY] = partition;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(recordSaved, (state, { payload }) => upsertRecords(state, payload, [payload.record]))
      .addCase(dogCreated, (state, { payload: dog }) =>
        upsertRecords(state, { dogId: dog.id, collection: "dogs" }, [dog]),
      )
      .addCase(remoteRecordsAccepted, (state, { payload: { dogId, collection, records } }) => {
        upsertRecords(state, { dogId, collection }, records);
      })
      .addCase(recordDiscarded, (state, { payload }) => {
        const partitionKey = findPartitionKey(readPartitions(state, payload), payload.recordId);
        if (partitionKey) delete getDraftPartitions(state, payload)[partitionKey][payload.recordId];
      })
      .addCase(dogWiped, (state, { payload: { dogId } }) => {
        delete state[dogId];
      });
  },
});

export const { partitionsLoaded, outboxReplayed, staleCopiesRemoved, membersReceived } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
