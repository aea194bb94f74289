import { DogAvatar } from "@/components/dogs/DogAvatar";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { useDog, useIsOwner, useMemberName } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { formatInlineName } from "@/utils/text";

export function CareNotesScreen({ navigation }) {
  const dog = useDog();
  const isOwner = useIsOwner();
  const ownerName = useMemberName(dog.id, dog.ownerId);
  return (
    <Screen
      header={
        <DetailHeader title="Care notes">
          {isOwner && (
            <IconButton
              icon="pencil-outline"
              label="Edit"
              onPress={() => navigation.navigate(ROUTES.careNotesForm)}
            />
          )}
        </DetailHeader>
      }
    >
      {dog.careNotes ? (
        <>
          <RowGroup>
            <ListRow
              leading={<DogAvatar dogId={dog.id} size={44} />}
              title={`Looking after ${dog.name}`}
              subtitle={`Written by ${formatInlineName(ownerName)}`}
            />
          </RowGroup>
          <Card>
            <AppText selectable>{dog.careNotes}</AppText>
          </Card>
        </>
      ) : (
        <EmptyState
          icon="clipboard-text-outline"
          title="No care notes"
          message="The owner’s instructions for a sitter show here."
        />
      )}
    </Screen>
  );
}
