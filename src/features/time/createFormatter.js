import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { joinDetails } from "@/utils/text";
import { countDaysBetween, getLocalDate, getMinuteOfDay } from "./calendar";
import { padTwoDigits } from "./formatDuration";

const DAY_FIRST_PATTERNS = {
  short: "d MMM",
  withYear: "d MMM yyyy",
  withWeekday: "EEE d MMM",
  long: "EEEE d MMMM",
  longWithYear: "EEEE d MMMM yyyy",
};
const MONTH_FIRST_PATTERNS = {
  short: "MMM d",
  withYear: "MMM d, yyyy",
  withWeekday: "EEE, MMM d",
  long: "EEEE, MMMM d",
  longWithYear: "EEEE, MMMM d, yyyy",
};
const COMMON_PATTERNS = { weekday: "EEE", weekdayLong: "EEEE", dayOfMonth: "d" };
const STYLES_WITH_YEAR = { short: "withYear", withWeekday: "withYear", long: "longWithYear" };
const MAX_DAYS_WITHOUT_YEAR = 180;
const RELATIVE_DAY_LABELS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Creates the display formatters for one phone's locale settings. todayDate anchors relative labels. */
export function createFormatter({ timeZone, todayDate, is24HourClock, isMonthFirst, decimalSeparator }) {
  const datePatterns = { ...COMMON_PATTERNS, ...(isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS) };
  const getRelativeDayLabel = (date) => RELATIVE_DAY_LABELS[countDaysBetween(todayDate, date)];

  /** "17:05" or "5:05 PM". */
  function formatMinuteOfDay(minuteOfDay) {
    const hour = Math.floor(minuteOfDay / 60) % 24;
    const minuteText = padTwoDigits(Math.floor(minuteOfDay % 60));
    if (is24HourClock) return `${padTwoDigits(hour)}:${minuteText}`;
    return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? "AM" : "PM"}`;
  }

  /** "17" or "5pm". */
  function formatHour(hour) {
    return is24HourClock ? padTwoDigits(hour) : `${hour % 12 || 12}${hour < 12 ? "am" : "pm"}`;
  }

  /** Formats an "HH:mm" wall-clock time. */
  function formatTimeOfDay(time) {
    const [hour, minute] = time.split(":").map(Number);
    return formatMinuteOfDay(hour * 60 + minute);
  }

  function formatTime(at) {
    return formatMinuteOfDay(getMinuteOfDay(at, timeZone));
  }

  /** style is a key of datePatterns. A date over six months away also shows its year. */
  function formatDate(date, style = "short") {
    const isDistant = Math.abs(countDaysBetween(todayDate, date)) > MAX_DAYS_WITHOUT_YEAR;
    return format(parseISO(date), datePatterns[(isDistant && STYLES_WITH_YEAR[style]) || style]);
  }

  /** "Yesterday", "Today", "Tomorrow", or else the date in the given style. */
  function formatRelativeDate(date, style = "withWeekday") {
    return getRelativeDayLabel(date) ?? formatDate(date, style);
  }

  /** "Today, 10:51" or "Tue 12 Jan, 15:30". */
  function formatDateTime(at) {
    return `${formatRelativeDate(getLocalDate(at, timeZone))}, ${formatTime(at)}`;
  }

  /** The time alone when `at` is today, and otherwise the date and time. */
  function formatRecentTime(at) {
    return getLocalDate(at, timeZone) === todayDate ? formatTime(at) : formatDateTime(at);
  }

  /** "at 10:24", "yesterday at 22:30" or "on Tue 5 Jan at 22:30". */
  function formatTimePhrase(at) {
    const date = getLocalDate(at, timeZone);
    return date === todayDate
      ? `at ${formatTime(at)}`
      : `${formatDatePhrase(date, "withWeekday")} at ${formatTime(at)}`;
  }

  /** "today", "yesterday" or "on 5 Jan". */
  function formatDatePhrase(date, style = "short") {
    return getRelativeDayLabel(date)?.toLowerCase() ?? `on ${formatDate(date, style)}`;
  }

  /** "Today · Friday 8 January" or "Monday 28 December 2026". */
  function formatDayHeading(date) {
    return joinDetails([getRelativeDayLabel(date), formatDate(date, "long")]);
  }

  function formatNumber(value, maxFractionDigits = 1) {
    return String(Number(value.toFixed(maxFractionDigits))).replace(".", decimalSeparator);
  }

  return {
    is24HourClock,
    formatMinuteOfDay,
    formatHour,
    formatTimeOfDay,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatDateTime,
    formatRecentTime,
    formatTimePhrase,
    formatDatePhrase,
    formatDayHeading,
    formatNumber,
  };
}
