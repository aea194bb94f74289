// These selectors return resolved entries: no tombstones, timer ends applied, in startAt order.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { groups } from "d3-array";
import { isRunningTimer } from "@/features/entries/entryTypes";
import { findEntriesInRange, indexEntries } from "@/features/entries/indexEntries";
import { getNameSuggestions, listUsedNames } from "@/features/entries/nameSuggestions";
import { addMonthsToKey, getMonthKey } from "@/features/records/collections";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getStopTimesByType } from "@/features/timers/resolveTimerEnds";
import { selectIsOwner } from "./dogSelectors";
import { getLiveRecords, selectPartitions, selectRecord } from "./recordSelectors";
import { selectUserId } from "./sessionSelectors";

const SIMILAR_ENTRY_RANGE_MS = 5 * MINUTE_MS;

const getAdjacentMonthKeys = weakMapMemoize((monthKey) => ({
  previousKey: addMonthsToKey(monthKey, -1),
  nextKey: addMonthsToKey(monthKey, 1),
}));

const getStopTimes = weakMapMemoize((...stopPartitions) =>
  getStopTimesByType(stopPartitions.flatMap((partition) => getLiveRecords(partition))),
);

// Memoised per partition, so a write re-indexes only the months that it affects.
const indexMonth = weakMapMemoize((entryPartition, ...stopPartitions) =>
  indexEntries(getLiveRecords(entryPartition), getStopTimes(...stopPartitions)),
);

// A stop is stored in the month of its timer's start. The adjacent months hold the stops of a duplicate
// timer, or of a start that was moved, across a month boundary.
function getMonthIndex(entryPartitions, stopPartitions, monthKey) {
  const { previousKey, nextKey } = getAdjacentMonthKeys(monthKey);
  return indexMonth(
    entryPartitions[monthKey],
    stopPartitions[previousKey],
    stopPartitions[monthKey],
    stopPartitions[nextKey],
  );
}

const selectEntryPartitions = (state, dogId) => selectPartitions(state, dogId, "entries");
const selectStopPartitions = (state, dogId) => selectPartitions(state, dogId, "timerStops");

/** (state, dogId): one indexEntries result per stored month, oldest first. */
export const selectEntryMonths = createSelector(
  [selectEntryPartitions, selectStopPartitions],
  (entryPartitions, stopPartitions) =>
    Object.keys(entryPartitions)
      .sort()
      .map((monthKey) => getMonthIndex(entryPartitions, stopPartitions, monthKey)),
);

// Memoised on the months that the range touches, so a change in another month keeps the result's identity.
const getRangeReader = weakMapMemoize((...months) =>
  weakMapMemoize((startAt, endAt) =>
    [].concat(...months.map((month) => findEntriesInRange(month, startAt, endAt))),
  ),
);

/**
 * Returns the entries that overlap [startAt, endAt), including timers that started before it. Pass day
 * boundaries, not the current time, so that the result stays memoised.
 */
export function selectEntriesInRange(state, dogId, startAt, endAt) {
  const months = selectEntryMonths(state, dogId).filter(
    (month) => month.startAt < endAt && month.endAt >= startAt,
  );
  return getRangeReader(...months)(startAt, endAt);
}

/** (state, dogId): every running timer, including duplicates from phones that were offline. */
export const selectRunningEntries = createSelector([selectEntryMonths], (months) =>
  months.flatMap((month) => month.runningTimers),
);

/** (state, dogId): one running timer per type. Of duplicates, the earliest start stands for all. */
export const selectRunningTimers = createSelector([selectRunningEntries], (entries) =>
  groups(entries, (entry) => entry.type).map(([, timers]) => timers[0]),
);

export function selectRunningTimer(state, dogId, type) {
  return selectRunningTimers(state, dogId).find((timer) => timer.type === type) ?? null;
}

export function selectLatestEntry(state, dogId, type) {
  return (
    selectEntryMonths(state, dogId).findLast((month) => month.latestByType[type])?.latestByType[type] ?? null
  );
}

export function selectEntry(state, dogId, entryId) {
  const record = selectRecord(state, dogId, "entries", entryId);
  if (!record) return null;
  const month = getMonthIndex(
    selectEntryPartitions(state, dogId),
    selectStopPartitions(state, dogId),
    getMonthKey(record.startAt),
  );
  return month.entries.find((entry) => entry.id === entryId);
}

/** Returns the entries that overlap the hours of `entry`, with a margin of a few minutes. */
export function selectNearbyEntries(state, entry) {
  const lastAt = isRunningTimer(entry) ? Infinity : (entry.endAt ?? entry.startAt);
  const startAt = Math.floor((entry.startAt - SIMILAR_ENTRY_RANGE_MS) / HOUR_MS) * HOUR_MS;
  const endAt = Math.ceil((lastAt + SIMILAR_ENTRY_RANGE_MS) / HOUR_MS) * HOUR_MS;
  return selectEntriesInRange(state, entry.dogId, startAt, endAt);
}

/** Returns an entry of the same type that another member logged within five minutes of `entry`, or null. */
export function selectSimilarEntry(state, entry) {
  const isSimilar = (other) =>
    other.type === entry.type &&
    other.authorId !== entry.authorId &&
    Math.abs(other.startAt - entry.startAt) <= SIMILAR_ENTRY_RANGE_MS;
  return selectNearbyEntries(state, entry).findLast(isSimilar) ?? null;
}

const getMonthNames = weakMapMemoize((month, field) => listUsedNames(month.entriesByType, field));

/** (state, dogId, field): the result of getNameSuggestions. */
export const selectNameSuggestions = createSelector(
  [selectEntryMonths, (state, dogId, field) => field],
  (months, field) =>
    getNameSuggestions(
      [...months].reverse().flatMap((month) => getMonthNames(month, field)),
      field,
    ),
);

export function selectCanEditEntry(state, entry) {
  return entry.authorId === selectUserId(state) || selectIsOwner(state, entry.dogId);
}
