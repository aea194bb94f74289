import pLimit from "p-limit";
import { syncStatusChanged } from "@/store/slices/syncSlice";
import { logError } from "@/store/thunks/errorLogThunks";
import { subscribeToChanges } from "./subscribeToChanges";

/** Saves records, outbox and cursors after each change, one write at a time. */
export function startPersisting(store, userStorage) {
  const runSerially = pLimit(1);
  let isStopped = false;

  async function saveChanges() {
    if (isStopped) return false;
    let isSaved = true;
    try {
      await userStorage.saveState(store.getState());
    } catch (error) {
      isSaved = false;
      store.dispatch(logError(error));
    }
    if (store.getState().sync.hasStorageError === isSaved) {
      store.dispatch(syncStatusChanged({ hasStorageError: !isSaved }));
    }
    return isSaved;
  }

  /** Resolves to true when the current state is stored, and to false when a write failed. */
  const flush = () => runSerially(saveChanges);
  const unsubscribe = subscribeToChanges(
    store,
    (state) => [state.records, state.outbox, state.cursors],
    flush,
  );

  /** Resolves once the write in progress has ended. */
  function stop() {
    unsubscribe();
    isStopped = true;
    return flush();
  }

  return { flush, stop };
}
