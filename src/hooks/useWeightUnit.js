import { useSelector } from "react-redux";
import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { useCalendar } from "./useClock";

/** "kg" or "lb": the user's choice, or else the locale's. */
export function useWeightUnit() {
  const { localeWeightUnit } = useCalendar();
  return useSelector(selectPreferences).weightUnit ?? localeWeightUnit;
}
