import { group, groups, sort } from "d3-array";
import { addCalendarDays, getLocalDate } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { listMarks } from "./doseMarks";
import { findCoveringMark } from "./findCoveringMark";
import { listIntervalDoses } from "./listIntervalDoses";
import { listTimesOfDayDoses } from "./listTimesOfDayDoses";
import { findActiveVersion, isIntervalSchedule, listVersionSpans } from "./scheduleVersions";

export const MISSED_AFTER_MS = 2 * HOUR_MS;

function listSpanDoses(medication, span, marksByKey) {
  const { timeZone } = medication;
  if (!span.version.active) return [];
  if (isIntervalSchedule(span.version)) return listIntervalDoses(span, timeZone);
  const doses = [];
  const lastDate = getLocalDate(span.endAt - 1, timeZone);
  for (
    let date = getLocalDate(span.startAt, timeZone);
    date <= lastDate && date <= (span.version.endOn ?? date);
    date = addCalendarDays(date, 1)
  ) {
    doses.push(...listTimesOfDayDoses(medication, date, marksByKey));
  }
  return doses;
}

function getUnmarkedFields({ dose, schedule, marks, now }) {
  const coveredByAt = dose.coveredByAt ?? findCoveringMark({ dose, schedule, marks })?.dueAt ?? null;
  const uncoveredStatus = now - dose.dueAt >= MISSED_AFTER_MS ? "missed" : "due";
  return { dose: schedule.dose, status: coveredByAt ? "covered" : uncoveredStatus, coveredByAt };
}

/**
 * Derives a medication's rows that are due in [fromAt, toAt), in order. A row is { id, medication, key, dueAt,
 * dose, status, marks, coveredByAt }. status is due, missed, covered, given or skipped; marks[0] decides it.
 */
export function getDoseRows({ medication, markMonths, fromAt, toAt, now }) {
  // The margin includes every mark on the range's first and last day.
  const marks = listMarks(markMonths, medication.id, fromAt - 2 * DAY_MS, toAt + 2 * DAY_MS);
  const marksByKey = group(
    sort(
      marks,
      (mark) => mark.status !== "given",
      (mark) => mark.at,
      (mark) => mark.id,
    ),
    (mark) => mark.scheduledTimeKey,
  );
  const scheduledDoses = listVersionSpans(medication.scheduleHistory, fromAt, toAt)
    .flatMap((span) => listSpanDoses(medication, span, marksByKey))
    .filter((dose) => findActiveVersion(medication.scheduleHistory, dose));
  // A marked row stays even when no schedule has its time any more.
  const markedDoses = marks.map((mark) => ({ key: mark.scheduledTimeKey, dueAt: mark.dueAt }));
  const doses = [...scheduledDoses, ...markedDoses].filter(({ dueAt }) => dueAt >= fromAt && dueAt < toAt);

  const rows = groups(doses, (dose) => dose.key).map(([key, [dose]]) => {
    const rowMarks = marksByKey.get(key) ?? [];
    const row = { id: `${medication.id}_${key}`, medication, key, dueAt: dose.dueAt, marks: rowMarks };
    if (rowMarks.length > 0)
      return { ...row, dose: rowMarks[0].dose, status: rowMarks[0].status, coveredByAt: null };
    const schedule = findActiveVersion(medication.scheduleHistory, dose);
    return { ...row, ...getUnmarkedFields({ dose, schedule, marks, now }) };
  });
  return rows.sort((first, second) => first.dueAt - second.dueAt);
}
