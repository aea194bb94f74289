// Each rule returns the message for the field, or null when the value is valid.
import { addCalendarDays, getInstant, getLocalDate, getLocalTime } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";

export const MAX_BACKDATE_DAYS = 7;
const MAX_ROLLBACK_AGE_MS = 6 * HOUR_MS;

export function getStartError({ startAt, now }) {
  if (startAt > now) return "That time hasn’t happened yet.";
  if (startAt < now - MAX_BACKDATE_DAYS * DAY_MS)
    return `Pick a time within the last ${MAX_BACKDATE_DAYS} days.`;
  return null;
}

export function getEndError({ startAt, endAt, now }) {
  if (endAt <= startAt) return "The end must be after the start.";
  if (endAt > now) return "That would end in the future.";
  return null;
}

/**
 * Picking 23:50 at 00:10 without touching the date means yesterday. Only a result within the last six
 * hours rolls back; any other future time is returned as picked, and fails validation.
 */
export function resolvePickedTime({ pickedAt, previousAt, now, timeZone }) {
  const pickedDate = getLocalDate(pickedAt, timeZone);
  if (pickedAt <= now || pickedDate !== getLocalDate(previousAt, timeZone)) return pickedAt;
  const dayBeforeAt = getInstant(addCalendarDays(pickedDate, -1), getLocalTime(pickedAt, timeZone), timeZone);
  return dayBeforeAt <= now && now - dayBeforeAt <= MAX_ROLLBACK_AGE_MS ? dayBeforeAt : pickedAt;
}
