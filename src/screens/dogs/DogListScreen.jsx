import { useSelector } from "react-redux";
import { LostDogNotice } from "@/components/sync/LostDogNotice";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { Columns } from "@/components/ui/Columns";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { BackButton, PageHeader } from "@/components/ui/ScreenHeader";
import { SkeletonCards } from "@/components/ui/SkeletonCards";
import { Waves } from "@/components/ui/Waves";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useDog } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { selectDogs } from "@/store/selectors/dogSelectors";
import { selectHasDogList } from "@/store/selectors/syncSelectors";
import { DogCard } from "./DogCard";

export function DogListScreen({ navigation }) {
  const dogs = useSelector(selectDogs);
  const hasDogList = useSelector(selectHasDogList);
  const selectedDog = useDog();
  const isEmpty = dogs.length === 0 && hasDogList;
  const addButton = (
    <Button label="Add dog" icon="plus" onPress={() => navigation.navigate(ROUTES.dogForm)} />
  );
  const joinButton = (
    <Button
      label="Join with code"
      icon="qrcode-scan"
      variant="tonal"
      onPress={() => navigation.navigate(ROUTES.join)}
    />
  );

  return (
    <Screen
      background={<Waves />}
      header={
        <PageHeader title="Your dogs" leading={selectedDog && <BackButton />}>
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
        </PageHeader>
      }
      footer={
        !isEmpty && (
          <Columns>
            {addButton}
            {joinButton}
          </Columns>
        )
      }
    >
      <LostDogNotice />
      <SyncNotice />
      {dogs.map((dog) => (
        <DogCard key={dog.id} dog={dog} />
      ))}
      {dogs.length === 0 && !hasDogList && <SkeletonCards count={2} />}
      {isEmpty && (
        <EmptyState
          isLarge
          icon="dog-side"
          accents={[ENTRY_TYPES.play, ENTRY_TYPES.pee, ENTRY_TYPES.meal]}
          title="Add your first dog"
          message="Log potty breaks, walks and meals in one tap, and see the routine take shape."
        >
          {addButton}
          {joinButton}
        </EmptyState>
      )}
    </Screen>
  );
}
