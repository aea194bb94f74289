import { greatest, mean } from "d3-array";
import { maskUnloggedDays } from "@/features/entries/groupEntriesByDay";
import { findAccidentCluster, groupEntriesByHour } from "@/features/insights/findAccidentHabits";
import { getPottyGaps } from "@/features/potty/pottyGaps";
import { countPotties, getSuccessRate } from "@/features/potty/successRate";

const listAccidents = (entries) => entries.filter((entry) => entry.type === "accident");

function getRates(entries) {
  const counts = countPotties(entries);
  return {
    ...counts,
    successRate: getSuccessRate(counts.outsideCount, counts.accidentCount),
    onTargetRate: getSuccessRate(counts.outsideCount + counts.insideCount, counts.accidentCount),
  };
}

export function getPottyTrends({ current, previous }, timeZone) {
  const rates = getRates(current.entries);
  const previousRate = getRates(previous.entries).successRate;
  // The period's first night begins on the day before it.
  const { daytimeGaps, nightGaps } = getPottyGaps(
    [...previous.entriesByDay.at(-1), ...current.entries],
    timeZone,
  );
  const endsInPeriod = (gap) => gap.toTrip.startAt >= current.days[0].startAt;
  const periodDaytimeGaps = daytimeGaps.filter(endsInPeriod);
  const longestNight = greatest(nightGaps.filter(endsInPeriod), (gap) => gap.durationMs);

  return {
    ...rates,
    successRateChange:
      rates.successRate === null || previousRate === null ? null : rates.successRate - previousRate,
    averageGapMs: mean(periodDaytimeGaps, (gap) => gap.durationMs) ?? null,
    gapCount: periodDaytimeGaps.length,
    longestNight: longestNight
      ? { durationMs: longestNight.durationMs, endAt: longestNight.toTrip.startAt }
      : null,
    dailyAccidentCounts: maskUnloggedDays(
      current.entriesByDay.map((entries) => listAccidents(entries).length),
      current.entriesByDay,
    ),
    accidentsByHour: groupEntriesByHour(listAccidents(current.entries), timeZone),
    accidentCluster: findAccidentCluster({ entries: current.entries, timeZone }),
  };
}
