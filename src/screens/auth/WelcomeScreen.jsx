import { useDispatch } from "react-redux";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { displayNameFormSchema } from "@/features/accounts/accountSchemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { updateDisplayName } from "@/store/thunks/accountThunks";
import { signOut } from "@/store/thunks/sessionThunks";
import { AuthScreen } from "./AuthScreen";
import { DisplayNameField } from "./DisplayNameField";

/** Asks for the name of an account that has none yet. */
export function WelcomeScreen() {
  const dispatch = useDispatch();
  const form = useSchemaForm({ schema: displayNameFormSchema, defaultValues: { displayName: "" } });
  const submission = useFormSubmit(form, ({ displayName }) => dispatch(updateDisplayName(displayName)));
  const signOutAction = useAsyncAction(() => dispatch(signOut()));
  const errorMessage = submission.errorMessage ?? signOutAction.errorMessage;

  return (
    <AuthScreen
      title="Welcome"
      message="Your name shows beside what you log, so everyone knows who did what."
    >
      <DisplayNameField control={form.control} onSubmitEditing={submission.submit} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Continue" isLoading={submission.isRunning} onPress={submission.submit} />
      <Button label="Use another account" variant="text" onPress={() => signOutAction.run()} />
    </AuthScreen>
  );
}
