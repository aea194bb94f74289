import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { errorLogged } from "@/store/slices/errorLogSlice";

const MAX_ERROR_TEXT_LENGTH = 2000;

/** Adds the error to the local log when the user has opted in. */
export function logError(error) {
  return (dispatch, getState, { getNow }) => {
    if (!selectPreferences(getState()).isErrorLogEnabled) return;
    dispatch(
      errorLogged({ at: getNow(), text: String(error?.stack ?? error).slice(0, MAX_ERROR_TEXT_LENGTH) }),
    );
  };
}

/** Logs an error that may end the app, and resolves once the log is stored. */
export function logUncaughtError(error) {
  return async (dispatch, getState, { persistor }) => {
    dispatch(logError(error));
    await persistor.flush();
  };
}
