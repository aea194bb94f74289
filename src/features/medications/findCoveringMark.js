import { min, pairs } from "d3-array";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { getCycleMs, isIntervalSchedule } from "./scheduleVersions";

const MAX_COVER_DISTANCE_MS = 2 * HOUR_MS;

function getShortestGapMs(schedule) {
  if (isIntervalSchedule(schedule)) return getCycleMs(schedule);
  const offsetsMs = schedule.times.map((time) => Date.parse(`1970-01-01T${time}:00Z`));
  return min(
    pairs([...offsetsMs, offsetsMs[0] + DAY_MS], (offsetMs, nextOffsetMs) => nextOffsetMs - offsetMs),
  );
}

/**
 * Returns the mark of a dose that was given under another schedule within two hours of `dose`, or null. Such a
 * mark is nearer than half of the schedule's shortest gap, so one schedule's doses never cover each other.
 */
export function findCoveringMark({ dose, schedule, marks }) {
  function isCovering(mark) {
    const distanceMs = Math.abs(dose.dueAt - mark.dueAt);
    if (mark.status !== "given" || distanceMs > MAX_COVER_DISTANCE_MS) return false;
    if (dose.siblingKeys?.includes(mark.scheduledTimeKey)) return false;
    return Math.max(distanceMs, dose.dueAt - mark.at) < getShortestGapMs(schedule) / 2;
  }

  return marks.find(isCovering) ?? null;
}
