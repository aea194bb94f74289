import { countPotties } from "@/features/potty/successRate";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";

/** The totals of one day. `entries` are those that overlap it. */
export function summarizeDay({ entries, day, now }) {
  const getDurationMs = (type) => getDailyDurationsMs({ entries, type, days: [day], now })[0];
  return {
    ...countPotties(entries),
    mealCount: entries.filter((entry) => entry.type === "meal").length,
    walkMs: getDurationMs("walk"),
    crateMs: getDurationMs("crate"),
  };
}
