import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { max } from "d3-array";
import { POTTY_TYPES } from "@/features/entries/entryTypes";
import { countAccidentFreeDays, getLoggedDayIndexes } from "@/features/potty/accidentFreeStreak";
import { getPottySuggestion } from "@/features/potty/getPottySuggestion";
import { getLocalDayIndex } from "@/features/time/calendar";
import { selectDog } from "./dogSelectors";
import { selectEntryMonths, selectLatestEntry } from "./entrySelectors";

/** Returns the start of the newest pee, poop or accident, or null. */
export function selectLastPottyAt(state, dogId) {
  const getLastPottyAt = (month) => max(POTTY_TYPES, (type) => month.latestByType[type]?.startAt);
  const month = selectEntryMonths(state, dogId).findLast(getLastPottyAt);
  return month ? getLastPottyAt(month) : null;
}

/** (state, dogId): the result of getPottySuggestion. */
export const selectPottySuggestion = createSelector(
  [selectDog, selectLastPottyAt, (state, dogId) => selectLatestEntry(state, dogId, "pottyAttempt")],
  ({ pottyIntervalMin }, lastPottyAt, lastAttempt) =>
    getPottySuggestion({ lastPottyAt, lastAttemptAt: lastAttempt?.startAt ?? null, pottyIntervalMin }),
);

const getMonthDayIndexes = weakMapMemoize((month, timeZone) => getLoggedDayIndexes(month.entries, timeZone));

export function selectAccidentFreeDayCount(state, dogId, { today, timeZone }) {
  const lastAccident = selectLatestEntry(state, dogId, "accident");
  return countAccidentFreeDays({
    months: selectEntryMonths(state, dogId),
    getDayIndexes: (month) => getMonthDayIndexes(month, timeZone),
    todayIndex: getLocalDayIndex(today.startAt, timeZone),
    lastAccidentDayIndex: lastAccident ? getLocalDayIndex(lastAccident.startAt, timeZone) : -Infinity,
  });
}
