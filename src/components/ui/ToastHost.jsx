import { useIsFocused } from "@react-navigation/native";
import { useContext } from "react";
import { View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useToast } from "@/hooks/useToast";
import { CurrentToastContext } from "@/providers/contexts";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Chip, ChipRow } from "./Chip";
import { Icon } from "./Icon";

/** Each screen hosts the toast itself, so that it stays clear of that screen's footer or dock. */
export function ToastHost({ bottomInset }) {
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  const { message, detail, isError, onUndo, actionGroups = [] } = toast;
  const visibleGroups = actionGroups.filter((actions) => actions.length > 0);

  function handleUndo() {
    hideToast();
    onUndo();
  }

  return (
    <Animated.View
      testID="toast"
      entering={FadeInDown.duration(180)}
      exiting={FadeOut.duration(120)}
      style={[styles.toast, { bottom: bottomInset + SPACING.cardGap }]}
    >
      <View style={styles.messageRow}>
        <Icon
          name={isError ? "alert-circle" : "check-circle"}
          color={isError ? "inverseDanger" : "inversePrimary"}
        />
        <View style={styles.text}>
          <AppText variant="row" color="onInverseSurface" isCompact>
            {message}
          </AppText>
          {detail && (
            <AppText variant="secondary" color="onInverseSurface" isCompact>
              {detail}
            </AppText>
          )}
        </View>
        {onUndo && (
          <Button
            label="Undo"
            variant="text"
            color="inversePrimary"
            isSmall
            onPress={handleUndo}
            style={styles.undo}
          />
        )}
      </View>
      {visibleGroups.length > 0 && (
        <ChipRow>
          {visibleGroups.map((actions, index) => (
            <ChipRow key={index}>
              {actions.map(({ label, onPress }) => (
                <Chip key={label} label={label} isInverse onPress={onPress} />
              ))}
            </ChipRow>
          ))}
        </ChipRow>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: "absolute",
    left: 12,
    right: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
    gap: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  messageRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1 },
  undo: { marginVertical: -11 },
}));
