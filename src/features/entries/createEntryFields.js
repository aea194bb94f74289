export function getDefaultLocation(type, defaultPottyLocation) {
  if (type === "accident") return "inside";
  return type === "pee" || type === "poop" ? defaultPottyLocation : null;
}

/** Returns the fields of a new entry, with null for each optional field that is not given. */
export function createEntryFields(fields) {
  return {
    endAt: null,
    isEndAtManual: false,
    location: null,
    accidentKind: null,
    areaName: null,
    command: null,
    score: null,
    note: null,
    ...fields,
  };
}
