import { getNameKey, normalizeName } from "@/utils/text";
import { DEFAULT_AREA_NAMES, DEFAULT_COMMANDS } from "./entryOptions";

const NAME_FIELDS = {
  command: { type: "training", defaultNames: DEFAULT_COMMANDS },
  areaName: { type: "area", defaultNames: DEFAULT_AREA_NAMES },
};

/** Lists one month's values of `field` ("command" or "areaName"), most recently used first. */
export function listUsedNames(entriesByType, field) {
  const entries = entriesByType[NAME_FIELDS[field].type] ?? [];
  return [...new Set(entries.map((entry) => entry[field]).reverse())].filter(Boolean);
}

/** Lists usedNames and then the field's defaults, with one spelling of each. */
export function getNameSuggestions(usedNames, field) {
  const namesByKey = new Map();
  for (const name of new Set([...usedNames, ...NAME_FIELDS[field].defaultNames])) {
    if (!namesByKey.has(getNameKey(name))) namesByKey.set(getNameKey(name), normalizeName(name));
  }
  return [...namesByKey.values()];
}
