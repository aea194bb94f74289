import { groups, median, sort, sum } from "d3-array";
import { overlapsNight } from "@/features/potty/pottyGaps";
import { getLocalDayIndex, getMinuteOfDay } from "@/features/time/calendar";
import { HOUR_MS, MINUTES_PER_DAY } from "@/features/time/timeUnits";
import { getBinomialTail, MIN_OCCURRENCE_COUNT } from "./statistics";

const WINDOW_MIN = 90;
const MIN_SPAN_MIN = 10;
// Chance spreads a day's events over this many minutes. A short day makes a cluster less surprising.
const ACTIVE_MINUTES_PER_DAY = 12 * 60;
const MAX_P_VALUE = 0.03;
// The day turns over at 03:00, so that a bedtime after midnight sorts last.
const DAY_START_MINUTE = 3 * 60;

function createEvent(entry, at, timeZone) {
  const minuteOfDay = getMinuteOfDay(at, timeZone);
  const isPreviousDay = minuteOfDay < DAY_START_MINUTE;
  return {
    id: entry.id,
    dayIndex: getLocalDayIndex(at, timeZone) - (isPreviousDay ? 1 : 0),
    minute: minuteOfDay + (isPreviousDay ? MINUTES_PER_DAY : 0),
  };
}

/** A night can be several sleeps with trips between them. Bedtime starts the first, and waking ends the last. */
function listEventsByKind(entries, timeZone) {
  const nightSleeps = entries.filter(
    (entry) => entry.type === "sleep" && entry.endAt && overlapsNight(entry.startAt, entry.endAt, timeZone),
  );
  const nights = groups(nightSleeps, (sleep) => getLocalDayIndex(sleep.startAt + 12 * HOUR_MS, timeZone)).map(
    ([, sleeps]) => sleeps,
  );
  const listStarts = (type) =>
    entries
      .filter((entry) => entry.type === type)
      .map((entry) => createEvent(entry, entry.startAt, timeZone));
  return {
    wake: nights.map((sleeps) => createEvent(sleeps.at(-1), sleeps.at(-1).endAt, timeZone)),
    meal: listStarts("meal"),
    poop: listStarts("poop"),
    walk: listStarts("walk"),
    bedtime: nights.map(([sleep]) => createEvent(sleep, sleep.startAt, timeZone)),
  };
}

/** Returns the index range of the 90 minutes that hold the most events. The events must be in minute order. */
function findBusiestWindow(events) {
  let busiestWindow = { startIndex: 0, count: 0 };
  let startIndex = 0;
  events.forEach((event, index) => {
    while (event.minute - events[startIndex].minute > WINDOW_MIN) startIndex += 1;
    if (index - startIndex + 1 > busiestWindow.count)
      busiestWindow = { startIndex, count: index - startIndex + 1 };
  });
  return busiestWindow;
}

/** Estimates the probability that randomly timed events fill any span of spanMin on matchCount days. */
function getClusterPValue({ matchCount, spanMin, dailyCounts, loggedDayCount }) {
  const spanShare = Math.max(spanMin, MIN_SPAN_MIN) / ACTIVE_MINUTES_PER_DAY;
  const chance = sum(dailyCounts, (count) => 1 - (1 - spanShare) ** count) / loggedDayCount;
  // The span is chosen after seeing the events, so every position that it could have had counts as a trial.
  const positionCount = matchCount / spanShare;
  return positionCount * getBinomialTail(matchCount, loggedDayCount, chance);
}

/** Takes windows from the busiest down, and keeps those that cover half of the days and are unlikely to be chance. */
function findUsualTimes(events, loggedDayCount) {
  const dailyCounts = groups(events, (event) => event.dayIndex).map(([, dayEvents]) => dayEvents.length);
  const remainingEvents = sort(events, (event) => event.minute);
  const usualTimes = [];
  while (remainingEvents.length > 0) {
    const { startIndex, count } = findBusiestWindow(remainingEvents);
    const windowEvents = remainingEvents.splice(startIndex, count);
    const matchCount = Math.min(loggedDayCount, new Set(windowEvents.map((event) => event.dayIndex)).size);
    if (matchCount < Math.max(MIN_OCCURRENCE_COUNT, loggedDayCount / 2)) break;
    const spanMin = windowEvents.at(-1).minute - windowEvents[0].minute;
    if (getClusterPValue({ matchCount, spanMin, dailyCounts, loggedDayCount }) > MAX_P_VALUE) continue;
    const minute = Math.round(median(windowEvents, (event) => event.minute) / 5) * 5;
    usualTimes.push({
      minute,
      matchCount,
      sampleCount: loggedDayCount,
      entryIds: windowEvents.map((event) => event.id),
    });
  }
  return usualTimes;
}

/** Returns the usual times as { kind, minute, matchCount, sampleCount, entryIds }, in the order of the day. */
export function findTypicalDay({ entries, loggedDayCount, timeZone }) {
  const usualTimes = Object.entries(listEventsByKind(entries, timeZone)).flatMap(([kind, events]) =>
    findUsualTimes(events, loggedDayCount).map((usualTime) => ({ kind, ...usualTime })),
  );
  return sort(usualTimes, (usualTime) => usualTime.minute);
}
