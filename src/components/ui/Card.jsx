import { View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppText } from "./AppText";

/**
 * The heading is optional: `title` on the left, and `caption` text or an `action` element on the right.
 * hasRows drops the padding that list rows bring themselves.
 */
export function Card({ title, caption, action, isHero = false, hasRows = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isHero && styles.hero, hasRows && styles.withRows, style]}>
      {title && (
        <View style={styles.heading}>
          <AppText variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {caption && <AppText variant="secondary">{caption}</AppText>}
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.cardPadding,
    gap: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  hero: { borderRadius: RADIUS.heroCard, padding: 18 },
  withRows: { paddingBottom: 0, gap: 4 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -11 },
}));
