import { createSelector } from "@reduxjs/toolkit";
import { DOG_SUBCOLLECTIONS } from "@/features/records/collections";
import { getDogOperationItemId, getRecordItemId } from "@/features/records/outboxItems";

export const selectIsOnline = (state) => state.sync.isOnline;
export const selectHasStorageError = (state) => state.sync.hasStorageError;

/** True once the small collections, this month and the last are loaded from storage. */
export const selectIsRecentDataLoaded = (state) => state.sync.isRecentDataLoaded;

/** True once every stored month is loaded. */
export const selectIsHistoryLoaded = (state) => state.sync.isHistoryLoaded;

/** True once this phone has received the user's dog list from the server. */
export const selectHasDogList = (state) => state.session.hasDogList;

export const selectLostDogNames = (state) => state.session.lostDogNames;

export const selectOutboxItems = createSelector([(state) => state.outbox], (outbox) => Object.values(outbox));
export const selectPendingCount = (state) => selectOutboxItems(state).length;
export const selectRefusedCount = (state) => selectOutboxItems(state).filter((item) => item.isRefused).length;

export function selectIsRecordPending(state, dogId, collection, recordId) {
  return getRecordItemId(dogId, collection, recordId) in state.outbox;
}

export function selectIsDogOperationPending(state, dogId, op) {
  return getDogOperationItemId(dogId, op) in state.outbox;
}

/** Returns the share, from 0 to 1, of a dog's collections that this phone has downloaded at least once. */
export function selectDownloadProgress(state, dogId) {
  return Object.keys(state.cursors[dogId] ?? {}).length / DOG_SUBCOLLECTIONS.length;
}

export function selectIsDogDownloading(state, dogId) {
  return selectDownloadProgress(state, dogId) < 1;
}

/** True while some of a dog's records may be missing, because storage or the server has not supplied them. */
export function selectIsDogLoading(state, dogId) {
  return !selectIsHistoryLoaded(state) || selectIsDogDownloading(state, dogId);
}
