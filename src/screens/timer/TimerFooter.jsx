import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Columns } from "@/components/ui/Columns";
import { Icon } from "@/components/ui/Icon";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useQuickLog } from "@/hooks/logging/useQuickLog";
import { useRepeatGuard } from "@/hooks/logging/useRepeatGuard";
import { ROUTES } from "@/navigation/routeNames";
import { getTint } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

/** Large enough to hit with one hand on the lead. */
function WalkPottyButton({ type, onPress }) {
  const { colors } = useTheme();
  const { label, icon, color } = ENTRY_TYPES[type];
  const handlePress = useRepeatGuard(onPress);
  return (
    <AppPressable
      aria-label={label}
      onPress={handlePress}
      style={[styles.pottyButton, { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon name={icon} size={34} color={color} />
      <AppText variant="name" isCompact>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function TimerFooter({ dogId, type, timer }) {
  const navigation = useNavigation();
  const { logType, stopType } = useQuickLog(dogId);
  const { color } = ENTRY_TYPES[type];
  // Start and Stop share a position, so a double tap on Start must not stop the timer.
  const toggleTimer = useRepeatGuard(() => (timer ? stopType(type) : logType(type)));

  if (!timer) {
    return (
      <Columns>
        <Button
          label="Add a past one"
          variant="tonal"
          onPress={() => navigation.navigate(ROUTES.entry, { type })}
        />
        <Button label="Start" icon="play" color={color} onPress={toggleTimer} />
      </Columns>
    );
  }
  return (
    <>
      {type === "walk" && (
        <View style={styles.pottyButtons}>
          <WalkPottyButton type="pee" onPress={() => logType("pee", { location: "outside" })} />
          <WalkPottyButton type="poop" onPress={() => logType("poop", { location: "outside" })} />
        </View>
      )}
      <Button
        label="Stop"
        icon="stop"
        color={color}
        isDisabled={timer.endAt !== null}
        onPress={toggleTimer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pottyButtons: { flexDirection: "row", gap: SPACING.cardGap },
  pottyButton: {
    flex: 1,
    minHeight: 76,
    borderRadius: RADIUS.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
});
