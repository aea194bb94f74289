import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useSelector, useStore } from "react-redux";

/**
 * Like useSelector, but while the screen is out of view it keeps reading the state that the screen last
 * showed, so a write elsewhere neither recomputes nor re-renders it. The selector must be memoised.
 */
export function useFocusedSelector(selector, isEqual) {
  const store = useStore();
  const isFocused = useIsFocused();
  const [frozenState, setFrozenState] = useState(null);
  if (isFocused && frozenState) setFrozenState(null);
  if (!isFocused && !frozenState) setFrozenState(store.getState());
  return useSelector((state) => selector(frozenState ?? state), isEqual);
}
