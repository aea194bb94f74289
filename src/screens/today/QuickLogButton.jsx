import { StyleSheet } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { AppText } from "@/components/ui/AppText";
import { ENTRY_TYPES, isTimerType } from "@/features/entries/entryTypes";
import { useRepeatGuard } from "@/hooks/logging/useRepeatGuard";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }, { name: "longpress", label: "Open the entry form" }];

function getHint(type, isRunning) {
  if (!isTimerType(type)) return "Logs it now";
  return isRunning ? "Stops the timer" : "Starts the timer";
}

export function QuickLogButton({ type, isRunning, isCompact, onPress, onLongPress }) {
  const { label } = ENTRY_TYPES[type];
  const handlePress = useRepeatGuard(onPress);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={isRunning ? `${label}, running` : label}
      accessibilityHint={getHint(type, isRunning)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "longpress" ? onLongPress() : handlePress()
      }
      onPress={handlePress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.button, isCompact && styles.compactButton, pressed && styles.pressed]}
    >
      <EntryTypeDisc type={type} size={isCompact ? 44 : 52} isFilled={isRunning} />
      <AppText variant="badge" numberOfLines={1} isCompact style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", paddingVertical: 3, gap: 4 },
  compactButton: { paddingVertical: 1, gap: 1 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.96 }] },
  label: { fontWeight: "600" },
});
