import { ACCIDENT_KIND_LABELS, LOCATION_LABELS } from "./entryOptions";

const MAX_NAME_COUNT = 4;
const NAME_FIELDS = { training: "command", area: "areaName" };

function createRefinements(entry, field, labelledValues) {
  return labelledValues
    .filter(([value]) => value !== entry[field])
    .map(([value, label]) => ({ label, changes: { [field]: value } }));
}

/** Lists the one-tap changes to a new entry as { label, changes }. getNames(field) returns recent names. */
export function getFieldRefinements(entry, getNames) {
  if (entry.type === "pee" || entry.type === "poop")
    return createRefinements(entry, "location", Object.entries(LOCATION_LABELS));
  if (entry.type === "accident")
    return createRefinements(entry, "accidentKind", Object.entries(ACCIDENT_KIND_LABELS));
  const nameField = NAME_FIELDS[entry.type];
  if (!nameField) return [];
  const names = getNames(nameField).slice(0, MAX_NAME_COUNT);
  return createRefinements(
    entry,
    nameField,
    names.map((name) => [name, name]),
  );
}
