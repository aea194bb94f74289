import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { max, rollup } from "d3-array";
import { TIMER_TYPES } from "@/features/entries/entryTypes";
import { getLongestDurationMs } from "@/features/timers/timerHistory";
import { selectEntryMonths, selectLatestEntry, selectRunningTimer } from "./entrySelectors";
import { getLiveRecords, selectPartitions } from "./recordSelectors";

const getLastStopTimes = weakMapMemoize((stopPartition) =>
  rollup(
    getLiveRecords(stopPartition),
    (stops) => max(stops, (stop) => stop.stoppedAt),
    (stop) => stop.type,
  ),
);

const getMonthLongestMs = weakMapMemoize((month, type) =>
  getLongestDurationMs({ entries: month.entriesByType[type] ?? [], type }),
);

function selectLastStopAt(state, dogId, type) {
  const partitions = selectPartitions(state, dogId, "timerStops");
  const monthKey = Object.keys(partitions)
    .sort()
    .findLast((key) => getLastStopTimes(partitions[key]).has(type));
  return monthKey ? getLastStopTimes(partitions[monthKey]).get(type) : 0;
}

/**
 * Returns when the previous timer of the type ended, or 0. A running timer must not start before that,
 * because the earlier stop would then end it.
 */
export function selectPreviousTimerEndAt(state, dogId, type) {
  const getLastEndAt = (month) => max(month.entriesByType[type] ?? [], (timer) => timer.endAt);
  const lastMonth = selectEntryMonths(state, dogId).findLast(getLastEndAt);
  return Math.max(lastMonth ? getLastEndAt(lastMonth) : 0, selectLastStopAt(state, dogId, type));
}

/** Returns the running timer of the type, or else the last one, or null. */
export function selectCurrentTimer(state, dogId, type) {
  return selectRunningTimer(state, dogId, type) ?? selectLatestEntry(state, dogId, type);
}

/** Returns a new array on each call, so compare it with shallowEqual. */
export function selectCurrentTimers(state, dogId) {
  return TIMER_TYPES.map((type) => selectCurrentTimer(state, dogId, type)).filter(Boolean);
}

/** (state, dogId, type): the length of the longest finished timer ever, or null. */
export const selectLongestDurationMs = createSelector(
  [selectEntryMonths, (state, dogId, type) => type],
  (months, type) => max(months, (month) => getMonthLongestMs(month, type)) ?? null,
);
