import { min } from "d3-array";
import { useEffect, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { SECOND_MS } from "@/features/time/timeUnits";
import { useServices } from "@/hooks/useServices";
import { selectCurrentTimers } from "@/store/selectors/timerSelectors";

const STOPPED_DISPLAY_MS = 5 * SECOND_MS;

/** The running timers, and those stopped in the last 5 s, so that a second tap on Stop hits a disabled button. */
export function useVisibleTimers(dogId) {
  const { getNow } = useServices();
  const timers = useSelector((state) => selectCurrentTimers(state, dogId), shallowEqual);
  const [hiddenUpToEndAt, setHiddenUpToEndAt] = useState(() => getNow() - STOPPED_DISPLAY_MS);
  const visibleTimers = timers.filter(
    ({ endAt, isEndAtManual }) => endAt === null || (!isEndAtManual && endAt > hiddenUpToEndAt),
  );
  const oldestEndAt = min(visibleTimers, (timer) => timer.endAt);

  useEffect(() => {
    if (oldestEndAt === undefined) return undefined;
    const elapsedMs = Math.max(0, getNow() - oldestEndAt);
    const timeout = setTimeout(
      () => setHiddenUpToEndAt(oldestEndAt),
      Math.max(0, STOPPED_DISPLAY_MS - elapsedMs),
    );
    return () => clearTimeout(timeout);
  }, [getNow, oldestEndAt]);

  return visibleTimers;
}
