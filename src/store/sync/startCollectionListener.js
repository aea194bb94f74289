import { MINUTE_MS } from "@/features/time/timeUnits";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { cursorAdvanced } from "@/store/slices/cursorsSlice";
import { membersReceived } from "@/store/slices/recordsSlice";
import { mergeRemoteRecords } from "@/store/thunks/syncThunks";
import { startListener } from "./startListener";

// syncedAt is not commit order, so each query reaches back before the cursor.
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
const MAX_RETAINED_RECORD_COUNT = 1000;

/** Returns the query's lower bound as { field, value }, or null for the whole collection. */
function getLowerBound(state, dogId, collection) {
  // Member documents are deleted outright, which a cursor would miss.
  if (collection === "members") return null;
  if (collection === "photo") {
    const photo = selectStoredRecord(state, dogId, "photo", "current");
    return photo && { field: "updatedAt", value: photo.updatedAt + 1 };
  }
  const cursor = state.cursors[dogId]?.[collection];
  return cursor ? { field: "syncedAt", value: cursor - CURSOR_OVERLAP_MS } : null;
}

export function startCollectionListener({ store, database, dogId, collection, handleDenial }) {
  let lowerBound = null;
  const listener = startListener({
    handleDenial,
    subscribe(observer) {
      lowerBound = getLowerBound(store.getState(), dogId, collection);
      return database.subscribeToRecords({ dogId, collection, lowerBound }, observer);
    },
    handleData({ records, syncedAt }) {
      store.dispatch(
        collection === "members"
          ? membersReceived({ dogId, members: records })
          : mergeRemoteRecords({ dogId, collection, records }),
      );
      store.dispatch(cursorAdvanced({ dogId, collection, syncedAt }));
      // The SDK keeps a query's documents in memory, and delivers them all again after each reconnect.
      if (!lowerBound && syncedAt > 0 && records.length > MAX_RETAINED_RECORD_COUNT) listener.resubscribe();
    },
  });
  return listener;
}
