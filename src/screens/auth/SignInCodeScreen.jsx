import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { BackButton, HeaderRow } from "@/components/ui/ScreenHeader";
import { RESEND_DELAY_MS, SIGN_IN_CODE_LENGTH } from "@/features/accounts/accountSchemas";
import { formatStopwatch } from "@/features/time/formatDuration";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useElapsedMs } from "@/hooks/useClock";
import { selectCodeRequest } from "@/store/selectors/sessionSelectors";
import { requestSignInCode, signInWithCode } from "@/store/thunks/accountThunks";
import { AUTH_ERROR_MESSAGES } from "./authErrorMessages";
import { AuthScreen } from "./AuthScreen";
import { CodeInput } from "./CodeInput";

function ResendButton({ sentAt, ...buttonProps }) {
  const remainingMs = RESEND_DELAY_MS - useElapsedMs({ startAt: sentAt, endAt: null });
  if (remainingMs <= 0) return <Button label="Send a new code" variant="text" {...buttonProps} />;
  return (
    <AppText variant="secondary" align="center" isTabular>
      You can ask for a new code in {formatStopwatch(remainingMs)}
    </AppText>
  );
}

/** params: { isPasswordReset }. */
export function SignInCodeScreen({ route }) {
  const { isPasswordReset } = route.params;
  const dispatch = useDispatch();
  const { email, sentAt } = useSelector(selectCodeRequest);
  const [code, setCode] = useState("");
  const verification = useAsyncAction(
    (typedCode) => dispatch(signInWithCode({ email, code: typedCode, isPasswordReset })),
    AUTH_ERROR_MESSAGES,
  );
  const resending = useAsyncAction(() => dispatch(requestSignInCode(email)), AUTH_ERROR_MESSAGES);
  const errorMessage = verification.errorMessage ?? resending.errorMessage;

  function changeCode(typedCode) {
    setCode(typedCode);
    verification.clearError();
    if (typedCode.length === SIGN_IN_CODE_LENGTH && typedCode !== code) verification.run(typedCode);
  }

  function resendCode() {
    changeCode("");
    resending.run();
  }

  return (
    <AuthScreen
      header={
        <HeaderRow>
          <BackButton />
        </HeaderRow>
      }
      title="Check your email"
      message={`We sent a six-digit code to ${email}. It works for 10 minutes.`}
    >
      <CodeInput value={code} isInvalid={verification.errorCode === "not-found"} onChange={changeCode} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label="Continue"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => verification.run(code)}
      />
      <ResendButton sentAt={sentAt} isLoading={resending.isRunning} onPress={resendCode} />
    </AuthScreen>
  );
}
