import { sort } from "d3-array";
import { formatReminderOffset, isAhead } from "@/features/health/appointments";
import { listOpenVaccinations } from "@/features/health/vaccinations";
import { listDueDoses } from "@/features/medications/findCurrentDoses";
import { addCalendarDays, getInstant, getLocalTime } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { joinDetails } from "@/utils/text";
import { formatReminderId } from "./reminderIds";

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;
const VACCINATION_REMINDER_TIME = "09:00";
const VACCINATION_LEADS = [
  { dayCount: 7, dueText: "in a week" },
  { dayCount: 0, dueText: "today" },
];

function listAppointmentReminders({ dog, appointments }, { now }) {
  return appointments
    .filter((appointment) => isAhead(appointment, now))
    .map(({ id, at, remindMinBefore, reason, clinic }) => ({
      id: formatReminderId({ kind: "appointment", dogId: dog.id, recordId: id }),
      at: at - remindMinBefore * MINUTE_MS,
      title: `${dog.name}’s vet visit is ${remindMinBefore === 0 ? "now" : `in ${formatReminderOffset(remindMinBefore)}`}`,
      body: joinDetails([reason, clinic]),
    }));
}

function listDoseReminders({ dog, medications, markMonths }, { now }) {
  // One more than the limit, so that a course that goes on always shows as cut short.
  const rows = medications.flatMap((medication) =>
    listDueDoses({ medication, markMonths, now, fromAt: now + 1, count: MAX_REMINDER_COUNT + 1 }),
  );
  return rows.map(({ medication, dueAt, dose }) => ({
    id: formatReminderId({ kind: "dose", dogId: dog.id, recordId: medication.id, occurrence: dueAt }),
    at: dueAt,
    title: `${medication.name} for ${dog.name}`,
    body: `Due now: ${dose}. Check whether someone has already given it.`,
  }));
}

function listVaccinationReminders({ dog, vaccinations }, { timeZone }) {
  return listOpenVaccinations(vaccinations).flatMap(({ id, name, dueOn }) =>
    VACCINATION_LEADS.map(({ dayCount, dueText }) => ({
      id: formatReminderId({ kind: "vaccination", dogId: dog.id, recordId: id, occurrence: dayCount }),
      at: getInstant(addCalendarDays(dueOn, -dayCount), VACCINATION_REMINDER_TIME, timeZone),
      title: `${dog.name}’s next vaccination is due ${dueText}`,
      body: `It follows ${name}.`,
    })),
  );
}

function isQuietTime(time, { quietHoursStartTime: startTime, quietHoursEndTime: endTime }) {
  return startTime <= endTime ? startTime <= time && time < endTime : startTime <= time || time < endTime;
}

function listPottyReminders({ dog, suggestedPottyAt }, { preferences, timeZone }) {
  if (!suggestedPottyAt || isQuietTime(getLocalTime(suggestedPottyAt, timeZone), preferences)) return [];
  const id = formatReminderId({ kind: "potty", dogId: dog.id, recordId: dog.id });
  return [
    {
      id,
      at: suggestedPottyAt,
      title: `Potty break for ${dog.name}?`,
      body: "Check whether someone has just been out.",
    },
  ];
}

/**
 * Lists the { id, at, title, body } reminders that should be scheduled, appointments first and then the
 * nearest. Each of `sources` is { dog, appointments, medications, markMonths, vaccinations, suggestedPottyAt }.
 */
export function listReminders({ sources, ...context }) {
  const { preferences, now } = context;
  const listKind = (isEnabled, listDogReminders) =>
    isEnabled ? sources.flatMap((source) => listDogReminders(source, context)) : [];
  const sortUpcoming = (reminders) =>
    sort(
      reminders.filter(({ at }) => at > now),
      ({ at }) => at,
      ({ id }) => id,
    );
  const reminders = [
    ...sortUpcoming(listKind(preferences.isAppointmentReminderEnabled, listAppointmentReminders)),
    ...sortUpcoming([
      ...listKind(preferences.isDoseReminderEnabled, listDoseReminders),
      ...listKind(preferences.isVaccinationReminderEnabled, listVaccinationReminders),
      ...listKind(preferences.isPottyReminderEnabled, listPottyReminders),
    ]),
  ];
  if (reminders.length <= MAX_REMINDER_COUNT) return reminders;
  const lastReminder = reminders[MAX_REMINDER_COUNT - 1];
  return [
    ...reminders.slice(0, MAX_REMINDER_COUNT - 1),
    { ...lastReminder, body: `Open Wagday to keep reminders coming. ${lastReminder.body}` },
  ];
}
