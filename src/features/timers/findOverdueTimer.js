import { HOUR_MS } from "@/features/time/timeUnits";

const OVERDUE_AFTER_MS = 12 * HOUR_MS;

/** Returns a timer that has run for 12 hours since its start or since the user last kept it running. */
export function findOverdueTimer({ runningTimers, keptAtByType = {}, now }) {
  const isOverdue = (timer) =>
    now - Math.max(timer.startAt, keptAtByType[timer.type] ?? 0) >= OVERDUE_AFTER_MS;
  return runningTimers.find(isOverdue) ?? null;
}
