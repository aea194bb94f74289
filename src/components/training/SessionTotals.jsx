import { StatStrip } from "@/components/ui/StatStrip";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { useFormatter } from "@/hooks/useClock";

/** summary is the result of summarizeSessions. */
export function SessionTotals({ summary: { sessionCount, durationMs, averageScore } }) {
  const formatter = useFormatter();
  return (
    <StatStrip
      stats={[
        { label: "Sessions", value: sessionCount },
        { label: "Practised", value: formatEntryDuration("training", durationMs) },
        {
          label: "Average score",
          value: averageScore === null ? "—" : `${formatter.formatNumber(averageScore)} of 5`,
        },
      ]}
    />
  );
}
