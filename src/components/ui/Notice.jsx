import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { getToneColors } from "./tones";

/** An inline message with an optional action. */
export function Notice({ message, tone = "primary", icon, actionLabel, onAction }) {
  const { backgroundColor, color } = getToneColors(useTheme().colors, tone);
  const isLargeText = useIsLargeText();
  const isError = tone === "danger";

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon
        name={icon ?? (isError ? "alert-circle-outline" : "information-outline")}
        size={18}
        color={color}
      />
      <AppText variant="secondary" color={color} role={isError ? "alert" : undefined} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button
          label={actionLabel}
          variant="text"
          color={color}
          isSmall
          onPress={onAction}
          style={isLargeText && styles.stackedAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  stackedAction: { width: "100%", justifyContent: "flex-end", marginTop: -10 },
  message: { flex: 1, paddingVertical: 10 },
});
