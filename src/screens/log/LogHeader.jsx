import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Input } from "@/components/forms/Input";
import { ValuePicker } from "@/components/forms/ValuePicker";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { HeaderRow, PageHeader } from "@/components/ui/ScreenHeader";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";

export function LogHeader({
  date,
  type,
  onSelectDate,
  isSearching,
  onSearchingChange,
  query,
  onQueryChange,
}) {
  const navigation = useNavigation();
  const { today } = useCalendar();
  const [isPickingDate, setIsPickingDate] = useState(false);

  if (isSearching) {
    return (
      <HeaderRow>
        <View style={styles.searchField}>
          <Input
            aria-label="Search notes"
            placeholder="Search notes"
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            leading={<Icon name="magnify" color="textSecondary" />}
            value={query}
            onChangeText={onQueryChange}
          />
        </View>
        <IconButton icon="close" label="Close search" onPress={() => onSearchingChange(false)} />
      </HeaderRow>
    );
  }
  return (
    <PageHeader title="Log" isAboutDog>
      <IconButton icon="magnify" label="Search" onPress={() => onSearchingChange(true)} />
      <IconButton icon="calendar-blank-outline" label="Go to a date" onPress={() => setIsPickingDate(true)} />
      <IconButton
        icon="plus"
        label="Add entry"
        onPress={() => navigation.navigate(ROUTES.entry, { type: type in ENTRY_TYPES ? type : "pee", date })}
      />
      {isPickingDate && (
        <ValuePicker
          title="Go to a date"
          mode="date"
          value={date}
          maxDate={today.date}
          onPick={onSelectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1 },
});
