import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { DogAvatar } from "@/components/dogs/DogAvatar";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { SkeletonCards } from "@/components/ui/SkeletonCards";
import { selectCaregivers, selectDogs } from "@/store/selectors/dogSelectors";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { selectHasDogList } from "@/store/selectors/syncSelectors";
import { deleteAccount } from "@/store/thunks/accountThunks";
import { joinWithAnd } from "@/utils/text";

function AffectedDogRow({ dog, isOwned }) {
  const names = useSelector((state) => selectCaregivers(state, dog.id)).map((member) => member.displayName);
  const othersText = names.length > 0 ? ` ${joinWithAnd(names)} will lose them too.` : "";
  return (
    <ListRow
      leading={<DogAvatar dogId={dog.id} size={44} />}
      title={dog.name}
      subtitle={
        isOwned ? `All records are deleted.${othersText}` : "You leave. What you logged stays with the owner."
      }
    />
  );
}

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const dogs = useSelector(selectDogs);
  const hasDogList = useSelector(selectHasDogList);
  const [isConfirming, setIsConfirming] = useState(false);
  const ownedNames = dogs.filter((dog) => dog.ownerId === user.id).map((dog) => dog.name);

  return (
    <Screen
      header={<DetailHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          color="danger"
          isDisabled={!hasDogList}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <EmptyState
        icon="account-remove-outline"
        color="danger"
        title="This is permanent"
        message={`The account ${user.email} will be deleted. To keep a copy, use Export my data in Settings first.`}
      />
      {!hasDogList && <SkeletonCards count={1} />}
      {dogs.length > 0 && (
        <RowGroup label="What happens to your dogs">
          {dogs.map((dog) => (
            <AffectedDogRow key={dog.id} dog={dog} isOwned={dog.ownerId === user.id} />
          ))}
        </RowGroup>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={`${ownedNames.length > 0 ? `This also deletes ${joinWithAnd(ownedNames)}, for everyone. ` : ""}It can’t be undone.`}
          confirmLabel="Delete for good"
          onConfirm={() => dispatch(deleteAccount())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
