import { appendScheduleVersion } from "@/features/medications/scheduleVersions";
import { selectStoredRecord } from "@/store/selectors/recordSelectors";
import { selectUserId } from "@/store/selectors/sessionSelectors";
import { saveRecord } from "./recordThunks";

/** Creates a medication or changes the one with changes.id. A schedule change takes effect now. */
export function saveMedication(dogId, changes) {
  return (dispatch, getState, { getNow }) => {
    const storedMedication = selectStoredRecord(getState(), dogId, "medications", changes.id);
    const scheduleHistory = appendScheduleVersion(
      storedMedication?.scheduleHistory ?? [],
      { ...storedMedication, ...changes },
      getNow(),
    );
    return dispatch(
      saveRecord({ dogId, collection: "medications", fields: { ...changes, scheduleHistory } }),
    );
  };
}

/** Saves this user's own mark for a dose row. status is "given" or "skipped"; `at` defaults to now. */
export function markDose({ id, medication, key, dueAt, dose }, status, at) {
  return (dispatch, getState, { getNow }) => {
    const fields = {
      id: `${id}_${selectUserId(getState())}`,
      medicationId: medication.id,
      scheduledTimeKey: key,
      dueAt,
      dose,
      status,
      at: at ?? getNow(),
    };
    return dispatch(saveRecord({ dogId: medication.dogId, collection: "doses", fields }));
  };
}
