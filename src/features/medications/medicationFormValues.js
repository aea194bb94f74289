import { getLocalDate } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { findLastGivenMark } from "./doseMarks";
import { findLatestDose, findNextDose } from "./findCurrentDoses";
import { getIntervalDose } from "./listIntervalDoses";
import { isIntervalSchedule } from "./scheduleVersions";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const EMPTY_SCHEDULE = { times: [], everyHours: null, everyDays: null, everyMonths: null, firstDoseAt: null };

/** The next dose of the medication's current series, even past its end date, when the series has this interval. */
function findUnchangedNextAt({ medication, markMonths, scheduleKind, intervalCount, now }) {
  if (medication?.scheduleKind !== scheduleKind || medication[scheduleKind] !== intervalCount) return null;
  const scheduleHistory = medication.scheduleHistory.map((version) => ({ ...version, endOn: null }));
  return (
    findNextDose({ medication: { ...medication, scheduleHistory }, markMonths, now, fromAt: now })?.dueAt ??
    null
  );
}

function addInterval(at, { medication, scheduleKind, intervalCount }) {
  const schedule = {
    scheduleKind,
    [scheduleKind]: intervalCount,
    firstDoseAt: Math.floor(at / MINUTE_MS) * MINUTE_MS,
  };
  return getIntervalDose(schedule, 1, medication.timeZone).dueAt;
}

/**
 * Fills in an interval schedule's next dose: unchanged while the interval is, or else one interval after the
 * last dose given. It is never sooner than a quarter hour that is still ahead.
 */
export function getDefaultNextDoseAt(query) {
  const { medication, markMonths, now } = query;
  const soonAt = Math.ceil((now + 5 * MINUTE_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  if (!medication) return soonAt;
  const unchangedAt = findUnchangedNextAt(query);
  if (unchangedAt) return unchangedAt;

  const lastMark = findLastGivenMark(markMonths, medication.id);
  const nextAt = Math.max(soonAt, lastMark ? addInterval(lastMark.at, query) : (medication.firstDoseAt ?? 0));
  // An unmarked dose stays on offer after the edit, so a next dose close to it would be the same dose twice.
  const latestDose = findLatestDose(query);
  const isLatestDoseOwed =
    latestDose?.status === "due" || (latestDose?.status === "missed" && nextAt === soonAt);
  return isLatestDoseOwed ? Math.max(nextAt, addInterval(latestDose.dueAt, query)) : nextAt;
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
