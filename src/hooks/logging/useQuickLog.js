import { useDispatch, useStore } from "react-redux";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useServices } from "@/hooks/useServices";
import { selectRunningTimers } from "@/store/selectors/entrySelectors";
import { logEntry } from "@/store/thunks/entryThunks";
import { stopTimer } from "@/store/thunks/timerThunks";
import { useEntryToast } from "./useEntryToast";
import { useStopToast } from "./useStopToast";

const ACTIVE_TYPES = ["walk", "play"];
const RESTING_TYPES = ["crate", "area", "sleep"];
const FOLLOW_UP_TYPES = { crate: "pee", sleep: "pee", foodWait: "meal" };

const getLowerCaseLabel = (type) => ENTRY_TYPES[type].label.toLowerCase();

/** Returns logType(type, fields?) and stopType(type), each with haptic feedback and its toast. */
export function useQuickLog(dogId) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const showEntryToast = useEntryToast();
  const showStopToast = useStopToast();

  function getStopOffers(startedType) {
    if (!ACTIVE_TYPES.includes(startedType)) return [];
    return selectRunningTimers(store.getState(), dogId)
      .filter((timer) => RESTING_TYPES.includes(timer.type))
      .map(({ type }) => ({ label: `Stop ${getLowerCaseLabel(type)}`, onPress: () => stopType(type) }));
  }

  function getFollowUpOffers(stoppedType) {
    const type = FOLLOW_UP_TYPES[stoppedType];
    return type ? [{ label: `Log ${getLowerCaseLabel(type)}`, onPress: () => logType(type) }] : [];
  }

  function logType(type, fields) {
    const entry = dispatch(logEntry({ dogId, type, ...fields }));
    if (!entry) return;
    haptics.playImpact();
    showEntryToast(entry, { extraActions: getStopOffers(type) });
  }

  function stopType(type) {
    const stop = dispatch(stopTimer({ dogId, type }));
    if (!stop) return;
    haptics.playImpact();
    showStopToast(stop, getFollowUpOffers(type));
  }

  return { logType, stopType };
}
