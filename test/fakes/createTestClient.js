import { randomUUID } from "node:crypto";
import { setTimeout as waitMs } from "node:timers/promises";
import { createAppStore } from "@/store/createAppStore";
import { selectEntriesInRange } from "@/store/selectors/entrySelectors";
import { selectIsRehydrated, selectUser } from "@/store/selectors/sessionSelectors";
import {
  selectHasDogList,
  selectIsDogDownloading,
  selectIsHistoryLoaded,
  selectPendingCount,
} from "@/store/selectors/syncSelectors";
import { startSession } from "@/store/thunks/sessionThunks";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakeNotifier } from "./createFakeNotifier";
import { createMemoryStorage } from "./createMemoryStorage";
import { DOG_ID, parseUtc } from "./recordBuilders";
import { LOCALE_SETTINGS } from "./testFormatter";

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 12_000;

export const NOW = parseUtc("2027-01-08T11:06");

export async function waitUntil(isDone) {
  for (let pollCount = 0; !(await isDone()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Timed out waiting for ${isDone}`);
    await waitMs(POLL_INTERVAL_MS);
  }
}

function selectIsSynced(state) {
  const isDownloading = Object.keys(state.records).some((dogId) => selectIsDogDownloading(state, dogId));
  return selectHasDogList(state) && selectPendingCount(state) === 0 && !isDownloading;
}

/** One phone without its screens: the real store and sync engine, on memory storage and a settable clock. */
export function createTestClient({
  user,
  remoteServices,
  storage = createMemoryStorage(),
  notifier = createFakeNotifier(),
  isOnline = true,
  now = NOW,
}) {
  const network = createFakeNetwork(isOnline);
  const client = {
    now,
    storage,
    store: null,
    services: {
      ...network.wrapServices(remoteServices),
      storage,
      notifier,
      getLocaleSettings: () => LOCALE_SETTINGS,
      deleteSharedFiles: () => {},
      createId: randomUUID,
      getNow: () => client.now,
      subscribeToForeground: () => () => {},
    },
    setOnline: network.setOnline,
    dispatch: (action) => client.store.dispatch(action),
    select: (selector, ...args) => selector(client.store.getState(), ...args),
    getEntries: (dogId = DOG_ID) => client.select(selectEntriesInRange, dogId, 0, Infinity),
    waitUntilSynced: () => waitUntil(() => client.select(selectIsSynced)),
    flushWrites: () => client.dispatch((dispatch, getState, { syncEngine }) => syncEngine.flushWrites()),
    async launch() {
      client.store = createAppStore(client.services);
      await waitUntil(() => client.select(selectIsRehydrated));
      if (!user) return client;
      if (!client.select(selectUser)) client.dispatch(startSession(user));
      await waitUntil(() => client.select(selectIsHistoryLoaded));
      return client;
    },
    async stop() {
      await client.dispatch((dispatch, getState, { syncEngine }) => syncEngine.stop());
      await client.dispatch((dispatch, getState, { persistor }) => persistor.flush());
    },
    async relaunch() {
      await client.stop();
      await client.launch();
    },
  };
  return client;
}
