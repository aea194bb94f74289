import pLimit from "p-limit";
import { getRetryDelayMs, isDogOperation } from "@/features/records/outboxItems";
import {
  selectIsDogOperationPending,
  selectIsOnline,
  selectOutboxItems,
} from "@/store/selectors/syncSelectors";
import { backOffReset, pushesAcknowledged, pushFailed } from "@/store/slices/outboxSlice";
import { wipeDog } from "@/store/thunks/dogThunks";
import { mergeRemoteRecords } from "@/store/thunks/syncThunks";
import { subscribeToChanges } from "./subscribeToChanges";

const MAX_CONCURRENT_PUSHES = 10;
// Each store update costs time in proportion to the outbox, so a long queue is acknowledged in batches.
const ACKNOWLEDGEMENT_BATCH_SIZE = 50;
const REFUSAL_CODES = ["permission-denied", "invalid-argument"];

/** Back-off applies to one version of a record, so a later edit is pushed at once. */
const getVersionKey = (item) => `${item.id}@${item.payload.updatedAt}`;

/** Sends outbox items while the phone is online. A failed item backs off without blocking the others. */
export function startPushing({ store, services, userId }) {
  const { database, callFunction } = services;
  const limit = pLimit(MAX_CONCURRENT_PUSHES);
  const queuedItemIds = new Set();
  const retryTimeoutsByVersion = new Map();
  const storedItems = [];
  let isStopped = false;

  // A reply that arrives after sign-out, or after its dog was wiped, must not change the store.
  function dispatchIfPending(item, action) {
    if (!isStopped && item.id in store.getState().outbox) store.dispatch(action);
  }

  async function sendItem(item) {
    const { op, dogId, collection, payload } = item;
    if (op === "createDog") {
      const { isDeleted } = await callFunction("createDog", { dog: payload });
      if (isDeleted) dispatchIfPending(item, wipeDog(dogId, "accessLost"));
    } else if (op === "deleteDog") {
      await callFunction("deleteDog", { dogId });
    } else {
      await database.pushRecord({ dogId, collection, record: payload });
    }
  }

  // A stale write and an expired session are denied too, so only a missing member document proves removal.
  async function resolveDenial(item) {
    const { dogId, collection, recordId } = item;
    if (!(await database.hasMembership({ dogId, userId }))) {
      dispatchIfPending(item, wipeDog(dogId, "accessLost"));
      return;
    }
    const record = await database.getRecord({ dogId, collection, recordId });
    if (record) dispatchIfPending(item, mergeRemoteRecords({ dogId, collection, records: [record] }));
  }

  async function deliverItem(item) {
    try {
      await sendItem(item);
      storedItems.push(item);
    } catch (error) {
      if (error.code === "permission-denied" && !isDogOperation(item) && !isStopped)
        await resolveDenial(item);
      throw error;
    }
  }

  function scheduleRetry(item, error) {
    const isUnchanged = store.getState().outbox[item.id]?.payload === item.payload;
    if (isStopped || !isUnchanged) return;
    const retryItem = () => {
      retryTimeoutsByVersion.delete(getVersionKey(item));
      flushOutbox();
    };
    retryTimeoutsByVersion.set(getVersionKey(item), setTimeout(retryItem, getRetryDelayMs(item.tries + 1)));
    store.dispatch(pushFailed({ item, isRefused: REFUSAL_CODES.includes(error.code) }));
  }

  function acknowledgeStoredItems() {
    const items = storedItems.splice(0);
    for (const item of items) queuedItemIds.delete(item.id);
    if (!isStopped) store.dispatch(pushesAcknowledged(items));
    // A record may have been edited while its push was in flight.
    flushOutbox();
  }

  async function pushItem(itemId) {
    const item = store.getState().outbox[itemId];
    if (item && canPush()) await deliverItem(item).catch((error) => scheduleRetry(item, error));
    if (!storedItems.includes(item)) queuedItemIds.delete(itemId);
    if (limit.pendingCount === 0 || storedItems.length >= ACKNOWLEDGEMENT_BATCH_SIZE)
      acknowledgeStoredItems();
  }

  function canPush() {
    return !isStopped && selectIsOnline(store.getState());
  }

  function isReady(item) {
    if (queuedItemIds.has(item.id) || retryTimeoutsByVersion.has(getVersionKey(item))) return false;
    return isDogOperation(item) || !selectIsDogOperationPending(store.getState(), item.dogId, "createDog");
  }

  function flushOutbox() {
    if (!canPush()) return;
    for (const item of selectOutboxItems(store.getState()).filter(isReady)) {
      queuedItemIds.add(item.id);
      limit(pushItem, item.id);
    }
  }

  function clearRetryTimeouts() {
    retryTimeoutsByVersion.forEach((timeout) => clearTimeout(timeout));
    retryTimeoutsByVersion.clear();
  }

  const unsubscribe = subscribeToChanges(store, (state) => [state.outbox], flushOutbox);
  flushOutbox();

  return {
    retryNow() {
      clearRetryTimeouts();
      store.dispatch(backOffReset());
      flushOutbox();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearRetryTimeouts();
    },
  };
}
