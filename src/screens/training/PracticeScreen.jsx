import { useDispatch, useSelector } from "react-redux";
import { useRepeatGuard } from "@/hooks/logging/useRepeatGuard";
import { useDog } from "@/hooks/useDog";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { localDogStateChanged } from "@/store/slices/localDogStateSlice";
import { createEntry } from "@/store/thunks/entryThunks";
import { PracticeCommandStep } from "./PracticeCommandStep";
import { PracticeScoreStep } from "./PracticeScoreStep";
import { PracticeStopwatchStep } from "./PracticeStopwatchStep";

/** params: { command? }. The session in progress is stored per dog, so it outlasts the app being killed. */
export function PracticeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const dogId = useDog().id;
  const { getNow, haptics } = useServices();
  const { showToast } = useToast();
  const { practice } = useSelector((state) => selectLocalDogState(state, dogId));
  const setPractice = (value) => dispatch(localDogStateChanged({ dogId, changes: { practice: value } }));
  // Start, Finish, Discard and Save share a position, so a double tap must not run two steps.
  const runStep = useRepeatGuard((step) => step());

  function closePractice(toast) {
    navigation.goBack();
    setPractice(null);
    showToast(toast);
  }

  const startPractice = (command) => setPractice({ command, startAt: getNow(), endAt: null });
  const finishPractice = () => setPractice({ ...practice, endAt: Math.max(getNow(), practice.startAt + 1) });
  const discardPractice = () =>
    closePractice({ message: "Practice discarded", onUndo: () => setPractice(practice) });

  function savePractice(fields) {
    dispatch(createEntry(dogId, { type: "training", ...fields }));
    haptics.playSuccess();
    closePractice({ message: `${fields.command} saved` });
  }

  if (!practice) {
    return (
      <PracticeCommandStep
        dogId={dogId}
        initialCommand={route.params?.command ?? ""}
        onStart={(command) => runStep(() => startPractice(command))}
      />
    );
  }
  if (practice.endAt === null) {
    return <PracticeStopwatchStep practice={practice} onFinish={() => runStep(finishPractice)} />;
  }
  return (
    <PracticeScoreStep
      practice={practice}
      onDraftChange={(draft) => setPractice({ ...practice, draft })}
      onSave={(fields) => runStep(() => savePractice(fields))}
      onDiscard={() => runStep(discardPractice)}
    />
  );
}
