import { useMemo } from "react";
import { getDaysEndingOn } from "@/features/time/calendar";
import { selectEntriesInRange } from "@/store/selectors/entrySelectors";
import { useCalendar } from "./useClock";
import { useFocusedSelector } from "./useFocusedSelector";

/** Returns { days, entries } for the last dayCount days, today included. */
export function useRecentEntries(dogId, dayCount) {
  const { today, timeZone } = useCalendar();
  const days = useMemo(() => getDaysEndingOn(today.date, dayCount, timeZone), [dayCount, timeZone, today]);
  const entries = useFocusedSelector((state) =>
    selectEntriesInRange(state, dogId, days[0].startAt, today.endAt),
  );
  return { days, entries };
}
