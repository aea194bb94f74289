import { median, quantile } from "d3-array";
import { MAX_POTTY_INTERVAL_MIN, MIN_POTTY_INTERVAL_MIN } from "@/features/dogs/dogSchemas";
import { endsInAccident, getGapEntryIds, getPottyGaps } from "@/features/potty/pottyGaps";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { MIN_OCCURRENCE_COUNT } from "./statistics";

export const SUGGESTION_DAY_COUNT = 14;
const ACCIDENT_FREE_DAY_COUNT = 7;
const MIN_ACCIDENT_FREE_GAP_COUNT = 20;
const STEP_MIN = 15;
const MAX_INCREASE_MIN = 30;

const getMinutes = (gap) => gap.durationMs / MINUTE_MS;
const roundDownToStep = (minutes) => Math.floor(minutes / STEP_MIN) * STEP_MIN;

function createSuggestion(intervalMin, gaps) {
  const longerGaps = gaps.filter((gap) => getMinutes(gap) >= intervalMin);
  return {
    intervalMin,
    matchCount: longerGaps.length,
    sampleCount: gaps.length,
    entryIds: getGapEntryIds(longerGaps),
  };
}

/** An interval that would have come before about three quarters of the accidents. */
function suggestShorterInterval(daytimeGaps, currentMin) {
  const gaps = daytimeGaps.filter(endsInAccident);
  if (gaps.length < MIN_OCCURRENCE_COUNT) return null;
  const intervalMin = roundDownToStep(quantile(gaps, 0.25, getMinutes) - 1);
  return intervalMin >= MIN_POTTY_INTERVAL_MIN && intervalMin < currentMin
    ? createSuggestion(intervalMin, gaps)
    : null;
}

/** A small step up, to a length that at least half of the gaps already reach. */
function suggestLongerInterval(gaps, currentMin) {
  if (gaps.length < MIN_ACCIDENT_FREE_GAP_COUNT) return null;
  const intervalMin = roundDownToStep(
    Math.min(median(gaps, getMinutes), currentMin + MAX_INCREASE_MIN, MAX_POTTY_INTERVAL_MIN),
  );
  return intervalMin > currentMin ? createSuggestion(intervalMin, gaps) : null;
}

/** Suggests a longer interval after a week without accidents, and otherwise a shorter one. `entries` cover 14 days. */
export function suggestPottyInterval({ entries, currentMin, now, timeZone }) {
  const weekEntries = entries.filter((entry) => entry.startAt >= now - ACCIDENT_FREE_DAY_COUNT * DAY_MS);
  return weekEntries.some((entry) => entry.type === "accident")
    ? suggestShorterInterval(getPottyGaps(entries, timeZone).daytimeGaps, currentMin)
    : suggestLongerInterval(getPottyGaps(weekEntries, timeZone).daytimeGaps, currentMin);
}
