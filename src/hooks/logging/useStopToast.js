import { useDispatch, useStore } from "react-redux";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { TIME_SHIFTS } from "@/features/entries/entryOptions";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { describeEntryContext } from "@/features/log/describeEntryContext";
import { useToast } from "@/hooks/useToast";
import { selectNearbyEntries } from "@/store/selectors/entrySelectors";
import { saveTimerStop, undoTimerStop } from "@/store/thunks/timerThunks";

/** Returns a function that shows a timer's stop with Undo, earlier stop times and any extraActions. */
export function useStopToast() {
  const dispatch = useDispatch();
  const store = useStore();
  const { showToast } = useToast();

  return function showStopToast(stop, extraActions = []) {
    const timer = { ...stop.timers[0], endAt: stop.stoppedAt };
    const durationMs = timer.endAt - timer.startAt;
    const timeActions = TIME_SHIFTS.filter(({ shiftMs }) => shiftMs < durationMs).map(
      ({ label, shiftMs }) => ({
        label,
        onPress: () =>
          showStopToast(
            dispatch(saveTimerStop({ ...stop, stoppedAt: stop.stoppedAt - shiftMs })),
            extraActions,
          ),
      }),
    );

    showToast({
      message: `${ENTRY_TYPES[timer.type].label} ended after ${formatEntryDuration(timer.type, durationMs)}`,
      detail: describeEntryContext(timer, selectNearbyEntries(store.getState(), timer)) || null,
      onUndo: () => dispatch(undoTimerStop(stop)),
      actionGroups: [timeActions, extraActions],
    });
  };
}
