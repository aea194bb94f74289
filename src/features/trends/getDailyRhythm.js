import { getMinuteOfDay } from "@/features/time/calendar";
import { splitIntervalsByDay } from "@/features/time/intervals";
import { getTimerIntervals } from "@/features/timers/timerTotals";

const SPAN_TYPES = ["sleep", "crate", "walk", "play"];
const POINT_TYPES = ["meal", "pee", "poop", "accident"];

/** Returns { type, marks } per type in drawing order. A mark is { dayIndex, startMinute, endMinute? } on the wall clock. */
export function getDailyRhythm({ current: { days, entries, entriesByDay } }, { now, timeZone }) {
  const listSpans = (type) =>
    splitIntervalsByDay(getTimerIntervals({ entries, type, now }), days).flatMap((intervals, dayIndex) =>
      intervals.map(({ startAt, endAt }) => ({
        dayIndex,
        startMinute: getMinuteOfDay(startAt, timeZone),
        endMinute: getMinuteOfDay(Math.max(startAt, endAt - 1), timeZone) + 1,
      })),
    );
  const listPoints = (type) =>
    entriesByDay.flatMap((dayEntries, dayIndex) =>
      dayEntries
        .filter((entry) => entry.type === type)
        .map((entry) => ({ dayIndex, startMinute: getMinuteOfDay(entry.startAt, timeZone) })),
    );

  return [
    ...SPAN_TYPES.map((type) => ({ type, marks: listSpans(type) })),
    ...POINT_TYPES.map((type) => ({ type, marks: listPoints(type) })),
  ].filter((series) => series.marks.length > 0);
}
