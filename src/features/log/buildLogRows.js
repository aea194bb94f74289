import { groups, sort } from "d3-array";
import { isRunningTimer, isTimerType } from "@/features/entries/entryTypes";
import { getDay, getLocalDate } from "@/features/time/calendar";

/** Hides the later of two timers that two phones started and one stop ended, unless it has its own note. */
export function removeDuplicateTimers(entries) {
  const previousByType = {};
  return entries.filter((entry) => {
    const isDuplicate =
      isTimerType(entry.type) && !entry.isEndAtManual && previousByType[entry.type]?.endAt === entry.endAt;
    previousByType[entry.type] = entry;
    return !isDuplicate || entry.note;
  });
}

/** One row for each day in [startAt, endAt) that the entry touches. Only a timer continues past midnight. */
function splitEntryByDay(entry, { startAt, endAt, timeZone }) {
  const entryEndAt = isRunningTimer(entry) ? Infinity : entry.endAt;
  const rows = [];
  let at = isTimerType(entry.type) ? Math.max(entry.startAt, startAt) : entry.startAt;
  do {
    const day = getDay(getLocalDate(at, timeZone), timeZone);
    const rowEndAt = isTimerType(entry.type) ? Math.min(entryEndAt, day.endAt) : entryEndAt;
    const durationMs = entry.endAt === null ? null : rowEndAt - at;
    rows.push({ kind: "entry", key: `${entry.id}/${day.date}`, date: day.date, at, durationMs, entry });
    at = day.endAt;
  } while (isTimerType(entry.type) && at < Math.min(entryEndAt, endAt));
  return rows;
}

/**
 * Lays entries (in startAt order) out as a timeline, newest first: a { kind: "day" } row, then that day's
 * { kind: "entry", entry, at, durationMs } rows.
 */
export function buildLogRows({ entries, startAt = -Infinity, endAt, timeZone }) {
  const entryRows = removeDuplicateTimers(entries).flatMap((entry) =>
    splitEntryByDay(entry, { startAt, endAt, timeZone }),
  );
  const newestFirstRows = sort(
    entryRows.filter((row) => row.at >= startAt),
    (row) => row.at,
  ).reverse();
  return groups(newestFirstRows, (row) => row.date).flatMap(([date, dayRows]) => [
    { kind: "day", key: date, date },
    ...dayRows,
  ]);
}
