/** Converts { value: label } to the [{ value, label }] list that choice controls take. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
