import { shallowEqual } from "react-redux";

/** Calls onChange when any value in the array that selectValues returns changes identity. */
export function subscribeToChanges(store, selectValues, onChange) {
  let previousValues = selectValues(store.getState());
  return store.subscribe(() => {
    const values = selectValues(store.getState());
    if (shallowEqual(values, previousValues)) return;
    previousValues = values;
    onChange();
  });
}
