import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { DayTotals } from "@/components/entries/DayTotals";
import { EntryRows } from "@/components/entries/EntryRows";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { ListRow } from "@/components/ui/ListRow";
import { DividedRows } from "@/components/ui/RowGroup";
import { includesPee, includesPoop } from "@/features/entries/entryTypes";
import { removeDuplicateTimers } from "@/features/log/buildLogRows";
import { formatTimeSince } from "@/features/time/formatDuration";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { ROUTES } from "@/navigation/routeNames";

const NEWEST_ENTRY_COUNT = 5;

function LastPottyRow({ type, entry }) {
  const now = useNow();
  const subtitle = entry ? `${formatTimeSince(entry.startAt, now)} ago` : "Not logged";
  return <ListRow leading={<EntryTypeDisc type={type} />} title={`Last ${type}`} subtitle={subtitle} />;
}

export function DaySoFarCard({ dog }) {
  const navigation = useNavigation();
  const { today } = useCalendar();
  const { entries: weekEntries } = useRecentEntries(dog.id, 7);
  const { entries: todayEntries } = useRecentEntries(dog.id, 1);
  const newestEntries = removeDuplicateTimers(todayEntries).slice(-NEWEST_ENTRY_COUNT).reverse();

  if (weekEntries.length === 0) {
    return (
      <Card title="The day so far">
        <AppText color="textSecondary">
          Nothing yet. One tap below logs it now; press and hold to set a time or add details.
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      title="The day so far"
      hasRows
      action={
        <Button
          label="See all"
          variant="text"
          onPress={() => navigation.navigate(ROUTES.log, { date: null })}
        />
      }
    >
      <DividedRows>
        <View style={styles.totals}>
          <DayTotals dog={dog} day={today} />
        </View>
        <Columns>
          <LastPottyRow type="pee" entry={weekEntries.findLast(includesPee)} />
          <LastPottyRow type="poop" entry={weekEntries.findLast(includesPoop)} />
        </Columns>
        {newestEntries.length > 0 && <EntryRows entries={newestEntries} />}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: 8, paddingBottom: 12 },
});
