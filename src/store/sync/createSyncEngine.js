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

  async function stop() {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    await loadPromise;
    unsubscribeFromAuth?.();
    isAuthConfirmed = false;
    stopWorkers();
    await persister.flush();
    await persister.stop();
    await services.database.close();
  }

  return {
    retryNow,
    runWhilePaused,
    flushWrites: persister.flush,
    stop,
    clearSyncedData: userStorage.clearSyncedData,
  };
}

/** Runs storage and sync for whichever user is signed in. */
export function createSyncEngine(store, services) {
  let userSync = null;

  return {
    start() {
      userSync = startUserSync(store, services);
    },
    async stop({ shouldClearData = false } = {}) {
      const stoppedSync = userSync;
      userSync = null;
      await stoppedSync?.stop();
      if (shouldClearData) await stoppedSync?.clearSyncedData();
    },
    retryNow: () => userSync?.retryNow(),
    /** Pauses sync while the user gives up access, so that sync does not report it as a removal. */
    runWhilePaused: (action) => userSync.runWhilePaused(action),
    /** Resolves to false when the current state could not be stored. */
    flushWrites: async () => (userSync ? userSync.flushWrites() : true),
  };
}
