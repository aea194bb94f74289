import { formatDuration, formatShortDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { joinDetails, normalizeName } from "@/utils/text";
import { LOCATION_LABELS } from "./entryOptions";
import { ENTRY_TYPES, isTimerType } from "./entryTypes";

const ACCIDENT_KIND_DETAILS = { pee: "Pee", poop: "Poop", both: "Pee and poop" };

/** The entry's own fields as short phrases, such as "Place · 4 of 5". The note is not included. */
export function describeEntryFields(entry) {
  return joinDetails([
    entry.type === "accident" ? ACCIDENT_KIND_DETAILS[entry.accidentKind] : LOCATION_LABELS[entry.location],
    entry.areaName && normalizeName(entry.areaName),
    entry.command && normalizeName(entry.command),
    entry.score && `${entry.score} of 5`,
  ]);
}

/** The toast's message, such as "Pee outside at 03:12" or "Area started at 10:24 · Kitchen". */
export function describeLoggedEntry(entry, formatter) {
  const { label } = ENTRY_TYPES[entry.type];
  const time = formatter.formatTime(entry.startAt);
  if (entry.type === "pee" || entry.type === "poop") return `${label} ${entry.location} at ${time}`;
  return joinDetails([
    `${label}${isTimerType(entry.type) ? " started" : ""} at ${time}`,
    describeEntryFields(entry),
  ]);
}

/** A food wait, and anything under a minute, is counted in seconds. */
export function formatEntryDuration(type, durationMs) {
  return type === "foodWait" || (durationMs > 0 && durationMs < MINUTE_MS)
    ? formatShortDuration(durationMs)
    : formatDuration(durationMs);
}

export function getRunningLabel(timer) {
  return timer.areaName ? normalizeName(timer.areaName) : ENTRY_TYPES[timer.type].runningLabel;
}
