import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { DurationChartCard } from "@/components/charts/DurationChartCard";
import { RankedBars } from "@/components/charts/RankedBars";
import { SessionTotals } from "@/components/training/SessionTotals";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { getTrainingTrends } from "@/features/trends/getTrainingTrends";
import { useFormatter } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { formatCount, joinDetails } from "@/utils/text";

export function TrainingSection({ periods }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const trends = useMemo(() => getTrainingTrends(periods), [periods]);

  if (trends.sessionCount === 0) {
    return (
      <EmptyState
        icon="whistle"
        color="training"
        title="No training in this range"
        message="Minutes and scores for each command add up here."
      >
        <Button
          label="Start a practice"
          variant="tonal"
          onPress={() => navigation.navigate(ROUTES.practice)}
        />
      </EmptyState>
    );
  }

  const items = trends.commands.map(({ name, durationMs, sessionCount, averageScore }) => ({
    label: name,
    value: durationMs,
    valueText: formatEntryDuration("training", durationMs),
    detail: joinDetails([
      formatCount(sessionCount, "session"),
      averageScore && `average ${formatter.formatNumber(averageScore)} of 5`,
    ]),
  }));
  return (
    <>
      <Card>
        <SessionTotals summary={trends} />
      </Card>
      <Card title="Minutes per command">
        <RankedBars items={items} color="training" />
      </Card>
      {trends.durationMs > 0 && (
        <DurationChartCard
          type="training"
          days={periods.current.days}
          durationsMs={trends.dailyDurationsMs}
        />
      )}
    </>
  );
}
