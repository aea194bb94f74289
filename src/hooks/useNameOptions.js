import { shallowEqual, useSelector } from "react-redux";
import { selectNameSuggestions } from "@/store/selectors/entrySelectors";

const MAX_OPTION_COUNT = 12;

/** The recent values of "command" or "areaName" as options. They are alphabetical, so choosing one moves none. */
export function useNameOptions(dogId, field) {
  const names = useSelector((state) => selectNameSuggestions(state, dogId, field), shallowEqual);
  return names
    .slice(0, MAX_OPTION_COUNT)
    .sort()
    .map((name) => ({ value: name, label: name }));
}
