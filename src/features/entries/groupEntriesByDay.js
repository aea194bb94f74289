import { bisector } from "d3-array";

/** (entries, at, fromIndex?): the index of the first entry that starts at or after `at`. */
export const findEntryIndex = bisector((entry) => entry.startAt).left;

/** Returns, for each day, the entries that start on it. The entries must be in startAt order. */
export function groupEntriesByDay(entries, days) {
  return days.map((day) =>
    entries.slice(findEntryIndex(entries, day.startAt), findEntryIndex(entries, day.endAt)),
  );
}

/** Replaces the zero of each day that has no entries with null, which stands for "not logged". */
export function maskUnloggedDays(dailyValues, entriesByDay) {
  return dailyValues.map((value, index) => (value === 0 && entriesByDay[index].length === 0 ? null : value));
}
