import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { EndTimeButton } from "@/components/entries/EndTimeButton";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup, ChipRow } from "@/components/ui/Chip";
import { TIME_SHIFTS } from "@/features/entries/entryOptions";
import { HOUR_MS } from "@/features/time/timeUnits";
import { useFormatter, useNow } from "@/hooks/useClock";
import { useMemberName } from "@/hooks/useDog";
import { useNameOptions } from "@/hooks/useNameOptions";
import { ROUTES } from "@/navigation/routeNames";
import { selectCanEditEntry } from "@/store/selectors/entrySelectors";
import { shiftEntryStart, updateEntry } from "@/store/thunks/entryThunks";
import { formatInlineName, joinDetails } from "@/utils/text";

function AreaChips({ timer, onAddArea }) {
  const dispatch = useDispatch();
  const options = useNameOptions(timer.dogId, "areaName");
  return (
    <FieldFrame label="Which area?">
      <ChipGroup
        options={options}
        value={timer.areaName}
        onChange={(areaName) => dispatch(updateEntry(timer, { areaName }))}
      >
        <Chip label="+ New" onPress={onAddArea} />
      </ChipGroup>
    </FieldFrame>
  );
}

export function TimerStartCard({ timer }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const authorName = useMemberName(timer.dogId, timer.authorId);
  const canEdit = useSelector((state) => selectCanEditEntry(state, timer));
  const [isAtLimit, setIsAtLimit] = useState(false);
  const isLongRunning = useNow() - timer.startAt >= HOUR_MS;
  const openForm = (params) => navigation.navigate(ROUTES.entry, { entryId: timer.id, ...params });

  function shiftStart(shiftMs) {
    const shiftedTimer = dispatch(shiftEntryStart(timer, shiftMs));
    setIsAtLimit(timer.startAt - shiftedTimer.startAt < shiftMs);
  }

  return (
    <Card>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="row">Started {formatter.formatTimePhrase(timer.startAt)}</AppText>
          <AppText variant="secondary">
            {joinDetails([`By ${formatInlineName(authorName)}`, timer.areaName])}
          </AppText>
        </View>
        {canEdit && <Button label="Edit" variant="tonal" isSmall onPress={() => openForm()} />}
      </View>
      {isLongRunning && <EndTimeButton timer={timer} label="It ended earlier" variant="tonal" isSmall />}
      {timer.note && <AppText>{timer.note}</AppText>}
      {canEdit && (
        <FieldFrame hint={isAtLimit ? "This is as far back as it can start." : null}>
          <ChipRow>
            {timer.type !== "foodWait" &&
              TIME_SHIFTS.map(({ label, shiftMs }) => (
                <Chip key={label} label={label} onPress={() => shiftStart(shiftMs)} style={styles.chip} />
              ))}
            <Chip
              label={timer.note ? "Edit note" : "Add note"}
              onPress={() => openForm({ shouldFocusNote: true })}
              style={styles.chip}
            />
          </ChipRow>
        </FieldFrame>
      )}
      {canEdit && timer.type === "area" && <AreaChips timer={timer} onAddArea={() => openForm()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  chip: { flexGrow: 1 },
  text: { flex: 1 },
});
