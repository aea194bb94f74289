import { groups, max, median, sort, sum } from "d3-array";
import { getClockDistanceMin, getMinuteOfDay } from "@/features/time/calendar";
import { getNameKey, normalizeName } from "@/utils/text";
import { getDailyDurationsMs, getTimerIntervals } from "./timerTotals";

const MIN_SAMPLE_COUNT = 3;
const SIMILAR_START_RANGE_MIN = 120;

const getDurationMs = ({ startAt, endAt }) => endAt - startAt;

function getFinishedIntervals(entries, type) {
  return getTimerIntervals({ entries: entries.filter((entry) => entry.endAt !== null), type });
}

/**
 * The median length of finished timers that started near the same time of day, which keeps naps and nights
 * apart. With fewer than three of those it uses all of them; with fewer than three in all it is null.
 */
export function getUsualDurationMs({ entries, type, startAt, timeZone }) {
  const intervals = getFinishedIntervals(entries, type);
  const startMinute = getMinuteOfDay(startAt, timeZone);
  const similarIntervals = intervals.filter(
    (interval) =>
      getClockDistanceMin(getMinuteOfDay(interval.startAt, timeZone), startMinute) <= SIMILAR_START_RANGE_MIN,
  );
  const samples = similarIntervals.length >= MIN_SAMPLE_COUNT ? similarIntervals : intervals;
  return samples.length >= MIN_SAMPLE_COUNT ? median(samples, getDurationMs) : null;
}

export function getLongestDurationMs({ entries, type }) {
  return max(getFinishedIntervals(entries, type), getDurationMs) ?? null;
}

/** Returns [{ areaName, durationMs }] for the days, longest first. Time in no named area has a null name. */
export function getAreaTotals({ entries, days, now }) {
  const areaEntries = entries.filter((entry) => entry.type === "area");
  const totals = groups(areaEntries, (entry) => getNameKey(entry.areaName ?? "")).map(
    ([key, namedEntries]) => ({
      areaName: key ? normalizeName(namedEntries.at(-1).areaName) : null,
      durationMs: sum(getDailyDurationsMs({ entries: namedEntries, type: "area", days, now })),
    }),
  );
  return sort(
    totals.filter((total) => total.durationMs > 0),
    (total) => -total.durationMs,
  );
}
