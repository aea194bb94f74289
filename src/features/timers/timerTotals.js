import { sum } from "d3-array";
import { mergeIntervals, splitIntervalsByDay } from "@/features/time/intervals";

/** Returns the merged intervals of one timer type. A running timer counts up to `now`. */
export function getTimerIntervals({ entries, type, now }) {
  const intervals = entries
    .filter((entry) => entry.type === type)
    .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? Math.max(now, startAt) }));
  return mergeIntervals(intervals);
}

/** Returns the milliseconds spent in one timer type on each of the days. */
export function getDailyDurationsMs({ entries, type, days, now }) {
  const intervalsByDay = splitIntervalsByDay(getTimerIntervals({ entries, type, now }), days);
  return intervalsByDay.map((intervals) => sum(intervals, ({ startAt, endAt }) => endAt - startAt));
}
