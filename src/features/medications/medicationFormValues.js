import { getLocalDate } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { findLastGivenMark } from "./doseMarks";
import { findNextDose } from "./findCurrentDoses";
import { getIntervalDose } from "./listIntervalDoses";
import { isIntervalSchedule } from "./scheduleVersions";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const EMPTY_SCHEDULE = { times: [], everyHours: null, everyDays: null, everyMonths: null, firstDoseAt: null };

/** The next dose under the medication's current schedule, when that schedule has this interval. */
function findUnchangedNextAt({ medication, markMonths, scheduleKind, intervalCount, now }) {
  if (medication?.scheduleKind !== scheduleKind || medication[scheduleKind] !== intervalCount) return null;
  return findNextDose({ medication, markMonths, now, fromAt: now })?.dueAt ?? null;
}

/**
 * Fills in an interval schedule's next dose: unchanged while the interval is, or else one interval after the
 * last dose given. When that has passed, or none was given, it is a quarter hour that is still ahead.
 */
export function getDefaultNextDoseAt(query) {
  const { medication, markMonths, scheduleKind, intervalCount, now } = query;
  const unchangedAt = findUnchangedNextAt(query);
  if (unchangedAt) return unchangedAt;
  const soonAt = Math.ceil((now + 5 * MINUTE_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const lastMark = medication && findLastGivenMark(markMonths, medication.id);
  if (!lastMark) return soonAt;
  const schedule = {
    scheduleKind,
    [scheduleKind]: intervalCount,
    firstDoseAt: Math.floor(lastMark.at / MINUTE_MS) * MINUTE_MS,
  };
  return Math.max(soonAt, getIntervalDose(schedule, 1, medication.timeZone).dueAt);
}

export function createMedicationFormValues({ medication, markMonths, todayDate, now }) {
  const scheduleKind = medication?.scheduleKind ?? "timesOfDay";
  const intervalCount = medication && isIntervalSchedule(medication) ? medication[scheduleKind] : null;
  return {
    name: medication?.name ?? "",
    dose: medication?.dose ?? "",
    scheduleKind,
    times: medication?.times ?? [],
    intervalCount: String(intervalCount ?? ""),
    nextDoseAt:
      intervalCount && getDefaultNextDoseAt({ medication, markMonths, scheduleKind, intervalCount, now }),
    startOn: medication?.startOn ?? todayDate,
    endOn: medication?.endOn ?? null,
  };
}

/** The medication's fields for validated form values. */
export function getMedicationFields(values, { medication, markMonths, timeZone, active, now }) {
  const { name, dose, scheduleKind, times, intervalCount, nextDoseAt, startOn, endOn } = values;
  const commonFields = { ...EMPTY_SCHEDULE, name, dose, scheduleKind, endOn, timeZone, active };
  if (!isIntervalSchedule(values)) return { ...commonFields, times: [...times].sort(), startOn };

  // An unchanged series keeps its first dose, so that a monthly one from the 31st stays on the 31st.
  const isUnchanged =
    nextDoseAt === findUnchangedNextAt({ medication, markMonths, scheduleKind, intervalCount, now });
  const nextDoseDate = getLocalDate(nextDoseAt, timeZone);
  return {
    ...commonFields,
    [scheduleKind]: intervalCount,
    firstDoseAt: isUnchanged ? medication.firstDoseAt : nextDoseAt,
    startOn: medication && medication.startOn < nextDoseDate ? medication.startOn : nextDoseDate,
  };
}
