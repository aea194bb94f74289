import { findEntryIndex } from "@/features/entries/groupEntriesByDay";
import { getDay, getLocalDate, getLocalDayIndex } from "@/features/time/calendar";

/** Returns the sorted local day indexes on which one month has entries. */
export function getLoggedDayIndexes(entries, timeZone) {
  const dayIndexes = [];
  let entryIndex = 0;
  while (entryIndex < entries.length) {
    const { startAt } = entries[entryIndex];
    dayIndexes.push(getLocalDayIndex(startAt, timeZone));
    entryIndex = findEntryIndex(
      entries,
      getDay(getLocalDate(startAt, timeZone), timeZone).endAt,
      entryIndex + 1,
    );
  }
  return dayIndexes;
}

/**
 * Counts the consecutive finished days, up to yesterday, that were logged and came after the last accident.
 * A day with nothing logged ends the streak. getDayIndexes(month) returns that month's logged days.
 */
export function countAccidentFreeDays({ months, getDayIndexes, todayIndex, lastAccidentDayIndex }) {
  let firstDayIndex = todayIndex;
  for (const month of [...months].reverse()) {
    const dayIndexes = getDayIndexes(month);
    for (let index = dayIndexes.length - 1; dayIndexes[index] >= firstDayIndex - 1; index -= 1) {
      firstDayIndex = Math.min(firstDayIndex, dayIndexes[index]);
    }
    if (dayIndexes[0] < firstDayIndex || firstDayIndex <= lastAccidentDayIndex) break;
  }
  return Math.max(0, todayIndex - Math.max(firstDayIndex, lastAccidentDayIndex + 1));
}
