import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useIsOwner } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { selectCaregivers } from "@/store/selectors/dogSelectors";
import { deleteDog } from "@/store/thunks/dogThunks";
import { leaveDog } from "@/store/thunks/memberThunks";
import { joinWithAnd } from "@/utils/text";

const DANGER_COLORS = { iconColor: "danger", titleColor: "danger" };

/** Deletes the dog for its owner, and leaves it for a caregiver. */
function RemoveDogRow({ dog }) {
  const dispatch = useDispatch();
  const isOwner = useIsOwner();
  const caregivers = useSelector((state) => selectCaregivers(state, dog.id));
  const [isConfirming, setIsConfirming] = useState(false);
  const memberNames = joinWithAnd(["you", ...caregivers.map((member) => member.displayName)]);
  const { verb, icon, message, createThunk } = isOwner
    ? {
        verb: "Delete",
        icon: "trash-can-outline",
        message: `The profile, log and health records are deleted for ${memberNames}. This can’t be undone.`,
        createThunk: deleteDog,
      }
    : {
        verb: "Leave",
        icon: "exit-run",
        message:
          "The records are cleared from this phone. What you logged stays with the household, and you’d need a new invite to come back.",
        createThunk: leaveDog,
      };

  return (
    <>
      <ListRow
        icon={icon}
        {...DANGER_COLORS}
        title={`${verb} ${dog.name}`}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${verb} ${dog.name}?`}
          message={message}
          confirmLabel={verb}
          onConfirm={() => dispatch(createThunk(dog.id))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DangerSettings({ dog }) {
  const navigation = useNavigation();
  return (
    <RowGroup label="Can’t be undone">
      {dog && <RemoveDogRow dog={dog} />}
      <ListRow
        icon="account-remove-outline"
        {...DANGER_COLORS}
        title="Delete account"
        onPress={() => navigation.navigate(ROUTES.deleteAccount)}
      />
    </RowGroup>
  );
}
