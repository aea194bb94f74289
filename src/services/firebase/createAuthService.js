import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";
import { runRequest } from "./runRequest";

function convertUser({ uid, email, displayName }) {
  return { id: uid, email, displayName: displayName ?? null };
}

async function getSignedInUser(credentialPromise) {
  return convertUser((await runRequest(credentialPromise)).user);
}

export function createAuthService(auth) {
  return {
    signInWithPassword: ({ email, password }) =>
      getSignedInUser(signInWithEmailAndPassword(auth, email, password)),
    createAccount: ({ email, password }) =>
      getSignedInUser(createUserWithEmailAndPassword(auth, email, password)),
    signInWithToken: (token) => getSignedInUser(signInWithCustomToken(auth, token)),
    setPassword: (password) => runRequest(updatePassword(auth.currentUser, password)),
    reloadUser: () => runRequest(reload(auth.currentUser)),
    signOut: () => signOut(auth),
    subscribeToUser: (onUser) => onAuthStateChanged(auth, (user) => onUser(user && convertUser(user))),
  };
}
