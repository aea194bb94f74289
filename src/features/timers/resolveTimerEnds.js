import { bisectRight, rollup } from "d3-array";

function getSortedStopTimes(stops) {
  return stops.map((stop) => stop.stoppedAt).sort((first, second) => first - second);
}

/** Returns { [type]: stoppedAt[] } with each list in order. */
export function getStopTimesByType(timerStops) {
  return Object.fromEntries(rollup(timerStops, getSortedStopTimes, (stop) => stop.type));
}

/**
 * Applies the stops to entries. A timer ends at the first stop of its type after its start, unless a
 * form set its end (isEndAtManual). Entries that no stop changes keep their identity.
 */
export function resolveTimerEnds(entries, stopTimesByType) {
  return entries.map((entry) => {
    const stopTimes = stopTimesByType[entry.type];
    if (!stopTimes || entry.isEndAtManual) return entry;
    const firstStopAt = stopTimes[bisectRight(stopTimes, entry.startAt)] ?? Infinity;
    return firstStopAt < (entry.endAt ?? Infinity) ? { ...entry, endAt: firstStopAt } : entry;
  });
}
