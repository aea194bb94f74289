import { RESEND_DELAY_MS } from "@/features/accounts/accountSchemas";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { selectCodeRequest, selectUser } from "@/store/selectors/sessionSelectors";
import { outboxCleared } from "@/store/slices/outboxSlice";
import { codeRequested, displayNameChanged, passwordPromptChanged } from "@/store/slices/sessionSlice";
import { signOut, startSession } from "./sessionThunks";

const DELETION_TIMEOUT_MS = 9 * MINUTE_MS;

export function signInWithPassword({ email, password }) {
  return async (dispatch, getState, { auth }) => {
    dispatch(startSession(await auth.signInWithPassword({ email, password })));
  };
}

async function saveDisplayName({ auth, callFunction }, displayName) {
  await callFunction("updateDisplayName", { displayName });
  await auth.reloadUser();
}

export function createAccount({ email, password, displayName }) {
  return async (dispatch, getState, services) => {
    const user = await services.auth.createAccount({ email, password });
    try {
      await saveDisplayName(services, displayName);
      dispatch(startSession({ ...user, displayName }));
    } catch {
      // The account exists, so the session starts without a name and the app asks for it again.
      dispatch(startSession(user));
    }
  };
}

export function updateDisplayName(displayName) {
  return async (dispatch, getState, services) => {
    await saveDisplayName(services, displayName);
    dispatch(displayNameChanged(displayName));
  };
}

/** Mails a sign-in code, unless this phone had one sent to the address within the last minute. */
export function requestSignInCode(email) {
  return async (dispatch, getState, { callFunction, getNow }) => {
    const lastRequest = selectCodeRequest(getState());
    if (lastRequest?.email === email && Math.abs(getNow() - lastRequest.sentAt) < RESEND_DELAY_MS) return;
    await callFunction("requestSignInCode", { email });
    dispatch(codeRequested({ email, sentAt: getNow() }));
  };
}

export function signInWithCode({ email, code, isPasswordReset }) {
  return async (dispatch, getState, { auth, callFunction }) => {
    const { token, wasPasswordReplaced } = await callFunction("verifySignInCode", { email, code });
    const user = await auth.signInWithToken(token);
    if (wasPasswordReplaced || isPasswordReset)
      dispatch(passwordPromptChanged(wasPasswordReplaced ? "replaced" : "forgotten"));
    dispatch(startSession(user));
  };
}

export function setPassword(password) {
  return async (dispatch, getState, { auth }) => {
    await auth.setPassword(password);
    // A password change revokes earlier sign-ins, so this phone signs in again to get a later auth_time.
    await auth.signInWithPassword({ email: selectUser(getState()).email, password });
    dispatch(passwordPromptChanged(null));
  };
}

export function deleteAccount() {
  return (dispatch, getState, { callFunction, syncEngine }) =>
    syncEngine.runWhilePaused(async () => {
      await callFunction("deleteAccount", {}, DELETION_TIMEOUT_MS);
      dispatch(outboxCleared());
      await dispatch(signOut());
    });
}
