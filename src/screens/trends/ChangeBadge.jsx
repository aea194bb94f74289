import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/Badge";

/** The change on the previous period. formatAmount receives the size of the change. */
export function ChangeBadge({ change, formatAmount, dayCount, tone = "neutral" }) {
  const periodText = dayCount === 7 ? "the week before" : `the ${dayCount} days before`;
  const label =
    change === 0
      ? `Same as ${periodText}`
      : `${change > 0 ? "Up" : "Down"} ${formatAmount(Math.abs(change))} on ${periodText}`;
  return <Badge label={label} tone={tone} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", marginTop: 5 },
});
