import { useDispatch, useSelector } from "react-redux";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { displayNameFormSchema } from "@/features/accounts/accountSchemas";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { updateDisplayName } from "@/store/thunks/accountThunks";

export function DisplayNameScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const form = useSchemaForm({
    schema: displayNameFormSchema,
    defaultValues: { displayName: user.displayName },
  });
  return (
    <FormScreen
      title="Your name"
      form={form}
      onSave={({ displayName }) => dispatch(updateDisplayName(displayName))}
    >
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label="Name"
          hint="The people you share a dog with see this beside what you log."
          autoCapitalize="words"
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
