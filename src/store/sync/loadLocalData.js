import { descending, groups, sort } from "d3-array";
import { addMonthsToKey, getMonthKey, SINGLE_PARTITION_KEY } from "@/features/records/collections";
import { createDogOperationItem, createRecordItem, parseItemId } from "@/features/records/outboxItems";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { selectIsDogOperationPending, selectOutboxItems } from "@/store/selectors/syncSelectors";
import { cursorReset, cursorsLoaded } from "@/store/slices/cursorsSlice";
import { outboxLoaded } from "@/store/slices/outboxSlice";
import { outboxReplayed, partitionsLoaded, staleCopiesRemoved } from "@/store/slices/recordsSlice";
import { syncStatusChanged } from "@/store/slices/syncSlice";
import { logError } from "@/store/thunks/errorLogThunks";

/** The outbox items whose record did not reach its partition, oldest first. */
function selectItemsToReplay(state) {
  const items = selectOutboxItems(state).filter(({ dogId, collection, recordId, payload }) => {
    const storedUpdatedAt = selectStoredRecord(state, dogId, collection, recordId)?.updatedAt ?? 0;
    return payload.updatedAt > storedUpdatedAt && !selectIsDogOperationPending(state, dogId, "deleteDog");
  });
  return sort(items, (item) => item.payload.updatedAt);
}

/** Rebuilds an unreadable outbox item from its stored record. Returns null when that is missing too. */
function rebuildOutboxItem(state, itemId) {
  const { op, dogId, collection, recordId } = parseItemId(itemId);
  const record = selectStoredRecord(state, dogId, collection, recordId);
  if (!record) return null;
  return op ? createDogOperationItem(op, record) : createRecordItem({ dogId, collection, record });
}

/** Loads the outbox, this month and the last so that Today can render, and then the older months. */
export async function loadLocalData({ store: { dispatch, getState }, userStorage, now }) {
  const unreadableItemIds = [];

  async function readLocation(location) {
    try {
      return { ...location, value: await userStorage.readValue(location.key) };
    } catch (error) {
      dispatch(logError(error));
      return { ...location, value: null };
    }
  }

  function handleUnreadable(location) {
    if (location.slice === "outbox") {
      // The key stays in storage until a rebuilt item replaces it.
      userStorage.markLoaded(location, undefined);
      unreadableItemIds.push(location.path[1]);
    } else {
      // The next save removes the key, and its collection is downloaded again.
      userStorage.markLoaded(location, {});
      dispatch(cursorReset(location));
    }
  }

  async function loadLocations(locations, createLoadedAction) {
    const results = await Promise.all(locations.map(readLocation));
    const readableResults = results.filter(({ value }) => value !== null);
    results.filter(({ value }) => value === null).forEach(handleUnreadable);
    readableResults.forEach((result) => userStorage.markLoaded(result, result.value));
    const isKept = ({ dogId }) => !selectIsDogOperationPending(getState(), dogId, "deleteDog");
    dispatch(createLoadedAction(readableResults.filter(isKept)));
  }

  const locations = await userStorage.listLocations();
  const getSliceLocations = (slice) => locations.filter((location) => location.slice === slice);
  const lastMonthKey = addMonthsToKey(getMonthKey(now), -1);
  const isRecent = ({ partitionKey }) =>
    partitionKey === SINGLE_PARTITION_KEY || partitionKey >= lastMonthKey;

  await loadLocations(getSliceLocations("outbox"), outboxLoaded);
  await loadLocations(getSliceLocations("cursors"), cursorsLoaded);
  await loadLocations(getSliceLocations("records").filter(isRecent), partitionsLoaded);
  dispatch(staleCopiesRemoved());
  dispatch(outboxReplayed(selectItemsToReplay(getState())));
  dispatch(syncStatusChanged({ isRecentDataLoaded: true }));

  const olderLocations = getSliceLocations("records")
    .filter((location) => !isRecent(location))
    .sort((first, second) => descending(first.partitionKey, second.partitionKey));
  for (const [, monthLocations] of groups(olderLocations, (location) => location.partitionKey)) {
    await loadLocations(monthLocations, partitionsLoaded);
  }
  dispatch(staleCopiesRemoved());
  const rebuiltItems = unreadableItemIds.map((itemId) => rebuildOutboxItem(getState(), itemId));
  dispatch(outboxLoaded(rebuiltItems.filter(Boolean).map((value) => ({ value }))));
  dispatch(syncStatusChanged({ isHistoryLoaded: true }));
}
