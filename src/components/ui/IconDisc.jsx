import { StyleSheet, View } from "react-native";
import { getTint } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { Icon } from "./Icon";

export function IconDisc({ icon, color = "primary", size = 38, isFilled = false }) {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[color] : getTint(colors[color]);
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={isFilled ? "onPrimary" : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
