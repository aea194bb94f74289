import { bisectRight, rollup } from "d3-array";
import { isTimerType } from "@/features/entries/entryTypes";

function getSortedStopTimes(stops) {
  return stops.map((stop) => stop.stoppedAt).sort((first, second) => first - second);
}

/**
 * Applies timerStops to entries. A timer ends at the first stop of its type after its start, unless a
 * form set its end (isEndAtManual). Entries that no stop changes keep their identity.
 */
export function resolveTimerEnds(entries, timerStops) {
  const stopTimesByType = rollup(timerStops, getSortedStopTimes, (stop) => stop.type);
  return entries.map((entry) => {
    if (!isTimerType(entry.type) || entry.isEndAtManual) return entry;
    const stopTimes = stopTimesByType.get(entry.type) ?? [];
    const firstStopAt = stopTimes[bisectRight(stopTimes, entry.startAt)] ?? Infinity;
    return firstStopAt < (entry.endAt ?? Infinity) ? { ...entry, endAt: firstStopAt } : entry;
  });
}
