import { selectSelectedDog } from "./dogSelectors";
import { selectIsRehydrated, selectPasswordPrompt, selectUser } from "./sessionSelectors";
import { selectHasStorageError, selectIsRecentDataLoaded } from "./syncSelectors";

/** Returns which set of screens the session is ready for, or "loading" or "loadFailed". */
export function selectSessionStage(state) {
  if (!selectIsRehydrated(state)) return "loading";
  if (!selectUser(state)) return "signedOut";
  if (!selectIsRecentDataLoaded(state)) return selectHasStorageError(state) ? "loadFailed" : "loading";
  if (!selectUser(state).displayName) return "needsName";
  if (selectPasswordPrompt(state)) return "needsPassword";
  return selectSelectedDog(state) ? "dogSelected" : "noDogSelected";
}
