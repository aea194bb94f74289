import { max } from "d3-array";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "./ProgressBar";

/** Horizontal bars scaled to the largest value. items: [{ label, value, valueText, detail? }]. */
export function RankedBars({ items, color }) {
  const highestValue = max(items, (item) => item.value) || 1;
  return items.map(({ label, value, valueText, detail }) => (
    <View key={label} accessible style={styles.item}>
      <View style={styles.textRow}>
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="row">{valueText}</AppText>
      </View>
      <View aria-hidden>
        <ProgressBar progress={value / highestValue} color={color} />
      </View>
      {detail && <AppText variant="secondary">{detail}</AppText>}
    </View>
  ));
}

const styles = StyleSheet.create({
  item: { gap: 5 },
  textRow: { flexDirection: "row", gap: 8 },
  label: { flex: 1 },
});
