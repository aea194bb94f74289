import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectDogs, selectSelectedDog } from "@/store/selectors/dogSelectors";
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

/** With isAboutDog, a user who has several dogs sees the selected one's name under the title. */
function HeaderTitle({ title, isAboutDog, variant, align }) {
  const dogName = useSelector((state) =>
    isAboutDog && selectDogs(state).length > 1 ? selectSelectedDog(state)?.name : null,
  );
  return (
    <View style={styles.title}>
      <AppText
        variant={variant}
        role="heading"
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
      >
        {title}
      </AppText>
      {dogName && (
        <AppText
          variant="control"
          color="primary"
          align={align}
          numberOfLines={1}
          isCompact
          style={styles.dogName}
        >
          {dogName}
        </AppText>
      )}
    </View>
  );
}

/** The large title of a tab. Children are the controls on the right. */
export function PageHeader({ leading, children, ...titleProps }) {
  return (
    <HeaderRow>
      {leading}
      <HeaderTitle variant="pageTitle" {...titleProps} />
      {children}
    </HeaderRow>
  );
}

/** The centred title of a pushed or modal screen. A child is the control on the right. */
export function DetailHeader({ backIcon, children, ...titleProps }) {
  return (
    <HeaderRow>
      <BackButton icon={backIcon} />
      <HeaderTitle variant="cardTitle" align="center" {...titleProps} />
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
  dogName: { marginTop: -2 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
