import { createSlice, freeze, original } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";
import { getPartitionKey, SINGLE_PARTITION_KEY } from "@/features/records/collections";
import { findPartitionKey, findStaleCopies } from "@/features/records/partitions";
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

function upsertRecord(state, { dogId, collection, record }) {
  const partitions = readPartitions(state, { dogId, collection });
  const previousKey = findPartitionKey(partitions, record.id);
  // The server echoes each local write. An unchanged partition is neither re-indexed nor saved again.
  if (previousKey && isEqual(partitions[previousKey][record.id], record)) return;

  const draftPartitions = getDraftPartitions(state, { dogId, collection });
  const partitionKey = getPartitionKey(collection, record);
  if (previousKey && previousKey !== partitionKey) delete draftPartitions[previousKey][record.id];
  draftPartitions[partitionKey] ??= {};
  draftPartitions[partitionKey][record.id] = record;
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
        // A shallow freeze stops Immer from walking every record.
        const mergedPartition = freeze(newerRecords ? { ...partition, ...newerRecords } : partition);
        getDraftPartitions(state, path)[partitionKey] = mergedPartition;
      }
    },
    outboxReplayed(state, { payload: items }) {
      for (const { dogId, collection, payload } of items) {
        upsertRecord(state, { dogId, collection, record: payload });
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
      .addCase(recordSaved, (state, { payload }) => upsertRecord(state, payload))
      .addCase(dogCreated, (state, { payload: dog }) =>
        upsertRecord(state, { dogId: dog.id, collection: "dogs", record: dog }),
      )
      .addCase(remoteRecordsAccepted, (state, { payload: { dogId, collection, records } }) => {
        for (const record of records) upsertRecord(state, { dogId, collection, record });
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
