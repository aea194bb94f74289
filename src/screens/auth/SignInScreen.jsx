import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { PasswordField } from "@/components/forms/PasswordField";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { signInSchema, signUpSchema } from "@/features/accounts/accountSchemas";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { createAccount, signInWithPassword } from "@/store/thunks/accountThunks";
import { AuthScreen } from "./AuthScreen";

const MISMATCH_MESSAGE =
  "That email and password don’t match an account. Check them, or create an account if you’re new.";
// Which code Auth returns depends on the project's e-mail enumeration protection.
const ERROR_MESSAGES = {
  "invalid-credential": MISMATCH_MESSAGE,
  "user-not-found": MISMATCH_MESSAGE,
  "wrong-password": MISMATCH_MESSAGE,
  "email-already-in-use": "This email already has an account. Sign in instead.",
  "user-disabled": "This account has been switched off.",
};

export function SignInScreen() {
  const dispatch = useDispatch();
  const [isSignUp, setIsSignUp] = useState(false);
  const form = useSchemaForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    (values) => dispatch(isSignUp ? createAccount(values) : signInWithPassword(values)),
    ERROR_MESSAGES,
  );

  function toggleSignUp() {
    setIsSignUp(!isSignUp);
    form.clearErrors();
    submission.clearError();
  }

  return (
    <AuthScreen title="Wagday" message="Your puppy’s day, one tap at a time">
      {isSignUp && (
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          autoComplete="given-name"
          autoCapitalize="words"
          autoFocus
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
      {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
      <Button
        label={isSignUp ? "Create account" : "Sign in"}
        isLoading={submission.isRunning}
        onPress={submission.submit}
      />
      {submission.errorMessage === MISMATCH_MESSAGE && (
        <Button label="Create an account with this email" variant="tonal" onPress={toggleSignUp} />
      )}
      <View style={styles.links}>
        <Button
          label={isSignUp ? "I already have an account" : "Create an account"}
          variant="text"
          onPress={toggleSignUp}
        />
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
