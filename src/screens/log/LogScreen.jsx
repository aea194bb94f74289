import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "@/components/ui/Chip";
import { Screen } from "@/components/ui/Screen";
import { LOG_TYPES } from "@/features/entries/entryTypes";
import { useCalendar } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { SPACING } from "@/theme/metrics";
import { LogHeader } from "./LogHeader";
import { LogList } from "./LogList";
import { WeekStrip } from "./WeekStrip";

const TYPE_OPTIONS = [
  { value: null, label: "All" },
  ...Object.entries(LOG_TYPES).map(([value, { label }]) => ({ value, label })),
];

/** params: { date?, type?, isSearching? }. Without a date, the screen follows today past midnight. */
export function LogScreen({ navigation, route }) {
  const dog = useDog();
  const { today } = useCalendar();
  const { type = null, isSearching = false } = route.params ?? {};
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDeferredValue(isSearching ? typedQuery.trim() : "");
  const date = (!isSearching && route.params?.date) || today.date;
  const selectDate = (selectedDate) =>
    navigation.setParams({ date: selectedDate === today.date ? null : selectedDate });

  function setIsSearching(value) {
    setTypedQuery("");
    navigation.setParams({ isSearching: value });
  }

  function clearFilters() {
    setTypedQuery("");
    navigation.setParams({ date: null, type: null, isSearching: false });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <LogHeader
          date={date}
          type={type}
          onSelectDate={selectDate}
          isSearching={isSearching}
          onSearchingChange={setIsSearching}
          query={typedQuery}
          onQueryChange={setTypedQuery}
        />
      }
    >
      <View style={styles.filters}>
        {!isSearching && <WeekStrip selectedDate={date} onSelectDate={selectDate} />}
        <ChipGroup
          isScrollable
          options={TYPE_OPTIONS}
          value={type}
          onChange={(value) => navigation.setParams({ type: value })}
        />
      </View>
      <LogList
        key={[date, type, query].join("/")}
        dog={dog}
        date={date}
        type={type}
        query={query}
        hasTotals={!isSearching}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: 8, gap: SPACING.cardGap },
});
