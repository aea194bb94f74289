import { View } from "react-native";
import { createStyleHook } from "@/theme/useTheme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconDisc } from "./IconDisc";

const ACCENT_POSITIONS = [
  { left: -22, top: "4%" },
  { right: -26, top: 0 },
  { right: -22, bottom: -6 },
];

/** An illustration, a title, one sentence and the actions as children. accents: up to three { icon, color }. */
export function EmptyState({ icon, color, accents = [], title, message, isLarge = false, children }) {
  const styles = useStyles();
  return (
    <Card isHero style={styles.card}>
      <View style={styles.illustration}>
        <IconDisc icon={icon} color={color} size={isLarge ? 148 : 104} />
        {accents.map((accent, index) => (
          <View key={accent.icon} style={[styles.accent, ACCENT_POSITIONS[index]]}>
            <IconDisc icon={accent.icon} color={accent.color} size={isLarge ? 42 : 34} />
          </View>
        ))}
      </View>
      <AppText variant="name" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 24, gap: 10 },
  illustration: { alignSelf: "center", marginVertical: 10 },
  accent: { position: "absolute", padding: 3, borderRadius: 999, backgroundColor: colors.surface },
  message: { marginTop: -2, marginBottom: 8 },
}));
