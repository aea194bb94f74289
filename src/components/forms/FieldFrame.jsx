import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }) {
  return (
    <View style={styles.field}>
      {label && <AppText variant="control">{label}</AppText>}
      {children}
      {errorMessage && (
        <AppText variant="secondary" color="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
});
