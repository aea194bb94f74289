import { displayNameChanged } from "@/store/slices/sessionSlice";
import { startSession } from "./sessionThunks";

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
