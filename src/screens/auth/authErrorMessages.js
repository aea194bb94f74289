export const MISMATCH_MESSAGE =
  "That email and password don’t match an account. Check them, or create an account if you’re new.";

export const AUTH_ERROR_MESSAGES = {
  // Which of these three Auth returns depends on the project's e-mail enumeration protection.
  "invalid-credential": MISMATCH_MESSAGE,
  "user-not-found": MISMATCH_MESSAGE,
  "wrong-password": MISMATCH_MESSAGE,
  "email-already-in-use": "This email already has an account. Sign in instead.",
  "user-disabled": "This account has been switched off.",
  "requires-recent-login": "That code was used too long ago. Sign out and choose Forgot password again.",
  "not-found": "Code not valid",
  aborted: "The email couldn’t be sent. Check the address and try again.",
};
