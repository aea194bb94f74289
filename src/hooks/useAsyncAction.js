import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { getErrorMessage } from "@/features/errors/getErrorMessage";
import { logError } from "@/store/thunks/errorLogThunks";
import { useServices } from "./useServices";

/** Tracks an asynchronous action for a button. `run` never rejects, and ignores a call while one is in progress. */
export function useAsyncAction(action, messagesByCode) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      dispatch(logError(actionError));
      haptics.playError();
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {
    run,
    isRunning,
    errorCode: error?.code,
    errorMessage: error && getErrorMessage(error, messagesByCode),
    clearError: () => setError(null),
  };
}
