// An insight is { type, title, evidence, entryIds }, where type is the entry type whose icon it shows.
import { formatDuration } from "@/features/time/formatDuration";

const TRIGGER_PHRASES = { sleep: "waking", meal: "meals", play: "play", crate: "a crate exit" };
const OUTCOME_PHRASES = { pee: "Pees", poop: "Poops", accident: "Has accidents" };
const SOON_MAX_MIN = 10;

function getFrequencyWord({ matchCount, sampleCount }) {
  if (matchCount / sampleCount >= 0.6) return "Usually";
  return matchCount / sampleCount >= 0.35 ? "Often" : "Sometimes";
}

export function describeTriggerPattern(pattern) {
  const { triggerType, outcomeType, medianDelayMin, windowMin, matchCount, sampleCount, entryIds } = pattern;
  const delayText =
    medianDelayMin <= SOON_MAX_MIN ? "soon" : `about ${Math.round(medianDelayMin / 5) * 5} min`;
  return {
    type: triggerType,
    title: `${OUTCOME_PHRASES[outcomeType]} ${delayText} after ${TRIGGER_PHRASES[triggerType]}`,
    evidence: `Within ${windowMin} min, ${matchCount} of ${sampleCount} times`,
    entryIds,
  };
}

/** "Usually pees within 15 min of waking, 19 of 22 times". */
export function describeActivePattern(pattern) {
  const { triggerType, outcomeType, windowMin, matchCount, sampleCount } = pattern;
  const outcomeText = OUTCOME_PHRASES[outcomeType].toLowerCase();
  return `${getFrequencyWord(pattern)} ${outcomeText} within ${windowMin} min of ${TRIGGER_PHRASES[triggerType]}, ${matchCount} of ${sampleCount} times`;
}

export function formatClusterHours({ startHour, endHour }, formatter) {
  return `${formatter.formatMinuteOfDay(startHour * 60)} to ${formatter.formatMinuteOfDay(endHour * 60)}`;
}

export function describeAccidentCluster(cluster, formatter) {
  const { matchCount, sampleCount, entryIds } = cluster;
  return {
    type: "accident",
    title: `Accidents peak ${formatClusterHours(cluster, formatter)}`,
    evidence: `${matchCount} of ${sampleCount} accidents`,
    entryIds,
  };
}

export function describeAccidentDelay({ medianMs, sampleCount, entryIds }) {
  return {
    type: "accident",
    title: `Accidents come about ${formatDuration(medianMs)} after the last potty`,
    evidence: `From ${sampleCount} daytime accidents`,
    entryIds,
  };
}
