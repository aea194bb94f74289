import { getNameKey, normalizeName } from "@/utils/text";
import { DEFAULT_AREA_NAMES, DEFAULT_COMMANDS } from "./entryOptions";

const DEFAULT_NAMES = { command: DEFAULT_COMMANDS, areaName: DEFAULT_AREA_NAMES };

/** Lists the values of `field` ("command" or "areaName"), most recently used first, then the defaults. */
export function getNameSuggestions(months, field) {
  const usedNames = months.flatMap((month) => [...month.namesByField[field]]).reverse();
  const namesByKey = new Map();
  for (const name of new Set([...usedNames, ...DEFAULT_NAMES[field]])) {
    if (!namesByKey.has(getNameKey(name))) namesByKey.set(getNameKey(name), normalizeName(name));
  }
  return [...namesByKey.values()];
}
