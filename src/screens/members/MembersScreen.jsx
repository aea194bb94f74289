import { sort } from "d3-array";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { getLocalDate } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { selectCaregivers } from "@/store/selectors/dogSelectors";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { removeMember } from "@/store/thunks/memberThunks";
import { InviteCard } from "./InviteCard";

export function MembersScreen() {
  const dispatch = useDispatch();
  const dog = useDog();
  const { timeZone, formatter } = useCalendar();
  const user = useSelector(selectUser);
  const caregivers = sort(
    useSelector((state) => selectCaregivers(state, dog.id)),
    (member) => member.joinedAt,
  );
  const [memberToRemove, setMemberToRemove] = useState(null);

  async function confirmRemoval() {
    await dispatch(removeMember(dog.id, memberToRemove.id));
    setMemberToRemove(null);
  }

  return (
    <Screen header={<DetailHeader title="Members" isAboutDog />}>
      {/* A join uses the shown code up and a removal revokes it, so either one resets the card. */}
      <InviteCard key={dog.memberIds.join()} dog={dog} />
      <RowGroup label="Who has access">
        <ListRow icon="shield-account" title={user.displayName} subtitle="Owner · you" />
        {caregivers.map((member) => (
          <ListRow
            key={member.id}
            icon="account"
            iconColor="training"
            title={member.displayName}
            subtitle="Caregiver"
            detail={`Joined ${formatter.formatDatePhrase(getLocalDate(member.joinedAt, timeZone))}`}
            controls={
              <Button
                label="Remove"
                aria-label={`Remove ${member.displayName}`}
                variant="tonal"
                color="danger"
                isSmall
                onPress={() => setMemberToRemove(member)}
              />
            }
          />
        ))}
      </RowGroup>
      {memberToRemove && (
        <ConfirmSheet
          title={`Remove ${memberToRemove.displayName}?`}
          message={`${dog.name}’s records are cleared from their phone. What they logged stays, and any unused invite codes stop working.`}
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onCancel={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}
