import { groupEntriesByDay } from "@/features/entries/groupEntriesByDay";
import { overlapsRange } from "@/features/entries/indexEntries";

export const MIN_LOGGED_DAY_COUNT = 3;
export const RANGE_OPTIONS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

function createPeriod(allEntries, days) {
  const startAt = days[0].startAt;
  const endAt = days.at(-1).endAt;
  const entries = allEntries.filter((entry) => overlapsRange(entry, startAt, endAt));
  const entriesByDay = groupEntriesByDay(entries, days);
  return {
    days,
    entries,
    entriesByDay,
    loggedDayCount: entriesByDay.filter((dayEntries) => dayEntries.length > 0).length,
  };
}

/** Splits twice the range's days into the current period and the one before it. */
export function createTrendPeriods({ entries, days }) {
  const dayCount = days.length / 2;
  return {
    previous: createPeriod(entries, days.slice(0, dayCount)),
    current: createPeriod(entries, days.slice(dayCount)),
  };
}
