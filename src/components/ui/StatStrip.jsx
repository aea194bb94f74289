import { View } from "react-native";
import { createStyleHook } from "@/theme/useTheme";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

/** Figures side by side. stats: [{ value, label, onPress? }]. */
export function StatStrip({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ value, label, onPress }, index) => {
        const Container = onPress ? AppPressable : View;
        return (
          <Container
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={onPress}
            style={[styles.stat, index > 0 && styles.dividedStat]}
          >
            <AppText variant="button" numberOfLines={1} adjustsFontSizeToFit isCompact>
              {value}
            </AppText>
            <AppText variant="secondary" align="center" numberOfLines={2} isCompact>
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
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
