import { View } from "react-native";
import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Waves } from "@/components/ui/Waves";
import { useIsShortScreen } from "@/hooks/useWindowLayout";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

/** The layout of the screens before the dog list: the logo, a title, one sentence and a card. */
export function AuthScreen({ header, title, message, children }) {
  const styles = useStyles();
  const hasTopMargin = !useIsShortScreen() && !header;
  return (
    <Screen background={<Waves isFullScreen />} header={header}>
      <View style={[styles.hero, hasTopMargin && styles.spacedHero]}>
        <View style={styles.logo}>
          <ProgressRing size={64} strokeWidth={5} progress={0.75} color="onPrimary">
            <Icon name="paw" size={34} color="onPrimary" />
          </ProgressRing>
        </View>
        <AppText variant="figure" role="heading" align="center" isCompact>
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </View>
      <Card isHero>{children}</Card>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: { alignItems: "center", gap: 8, paddingTop: 8, paddingBottom: 12, paddingHorizontal: 12 },
  spacedHero: { paddingTop: 44, paddingBottom: 24 },
  logo: { padding: 10, borderRadius: RADIUS.heroCard, backgroundColor: colors.primary },
}));
