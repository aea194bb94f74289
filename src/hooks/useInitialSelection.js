import { useState } from "react";
import { useStore } from "react-redux";

/** The selector's value when the component mounted. A form uses it so that a sync never changes its record. */
export function useInitialSelection(selector) {
  const store = useStore();
  const [value] = useState(() => selector(store.getState()));
  return value;
}
