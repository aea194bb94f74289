import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsRecordPending } from "@/store/selectors/syncSelectors";
import { createStyleHook } from "@/theme/useTheme";

/** Shows while the record has a change that the server has not acknowledged. */
export function PendingDot({ collection, record }) {
  const styles = useStyles();
  const isPending = useSelector((state) => selectIsRecordPending(state, record.dogId, collection, record.id));
  return isPending ? <View accessible role="img" aria-label="Not synced yet" style={styles.dot} /> : null;
}

const useStyles = createStyleHook((colors) => ({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.pee },
}));
