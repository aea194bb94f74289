import { useDispatch } from "react-redux";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { careNotesSchema } from "@/features/dogs/dogSchemas";
import { useDog } from "@/hooks/useDog";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { updateDog } from "@/store/thunks/dogThunks";

export function CareNotesFormScreen() {
  const dispatch = useDispatch();
  const dog = useDog();
  const form = useSchemaForm({ schema: careNotesSchema, defaultValues: { careNotes: dog.careNotes ?? "" } });
  return (
    <FormScreen title="Care notes" form={form} onSave={(values) => dispatch(updateDog(dog.id, values))}>
      <Card>
        <TextField
          control={form.control}
          name="careNotes"
          label="What a sitter should know"
          placeholder="Meals, cue words, where the lead is, who to call"
          hint="Everyone who helps can open these from Today."
          multiline
          style={{ minHeight: 180 }}
        />
      </Card>
    </FormScreen>
  );
}
