import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { AppText } from "./AppText";
import { getToneColors } from "./tones";

export function Badge({ label, tone = "primary", style }) {
  const { backgroundColor, color } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <AppText variant="badge" color={color} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: 12 },
});
