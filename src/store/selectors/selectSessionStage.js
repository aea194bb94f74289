import { selectSelectedDog } from "./dogSelectors";
import { selectIsRehydrated, selectUser } from "./sessionSelectors";
import { selectHasStorageError, selectIsRecentDataLoaded } from "./syncSelectors";

/** Returns which set of screens the session is ready for, or "loading" or "loadFailed". */
export function selectSessionStage(state) {
  if (!selectIsRehydrated(state)) return "loading";
  if (!selectUser(state)) return "signedOut";
  if (!selectIsRecentDataLoaded(state)) return selectHasStorageError(state) ? "loadFailed" : "loading";
  if (!selectUser(state).displayName) return "needsName";
  return selectSelectedDog(state) ? "dogSelected" : "noDogSelected";
}
