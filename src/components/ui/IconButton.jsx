import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";

export function IconButton({ icon, label, isDisabled = false, onPress }) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </AppPressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
}));
