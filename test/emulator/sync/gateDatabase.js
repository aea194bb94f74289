// The Firestore emulator can fail to send a listener a write that commits while that listener opens. These
// wrappers keep the two from overlapping, across all clients.
import { setTimeout as waitMs } from "node:timers/promises";
import { waitUntil } from "../../fakes/createTestClient";

const POLL_INTERVAL_MS = 5;

const openingQueries = new Set();
let activeWriteCount = 0;

export function waitUntilListenersOpen() {
  return waitUntil(() => openingQueries.size === 0);
}

export function gateDatabase(database) {
  async function pushRecord(write) {
    while (openingQueries.size > 0) await waitMs(POLL_INTERVAL_MS);
    activeWriteCount += 1;
    try {
      await database.pushRecord(write);
    } finally {
      activeWriteCount -= 1;
    }
  }

  function subscribeToRecords(query, { onData, onError }) {
    let unsubscribe = null;
    const wrapCallback = (callback) => (result) => {
      openingQueries.delete(query);
      callback(result);
    };
    const observer = { onData: wrapCallback(onData), onError: wrapCallback(onError) };

    openingQueries.add(query);
    waitUntil(() => activeWriteCount === 0).then(() => {
      if (openingQueries.has(query)) unsubscribe = database.subscribeToRecords(query, observer);
    });
    return () => {
      openingQueries.delete(query);
      unsubscribe?.();
    };
  }

  return { ...database, pushRecord, subscribeToRecords };
}
