import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Notice } from "@/components/ui/Notice";
import { selectHasStorageError } from "@/store/selectors/syncSelectors";
import { retrySync } from "@/store/thunks/syncThunks";
import { SPACING } from "@/theme/metrics";

export function StorageErrorNotice() {
  const dispatch = useDispatch();
  if (!useSelector(selectHasStorageError)) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="danger"
        message="Your latest changes aren’t saved on this phone. Free up some space, then retry."
        actionLabel="Retry"
        onAction={() => dispatch(retrySync())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter, paddingBottom: 6 },
});
