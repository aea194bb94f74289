import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ROUTES } from "@/navigation/routeNames";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { selectPendingCount } from "@/store/selectors/syncSelectors";
import { signOut } from "@/store/thunks/sessionThunks";
import { formatCount } from "@/utils/text";

function getSignOutMessage(pendingCount) {
  const clearingText =
    "Your dogs’ records and reminders are cleared from this phone, and come back when you sign in.";
  if (pendingCount === 0) return clearingText;
  return `${clearingText} ${formatCount(pendingCount, "unsynced change")} will stay here and be sent the next time you sign in on this phone.`;
}

export function AccountSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const pendingCount = useSelector(selectPendingCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup label="Account">
        <ListRow
          icon="account"
          iconColor="training"
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate(ROUTES.displayName)}
        />
        <ListRow
          icon="logout"
          iconColor="note"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={getSignOutMessage(pendingCount)}
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
