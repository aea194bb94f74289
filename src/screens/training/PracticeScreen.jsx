import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { NameField } from "@/components/entries/NameField";
import { ScoreField } from "@/components/entries/ScoreField";
import { StopwatchRing } from "@/components/entries/StopwatchRing";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { HeroRow } from "@/components/ui/HeroRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { formatShortDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import {
  MAX_UNCONFIRMED_MINUTES,
  practiceFinishSchema,
  practiceStartSchema,
} from "@/features/training/practiceSchemas";
import { useDog } from "@/hooks/useDog";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";
import { localDogStateChanged } from "@/store/slices/localDogStateSlice";
import { createEntry } from "@/store/thunks/entryThunks";
import { normalizeName } from "@/utils/text";

const FULL_RING_MS = 5 * MINUTE_MS;
const HEADER = <DetailHeader title="Practice" backIcon="chevron-down" />;

function CommandStep({ dogId, initialCommand, onStart }) {
  const form = useSchemaForm({ schema: practiceStartSchema, defaultValues: { command: initialCommand } });
  const { submit } = useFormSubmit(form, ({ command }) => onStart(normalizeName(command)));
  return (
    <Screen header={HEADER} footer={<Button label="Start" icon="play" color="training" onPress={submit} />}>
      <StopwatchRing type="training" timer={null} fullMs={FULL_RING_MS} caption="Ready when you are" />
      <Card>
        <NameField control={form.control} name="command" dogId={dogId} />
      </Card>
    </Screen>
  );
}

function StopwatchStep({ practice, onFinish }) {
  useKeepScreenAwake(true);
  return (
    <Screen
      header={HEADER}
      footer={<Button label="Finish" icon="stop" color="training" onPress={onFinish} />}
    >
      <StopwatchRing type="training" timer={practice} fullMs={FULL_RING_MS} caption={practice.command} />
      <Notice
        tone="neutral"
        message="The screen stays on while you practise. The stopwatch keeps going if you leave."
      />
    </Screen>
  );
}

function ScoreStep({ practice, onDraftChange, onSave, onDiscard }) {
  const { command, startAt, endAt, draft = { score: null, note: "", minutes: "" } } = practice;
  const stopwatchMinutes = Math.floor((endAt - startAt) / MINUTE_MS);
  const form = useSchemaForm({
    schema: practiceFinishSchema,
    defaultValues: draft,
    context: { stopwatchMinutes },
  });
  const { submit } = useFormSubmit(form, ({ score, note, minutes }) =>
    onSave({ command, startAt, endAt: minutes ? startAt + minutes * MINUTE_MS : endAt, score, note }),
  );

  // The draft is stored with the practice, so closing the screen loses nothing.
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange({ ...values }) }),
    [form, onDraftChange],
  );

  return (
    <Screen
      header={HEADER}
      footer={
        <Columns>
          <Button label="Discard" variant="tonal" color="danger" onPress={onDiscard} />
          <Button label="Save" color="training" onPress={submit} />
        </Columns>
      }
    >
      <Card>
        <HeroRow
          icon="whistle"
          color="training"
          title={command}
          subtitle={`Stopwatch: ${formatShortDuration(endAt - startAt)}`}
        />
      </Card>
      <Card>
        {stopwatchMinutes > MAX_UNCONFIRMED_MINUTES && (
          <TextField
            control={form.control}
            name="minutes"
            label="How long was it really?"
            hint="The stopwatch may have been left running."
            inputMode="numeric"
            unit="min"
          />
        )}
        <ScoreField control={form.control} />
        <TextField control={form.control} name="note" label="Note" placeholder="Optional" multiline />
      </Card>
    </Screen>
  );
}

/** params: { command? }. The session in progress is stored per dog, so it outlasts the app being killed. */
export function PracticeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const dogId = useDog().id;
  const { getNow, haptics } = useServices();
  const { showToast } = useToast();
  const { practice } = useSelector((state) => selectLocalDogState(state, dogId));
  const setPractice = (value) => dispatch(localDogStateChanged({ dogId, changes: { practice: value } }));

  function closePractice(toast) {
    navigation.goBack();
    setPractice(null);
    showToast(toast);
  }

  function savePractice(fields) {
    dispatch(createEntry(dogId, { type: "training", ...fields }));
    haptics.playSuccess();
    closePractice({ message: `${fields.command} saved` });
  }

  if (!practice) {
    return (
      <CommandStep
        dogId={dogId}
        initialCommand={route.params?.command ?? ""}
        onStart={(command) => setPractice({ command, startAt: getNow(), endAt: null })}
      />
    );
  }
  if (practice.endAt === null) {
    return (
      <StopwatchStep
        practice={practice}
        onFinish={() => setPractice({ ...practice, endAt: Math.max(getNow(), practice.startAt + 1) })}
      />
    );
  }
  return (
    <ScoreStep
      practice={practice}
      onDraftChange={(draft) => setPractice({ ...practice, draft })}
      onSave={savePractice}
      onDiscard={() => closePractice({ message: "Practice discarded", onUndo: () => setPractice(practice) })}
    />
  );
}
