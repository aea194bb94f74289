import { useSelector } from "react-redux";
import { AreaTotalsCard } from "@/components/charts/AreaTotalsCard";
import { DurationChartCard } from "@/components/charts/DurationChartCard";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { StatStrip } from "@/components/ui/StatStrip";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { groupEntriesByDay, maskUnloggedDays } from "@/features/entries/groupEntriesByDay";
import { formatTimeSince } from "@/features/time/formatDuration";
import { getAreaTotals } from "@/features/timers/timerHistory";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";
import { useNow } from "@/hooks/useClock";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { selectLastPottyAt } from "@/store/selectors/pottySelectors";
import { selectLongestDurationMs } from "@/store/selectors/timerSelectors";

const CHART_DAY_COUNT = 7;

export function TimerHistory({ dogId, type }) {
  const now = useNow();
  const { days, entries } = useRecentEntries(dogId, CHART_DAY_COUNT);
  const lastPottyAt = useSelector((state) => selectLastPottyAt(state, dogId));
  const longestMs = useSelector((state) => selectLongestDurationMs(state, dogId, type));
  const durationsMs = getDailyDurationsMs({ entries, type, days, now });
  const stats = [
    { label: "Today", value: formatEntryDuration(type, durationsMs.at(-1)) },
    {
      label: type === "foodWait" ? "Best wait" : "Longest so far",
      value: longestMs === null ? "—" : formatEntryDuration(type, longestMs),
    },
    ...(type === "foodWait" ? [] : [{ label: "Since potty", value: formatTimeSince(lastPottyAt, now) }]),
  ];

  return (
    <>
      <Card>
        <StatStrip stats={stats} />
      </Card>
      {entries.some((entry) => entry.type === type && entry.endAt !== null) ? (
        <DurationChartCard
          type={type}
          days={days}
          durationsMs={maskUnloggedDays(durationsMs, groupEntriesByDay(entries, days))}
        />
      ) : (
        <Card title="Last 7 days">
          <AppText color="textSecondary">Each one you finish adds to the daily chart here.</AppText>
        </Card>
      )}
      {type === "area" && (
        <AreaTotalsCard areaTotals={getAreaTotals({ entries, days, now })} dayCount={CHART_DAY_COUNT} />
      )}
    </>
  );
}
