import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { PasswordField } from "@/components/forms/PasswordField";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { normalizeEmail, signInSchema, signUpSchema } from "@/features/accounts/accountSchemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { ROUTES } from "@/navigation/routeNames";
import { selectPendingRoute } from "@/store/selectors/sessionSelectors";
import { createAccount, requestSignInCode, signInWithPassword } from "@/store/thunks/accountThunks";
import { AUTH_ERROR_MESSAGES, MISMATCH_MESSAGE } from "./authErrorMessages";
import { AuthScreen } from "./AuthScreen";
import { DisplayNameField } from "./DisplayNameField";

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const [isSignUp, setIsSignUp] = useState(false);
  const form = useSchemaForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    (values) => dispatch(isSignUp ? createAccount(values) : signInWithPassword(values)),
    AUTH_ERROR_MESSAGES,
  );
  const codeRequest = useAsyncAction(requestCode, AUTH_ERROR_MESSAGES);
  const hasInvite = useSelector(selectPendingRoute)?.name === ROUTES.join;
  const errorMessage = submission.errorMessage ?? codeRequest.errorMessage;

  async function requestCode(params) {
    submission.clearError();
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    await dispatch(requestSignInCode(normalizeEmail(form.getValues("email"))));
    navigation.navigate(ROUTES.signInCode, params);
  }

  function toggleSignUp() {
    setIsSignUp(!isSignUp);
    form.clearErrors();
    submission.clearError();
  }

  return (
    <AuthScreen title="Wagday" message="Your puppy’s day, one tap at a time">
      {hasInvite && (
        <Notice
          icon="ticket-confirmation-outline"
          message="Sign in or create an account to accept your invite."
        />
      )}
      {isSignUp && (
        <DisplayNameField
          control={form.control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("email")}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField control={form.control} isNew={isSignUp} onSubmitEditing={submission.submit} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={isSignUp ? "Create account" : "Sign in"}
        isLoading={submission.isRunning}
        onPress={submission.submit}
      />
      {submission.errorMessage === MISMATCH_MESSAGE && (
        <Button label="Create an account with this email" variant="tonal" onPress={toggleSignUp} />
      )}
      <Button
        label="Email me a code instead"
        variant="tonal"
        isLoading={codeRequest.isRunning}
        onPress={() => codeRequest.run({ isPasswordReset: false })}
      />
      <View style={styles.links}>
        <Button
          label={isSignUp ? "I already have an account" : "Create an account"}
          variant="text"
          onPress={toggleSignUp}
        />
        {!isSignUp && (
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => codeRequest.run({ isPasswordReset: true })}
          />
        )}
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -6,
    marginBottom: -10,
  },
});
