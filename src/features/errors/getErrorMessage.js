const COMMON_MESSAGES = {
  unavailable: "Wagday can’t be reached. Check your connection and try again.",
  "resource-exhausted": "Too many tries. Wait a little and try again.",
  "too-many-requests": "Too many tries. Wait a little and try again.",
  unauthenticated: "Your session has ended. Sign out, then sign in again.",
  "unsynced-changes": "Some of what you logged hasn’t been sent yet. Let it sync first, then try again.",
  "storage-failed": "Some changes aren’t saved on this phone yet. Free up some space and try again.",
};
const DEFAULT_MESSAGE = "Something went wrong. Try again.";

/** Returns what the user reads for a ServiceError. messagesByCode adds or overrides codes for one screen. */
export function getErrorMessage(error, messagesByCode = {}) {
  return messagesByCode[error.code] ?? COMMON_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
}
