import { View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

/** options: [{ value, label }]. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="control"
              color={isSelected ? "text" : "textSecondary"}
              numberOfLines={1}
              isCompact
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 32,
    minWidth: 44,
    paddingHorizontal: 8,
    borderRadius: 9,
    alignItems: "center",
    justifyContent: "center",
  },
  selectedSegment: { backgroundColor: colors.segmentThumb, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
