import { includesPee } from "@/features/entries/entryTypes";
import { findEntryIndex } from "@/features/entries/groupEntriesByDay";
import { getTripGaps, groupIntoTrips, MAX_GAP_MS } from "@/features/potty/pottyGaps";
import { getClockDistanceMin, getMinuteOfDay } from "@/features/time/calendar";
import { DAY_MS } from "@/features/time/timeUnits";
import { createWeightedQuantile, getEffectiveSampleCount, MIN_OCCURRENCE_COUNT } from "./statistics";

export const HISTORY_DAY_COUNT = 28;
const CLOCK_DEVIATION_MIN = 60;
// Lets all gaps decide when none started near this time of day.
const MIN_WEIGHT = 0.005;

/**
 * Predicts the next pee from the last 28 days' gaps, weighted by how close each one's start was to the last
 * pee's time of day. The window is their middle half. Returns null with too little data.
 */
export function predictNextPee({ entries, now, timeZone }) {
  const recentEntries = entries.slice(
    findEntryIndex(entries, now - HISTORY_DAY_COUNT * DAY_MS),
    findEntryIndex(entries, now + 1),
  );
  const trips = groupIntoTrips(recentEntries.filter(includesPee));
  const gaps = getTripGaps(trips);
  if (gaps.length < MIN_OCCURRENCE_COUNT) return null;
  const lastPeeAt = trips.at(-1).startAt;
  if (now - lastPeeAt > MAX_GAP_MS) return null;

  const lastPeeMinute = getMinuteOfDay(lastPeeAt, timeZone);
  const samples = gaps
    .map(({ fromTrip, durationMs }) => {
      const distanceMin = getClockDistanceMin(getMinuteOfDay(fromTrip.startAt, timeZone), lastPeeMinute);
      return {
        value: durationMs,
        weight: MIN_WEIGHT + Math.exp(-0.5 * (distanceMin / CLOCK_DEVIATION_MIN) ** 2),
      };
    })
    .sort((first, second) => first.value - second.value);
  const getQuantile = createWeightedQuantile(samples);
  const sampleCount = getEffectiveSampleCount(samples);
  // The quartiles of n samples hold only n / (n + 1) of the middle half of future gaps.
  const halfWidth = (0.25 * (sampleCount + 1)) / sampleCount;

  return {
    expectedAt: lastPeeAt + Math.round(getQuantile(0.5)),
    windowStartAt: lastPeeAt + Math.round(getQuantile(0.5 - halfWidth)),
    windowEndAt: lastPeeAt + Math.round(getQuantile(0.5 + halfWidth)),
    sampleCount: Math.round(sampleCount),
  };
}
