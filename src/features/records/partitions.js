// `partitions` is one collection of one dog: { [partitionKey]: { [recordId]: record } }.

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
