import { sort } from "d3-array";
import { getInstant } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { listMarks } from "./doseMarks";
import { getDoseRows, MISSED_AFTER_MS } from "./getDoseRows";
import { getCourseEndAt, getCycleMs, listVersionSpans } from "./scheduleVersions";

const MARKABLE_BEFORE_MS = 2 * HOUR_MS;

export function isMarkableSoon(row, now) {
  return row.dueAt - now <= MARKABLE_BEFORE_MS;
}

/** Returns the next `count` unmarked doses that are due from fromAt on, however far away they are. */
export function listDueDoses({ medication, markMonths, now, count, fromAt = now - MISSED_AFTER_MS }) {
  const courseStartAt =
    medication.firstDoseAt ?? getInstant(medication.startOn, "00:00", medication.timeZone);
  const markedCount = listMarks(markMonths, medication.id, now, Infinity).length;
  const cycleCount = Math.ceil((count + markedCount) / Math.max(1, medication.times.length)) + 1;
  const toAt = Math.max(now, courseStartAt) + cycleCount * getCycleMs(medication) + HOUR_MS;
  return getDoseRows({ medication, markMonths, fromAt, toAt, now })
    .filter((row) => row.status === "due")
    .slice(0, count);
}

export function findNextDose(query) {
  return listDueDoses({ ...query, count: 1 })[0] ?? null;
}

/** Returns the latest row that has come due and is not covered, however long ago, or null. */
export function findLatestDose({ medication, markMonths, now }) {
  for (const { version, startAt, endAt } of listVersionSpans(
    medication.scheduleHistory,
    0,
    now + 1,
  ).reverse()) {
    const toAt = Math.min(endAt, getCourseEndAt(version, medication.timeZone));
    const fromAt = Math.max(startAt, toAt - getCycleMs(version) - DAY_MS);
    const row = getDoseRows({ medication, markMonths, fromAt, toAt, now }).findLast(
      ({ status }) => status !== "covered",
    );
    if (row) return row;
  }
  return null;
}

function findMissedDose(query) {
  const row = findLatestDose(query);
  return row?.status === "missed" ? row : null;
}

/** The rows of the Next strip: missed doses, every dose that can be marked now, or else the next one. */
export function findCurrentDoses({ medications, markMonths, now }) {
  const listRows = (findRow) =>
    sort(
      medications.map((medication) => findRow({ medication, markMonths, now })).filter(Boolean),
      (row) => row.dueAt,
    );
  return [
    ...listRows(findMissedDose),
    ...listRows(findNextDose).filter((row, index) => index === 0 || isMarkableSoon(row, now)),
  ];
}

/** One day's rows of all medications, after any earlier dose that is still unmarked and current. */
export function listDayDoses({ medications, markMonths, day, now }) {
  const earlierRows = findCurrentDoses({ medications, markMonths, now }).filter(
    (row) => row.dueAt < day.startAt,
  );
  const dayRows = medications.flatMap((medication) =>
    getDoseRows({ medication, markMonths, fromAt: day.startAt, toAt: day.endAt, now }),
  );
  return sort([...earlierRows, ...dayRows], (row) => row.dueAt);
}
