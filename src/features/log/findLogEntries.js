import { overlapsRange } from "@/features/entries/indexEntries";
import { getDay, getLocalDate } from "@/features/time/calendar";

/**
 * Walks back from endAt until it has minCount entries and the rest of that day. getEntries(month) returns
 * a month's matching entries. Returns them newest first, with the start of the range they cover; startAt
 * is -Infinity when the history is exhausted.
 */
export function findLogEntries({ months, getEntries, endAt, minCount, timeZone }) {
  const entries = [];
  let startAt = -Infinity;
  for (const month of [...months].reverse()) {
    if (month.startAt >= endAt || month.endAt < startAt) continue;
    for (const entry of [...getEntries(month)].reverse()) {
      if (!overlapsRange(entry, startAt, endAt)) continue;
      entries.push(entry);
      if (entries.length === minCount)
        startAt = getDay(getLocalDate(entry.startAt, timeZone), timeZone).startAt;
    }
  }
  return { entries, startAt };
}
