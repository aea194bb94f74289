import { useEffect } from "react";
import { ScoreField } from "@/components/entries/ScoreField";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { HeroRow } from "@/components/ui/HeroRow";
import { formatShortDuration } from "@/features/time/formatDuration";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { MAX_UNCONFIRMED_MINUTES, practiceFinishSchema } from "@/features/training/practiceSchemas";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { PracticeFrame } from "./PracticeFrame";

export function PracticeScoreStep({ practice, onDraftChange, onSave, onDiscard }) {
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
    <PracticeFrame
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
    </PracticeFrame>
  );
}
