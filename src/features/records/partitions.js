// `partitions` is one collection of one dog: { [partitionKey]: { [recordId]: record } }.
import isEqual from "fast-deep-equal";
import { getPartitionKey } from "./collections";

export function findPartitionKey(partitions, recordId) {
  return Object.keys(partitions).find((partitionKey) => partitions[partitionKey][recordId]) ?? null;
}

export function findRecord(partitions, recordId) {
  return partitions[findPartitionKey(partitions, recordId)]?.[recordId] ?? null;
}

/** Returns { partitionKey, recordId } for each copy of a record that has a newer copy in another partition. */
export function findStaleCopies(partitions) {
  const newestKeysById = new Map();
  const staleCopies = [];
  for (const [partitionKey, partition] of Object.entries(partitions)) {
    for (const recordId of Object.keys(partition)) {
      const otherKey = newestKeysById.get(recordId);
      const isNewest = !otherKey || partition[recordId].updatedAt > partitions[otherKey][recordId].updatedAt;
      if (isNewest) newestKeysById.set(recordId, partitionKey);
      if (otherKey) staleCopies.push({ partitionKey: isNewest ? otherKey : partitionKey, recordId });
    }
  }
  return staleCopies;
}

/** Last write wins. On a tie the remote record wins, because the server refuses the other write. */
export function getWinningRemoteRecords(partitions, remoteRecords) {
  return remoteRecords.filter(
    (remoteRecord) => remoteRecord.updatedAt >= (findRecord(partitions, remoteRecord.id)?.updatedAt ?? 0),
  );
}

/** Returns a copy of each partition that storing the records changes, by partitionKey. */
export function getChangedPartitions(partitions, collection, records) {
  const changedPartitions = {};

  function getCopy(partitionKey) {
    changedPartitions[partitionKey] ??= { ...partitions[partitionKey] };
    return changedPartitions[partitionKey];
  }

  for (const record of records) {
    const previousKey = findPartitionKey(partitions, record.id);
    // The server echoes each local write. An unchanged partition is neither re-indexed nor saved again.
    if (previousKey && isEqual(partitions[previousKey][record.id], record)) continue;
    const partitionKey = getPartitionKey(collection, record);
    if (previousKey && previousKey !== partitionKey) delete getCopy(previousKey)[record.id];
    getCopy(partitionKey)[record.id] = record;
  }
  return changedPartitions;
}
