import { useNavigation } from "@react-navigation/native";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { MIN_LOGGED_DAY_COUNT } from "@/features/trends/createTrendPeriods";
import { ROUTES } from "@/navigation/routeNames";
import { formatCount } from "@/utils/text";

export function NotEnoughData({ loggedDayCount }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-box-outline"
      accents={[ENTRY_TYPES.sleep, ENTRY_TYPES.pee, ENTRY_TYPES.walk]}
      title="Not enough data yet"
      message={`Log ${formatCount(MIN_LOGGED_DAY_COUNT - loggedDayCount, "more day")} and the charts and habits appear here.`}
    >
      <ProgressBar label="Days logged" progress={loggedDayCount / MIN_LOGGED_DAY_COUNT} />
      <AppText variant="secondary" align="center">
        {loggedDayCount} of {MIN_LOGGED_DAY_COUNT} days logged
      </AppText>
      <Button label="Go to Today" variant="tonal" onPress={() => navigation.navigate(ROUTES.today)} />
    </EmptyState>
  );
}
