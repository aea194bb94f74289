import { greatest, median, range } from "d3-array";
import { isPotty } from "@/features/entries/entryTypes";
import { endsInAccident, getGapEntryIds } from "@/features/potty/pottyGaps";
import { getMinuteOfDay } from "@/features/time/calendar";
import { getBinomialTail, MIN_OCCURRENCE_COUNT } from "./statistics";

// Two of about sixteen waking hours.
const MIN_CLUSTER_CHANCE = 2 / 16;
const MAX_P_VALUE = 0.005;
// Of evenly spread delays, the share that lies within this fraction of the median is that same fraction.
const DELAY_TOLERANCE = 1 / 3;
const MAX_DELAY_P_VALUE = 0.02;

/** Returns 24 lists: the entries that started in each hour of the day. */
export function groupEntriesByHour(entries, timeZone) {
  const entriesByHour = range(24).map(() => []);
  for (const entry of entries)
    entriesByHour[Math.floor(getMinuteOfDay(entry.startAt, timeZone) / 60)].push(entry);
  return entriesByHour;
}

const isAccident = (entry) => entry.type === "accident";

/** Finds two hours that hold clearly more of the accidents than their share of all potties, or returns null. */
export function findAccidentCluster({ entries, timeZone }) {
  const potties = entries.filter(isPotty);
  const pottiesByHour = groupEntriesByHour(potties, timeZone);
  const getPotties = (hour) => [...pottiesByHour[hour], ...pottiesByHour[(hour + 1) % 24]];
  // Of equal windows the latest is taken, so that the window starts with an hour that has accidents.
  const startHour = greatest(range(24).reverse(), (hour) => getPotties(hour).filter(isAccident).length);
  const accidents = getPotties(startHour).filter(isAccident);
  const sampleCount = potties.filter(isAccident).length;
  const chance = Math.max(MIN_CLUSTER_CHANCE, getPotties(startHour).length / potties.length);
  if (
    accidents.length < MIN_OCCURRENCE_COUNT ||
    getBinomialTail(accidents.length, sampleCount, chance) > MAX_P_VALUE
  )
    return null;
  return {
    startHour,
    endHour: startHour + 2,
    matchCount: accidents.length,
    sampleCount,
    entryIds: accidents.map((entry) => entry.id),
  };
}

/** The median time from the previous potty to a daytime accident, or null unless the times cluster around it. */
export function getAccidentDelay(daytimeGaps) {
  const gaps = daytimeGaps.filter(endsInAccident);
  if (gaps.length < MIN_OCCURRENCE_COUNT) return null;
  const medianMs = median(gaps, (gap) => gap.durationMs);
  const nearGaps = gaps.filter((gap) => Math.abs(gap.durationMs - medianMs) <= DELAY_TOLERANCE * medianMs);
  if (getBinomialTail(nearGaps.length, gaps.length, DELAY_TOLERANCE) > MAX_DELAY_P_VALUE) return null;
  return { medianMs, sampleCount: gaps.length, entryIds: getGapEntryIds(gaps) };
}
