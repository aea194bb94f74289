import { useNavigation } from "@react-navigation/native";
import { Fragment, useMemo } from "react";
import { View } from "react-native";
import { AreaTotalsCard } from "@/components/charts/AreaTotalsCard";
import { DurationChartCard } from "@/components/charts/DurationChartCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { formatDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { getAreaTotals } from "@/features/timers/timerHistory";
import { getActivityTrends } from "@/features/trends/getActivityTrends";
import { useFocusedNow } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { ChangeBadge } from "./ChangeBadge";

export function ActivitySection({ periods }) {
  const navigation = useNavigation();
  const now = useFocusedNow();
  const activities = useMemo(() => getActivityTrends(periods, now), [now, periods]);
  const { days, entries } = periods.current;

  if (activities.length === 0) {
    return (
      <EmptyState
        icon={ENTRY_TYPES.walk.icon}
        color="walk"
        accents={[ENTRY_TYPES.play, ENTRY_TYPES.sleep, ENTRY_TYPES.crate]}
        title="No timers in this range"
        message="Time a walk, play, the crate or a nap, and each day adds up here."
      >
        <Button
          label="Open the walk timer"
          variant="tonal"
          onPress={() => navigation.navigate(ROUTES.timer, { type: "walk" })}
        />
      </EmptyState>
    );
  }
  return activities.map(({ type, durationsMs, averageMs, changeMs }) => (
    <Fragment key={type}>
      <DurationChartCard type={type} days={days} durationsMs={durationsMs}>
        <View accessible>
          <AppText variant="pageTitle" isCompact>
            {formatDuration(averageMs)} <AppText variant="secondary">a day on average</AppText>
          </AppText>
          {changeMs !== null && (
            <ChangeBadge
              change={Math.round(changeMs / MINUTE_MS) * MINUTE_MS}
              formatAmount={formatDuration}
              dayCount={days.length}
            />
          )}
        </View>
      </DurationChartCard>
      {type === "area" && (
        <AreaTotalsCard areaTotals={getAreaTotals({ entries, days, now })} dayCount={days.length} />
      )}
    </Fragment>
  ));
}
