import { randomUUID } from "node:crypto";
import { deleteApp, getApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { setLogLevel as setLiteLogLevel } from "firebase/firestore/lite";
import { createEmulatorServices } from "../../dev/createEmulatorServices";
import { adminFirestore } from "../../dev/seed/emulatorAdmin";
import { TEST_PASSWORD } from "../../dev/seed/testLogins";

// Denied requests are expected, and each would log a warning.
setLogLevel("silent");
setLiteLogLevel("silent");

const appNames = [];

/** Returns the production Firebase services on a new Firebase app, signed in as `user` when one is given. */
export async function connectToEmulators(user, options) {
  appNames.push(randomUUID());
  const services = createEmulatorServices({
    persistence: inMemoryPersistence,
    appName: appNames.at(-1),
    ...options,
  });
  if (user) await services.auth.signInWithPassword({ email: user.email, password: TEST_PASSWORD });
  return services;
}

export async function callFunctionAs(user, name, data) {
  return (await connectToEmulators(user)).callFunction(name, data);
}

export async function disconnectFromEmulators() {
  await Promise.all(appNames.map((name) => deleteApp(getApp(name))));
  await adminFirestore.terminate();
}
