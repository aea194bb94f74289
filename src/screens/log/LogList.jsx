import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DayTotals } from "@/components/entries/DayTotals";
import { Timeline } from "@/components/entries/Timeline";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { getDay } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { useIsDogLoading } from "@/hooks/useDog";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ROUTES } from "@/navigation/routeNames";
import { selectDoseLogMonths } from "@/store/selectors/doseSelectors";
import { selectEntryMonths } from "@/store/selectors/entrySelectors";
import { getLogPage } from "@/store/selectors/logSelectors";
import { SPACING } from "@/theme/metrics";

const PAGE_ENTRY_COUNT = 60;

function EmptyLog({ dog, isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  const isLoading = useIsDogLoading();
  if (isLoading) return <DownloadProgressCard dog={dog} />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        color="note"
        title="Nothing matches"
        message="Try another day, type or word."
      >
        <Button label="Clear filters" variant="tonal" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="format-list-bulleted"
      accents={[ENTRY_TYPES.walk, ENTRY_TYPES.pee, ENTRY_TYPES.meal]}
      title="Nothing logged yet"
      message={`Everything you log for ${dog.name} shows here, day by day.`}
    >
      <Button label="Log something" onPress={() => navigation.navigate(ROUTES.today)} />
    </EmptyState>
  );
}

/** The timeline from `date` backwards. It loads earlier days as the user scrolls. */
export function LogList({ dog, date, type, query, hasTotals, onClearFilters }) {
  const { today, timeZone, formatter } = useCalendar();
  const [minCount, setMinCount] = useState(PAGE_ENTRY_COUNT);
  const entryMonths = useFocusedSelector((state) => selectEntryMonths(state, dog.id));
  const doseMonths = useFocusedSelector((state) => selectDoseLogMonths(state, dog.id));
  const day = useMemo(() => getDay(date, timeZone), [date, timeZone]);
  const { rows, hasMore } = useMemo(
    () =>
      getLogPage({ sources: [entryMonths, doseMonths], endAt: day.endAt, type, query, minCount, timeZone }),
    [day, doseMonths, entryMonths, minCount, query, timeZone, type],
  );
  const isDayEmpty = rows[0]?.date !== date;
  const emptyDayText = `${formatter.formatRelativeDate(date)}: ${type ? "none of these" : "nothing"} logged. Earlier days follow.`;

  return (
    <Timeline
      rows={rows}
      onEndReached={hasMore ? () => setMinCount(rows.length + PAGE_ENTRY_COUNT) : undefined}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotice />
          {hasTotals && !isDayEmpty && (
            <Card style={styles.totals}>
              <DayTotals dog={dog} day={day} />
            </Card>
          )}
          {hasTotals && isDayEmpty && rows.length > 0 && (
            <Notice tone="neutral" icon="calendar-blank-outline" message={emptyDayText} />
          )}
          {rows.length === 0 && (
            <EmptyLog
              dog={dog}
              isFiltered={Boolean(type || query) || date !== today.date}
              onClearFilters={onClearFilters}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, gap: SPACING.cardGap },
  totals: { paddingVertical: 11 },
});
