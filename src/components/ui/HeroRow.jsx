import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconDisc } from "./IconDisc";

/** The large heading of a screen's first card. Children go on the right. */
export function HeroRow({ icon, color, title, subtitle, children }) {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} color={color} size={56} />
      <View accessible style={styles.text}>
        <AppText variant="name" role="heading" isCompact>
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
