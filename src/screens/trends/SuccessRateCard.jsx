import { StyleSheet, View } from "react-native";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { formatCount } from "@/utils/text";
import { ChangeBadge } from "./ChangeBadge";

export function SuccessRateCard({ dog, trends, dayCount }) {
  const { successRate, successRateChange, onTargetRate, outsideCount, insideCount, accidentCount } = trends;
  return (
    <Card>
      <View accessible testID="success-rate" style={styles.row}>
        <ProgressRing size={94} strokeWidth={9} progress={(successRate ?? 0) / 100}>
          <AppText variant="name" allowFontScaling={false}>
            {successRate === null ? "—" : `${successRate}%`}
          </AppText>
        </ProgressRing>
        <View style={styles.text}>
          <AppText variant="cardTitle">Success rate</AppText>
          <AppText variant="secondary">
            {outsideCount} outside, {formatCount(accidentCount, "accident")}
          </AppText>
          {dog.defaultPottyLocation === "inside" && onTargetRate !== null && (
            <AppText variant="control" color="primary">
              {onTargetRate}% on target, counting {insideCount} on the pad
            </AppText>
          )}
          {successRateChange !== null && (
            <ChangeBadge
              change={successRateChange}
              formatAmount={(points) => formatCount(points, "point")}
              dayCount={dayCount}
              tone={successRateChange > 0 ? "primary" : "neutral"}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1, gap: 2 },
});
