import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { SPACING } from "@/theme/metrics";

/** Gives each child an equal share of the width. With large text they stack instead. */
export function Columns({ children }) {
  const isStacked = useIsLargeText();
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
