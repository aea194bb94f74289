import { weakMapMemoize } from "@reduxjs/toolkit";
import { sort } from "d3-array";
import { overlapsRange } from "@/features/entries/indexEntries";
import { buildLogRows } from "@/features/log/buildLogRows";
import { findLogEntries } from "@/features/log/findLogEntries";
import { createSearchIndex, normalizeSearchText, searchEntries } from "@/features/log/searchIndex";

const getSearchIndex = weakMapMemoize((month) => createSearchIndex(month.entries));

function getMatchingEntries(month, type, words) {
  if (words.length === 0) return type ? (month.entriesByType[type] ?? []) : month.entries;
  return searchEntries(getSearchIndex(month), words).filter((entry) => !type || entry.type === type);
}

/**
 * Returns { rows, hasMore } for whole days back from endAt, with at least minCount entries. `sources` are
 * lists of indexed months. A null type matches every type, and a blank query every entry.
 */
export function getLogPage({ sources, endAt, type, query, minCount, timeZone }) {
  const words = normalizeSearchText(query).split(" ").filter(Boolean);
  const getEntries = (month) => getMatchingEntries(month, type, words);
  const results = sources.map((months) => findLogEntries({ months, getEntries, endAt, minCount, timeZone }));
  const startAt = Math.max(...results.map((result) => result.startAt));
  const entries = results
    .flatMap((result) => result.entries.reverse())
    .filter((entry) => overlapsRange(entry, startAt, endAt));
  return {
    rows: buildLogRows({ entries: sort(entries, (entry) => entry.startAt), startAt, endAt, timeZone }),
    hasMore: startAt !== -Infinity,
  };
}
