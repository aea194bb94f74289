import { selectRunningEntries } from "@/store/selectors/entrySelectors";
import { selectUserId } from "@/store/selectors/sessionSelectors";
import { updateEntry } from "./entryThunks";
import { deleteRecord, saveRecord } from "./recordThunks";

const getStopId = (timer, userId) => `${timer.id}_${userId}`;

/**
 * Writes this user's stop for each of the timers, and sets endAt on those that they authored. Returns the
 * stop as { timers, stoppedAt }.
 */
export function saveTimerStop({ timers, stoppedAt }) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    const getEndAt = (timer) => Math.max(stoppedAt, timer.startAt + 1);
    for (const timer of timers) {
      const fields = {
        id: getStopId(timer, userId),
        entryId: timer.id,
        type: timer.type,
        timerStartAt: timer.startAt,
        stoppedAt: getEndAt(timer),
      };
      dispatch(saveRecord({ dogId: timer.dogId, collection: "timerStops", fields }));
      if (timer.authorId === userId) dispatch(updateEntry(timer, { endAt: getEndAt(timer) }));
    }
    return { timers, stoppedAt: getEndAt(timers[0]) };
  };
}

/**
 * Stops the running timer of the type and its duplicates. A timer that started after a given stoppedAt is not
 * a duplicate, and keeps running. Returns the stop, or null when there is nothing to stop.
 */
export function stopTimer({ dogId, type, stoppedAt }) {
  return (dispatch, getState, { getNow }) => {
    const timers = selectRunningEntries(getState(), dogId).filter(
      (entry) => entry.type === type && entry.startAt < (stoppedAt ?? Infinity),
    );
    return timers.length > 0 ? dispatch(saveTimerStop({ timers, stoppedAt: stoppedAt ?? getNow() })) : null;
  };
}

export function undoTimerStop({ timers }) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    for (const timer of timers) {
      dispatch(deleteRecord({ dogId: timer.dogId, collection: "timerStops", id: getStopId(timer, userId) }));
      if (timer.authorId === userId) dispatch(updateEntry(timer, { endAt: null }));
    }
  };
}
