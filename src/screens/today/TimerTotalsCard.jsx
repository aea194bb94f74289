import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { formatEntryDuration } from "@/features/entries/describeEntry";
import { ENTRY_TYPES, TIMER_TYPES } from "@/features/entries/entryTypes";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";
import { useNow } from "@/hooks/useClock";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { ROUTES } from "@/navigation/routeNames";

/** Today's time in each timer type. Each opens its Timer screen, running or not. */
export function TimerTotalsCard({ dogId }) {
  const navigation = useNavigation();
  const now = useNow();
  const cellWidth = useIsLargeText() ? "100%" : "50%";
  const { days, entries } = useRecentEntries(dogId, 1);

  function renderTotal(type) {
    const [durationMs] = getDailyDurationsMs({ entries, type, days, now });
    return (
      <View key={type} style={{ width: cellWidth }}>
        <ListRow
          leading={<EntryTypeDisc type={type} />}
          title={ENTRY_TYPES[type].label}
          subtitle={durationMs > 0 ? `${formatEntryDuration(type, durationMs)} today` : "None today"}
          hasChevron={false}
          onPress={() => navigation.navigate(ROUTES.timer, { type })}
        />
      </View>
    );
  }

  return (
    <Card title="Timers" caption="Tap one for its week" hasRows>
      <View style={styles.grid}>{TIMER_TYPES.map(renderTotal)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingBottom: 4 },
});
