import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

/** Gives each child an equal share of the width. With large text they stack instead. */
export function Columns({ children }) {
  const isStacked = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  if (isStacked) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.cardGap },
  row: { flexDirection: "row", gap: SPACING.cardGap },
  column: { flex: 1 },
});
