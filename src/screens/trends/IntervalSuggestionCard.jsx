import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { SUGGESTION_DAY_COUNT, suggestPottyInterval } from "@/features/insights/suggestPottyInterval";
import { addCalendarDays } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { useIsOwner } from "@/hooks/useDog";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { useToast } from "@/hooks/useToast";
import { ROUTES } from "@/navigation/routeNames";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { localDogStateChanged } from "@/store/slices/localDogStateSlice";
import { updateDog } from "@/store/thunks/dogThunks";

const HIDDEN_DAY_COUNT = 7;

export function IntervalSuggestionCard({ dog }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { showToast } = useToast();
  const { today, timeZone } = useCalendar();
  const { entries } = useRecentEntries(dog.id, SUGGESTION_DAY_COUNT);
  const { nextSuggestionDate } = useSelector((state) => selectLocalDogState(state, dog.id));
  const currentMin = dog.pottyIntervalMin;
  const suggestion = useMemo(
    () => suggestPottyInterval({ entries, currentMin, now: today.startAt, timeZone }),
    [currentMin, entries, timeZone, today],
  );
  if (!suggestion || today.date < nextSuggestionDate) return null;

  const { intervalMin, matchCount, sampleCount, entryIds } = suggestion;
  const title = `Try a break every ${intervalMin} minutes`;
  const evidence =
    intervalMin < currentMin
      ? `${matchCount} of ${sampleCount} accidents in two weeks came later than that`
      : `${matchCount} of ${sampleCount} gaps this week lasted that long, with no accident`;
  const hideUntil = (date) =>
    dispatch(localDogStateChanged({ dogId: dog.id, changes: { nextSuggestionDate: date } }));
  const hideForAWeek = () => hideUntil(addCalendarDays(today.date, HIDDEN_DAY_COUNT));

  function undoSuggestion() {
    dispatch(updateDog(dog.id, { pottyIntervalMin: currentMin }));
    hideUntil(today.date);
  }

  function applySuggestion() {
    dispatch(updateDog(dog.id, { pottyIntervalMin: intervalMin }));
    hideForAWeek();
    showToast({ message: `Breaks are now every ${intervalMin} min`, onUndo: undoSuggestion });
  }

  return (
    <Card style={[styles.card, isOwner && styles.cardWithButtons]}>
      <ListRow
        leading={<IconDisc icon="lightbulb-on-outline" isFilled />}
        title={title}
        subtitle={evidence}
        onPress={() => navigation.navigate(ROUTES.evidence, { type: "pee", title, evidence, entryIds })}
      />
      {isOwner && (
        <Columns>
          <Button label={`Use ${intervalMin} min`} isSmall onPress={applySuggestion} />
          <Button label={`Keep ${currentMin} min`} variant="tonal" isSmall onPress={hideForAWeek} />
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 3, gap: 2 },
  cardWithButtons: { paddingBottom: 14 },
});
