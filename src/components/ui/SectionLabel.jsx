import { StyleSheet } from "react-native";
import { AppText } from "./AppText";

export function SectionLabel({ children }) {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginHorizontal: 2 },
});
