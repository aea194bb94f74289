import {
  collection as getCollection,
  initializeFirestore,
  onSnapshot,
  query,
  terminate,
  Timestamp,
  where,
} from "firebase/firestore";

function convertDocuments(documents) {
  let newestSyncedAt = 0;
  const records = documents.map((document) => {
    const { syncedAt, ...record } = document.data();
    newestSyncedAt = Math.max(newestSyncedAt, Math.floor(syncedAt?.toMillis() ?? 0));
    return record;
  });
  return { records, syncedAt: newestSyncedAt };
}

function getChangedDocuments(snapshot) {
  return snapshot
    .docChanges()
    .filter((change) => change.type !== "removed")
    .map((change) => change.doc);
}

/** Calls onData({ records, syncedAt }) for each server snapshot, with all records or only the changed ones. */
function subscribeToQuery(recordQuery, { isWholeResult, onData, onError }) {
  let hasSkippedChanges = true;

  function handleSnapshot(snapshot) {
    // A cached snapshot may be partial. Its changes are not repeated, so the next one is read whole.
    if (snapshot.metadata.fromCache) {
      hasSkippedChanges = true;
      return;
    }
    const documents = isWholeResult || hasSkippedChanges ? snapshot.docs : getChangedDocuments(snapshot);
    hasSkippedChanges = false;
    onData(convertDocuments(documents));
  }

  return onSnapshot(recordQuery, { includeMetadataChanges: true }, handleSnapshot, onError);
}

function createLowerBoundFilter({ field, value }) {
  return where(field, ">=", field === "syncedAt" ? Timestamp.fromMillis(value) : value);
}

export function createDatabaseListeners(app, firestoreSettings) {
  let firestore = null;

  function openFirestore() {
    firestore ??= initializeFirestore(app, firestoreSettings);
    return firestore;
  }

  return {
    subscribeToDogs({ userId }, observer) {
      const dogQuery = query(
        getCollection(openFirestore(), "dogs"),
        where("memberIds", "array-contains", userId),
      );
      return subscribeToQuery(dogQuery, { ...observer, isWholeResult: true });
    },
    subscribeToRecords({ dogId, collection, lowerBound }, observer) {
      const filters = lowerBound ? [createLowerBoundFilter(lowerBound)] : [];
      const recordQuery = query(getCollection(openFirestore(), "dogs", dogId, collection), ...filters);
      return subscribeToQuery(recordQuery, { ...observer, isWholeResult: collection === "members" });
    },
    /** Drops the SDK's cache, so that the next user sees nothing of this one's. */
    async close() {
      const openInstance = firestore;
      firestore = null;
      if (openInstance) await terminate(openInstance);
    },
  };
}
