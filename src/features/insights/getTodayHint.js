import { overlapsNight } from "@/features/potty/pottyGaps";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getTriggerAt, OUTCOME_TESTS } from "./findTriggerPatterns";
import { predictNextPee } from "./predictNextPee";
import { MIN_OCCURRENCE_COUNT } from "./statistics";

const MAX_WINDOW_MS = 2 * HOUR_MS;
const WINDOW_ROUNDING_MS = 5 * MINUTE_MS;

const roundInstant = (at) => Math.round(at / WINDOW_ROUNDING_MS) * WINDOW_ROUNDING_MS;

/** True when the pattern's trigger has just happened and the dog has not been since. */
function isPatternActive({ triggerType, outcomeType, windowMin }, entries, now) {
  const trigger = entries.findLast((entry) => entry.type === triggerType);
  const triggerAt = trigger && getTriggerAt(trigger);
  if (!triggerAt || now - triggerAt > windowMin * MINUTE_MS) return false;
  // A pee in the right place also ends the risk of an accident.
  const isResolution = (entry) =>
    OUTCOME_TESTS[outcomeType](entry) || (outcomeType === "accident" && entry.type === "pee");
  return !entries.some((entry) => entry.startAt >= triggerAt && isResolution(entry));
}

/** The line under the suggested time: { pattern }, or { window: { startAt, endAt, isNight } }, or null. */
export function getTodayHint({ entries, patterns, now, timeZone }) {
  const pattern = patterns.find((candidate) => isPatternActive(candidate, entries, now));
  if (pattern) return { pattern };

  // The displayed time can lag behind an entry that was just logged.
  const prediction = predictNextPee({ entries, now: Math.max(now, entries.at(-1)?.startAt ?? 0), timeZone });
  if (!prediction) return null;
  const { windowStartAt, windowEndAt, sampleCount } = prediction;
  if (sampleCount < MIN_OCCURRENCE_COUNT || windowEndAt - windowStartAt > MAX_WINDOW_MS || windowEndAt < now)
    return null;
  const startAt = roundInstant(windowStartAt);
  const endAt = Math.max(roundInstant(windowEndAt), startAt + WINDOW_ROUNDING_MS);
  return { window: { startAt, endAt, isNight: overlapsNight(now, endAt, timeZone) } };
}
