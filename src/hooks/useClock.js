import { useIsFocused } from "@react-navigation/native";
import { useContext } from "react";
import { MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { CalendarContext, NowContext } from "@/providers/contexts";
import { useClockTick } from "@/providers/useClockTick";

/** The time for display, up to 20 s old. An event handler reads the exact time from getNow in useServices. */
export function useNow() {
  return useContext(NowContext);
}

/** Like useNow, for expensive results: it changes once a minute, and only while the screen is in view. */
export function useFocusedNow() {
  return useClockTick({ intervalMs: MINUTE_MS, isEnabled: useIsFocused() });
}

/** Returns { timeZone, today, formatter, localeWeightUnit }. It changes at midnight, not on each tick. */
export function useCalendar() {
  return useContext(CalendarContext);
}

export function useFormatter() {
  return useCalendar().formatter;
}

/** The milliseconds from startAt to endAt. While endAt is null and the screen is in view, it ticks each second. */
export function useElapsedMs({ startAt, endAt }) {
  const isFocused = useIsFocused();
  const now = useClockTick({
    intervalMs: SECOND_MS,
    originAt: startAt,
    isEnabled: isFocused && endAt === null,
  });
  return Math.max(0, (endAt ?? now) - startAt);
}
