import { syncStatusChanged } from "@/store/slices/syncSlice";
import { logError } from "@/store/thunks/errorLogThunks";
import { coalesceRuns } from "@/utils/coalesceRuns";
import { subscribeToChanges } from "./subscribeToChanges";

/** Saves records, outbox and cursors after each change, one write at a time. */
export function startPersisting(store, userStorage) {
  let isOutboxOnly = false;
  let isStopped = false;

  async function saveChanges() {
    if (isStopped) return false;
    const state = store.getState();
    let isSaved = true;
    try {
      await userStorage.saveState(isOutboxOnly ? { outbox: state.outbox } : state);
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
  const flush = coalesceRuns(saveChanges);
  const unsubscribe = subscribeToChanges(
    store,
    (state) => [state.records, state.outbox, state.cursors],
    flush,
  );

  /** Resolves once the last write has ended. shouldClearData removes everything except the outbox. */
  async function stop({ shouldClearData }) {
    isOutboxOnly = shouldClearData;
    // Screens stay open until this resolves, so the outbox can still grow.
    let flushedOutbox = null;
    while (flushedOutbox !== store.getState().outbox) {
      flushedOutbox = store.getState().outbox;
      await flush();
    }
    unsubscribe();
    isStopped = true;
    await flush();
  }

  return { flush, stop };
}
