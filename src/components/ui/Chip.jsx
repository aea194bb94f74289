import { ScrollView, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A chip that is given isSelected is one of several choices; without it, the chip is a button. */
export function Chip({ label, icon, isSelected, isInverse = false, onPress, style, ...pressableProps }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const unselectedColor = isInverse ? "onInverseSurface" : "text";
  const contentColor = isSelected ? "onPrimary" : unselectedColor;

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={handlePress}
      style={[styles.chip, isInverse && styles.inverse, isSelected && styles.selected, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText
        variant="control"
        color={contentColor}
        numberOfLines={1}
        isCompact={isInverse}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

/** Wraps chips onto more lines, or with isScrollable keeps one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable = false, children }) {
  const styles = useStyles();
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among options: [{ value, label }]. Children follow the options. */
export function ChipGroup({ options, value, onChange, isScrollable, children }) {
  return (
    <ChipRow isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  inverse: { backgroundColor: colors.inverseControl, borderWidth: 0 },
  label: { flexShrink: 1 },
  wrappingRow: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4 },
  scrollingRow: { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: 4 },
}));
