import { selectUserId } from "@/store/selectors/sessionSelectors";
import { syncStatusChanged } from "@/store/slices/syncSlice";
import { logError } from "@/store/thunks/errorLogThunks";
import { handleAuthChange } from "@/store/thunks/sessionThunks";
import { createUserStorage } from "./createUserStorage";
import { loadLocalData } from "./loadLocalData";
import { startPersisting } from "./startPersisting";
import { startPulling } from "./startPulling";
import { startPushing } from "./startPushing";

/** Loads and saves one user's data, and syncs it once Auth confirms that user. */
function startUserSync(store, services) {
  const userId = selectUserId(store.getState());
  const userStorage = createUserStorage(services.storage, userId);
  const persister = startPersisting(store, userStorage);
  let workers = [];
  let unsubscribeFromAuth = null;
  let isAuthConfirmed = false;
  let hasLoadFailed = false;

  function startWorkers() {
    if (!isAuthConfirmed || workers.length > 0) return;
    workers = [startPushing({ store, services, userId }), startPulling({ store, services, userId })];
  }

  function stopWorkers() {
    workers.forEach((worker) => worker.stop());
    workers = [];
  }

  function handleAuthUser(authUser) {
    isAuthConfirmed = authUser?.id === userId;
    startWorkers();
    store.dispatch(handleAuthChange(authUser));
  }

  async function runWhilePaused(action) {
    stopWorkers();
    try {
      await action();
    } finally {
      startWorkers();
    }
  }

  async function loadAndConnect() {
    try {
      await loadLocalData({ store, userStorage, now: services.getNow() });
      unsubscribeFromAuth = services.auth.subscribeToUser(handleAuthUser);
    } catch (error) {
      hasLoadFailed = true;
      store.dispatch(logError(error));
      store.dispatch(syncStatusChanged({ hasStorageError: true }));
    }
  }

  let loadPromise = loadAndConnect();

  function retryNow() {
    if (hasLoadFailed) {
      hasLoadFailed = false;
      loadPromise = loadAndConnect();
    }
    persister.flush();
    workers.forEach((worker) => worker.retryNow());
  }

  const unsubscribeFromForeground = services.subscribeToForeground(retryNow);
  const unsubscribeFromNetwork = services.subscribeToNetwork((isOnline) => {
    store.dispatch(syncStatusChanged({ isOnline }));
    if (isOnline) retryNow();
  });

  async function stop({ shouldClearData = false } = {}) {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    await loadPromise;
    unsubscribeFromAuth?.();
    isAuthConfirmed = false;
    stopWorkers();
    await services.database.close().catch((error) => store.dispatch(logError(error)));
    await persister.stop({ shouldClearData });
  }

  return { retryNow, runWhilePaused, flushWrites: persister.flush, stop };
}

/** Runs storage and sync for whichever user is signed in. */
export function createSyncEngine(store, services) {
  let userSync = null;
  let stopPromise = null;

  return {
    start() {
      userSync = startUserSync(store, services);
    },
    /** Overlapping calls wait for the same stop: state that is reset before it ends would be saved as empty. */
    async stop(options) {
      if (userSync) stopPromise = userSync.stop(options);
      userSync = null;
      await stopPromise;
    },
    retryNow: () => userSync?.retryNow(),
    /** Pauses sync while the user gives up access, so that sync does not report it as a removal. */
    runWhilePaused: (action) => userSync.runWhilePaused(action),
    /** Resolves to false when the current state could not be stored. */
    flushWrites: async () => (userSync ? userSync.flushWrites() : true),
  };
}
