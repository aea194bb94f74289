/** Merges overlapping { startAt, endAt } intervals. The input must be in startAt order. */
export function mergeIntervals(intervals) {
  const mergedIntervals = [];
  for (const { startAt, endAt } of intervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startAt < lastInterval.endAt) {
      lastInterval.endAt = Math.max(lastInterval.endAt, endAt);
    } else {
      mergedIntervals.push({ startAt, endAt });
    }
  }
  return mergedIntervals;
}

/**
 * Returns, for each day, the parts of the intervals that fall within it. Both inputs must be in order,
 * and the intervals must not overlap each other.
 */
export function splitIntervalsByDay(intervals, days) {
  let firstIndex = 0;
  return days.map((day) => {
    while (firstIndex < intervals.length && intervals[firstIndex].endAt <= day.startAt) firstIndex += 1;
    const dayIntervals = [];
    for (
      let index = firstIndex;
      index < intervals.length && intervals[index].startAt < day.endAt;
      index += 1
    ) {
      dayIntervals.push({
        startAt: Math.max(intervals[index].startAt, day.startAt),
        endAt: Math.min(intervals[index].endAt, day.endAt),
      });
    }
    return dayIntervals;
  });
}
