import { greatest, median, pairs, sort, sum } from "d3-array";
import { includesPee, includesPoop, isTimerType } from "@/features/entries/entryTypes";
import { findEntryIndex } from "@/features/entries/groupEntriesByDay";
import { groupIntoTrips, overlapsNight } from "@/features/potty/pottyGaps";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getBinomialTail, MIN_OCCURRENCE_COUNT } from "./statistics";

const TRIGGER_TYPES = ["sleep", "meal", "play", "crate"];
export const OUTCOME_TESTS = {
  pee: includesPee,
  poop: includesPoop,
  accident: (entry) => entry.type === "accident",
};
const WINDOWS_MIN = [15, 30, 45];
const MIN_LIFT = 1.5;
// Strict, because 36 combinations of trigger, outcome and window are tested.
const MAX_P_VALUE = 0.002;
const MAX_OBSERVED_GAP_MS = 3 * HOUR_MS;
const OBSERVED_PART_OF_LONG_GAP_MS = HOUR_MS;

/** A timer triggers at its end, so a running one has no trigger time yet. */
export function getTriggerAt(entry) {
  return isTimerType(entry.type) ? entry.endAt : entry.startAt;
}

/** Returns { id, startAt } per trigger. Those within 10 minutes, as when two people log one meal, count once. */
function listTriggers(entries, triggerType) {
  const triggers = entries
    .filter((entry) => entry.type === triggerType && getTriggerAt(entry))
    .map((entry) => ({ id: entry.id, startAt: getTriggerAt(entry) }))
    .sort((first, second) => first.startAt - second.startAt);
  return groupIntoTrips(triggers).map((trip) => trip.entries[0]);
}

/**
 * The daytime between entries in which the dog was neither asleep nor crated. A gap over 3 hours, as when the
 * household is at work, counts as one hour.
 */
function getObservedMs(entries, timeZone) {
  let restingUntil = 0;
  return sum(pairs(entries), ([entry, nextEntry]) => {
    if (entry.type === "sleep" || entry.type === "crate")
      restingUntil = Math.max(restingUntil, entry.endAt ?? 0);
    const fromAt = Math.max(entry.startAt, restingUntil);
    if (fromAt >= nextEntry.startAt || overlapsNight(fromAt, nextEntry.startAt, timeZone)) return 0;
    const gapMs = nextEntry.startAt - fromAt;
    return gapMs > MAX_OBSERVED_GAP_MS ? OBSERVED_PART_OF_LONG_GAP_MS : gapMs;
  });
}

/** The share of observed time that lies within windowMs before an outcome. */
function getChance(outcomeGapsMs, windowMs, observedMs) {
  return (windowMs + sum(outcomeGapsMs, (gapMs) => Math.min(gapMs, windowMs))) / observedMs;
}

/** Returns the window in which outcomes follow the triggers most clearly, or undefined when none beats chance. */
function findBestWindow({ triggers, outcomes, observedMs }) {
  const outcomeGapsMs = pairs(outcomes, (outcome, nextOutcome) => nextOutcome.startAt - outcome.startAt);
  const followUps = triggers.map((trigger) => {
    const outcome = outcomes[findEntryIndex(outcomes, trigger.startAt)];
    return { trigger, outcome, delayMs: outcome ? outcome.startAt - trigger.startAt : Infinity };
  });
  const windows = WINDOWS_MIN.map((windowMin) => {
    const matches = followUps.filter((followUp) => followUp.delayMs <= windowMin * MINUTE_MS);
    const chance = getChance(outcomeGapsMs, windowMin * MINUTE_MS, observedMs);
    const isFrequent = matches.length >= Math.max(MIN_OCCURRENCE_COUNT, MIN_LIFT * chance * triggers.length);
    return {
      windowMin,
      matches,
      pValue: isFrequent ? getBinomialTail(matches.length, triggers.length, chance) : 1,
      excessCount: matches.length - chance * triggers.length,
    };
  });
  return greatest(
    windows.filter(({ pValue }) => pValue <= MAX_P_VALUE),
    ({ excessCount }) => excessCount,
  );
}

/**
 * Finds the outcomes that follow waking, meals, play or crate exits clearly more often than chance, most
 * reliable first. Of sampleCount triggers, matchCount were followed by the outcome within windowMin.
 */
export function findTriggerPatterns({ entries, timeZone }) {
  const observedMs = getObservedMs(entries, timeZone);
  const outcomeLists = Object.entries(OUTCOME_TESTS).map(([type, isOutcome]) => [
    type,
    entries.filter(isOutcome),
  ]);
  const patterns = [];
  for (const triggerType of TRIGGER_TYPES) {
    const triggers = listTriggers(entries, triggerType);
    for (const [outcomeType, outcomes] of outcomeLists) {
      const bestWindow = findBestWindow({ triggers, outcomes, observedMs });
      if (!bestWindow) continue;
      const { windowMin, matches } = bestWindow;
      patterns.push({
        triggerType,
        outcomeType,
        windowMin,
        medianDelayMin: Math.round(median(matches, (match) => match.delayMs) / MINUTE_MS),
        matchCount: matches.length,
        sampleCount: triggers.length,
        entryIds: matches.flatMap((match) => [match.trigger.id, match.outcome.id]),
      });
    }
  }
  return sort(patterns, (pattern) => -pattern.matchCount / pattern.sampleCount);
}
