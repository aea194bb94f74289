import { mean } from "d3-array";
import { maskUnloggedDays } from "@/features/entries/groupEntriesByDay";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";

const ACTIVITY_TYPES = ["walk", "play", "crate", "area", "sleep"];

/** Averages the logged days that are over. Today is left out, because it would pull the average down. */
function getDailyAverageMs({ days, entriesByDay }, durationsMs, now) {
  return (
    mean(durationsMs.filter((_, index) => entriesByDay[index].length > 0 && days[index].endAt <= now)) ?? 0
  );
}

/** Returns { type, durationsMs, averageMs, changeMs } for each activity that the period has. */
export function getActivityTrends({ current, previous }, now) {
  return ACTIVITY_TYPES.filter((type) => current.entries.some((entry) => entry.type === type)).map((type) => {
    const durationsMs = getDailyDurationsMs({ ...current, type, now });
    const averageMs = getDailyAverageMs(current, durationsMs, now);
    const previousAverageMs = getDailyAverageMs(
      previous,
      getDailyDurationsMs({ ...previous, type, now }),
      now,
    );
    return {
      type,
      durationsMs: maskUnloggedDays(durationsMs, current.entriesByDay),
      averageMs,
      changeMs: previousAverageMs > 0 ? averageMs - previousAverageMs : null,
    };
  });
}
