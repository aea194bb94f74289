import { selectDogs } from "./dogSelectors";
import { selectMarkMonths } from "./doseSelectors";
import { selectPottySuggestion } from "./pottySelectors";
import { selectRecords } from "./recordSelectors";
import { selectPreferences } from "./sessionSelectors";

export const selectReminderStatus = (state) => state.reminders;

/** The `sources` that listReminders takes. Each value keeps its identity until its records change. */
export function selectReminderSources(state) {
  const { isPottyReminderEnabled } = selectPreferences(state);
  return selectDogs(state).map((dog) => ({
    dog,
    appointments: selectRecords(state, dog.id, "appointments"),
    medications: selectRecords(state, dog.id, "medications"),
    markMonths: selectMarkMonths(state, dog.id),
    vaccinations: selectRecords(state, dog.id, "vaccinations"),
    suggestedPottyAt: isPottyReminderEnabled ? selectPottySuggestion(state, dog.id)?.suggestedAt : null,
  }));
}
