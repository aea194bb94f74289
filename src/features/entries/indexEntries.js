import { resolveTimerEnds } from "@/features/timers/resolveTimerEnds";
import { isRunningTimer, isTimerType } from "./entryTypes";

function compareByStart(first, second) {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

/** True for a timer that ends no later than an earlier timer of its type, as a duplicate does. */
function isCoveredBy(entry, earlierEntry) {
  if (!earlierEntry || !isTimerType(entry.type)) return false;
  if (entry.endAt === null || earlierEntry.endAt === null) return entry.endAt === earlierEntry.endAt;
  return entry.endAt <= earlierEntry.endAt;
}

function moveToEnd(names, name) {
  names.delete(name);
  names.add(name);
}

/** Resolves and sorts one month's entries, and summarises them so that queries can skip the month. */
export function indexEntries(storedEntries, timerStops) {
  const entries = resolveTimerEnds(storedEntries, timerStops).sort(compareByStart);
  const runningTimers = entries.filter(isRunningTimer);
  const latestByType = {};
  const lastEndAtByType = {};
  const namesByField = { command: new Set(), areaName: new Set() };
  let endAt = runningTimers.length > 0 ? Infinity : -Infinity;
  for (const entry of entries) {
    if (!isCoveredBy(entry, latestByType[entry.type])) latestByType[entry.type] = entry;
    if (entry.endAt > (lastEndAtByType[entry.type] ?? 0)) lastEndAtByType[entry.type] = entry.endAt;
    if (entry.command) moveToEnd(namesByField.command, entry.command);
    if (entry.areaName) moveToEnd(namesByField.areaName, entry.areaName);
    endAt = Math.max(endAt, entry.endAt ?? entry.startAt);
  }
  return {
    entries,
    runningTimers,
    trainingSessions: entries.filter((entry) => entry.type === "training"),
    latestByType,
    lastEndAtByType,
    namesByField,
    startAt: entries[0]?.startAt ?? Infinity,
    endAt,
  };
}

/** True when the entry starts in [startAt, endAt), or started earlier and lasts into that range. */
export function overlapsRange(entry, startAt, endAt) {
  if (entry.startAt >= endAt) return false;
  if (entry.startAt >= startAt) return true;
  return entry.endAt === null ? isRunningTimer(entry) : entry.endAt > startAt;
}
