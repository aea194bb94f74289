import { max, sort } from "d3-array";
import { getInstant } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { listMarks } from "./doseMarks";
import { getDoseRows, MISSED_AFTER_MS } from "./getDoseRows";
import { getCycleMs } from "./scheduleVersions";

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

/** Returns the latest dose that has come due, if it is missed. */
export function findMissedDose({ medication, markMonths, now }) {
  const fromAt = now - max(medication.scheduleHistory.slice(-2), getCycleMs) - DAY_MS;
  const row = getDoseRows({ medication, markMonths, fromAt, toAt: now + 1, now }).findLast(
    ({ status }) => status !== "covered",
  );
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
