import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { findTriggerPatterns } from "@/features/insights/findTriggerPatterns";
import { getTodayHint } from "@/features/insights/getTodayHint";
import { HISTORY_DAY_COUNT } from "@/features/insights/predictNextPee";
import { DAY_MS } from "@/features/time/timeUnits";
import { selectEntriesInRange } from "./entrySelectors";

const CACHED_DOG_COUNT = 4;

const getHistoryStartAt = (today) => today.startAt - HISTORY_DAY_COUNT * DAY_MS;

function isSameHistory(first, second) {
  return (
    first.timeZone === second.timeZone &&
    first.entries.length === second.entries.length &&
    first.entries.every((entry, index) => entry === second.entries[index])
  );
}

// Patterns come from the days before today, so a quick log does not recompute them.
const getPatterns = lruMemoize(findTriggerPatterns, {
  equalityCheck: isSameHistory,
  maxSize: CACHED_DOG_COUNT,
});

function selectPatterns(state, dogId, { today, timeZone }) {
  return getPatterns({
    entries: selectEntriesInRange(state, dogId, getHistoryStartAt(today), today.startAt),
    timeZone,
  });
}

/** (state, dogId, calendar, now): the result of getTodayHint. */
export const selectTodayHint = createSelector(
  [
    (state, dogId, { today }) => selectEntriesInRange(state, dogId, getHistoryStartAt(today), today.endAt),
    selectPatterns,
    (state, dogId, { timeZone }) => timeZone,
    (state, dogId, calendar, now) => now,
  ],
  (entries, patterns, timeZone, now) => getTodayHint({ entries, patterns, now, timeZone }),
);
