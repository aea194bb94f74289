// A medication's scheduleHistory lists versions: its SCHEDULE_FIELDS plus effectiveAt. Each version applies
// from its effectiveAt until the next one's, so an edit never changes a past row.
import isEqual from "fast-deep-equal";
import { getDay } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";

const SCHEDULE_FIELDS = [
  "dose",
  "scheduleKind",
  "times",
  "everyHours",
  "everyDays",
  "everyMonths",
  "firstDoseAt",
  "startOn",
  "endOn",
  "active",
];

/** The interval kinds. Each key is also the name of the field that holds its count. */
export const INTERVAL_KINDS = {
  everyHours: { unit: "hour", maxCount: 168, maxUnitMs: HOUR_MS },
  everyDays: { unit: "day", maxCount: 365, maxUnitMs: DAY_MS },
  everyMonths: { unit: "month", maxCount: 24, maxUnitMs: 31 * DAY_MS },
};

export function isIntervalSchedule(schedule) {
  return schedule.scheduleKind in INTERVAL_KINDS;
}

/** The time in which a schedule repeats. */
export function getCycleMs(schedule) {
  return isIntervalSchedule(schedule)
    ? schedule[schedule.scheduleKind] * INTERVAL_KINDS[schedule.scheduleKind].maxUnitMs
    : DAY_MS;
}

export function getCourseEndAt({ endOn }, timeZone) {
  return endOn ? getDay(endOn, timeZone).endAt : Infinity;
}

/** Returns the history with a new version, or unchanged when `fields` changes no schedule field. */
export function appendScheduleVersion(history, fields, now) {
  const schedule = Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, fields[field]]));
  const { effectiveAt: lastEffectiveAt = 0, ...lastSchedule } = history.at(-1) ?? {};
  return isEqual(schedule, lastSchedule)
    ? history
    : [...history, { ...schedule, effectiveAt: Math.max(now, lastEffectiveAt + 1) }];
}

/** Returns { version, startAt, endAt } for each version that applies during part of [fromAt, toAt). */
export function listVersionSpans(history, fromAt, toAt) {
  return history
    .map((version, index) => ({
      version,
      startAt: Math.max(fromAt, version.effectiveAt),
      endAt: Math.min(toAt, history[index + 1]?.effectiveAt ?? Infinity),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

/** Returns the version under which a dose is due, or null before the first, in a pause or outside the course. */
export function findActiveVersion(history, { dueAt, date }) {
  const version = history.findLast(({ effectiveAt }) => effectiveAt <= dueAt);
  const isInCourse = version?.active && version.startOn <= date && date <= (version.endOn ?? date);
  return isInCourse ? version : null;
}
