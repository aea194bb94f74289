import { getLocalDate } from "@/features/time/calendar";
import { formatCount, formatInlineName, joinWithAnd } from "@/utils/text";
import { INTERVAL_KINDS, isIntervalSchedule } from "./scheduleVersions";

/** Returns "active", "paused" or "finished". */
export function getMedicationState({ active, endOn, timeZone }, now) {
  if (endOn && endOn < getLocalDate(now, timeZone)) return "finished";
  return active ? "active" : "paused";
}

/** "Daily at 08:00 and 20:00", "Every 8 hours" or "Every month". */
export function describeSchedule(schedule, formatter) {
  if (!isIntervalSchedule(schedule))
    return `Daily at ${joinWithAnd(schedule.times.map(formatter.formatTimeOfDay))}`;
  const { unit } = INTERVAL_KINDS[schedule.scheduleKind];
  const count = schedule[schedule.scheduleKind];
  return `Every ${count === 1 ? unit : formatCount(count, unit)}`;
}

export function describeCourse({ startOn, endOn }, formatter) {
  return endOn
    ? `${formatter.formatDate(startOn)} to ${formatter.formatDate(endOn)}`
    : `From ${formatter.formatDate(startOn)}`;
}

/** Says whose clock a medication's times follow, or returns null when it is this phone's. */
export function describeTimeZone(medication, phoneTimeZone) {
  return medication.timeZone === phoneTimeZone
    ? null
    : `Scheduled in ${medication.timeZone.split("/").at(-1).replace(/_/g, " ")} time`;
}

export function isGivenTwice(row) {
  return row.marks[1]?.status === "given";
}

/** "Given at 08:04 by Sam". The day is named when it is not the day on which the dose was due. */
export function describeMark(mark, { memberName, formatter, timeZone }) {
  if (mark.status === "skipped") return `Skipped by ${formatInlineName(memberName)}`;
  const date = getLocalDate(mark.at, timeZone);
  const dayText = date === getLocalDate(mark.dueAt, timeZone) ? "" : `${formatter.formatDatePhrase(date)} `;
  return `Given ${dayText}at ${formatter.formatTime(mark.at)} by ${formatInlineName(memberName)}`;
}

/** What became of a dose, or null while it is due. memberNames holds the name for each of the row's marks. */
export function describeDoseStatus(row, { memberNames, formatter, timeZone }) {
  if (row.status === "covered") return `Covered by the ${formatter.formatTime(row.coveredByAt)} dose`;
  if (row.marks.length === 0) return row.status === "missed" ? "Missed" : null;
  const decidingMarks = row.marks.filter((mark) => mark.status === row.status);
  return decidingMarks
    .map((mark, index) => describeMark(mark, { memberName: memberNames[index], formatter, timeZone }))
    .join("\n");
}
