import { addCalendarDays, addCalendarMonths, getLocalDate, getLocalTime } from "@/features/time/calendar";
import { createWallClockDose } from "./listTimesOfDayDoses";
import { getCycleMs } from "./scheduleVersions";

/** Returns the dose `index` intervals after firstDoseAt. Hours are elapsed time; days and months follow the wall clock. */
export function getIntervalDose(schedule, index, timeZone) {
  const { scheduleKind, firstDoseAt } = schedule;
  if (scheduleKind === "everyHours") {
    const dueAt = firstDoseAt + index * getCycleMs(schedule);
    return {
      key: `${new Date(dueAt).toISOString().slice(0, 16)}Z`,
      dueAt,
      date: getLocalDate(dueAt, timeZone),
    };
  }
  const addUnits = scheduleKind === "everyDays" ? addCalendarDays : addCalendarMonths;
  const date = addUnits(getLocalDate(firstDoseAt, timeZone), index * schedule[scheduleKind]);
  return createWallClockDose(date, getLocalTime(firstDoseAt, timeZone), timeZone);
}

/** Lists an interval version's doses in [startAt, endAt). */
export function listIntervalDoses({ version, startAt, endAt }, timeZone) {
  const doses = [];
  const firstIndex = Math.max(0, Math.floor((startAt - version.firstDoseAt) / getCycleMs(version)) - 1);
  for (let index = firstIndex; ; index += 1) {
    const dose = getIntervalDose(version, index, timeZone);
    if (dose.dueAt >= endAt) return doses;
    if (dose.dueAt >= startAt) doses.push(dose);
  }
}
