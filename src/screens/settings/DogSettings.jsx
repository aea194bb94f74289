import { useNavigation } from "@react-navigation/native";
import { DogAvatar } from "@/components/dogs/DogAvatar";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatAge, formatWeight } from "@/features/dogs/dogProfile";
import { useCalendar } from "@/hooks/useClock";
import { useIsOwner } from "@/hooks/useDog";
import { useWeightUnit } from "@/hooks/useWeightUnit";
import { ROUTES } from "@/navigation/routeNames";
import { formatCount, joinDetails } from "@/utils/text";

export function DogSettings({ dog }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { today, formatter } = useCalendar();
  const weightText = formatWeight(dog.weightKg, useWeightUnit(), formatter);
  const createOwnerLink = (routeName, params) =>
    isOwner ? () => navigation.navigate(routeName, params) : undefined;

  return (
    <RowGroup label={dog.name}>
      <ListRow
        leading={<DogAvatar dogId={dog.id} size={38} />}
        title="Profile"
        subtitle={
          joinDetails([dog.breed, formatAge(dog.birthDate, today.date), weightText]) || "No details yet"
        }
        onPress={createOwnerLink(ROUTES.dogForm, { dogId: dog.id })}
      />
      <ListRow
        icon="timer-outline"
        iconColor="pee"
        title="Potty routine"
        subtitle={`Every ${dog.pottyIntervalMin} min · usually ${dog.defaultPottyLocation}`}
        onPress={createOwnerLink(ROUTES.pottyRoutine)}
      />
      <ListRow
        icon="clipboard-text-outline"
        iconColor="walk"
        title="Care notes"
        subtitle="Instructions for a sitter"
        onPress={() => navigation.navigate(isOwner ? ROUTES.careNotesForm : ROUTES.careNotes)}
      />
      {isOwner && (
        <ListRow
          icon="account-multiple"
          iconColor="training"
          title="Members"
          subtitle={
            dog.memberIds.length > 1
              ? `You and ${formatCount(dog.memberIds.length - 1, "caregiver")}`
              : "Invite family, a sitter or a walker"
          }
          onPress={() => navigation.navigate(ROUTES.members)}
        />
      )}
      <ListRow
        icon="export-variant"
        iconColor="area"
        title="Export my data"
        subtitle="CSV or JSON"
        onPress={() => navigation.navigate(ROUTES.exportData)}
      />
    </RowGroup>
  );
}
