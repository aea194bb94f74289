import { ActivityIndicator, StyleSheet } from "react-native";
import { getTint } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

function getBackgroundColor(colors, variant, color) {
  if (variant === "filled") return colors[color];
  if (variant === "text") return "transparent";
  return color === "primary" ? colors.primaryContainer : getTint(colors[color], 0.08);
}

/** variant is "filled", "tonal" or "text". */
export function Button({
  label,
  icon,
  variant = "filled",
  color = "primary",
  isSmall = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const contentColor = variant === "filled" ? "onPrimary" : color;
  const isText = variant === "text";
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? 4 : 0}
      style={[
        styles.button,
        isSmall && styles.small,
        isText && styles.text,
        { backgroundColor: getBackgroundColor(colors, variant, color) },
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={contentColor} />}
      <AppText
        variant={isSmall || isText ? "smallButton" : "button"}
        color={contentColor}
        align="center"
        isCompact={isSmall}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.largeButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  small: { minHeight: 38, paddingHorizontal: 14, borderRadius: RADIUS.control, gap: 4 },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
