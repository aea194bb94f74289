import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./timeUnits";

function splitDuration(durationMs) {
  const clampedMs = Math.max(0, durationMs);
  return {
    days: Math.floor(clampedMs / DAY_MS),
    hours: Math.floor((clampedMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((clampedMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((clampedMs % MINUTE_MS) / SECOND_MS),
  };
}

export function padTwoDigits(value) {
  return String(value).padStart(2, "0");
}

/** "0 min", "42 min", "1h 6m", "7h" or "1d 6h". A negative durationMs counts as zero. */
export function formatDuration(durationMs) {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return hours > 0 ? `${days}d ${hours}h` : `${days}d`;
  if (hours > 0) return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`;
  return `${minutes} min`;
}

/** Like formatDuration, with seconds below ten minutes: "20 s" or "1m 5s". */
export function formatShortDuration(durationMs) {
  const { minutes, seconds } = splitDuration(durationMs);
  if (durationMs < MINUTE_MS) return `${seconds} s`;
  if (durationMs < 10 * MINUTE_MS && seconds > 0) return `${minutes}m ${seconds}s`;
  return formatDuration(durationMs);
}

/** "0:07", "42:18" or "1:02:03". */
export function formatStopwatch(durationMs) {
  const { days, hours, minutes, seconds } = splitDuration(durationMs);
  const totalHours = days * 24 + hours;
  if (totalHours === 0) return `${minutes}:${padTwoDigits(seconds)}`;
  return `${totalHours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** The duration from `at` to `now`, or a dash when `at` is null or undefined. */
export function formatTimeSince(at, now) {
  return at ? formatDuration(now - at) : "—";
}
