import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFunctions } from "firebase/functions";

/** Keeps the Auth session in `storage`, so that it outlasts a relaunch. */
export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}

export function initializeFirebase({ config, persistence, appName }) {
  const app = initializeApp(config, appName);
  return { app, auth: initializeAuth(app, { persistence }), functions: getFunctions(app) };
}
