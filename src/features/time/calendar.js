// Conventions: `at` is epoch milliseconds, `date` is "yyyy-MM-dd", `time` is "HH:mm", and a `day` is
// { date, startAt, endAt } with an exclusive endAt.
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { getUtcOffsetMs } from "./getUtcOffsetMs";
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from "./timeUnits";

function getWallClockMs(at, timeZone) {
  return at + getUtcOffsetMs(at, timeZone);
}

export function getLocalDate(at, timeZone) {
  return new Date(getWallClockMs(at, timeZone)).toISOString().slice(0, 10);
}

export function getLocalTime(at, timeZone) {
  return new Date(getWallClockMs(at, timeZone)).toISOString().slice(11, 16);
}

/** "2027-01-08 11:06:00", which spreadsheets read as a date and time. */
export function formatLocalTimestamp(at, timeZone) {
  return new Date(getWallClockMs(at, timeZone)).toISOString().slice(0, 19).replace("T", " ");
}

export function getMinuteOfDay(at, timeZone) {
  return Math.floor((getWallClockMs(at, timeZone) % DAY_MS) / MINUTE_MS);
}

/** Numbers the local days consecutively, from 1 January 1970. */
export function getLocalDayIndex(at, timeZone) {
  return Math.floor(getWallClockMs(at, timeZone) / DAY_MS);
}

/** The minutes between two times of day, the short way round the clock. */
export function getClockDistanceMin(firstMinuteOfDay, secondMinuteOfDay) {
  const distanceMin = Math.abs(firstMinuteOfDay - secondMinuteOfDay);
  return Math.min(distanceMin, MINUTES_PER_DAY - distanceMin);
}

/**
 * Returns the instant at which the wall clock in timeZone shows date and time. A time that occurs twice
 * resolves to its first occurrence; a skipped time moves forward by the length of the transition.
 */
export function getInstant(date, time, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const beforeTransitionAt = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterTransitionAt = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingAt = [beforeTransitionAt, afterTransitionAt].find(
    (at) => getWallClockMs(at, timeZone) === wallClockMs,
  );
  return matchingAt ?? beforeTransitionAt;
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the target month lacks becomes its last: 31 January plus one month is 28 February. */
export function addCalendarMonths(date, monthCount) {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: "date" });
}

/** Returns the number of calendar days from fromDate to toDate; negative when toDate is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

// Every recomputation after a tap asks for the same few dozen days.
const daysByKey = new Map();

export function getDay(date, timeZone) {
  const key = `${timeZone} ${date}`;
  if (!daysByKey.has(key)) {
    const startAt = getInstant(date, "00:00", timeZone);
    daysByKey.set(key, { date, startAt, endAt: getInstant(addCalendarDays(date, 1), "00:00", timeZone) });
  }
  return daysByKey.get(key);
}

/** Returns dayCount consecutive days that end with lastDate, oldest first. */
export function getDaysEndingOn(lastDate, dayCount, timeZone) {
  return Array.from({ length: dayCount }, (_, index) =>
    getDay(addCalendarDays(lastDate, index + 1 - dayCount), timeZone),
  );
}
