import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const BACK_LABELS = { "chevron-left": "Back", close: "Close", "chevron-down": "Close" };

export function HeaderRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function BackButton({ icon = "chevron-left" }) {
  const navigation = useNavigation();
  return <IconButton icon={icon} label={BACK_LABELS[icon]} onPress={() => navigation.goBack()} />;
}

/** The large title of a tab. Children are the controls on the right. */
export function PageHeader({ title, leading, children }) {
  return (
    <HeaderRow>
      {leading}
      <AppText
        variant="pageTitle"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </HeaderRow>
  );
}

/** The centred title of a pushed or modal screen. A child is the control on the right. */
export function DetailHeader({ title, backIcon, children }) {
  return (
    <HeaderRow>
      <BackButton icon={backIcon} />
      <AppText
        variant="cardTitle"
        role="heading"
        align="center"
        numberOfLines={1}
        isCompact
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
