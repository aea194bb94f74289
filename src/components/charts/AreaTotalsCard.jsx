import { Card } from "@/components/ui/Card";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { RankedBars } from "./RankedBars";

/** areaTotals is the result of getAreaTotals. */
export function AreaTotalsCard({ areaTotals, dayCount }) {
  if (areaTotals.length === 0) return null;
  const items = areaTotals.map(({ areaName, durationMs }) => ({
    label: areaName ?? "No area named",
    value: durationMs,
    valueText: formatEntryDuration("area", durationMs),
  }));
  return (
    <Card title="Time per area" caption={`Last ${dayCount} days`}>
      <RankedBars items={items} color="area" />
    </Card>
  );
}
