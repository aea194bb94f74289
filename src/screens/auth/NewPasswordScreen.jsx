import { useDispatch, useSelector } from "react-redux";
import { PasswordField } from "@/components/forms/PasswordField";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { passwordFormSchema } from "@/features/accounts/accountSchemas";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { selectPasswordPrompt } from "@/store/selectors/sessionSelectors";
import { passwordPromptChanged } from "@/store/slices/sessionSlice";
import { setPassword } from "@/store/thunks/accountThunks";
import { AUTH_ERROR_MESSAGES } from "./authErrorMessages";
import { AuthScreen } from "./AuthScreen";

const PROMPT_MESSAGES = {
  forgotten: "You’re signed in. Choose a password for next time.",
  replaced:
    "This is the first time you’ve confirmed your email. In case someone else registered it, the old password no longer works and other phones were signed out.",
};

export function NewPasswordScreen() {
  const dispatch = useDispatch();
  const prompt = useSelector(selectPasswordPrompt);
  const form = useSchemaForm({ schema: passwordFormSchema, defaultValues: { password: "" } });
  const submission = useFormSubmit(
    form,
    ({ password }) => dispatch(setPassword(password)),
    AUTH_ERROR_MESSAGES,
  );

  return (
    <AuthScreen title="Set a password" message={PROMPT_MESSAGES[prompt]}>
      <PasswordField control={form.control} label="New password" isNew onSubmitEditing={submission.submit} />
      {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
      <Button label="Save password" isLoading={submission.isRunning} onPress={submission.submit} />
      <Button label="Not now" variant="text" onPress={() => dispatch(passwordPromptChanged(null))} />
    </AuthScreen>
  );
}
