import { weakMapMemoize } from "@reduxjs/toolkit";
import { SINGLE_PARTITION_KEY } from "@/features/records/collections";
import { findRecord } from "@/features/records/partitions";

const EMPTY_PARTITIONS = {};

/** Returns the records of a partition without tombstones. An absent partition has none. */
export const getLiveRecords = weakMapMemoize((partition) =>
  Object.values(partition ?? {}).filter((record) => !record.deleted),
);

/** Returns { [partitionKey]: { [recordId]: record } }, tombstones included. */
export function selectPartitions(state, dogId, collection) {
  return state.records[dogId]?.[collection] ?? EMPTY_PARTITIONS;
}

/** Returns the live records of a collection that has a single partition. */
export function selectRecords(state, dogId, collection) {
  return getLiveRecords(selectPartitions(state, dogId, collection)[SINGLE_PARTITION_KEY]);
}

/** Returns the record or its tombstone, or null when neither is stored. */
export function selectStoredRecord(state, dogId, collection, recordId) {
  return findRecord(selectPartitions(state, dogId, collection), recordId);
}

/** Returns the record, or null when it is absent or deleted. */
export function selectRecord(state, dogId, collection, recordId) {
  const record = selectStoredRecord(state, dogId, collection, recordId);
  return record?.deleted ? null : record;
}
