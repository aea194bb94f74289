import { useMemo } from "react";
import { useSelector } from "react-redux";
import { selectMarkMonths } from "@/store/selectors/doseSelectors";
import { selectRecords } from "@/store/selectors/recordSelectors";
import { useFocusedNow } from "./useClock";

/** Returns { medications, markMonths, now } for the medication functions. The object is stable until one changes. */
export function useMedications(dogId) {
  const medications = useSelector((state) => selectRecords(state, dogId, "medications"));
  const markMonths = useSelector((state) => selectMarkMonths(state, dogId));
  const now = useFocusedNow();
  return useMemo(() => ({ medications, markMonths, now }), [markMonths, medications, now]);
}
