import { pairs } from "d3-array";
import { isPotty } from "@/features/entries/entryTypes";
import { getLocalDayIndex, getMinuteOfDay } from "@/features/time/calendar";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";

const TRIP_LENGTH_MS = 10 * MINUTE_MS;
const NIGHT_END_MINUTE = 5 * 60;

/** A longer gap means that something was not logged. */
export const MAX_GAP_MS = 12 * HOUR_MS;

/** Groups entries into trips: { startAt, entries }. An entry within 10 minutes of a trip's first joins it. */
export function groupIntoTrips(entries) {
  const trips = [];
  let trip = null;
  for (const entry of entries) {
    if (!trip || entry.startAt - trip.startAt > TRIP_LENGTH_MS) {
      trip = { startAt: entry.startAt, entries: [] };
      trips.push(trip);
    }
    trip.entries.push(entry);
  }
  return trips;
}

/** Returns { fromTrip, toTrip, durationMs } for consecutive trips that are at most 12 hours apart. */
export function getTripGaps(trips) {
  const gaps = pairs(trips, (fromTrip, toTrip) => ({
    fromTrip,
    toTrip,
    durationMs: toTrip.startAt - fromTrip.startAt,
  }));
  return gaps.filter((gap) => gap.durationMs <= MAX_GAP_MS);
}

/** True when [startAt, endAt) overlaps 00:00 to 05:00. */
export function overlapsNight(startAt, endAt, timeZone) {
  return (
    getMinuteOfDay(startAt, timeZone) < NIGHT_END_MINUTE ||
    getLocalDayIndex(startAt, timeZone) < getLocalDayIndex(endAt - 1, timeZone)
  );
}

export function getPottyGaps(entries, timeZone) {
  const daytimeGaps = [];
  const nightGaps = [];
  for (const gap of getTripGaps(groupIntoTrips(entries.filter(isPotty)))) {
    (overlapsNight(gap.fromTrip.startAt, gap.toTrip.startAt, timeZone) ? nightGaps : daytimeGaps).push(gap);
  }
  return { daytimeGaps, nightGaps };
}

export function endsInAccident(gap) {
  return gap.toTrip.entries[0].type === "accident";
}

/** The ids of the entries that begin and end each gap. */
export function getGapEntryIds(gaps) {
  return gaps.flatMap((gap) => [gap.fromTrip.entries[0].id, gap.toTrip.entries[0].id]);
}
