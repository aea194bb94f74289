import { appendScheduleVersion } from "@/features/medications/scheduleVersions";
import { createMedicationFields } from "../../dev/seed/generateCareRecords";
import { buildRecord, OWNER, parseUtc } from "./recordBuilders";

/** Ear drops in UTC, entered on 1 January 2027 unless `fields` says otherwise. */
export function buildMedication(fields) {
  return buildRecord(
    createMedicationFields({
      name: "Ear drops",
      dose: "2 drops",
      timeZone: "UTC",
      enteredAt: parseUtc("2027-01-01T00:00"),
      ...fields,
    }),
  );
}

export function editMedication(medication, editedDateTime, changes) {
  const fields = { ...medication, ...changes };
  return {
    ...fields,
    scheduleHistory: appendScheduleVersion(medication.scheduleHistory, fields, parseUtc(editedDateTime)),
  };
}

/** A mark for a UTC medication's dose at scheduledTimeKey, given on time unless `fields` says otherwise. */
export function buildMark(medication, scheduledTimeKey, { byUserId = OWNER.id, ...fields } = {}) {
  const dueAt = parseUtc(scheduledTimeKey);
  const { dogId, dose } = medication;
  const id = `${medication.id}_${scheduledTimeKey}_${byUserId}`;
  return {
    id,
    dogId,
    medicationId: medication.id,
    scheduledTimeKey,
    dueAt,
    dose,
    status: "given",
    at: dueAt,
    byUserId,
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
}

export function buildAppointment(at, fields) {
  return buildRecord({
    at,
    reason: "Booster",
    clinic: null,
    remindMinBefore: 30,
    status: "upcoming",
    ...fields,
  });
}

export function buildVaccination(name, givenOn, dueOn) {
  return buildRecord({ name, givenOn, dueOn, note: null });
}
