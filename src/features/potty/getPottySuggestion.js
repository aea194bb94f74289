import { MINUTE_MS } from "@/features/time/timeUnits";

const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Returns { fromAt, suggestedAt, isRetry }: the last potty plus the dog's interval, or 15 minutes after a
 * later trip with no result. Returns null when there is neither.
 */
export function getPottySuggestion({ lastPottyAt, lastAttemptAt, pottyIntervalMin }) {
  if (lastAttemptAt !== null && lastAttemptAt > (lastPottyAt ?? 0)) {
    return { fromAt: lastAttemptAt, suggestedAt: lastAttemptAt + RETRY_INTERVAL_MS, isRetry: true };
  }
  if (lastPottyAt === null) return null;
  return { fromAt: lastPottyAt, suggestedAt: lastPottyAt + pottyIntervalMin * MINUTE_MS, isRetry: false };
}

/** Returns how far `now` is through a suggestion: { progress, isOverdue, minuteCount } until or since it. */
export function getPottyCountdown({ fromAt, suggestedAt }, now) {
  const remainingMs = suggestedAt - Math.max(now, fromAt);
  return {
    progress: 1 - remainingMs / (suggestedAt - fromAt),
    isOverdue: remainingMs <= 0,
    minuteCount: Math.abs(Math.ceil(remainingMs / MINUTE_MS)),
  };
}
