import { View } from "react-native";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

/** Figures side by side, or one per line with large text. stats: [{ value, label, onPress? }]. */
export function StatStrip({ stats }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={!isStacked && styles.strip}>
      {stats.map(({ value, label, onPress }, index) => {
        const Container = onPress ? AppPressable : View;
        return (
          <Container
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            hitSlop={isStacked ? 0 : { top: 8, bottom: 8 }}
            onPress={onPress}
            style={isStacked ? styles.stackedStat : [styles.stat, index > 0 && styles.dividedStat]}
          >
            <AppText variant={isStacked ? "control" : "button"} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText variant="secondary" align={isStacked ? "left" : "center"} style={styles.label}>
              {label}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: "row", marginHorizontal: -10 },
  stat: { flex: 1, alignItems: "center", paddingHorizontal: 3 },
  stackedStat: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  label: { flexShrink: 1 },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
