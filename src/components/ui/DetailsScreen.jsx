import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";
import { Screen } from "./Screen";
import { DetailHeader } from "./ScreenHeader";

/** A form's layout without its controls. fields: [{ label, value }]; one without a value is left out. */
export function DetailsScreen({ title, summary, fields, notice, children }) {
  return (
    <Screen header={<DetailHeader title={title} backIcon="close" />}>
      {summary}
      <Card>
        {fields
          .filter((field) => field.value)
          .map(({ label, value }) => (
            <View key={label} accessible style={styles.field}>
              <AppText variant="control" color="textSecondary">
                {label}
              </AppText>
              <AppText selectable>{value}</AppText>
            </View>
          ))}
      </Card>
      {children}
      <Notice tone="neutral" icon="lock-outline" message={notice ?? "Only the owner can change this."} />
    </Screen>
  );
}

/** Shown in place of a record that was deleted, such as one opened from an old notification. */
export function MissingRecordScreen({ title }) {
  return (
    <Screen header={<DetailHeader title={title} backIcon="close" />}>
      <EmptyState
        icon="file-remove-outline"
        color="note"
        title="No longer here"
        message="This was deleted, perhaps on another phone."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
