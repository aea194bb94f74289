import { greatest } from "d3-array";
import { resolveTimerEnds } from "@/features/timers/resolveTimerEnds";
import { isRunningTimer, isTimerType, TIMER_TYPES } from "./entryTypes";
import { findEntryIndex } from "./groupEntriesByDay";

function compareByStart(first, second) {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

function groupByType(entries) {
  const entriesByType = {};
  for (const entry of entries) (entriesByType[entry.type] ??= []).push(entry);
  return entriesByType;
}

/** The latest timer is the one that ends last. Of duplicates that end together, it is the one that started first. */
function findLatestEntry(entries, type) {
  return isTimerType(type) ? greatest(entries, (timer) => timer.endAt ?? Infinity) : entries.at(-1);
}

/** Resolves and sorts one month's entries, and summarises them so that queries can skip the month. */
export function indexEntries(storedEntries, stopTimesByType = {}) {
  const entries = resolveTimerEnds(storedEntries, stopTimesByType).sort(compareByStart);
  const entriesByType = groupByType(entries);
  const runningTimers = TIMER_TYPES.flatMap(
    (type) => entriesByType[type]?.filter((timer) => timer.endAt === null) ?? [],
  ).sort(compareByStart);
  const longestMs = entries.reduce(
    (durationMs, { startAt, endAt }) => (endAt - startAt > durationMs ? endAt - startAt : durationMs),
    0,
  );
  return {
    entries,
    entriesByType,
    runningTimers,
    longestMs,
    latestByType: Object.fromEntries(
      Object.keys(entriesByType).map((type) => [type, findLatestEntry(entriesByType[type], type)]),
    ),
    startAt: entries[0]?.startAt ?? Infinity,
    // No entry of the month lasts beyond this.
    endAt: runningTimers.length > 0 ? Infinity : (entries.at(-1)?.startAt ?? -Infinity) + longestMs,
  };
}

/** True when the entry starts in [startAt, endAt), or started earlier and lasts into that range. */
export function overlapsRange(entry, startAt, endAt) {
  if (entry.startAt >= endAt) return false;
  if (entry.startAt >= startAt) return true;
  return entry.endAt === null ? isRunningTimer(entry) : entry.endAt > startAt;
}

/** The entries of an indexed month that overlap [startAt, endAt), found by binary search. */
export function findEntriesInRange({ entries, runningTimers, longestMs }, startAt, endAt) {
  const earliestStartAt = Math.min(startAt - longestMs, runningTimers[0]?.startAt ?? Infinity);
  const startIndex = findEntryIndex(entries, startAt);
  const earlierEntries = entries.slice(findEntryIndex(entries, earliestStartAt), startIndex);
  return earlierEntries
    .filter((entry) => overlapsRange(entry, startAt, endAt))
    .concat(entries.slice(startIndex, findEntryIndex(entries, endAt)));
}
