import { sort } from "d3-array";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { APPOINTMENT_STATUS_LABELS } from "@/features/health/appointments";
import { listOpenVaccinations } from "@/features/health/vaccinations";
import {
  describeSchedule,
  getMedicationState,
  isGivenTwice,
} from "@/features/medications/describeMedication";
import { getDoseTimeline } from "@/features/medications/getDoseTimeline";
import { getLocalDate } from "@/features/time/calendar";
import { formatDuration } from "@/features/time/formatDuration";
import { getActivityTrends } from "@/features/trends/getActivityTrends";
import { getPottyTrends } from "@/features/trends/getPottyTrends";
import { capitalizeFirstLetter, formatCount, joinDetails } from "@/utils/text";

const RECENT_DOSE_COUNT = 10;

const sortNewestFirst = (records, field) => sort(records, (record) => record[field]).reverse();

function listRoutineFigures({ dog, periods, timeZone, now }) {
  const { successRate, onTargetRate, accidentCount, averageGapMs, longestNight } = getPottyTrends(
    periods,
    timeZone,
  );
  const activities = getActivityTrends(periods, now).filter(({ averageMs }) => averageMs > 0);
  const figures = [
    successRate !== null && { label: "Potty success rate", value: `${successRate}%` },
    dog.defaultPottyLocation === "inside" &&
      onTargetRate !== null && { label: "On target, counting the pad", value: `${onTargetRate}%` },
    periods.current.loggedDayCount > 0 && { label: "Accidents", value: accidentCount },
    averageGapMs && { label: "Average daytime gap", value: formatDuration(averageGapMs) },
    longestNight && { label: "Longest night gap", value: formatDuration(longestNight.durationMs) },
    ...activities.map(({ type, averageMs }) => ({
      label: `${ENTRY_TYPES[type].label} time a day`,
      value: formatDuration(averageMs),
    })),
  ];
  return figures.filter(Boolean);
}

/** The summary's sections as plain text: { title, caption?, figures? } or { title, caption?, columns, rows }. */
export function getSummarySections(source) {
  const {
    vaccinations,
    medications,
    markMonths,
    records,
    appointments,
    periods,
    today,
    timeZone,
    formatter,
    now,
  } = source;
  // A printed page is read on other days, so every date is absolute.
  const formatDate = (date) => formatter.formatDate(date, "withYear");
  const formatInstant = (at) => `${formatDate(getLocalDate(at, timeZone))}, ${formatter.formatTime(at)}`;
  const openVaccinations = listOpenVaccinations(vaccinations);
  const { days, loggedDayCount } = periods.current;

  function describeOutcome(row) {
    if (row.status !== "given") return capitalizeFirstLetter(row.status);
    return joinDetails([
      `Given ${formatInstant(row.marks[0].at)}`,
      isGivenTwice(row) && `also marked given ${formatInstant(row.marks[1].at)}`,
    ]);
  }

  function createMedicationSection(medication) {
    const { name, dose, startOn, endOn, active } = medication;
    const { todayRows, pastRows } = getDoseTimeline({
      medication,
      markMonths,
      today,
      historyCount: RECENT_DOSE_COUNT,
      now,
    });
    const recentRows = [...todayRows.reverse(), ...pastRows].filter(
      ({ status }) => status !== "due" && status !== "covered",
    );
    return {
      title: `Medication: ${name}`,
      caption: joinDetails([
        dose,
        describeSchedule(medication, formatter),
        `from ${formatDate(startOn)}`,
        endOn && `until ${formatDate(endOn)}`,
        !active && "paused",
      ]),
      columns: ["Recent doses", "Dose", "Outcome"],
      rows: recentRows
        .slice(0, RECENT_DOSE_COUNT)
        .map((row) => [formatInstant(row.dueAt), row.dose, describeOutcome(row)]),
    };
  }

  const medicationSections = medications
    .filter((medication) => getMedicationState(medication, now) !== "finished")
    .map(createMedicationSection);
  return [
    {
      title: "Routine",
      caption: `${formatDate(days[0].date)} to ${formatDate(today.date)} · ${formatCount(loggedDayCount, "day")} logged`,
      figures: listRoutineFigures(source),
    },
    {
      title: "Vaccinations",
      columns: ["Given", "Vaccine", "Next due", "Note"],
      rows: sortNewestFirst(vaccinations, "givenOn").map((shot) => [
        formatDate(shot.givenOn),
        shot.name,
        openVaccinations.includes(shot) && formatDate(shot.dueOn),
        shot.note,
      ]),
    },
    ...(medicationSections.length > 0 ? medicationSections : [{ title: "Current medications" }]),
    {
      title: "Medical history",
      columns: ["Date", "Title", "Notes"],
      rows: sortNewestFirst(records, "date").map(({ date, title, notes }) => [
        formatDate(date),
        title,
        notes,
      ]),
    },
    {
      title: "Appointments",
      columns: ["When", "Reason", "Clinic", "Status"],
      rows: sortNewestFirst(appointments, "at").map(({ at, reason, clinic, status }) => [
        formatInstant(at),
        reason,
        clinic,
        APPOINTMENT_STATUS_LABELS[status],
      ]),
    },
  ];
}
