import { getDoseRows } from "@/features/medications/getDoseRows";
import { appendScheduleVersion } from "@/features/medications/scheduleVersions";
import { addCalendarDays, getInstant, getLocalDate } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";

const GOOD_CITIZEN_PROGRESS = [
  ["friendlyStranger", "ready", -1],
  ["politePetting", "ready", -4],
  ["grooming", "practising", -3],
  ["looseLeadWalk", "practising", 0],
  ["sitDownStay", "ready", 0],
  ["recall", "practising", -2],
];

/** Completes a medication that was entered at enteredAt and has not been edited. */
export function createMedicationFields({ enteredAt, timeZone, ...scheduleFields }) {
  const fields = {
    scheduleKind: "timesOfDay",
    times: [],
    everyHours: null,
    everyDays: null,
    everyMonths: null,
    firstDoseAt: null,
    startOn: getLocalDate(enteredAt, timeZone),
    endOn: null,
    active: true,
    timeZone,
    ...scheduleFields,
  };
  return { ...fields, scheduleHistory: appendScheduleVersion([], fields, enteredAt) };
}

/** Marks each of the medication's doses up to a few minutes before `now` as given. */
export function generateDoseMarks(medication, { authorIds, now }) {
  const rows = getDoseRows({ medication, markMonths: [], fromAt: 0, toAt: now - 10 * MINUTE_MS, now });
  return rows.map(({ id, key, dueAt, dose }, index) => {
    const byUserId = authorIds[index % authorIds.length];
    const at = dueAt + ((index * 4) % 9) * MINUTE_MS;
    return {
      id: `${id}_${byUserId}`,
      dogId: medication.dogId,
      medicationId: medication.id,
      scheduledTimeKey: key,
      dueAt,
      dose,
      status: "given",
      at,
      byUserId,
      updatedAt: at,
      deleted: false,
    };
  });
}

/** A 14-week-old puppy's health and good citizen records, dated relative to `now`. */
export function generateCareRecords({ dog, authorIds, now, timeZone }) {
  const getDate = (dayOffset) => addCalendarDays(getLocalDate(now, timeZone), dayOffset);
  const getAt = (dayOffset, time) => getInstant(getDate(dayOffset), time, timeZone);
  const createRecords = (idPrefix, fieldsList) =>
    fieldsList.map((fields, index) => ({
      id: `${idPrefix}-${index}`,
      dogId: dog.id,
      authorId: dog.ownerId,
      updatedAt: dog.createdAt,
      deleted: false,
      ...fields,
    }));

  const medications = createRecords(
    "medication",
    [
      {
        name: "Ear drops",
        dose: "2 drops",
        times: ["08:00", "12:00", "20:00"],
        enteredAt: getAt(-3, "10:00"),
        endOn: getDate(6),
      },
      {
        name: "Flea tablet",
        dose: "1 chew",
        scheduleKind: "everyMonths",
        everyMonths: 1,
        firstDoseAt: getAt(-40, "09:00"),
        enteredAt: getAt(-41, "18:00"),
      },
      {
        name: "Worming paste",
        dose: "As on the syringe",
        times: ["18:00"],
        enteredAt: getAt(-35, "12:00"),
        endOn: getDate(-33),
      },
    ].map((fields) => createMedicationFields({ ...fields, timeZone })),
  );
  const appointment = { clinic: "Riverside Vets", remindMinBefore: 60 };

  return {
    medications,
    doses: medications.flatMap((medication) => generateDoseMarks(medication, { authorIds, now })),
    vaccinations: createRecords("vaccination", [
      {
        name: "DHPP, first dose",
        givenOn: getDate(-49),
        dueOn: getDate(-24),
        note: "Given at the breeder’s vet",
      },
      { name: "DHPP, second dose", givenOn: getDate(-24), dueOn: getDate(4), note: null },
      { name: "Leptospirosis", givenOn: getDate(-10), dueOn: getDate(18), note: null },
      { name: "Bordetella", givenOn: getDate(-24), dueOn: getDate(341), note: null },
    ]),
    records: createRecords("record", [
      { date: getDate(-40), title: "First check-up", notes: "Weighed 5.1 kg. Microchip scanned." },
      {
        date: getDate(-3),
        title: "Scratching her left ear",
        notes: "The vet cleaned it and gave us drops for ten days.",
      },
    ]),
    cgc: createRecords(
      "cgc",
      GOOD_CITIZEN_PROGRESS.map(([itemKey, status, dayOffset]) => ({
        id: itemKey,
        itemKey,
        status,
        note: null,
        lastPractisedOn: getDate(dayOffset),
      })),
    ),
    appointments: createRecords("appointment", [
      { ...appointment, at: getAt(-3, "09:20"), reason: "Ear check", status: "done" },
      { ...appointment, at: getAt(4, "15:30"), reason: "Booster visit", status: "upcoming" },
    ]),
  };
}
