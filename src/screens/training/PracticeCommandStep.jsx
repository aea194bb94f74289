import { NameField } from "@/components/entries/NameField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { practiceStartSchema } from "@/features/training/practiceSchemas";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { normalizeName } from "@/utils/text";
import { PracticeFrame, PracticeRing } from "./PracticeFrame";

export function PracticeCommandStep({ dogId, initialCommand, onStart }) {
  const form = useSchemaForm({ schema: practiceStartSchema, defaultValues: { command: initialCommand } });
  const { submit } = useFormSubmit(form, ({ command }) => onStart(normalizeName(command)));
  return (
    <PracticeFrame footer={<Button label="Start" icon="play" color="training" onPress={submit} />}>
      <PracticeRing practice={null} caption="Ready when you are" />
      <Card>
        <NameField control={form.control} name="command" dogId={dogId} />
      </Card>
    </PracticeFrame>
  );
}
