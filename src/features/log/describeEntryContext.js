import { formatShortDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { formatCount } from "@/utils/text";

const MAX_WAIT_TO_MEAL_MS = 2 * MINUTE_MS;

function isDuring(entry, timer) {
  return entry.startAt >= timer.startAt && entry.startAt <= (timer.endAt ?? Infinity);
}

/** The potties, training and notes that were logged while the walk ran. */
export function getEntriesDuringWalk(walk, nearbyEntries) {
  const types = ["pee", "poop", "training", "note"];
  return nearbyEntries.filter((entry) => types.includes(entry.type) && isDuring(entry, walk));
}

/** "2 pees, 1 poop", or "" when there were none. */
function describeWalkPotties(walk, nearbyEntries) {
  const walkEntries = getEntriesDuringWalk(walk, nearbyEntries);
  return ["pee", "poop"]
    .map((type) => ({ type, count: walkEntries.filter((entry) => entry.type === type).length }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => formatCount(count, type))
    .join(", ");
}

/** Relates an entry to those around it: "On the walk", "2 pees, 1 poop" or "Waited 20 s". Otherwise "". */
export function describeEntryContext(entry, nearbyEntries) {
  if (entry.type === "walk") return describeWalkPotties(entry, nearbyEntries);
  if (entry.location === "outside") {
    return nearbyEntries.some((other) => other.type === "walk" && isDuring(entry, other))
      ? "On the walk"
      : "";
  }
  if (entry.type !== "meal") return "";
  const foodWait = nearbyEntries.findLast(
    ({ type, endAt }) =>
      type === "foodWait" && endAt !== null && Math.abs(entry.startAt - endAt) <= MAX_WAIT_TO_MEAL_MS,
  );
  return foodWait ? `Waited ${formatShortDuration(foodWait.endAt - foodWait.startAt)}` : "";
}
