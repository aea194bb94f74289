import { getNameKey } from "@/utils/text";

/** Lower-cases the text, and removes accents and extra spaces. A typographic apostrophe matches a plain one. */
export function normalizeSearchText(text) {
  return getNameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'");
}

/** Indexes the entries that have a note, command or area name. allText lets a search skip a whole month. */
export function createSearchIndex(entries) {
  const items = entries
    .filter((entry) => entry.note || entry.command || entry.areaName)
    .map((entry) => ({
      entry,
      text: normalizeSearchText([entry.note, entry.command, entry.areaName].join(" ")),
    }));
  return { items, allText: [...new Set(items.map((item) => item.text))].join("\n") };
}

/** Returns the entries that contain all of the normalised words. */
export function searchEntries({ items, allText }, words) {
  const hasAllWords = (text) => words.every((word) => text.includes(word));
  return hasAllWords(allText) ? items.filter((item) => hasAllWords(item.text)).map((item) => item.entry) : [];
}
