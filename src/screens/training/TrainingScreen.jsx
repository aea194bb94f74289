import { useSelector } from "react-redux";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { PracticeBanner } from "@/components/training/PracticeBanner";
import { AppPressable } from "@/components/ui/AppPressable";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { PageHeader } from "@/components/ui/ScreenHeader";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useDog, useIsDogLoading } from "@/hooks/useDog";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ROUTES } from "@/navigation/routeNames";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { selectCommands, selectGoodCitizenProgress } from "@/store/selectors/trainingSelectors";
import { CommandCard } from "./CommandCard";
import { GoodCitizenHeader } from "./GoodCitizenHeader";

export function TrainingScreen({ navigation }) {
  const dog = useDog();
  const commands = useFocusedSelector((state) => selectCommands(state, dog.id));
  const progress = useSelector((state) => selectGoodCitizenProgress(state, dog.id));
  const isLoading = useIsDogLoading();
  const { practice } = useSelector((state) => selectLocalDogState(state, dog.id));
  const openPractice = () => navigation.navigate(ROUTES.practice);

  return (
    <Screen
      header={
        <PageHeader title="Training" isAboutDog>
          {!practice && (
            <Button label="Practise" icon="play" color="training" isSmall onPress={openPractice} />
          )}
        </PageHeader>
      }
    >
      <PracticeBanner dogId={dog.id} />
      <SyncNotice />
      {isLoading ? (
        <DownloadProgressCard dog={dog} />
      ) : (
        <>
          <AppPressable isWide onPress={() => navigation.navigate(ROUTES.goodCitizen)}>
            <GoodCitizenHeader progress={progress} title="Good citizen">
              <Icon name="chevron-right" color="textSecondary" />
            </GoodCitizenHeader>
          </AppPressable>
          <SectionLabel>Commands</SectionLabel>
          {commands.map((command) => (
            <CommandCard key={command.key} command={command} />
          ))}
        </>
      )}
    </Screen>
  );
}
