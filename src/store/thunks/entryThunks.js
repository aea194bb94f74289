import { createEntryFields, getDefaultLocation } from "@/features/entries/createEntryFields";
import { MAX_BACKDATE_DAYS } from "@/features/entries/entryTimeRules";
import { isRunningTimer, isTimerType } from "@/features/entries/entryTypes";
import { DAY_MS } from "@/features/time/timeUnits";
import { selectDog } from "@/store/selectors/dogSelectors";
import { selectRunningTimer } from "@/store/selectors/entrySelectors";
import { selectPreviousTimerEndAt } from "@/store/selectors/timerSelectors";
import { saveRecord } from "./recordThunks";

export function createEntry(dogId, fields) {
  return saveRecord({ dogId, collection: "entries", fields: createEntryFields(fields) });
}

export function updateEntry({ dogId, id }, changes) {
  return saveRecord({ dogId, collection: "entries", fields: { ...changes, id } });
}

/** Logs the type at the current time, which starts a timer type. Returns the entry, or null when that timer already runs. */
export function logEntry({ dogId, type, ...fields }) {
  return (dispatch, getState, { getNow }) => {
    const state = getState();
    if (!isTimerType(type)) {
      const location = getDefaultLocation(type, selectDog(state, dogId).defaultPottyLocation);
      return dispatch(createEntry(dogId, { type, startAt: getNow(), location, ...fields }));
    }
    if (selectRunningTimer(state, dogId, type)) return null;
    // The previous stop can be ahead of this phone's clock, and would end a timer that started before it.
    const startAt = Math.max(getNow(), selectPreviousTimerEndAt(state, dogId, type));
    return dispatch(createEntry(dogId, { type, startAt, ...fields }));
  };
}

/** Moves an entry's start back by shiftMs, but not past the previous timer or the 7-day limit. Returns the entry. */
export function shiftEntryStart(entry, shiftMs) {
  return (dispatch, getState, { getNow }) => {
    const previousEndAt = isRunningTimer(entry)
      ? selectPreviousTimerEndAt(getState(), entry.dogId, entry.type)
      : 0;
    const startAt = Math.max(entry.startAt - shiftMs, previousEndAt, getNow() - MAX_BACKDATE_DAYS * DAY_MS);
    return startAt < entry.startAt ? dispatch(updateEntry(entry, { startAt })) : entry;
  };
}
