import { max } from "d3-array";
import { Card } from "@/components/ui/Card";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { DailyBarChart } from "./DailyBarChart";

const UNITS = [
  { minMs: 2 * HOUR_MS, unitMs: HOUR_MS, fractionDigits: 1, caption: "Hours a day" },
  { minMs: 3 * MINUTE_MS, unitMs: MINUTE_MS, fractionDigits: 0, caption: "Minutes a day" },
  { minMs: 0, unitMs: SECOND_MS, fractionDigits: 0, caption: "Seconds a day" },
];

/** Time per day in one entry type, in the unit that suits the longest day. Children go above the chart. */
export function DurationChartCard({ type, days, durationsMs, children }) {
  const { label, color } = ENTRY_TYPES[type];
  const { unitMs, fractionDigits, caption } = UNITS.find((unit) => (max(durationsMs) ?? 0) >= unit.minMs);
  const title = `${label} time`;
  return (
    <Card title={title} caption={caption}>
      {children}
      <DailyBarChart
        title={title}
        days={days}
        values={durationsMs.map((durationMs) => (durationMs === null ? null : durationMs / unitMs))}
        fractionDigits={fractionDigits}
        color={color}
        formatValue={(value) => formatEntryDuration(type, Math.round(value * unitMs))}
      />
    </Card>
  );
}
