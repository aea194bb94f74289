import { View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { Card } from "./Card";

export function SkeletonCards({ count = 3 }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.block, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: SPACING.cardGap },
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 18 },
  block: { backgroundColor: colors.surfaceMuted, borderRadius: 22 },
  disc: { width: 44, height: 44 },
  lines: { flex: 1, gap: 8 },
  longLine: { width: "70%", height: 14 },
  shortLine: { width: "40%", height: 10 },
}));
