import { ServiceError } from "@/features/errors/ServiceError";
import { signedOut } from "@/store/actions";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { selectPendingCount } from "@/store/selectors/syncSelectors";
import { displayNameChanged, signedIn } from "@/store/slices/sessionSlice";
import { logError } from "./errorLogThunks";

/** Resumes the stored session from local data, without waiting for Auth or the network. */
export function restoreSession() {
  return (dispatch, getState, { syncEngine }) => {
    if (selectUser(getState())) syncEngine.start();
  };
}

/** user: { id, email, displayName }, already signed in to Auth. Of overlapping sign-ins, the first counts. */
export function startSession(user) {
  return (dispatch, getState, { syncEngine }) => {
    if (selectUser(getState())) return;
    dispatch(signedIn(user));
    syncEngine.start();
  };
}

/** Clears the user's local data. The outbox stays in storage and is sent at their next sign-in. */
export function signOut() {
  return async (dispatch, getState, { auth, syncEngine, persistor, deleteSharedFiles }) => {
    const isStored = await syncEngine.flushWrites();
    const pendingCount = selectPendingCount(getState());
    if (!isStored && pendingCount > 0) {
      throw new ServiceError(
        "storage-failed",
        `Sign-out refused: ${pendingCount} outbox items are not stored`,
      );
    }
    await syncEngine.stop({ shouldClearData: true });
    dispatch(signedOut());
    await auth.signOut();
    await persistor.flush();
    deleteSharedFiles();
  };
}

/** Ends the session when Auth no longer has its user, as after a revocation or an account deletion. */
export function handleAuthChange(authUser) {
  return (dispatch, getState) => {
    if (authUser?.id !== selectUser(getState()).id) {
      dispatch(signOut()).catch((error) => dispatch(logError(error)));
    } else if (authUser.displayName) {
      dispatch(displayNameChanged(authUser.displayName));
    }
  };
}
