import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { Notice } from "@/components/ui/Notice";
import { ROUTES } from "@/navigation/routeNames";
import { selectIsOnline, selectPendingCount, selectRefusedCount } from "@/store/selectors/syncSelectors";
import { formatCount } from "@/utils/text";

/** The quiet strip that shows while the phone is offline or the server has refused a change. */
export function SyncNotice() {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const refusedCount = useSelector(selectRefusedCount);

  if (!isOnline) {
    const detail =
      pendingCount > 0 ? `${formatCount(pendingCount, "change")} will sync later.` : "You can keep logging.";
    return <Notice tone="neutral" icon="cloud-off-outline" message={`Offline. ${detail}`} />;
  }
  if (refusedCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      message={`${formatCount(refusedCount, "change")} couldn’t be synced.`}
      actionLabel="Review"
      onAction={() => navigation.navigate(ROUTES.syncStatus)}
    />
  );
}
