import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseServices } from "@/services/firebase/createFirebaseServices";
import { initializeFirebase } from "@/services/firebase/initializeFirebase";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "./settings";

/** The production Firebase services, pointed at the emulators. */
export function createEmulatorServices({
  host = LOOPBACK_HOST,
  firestorePort = PORTS.firestore,
  persistence,
  appName,
}) {
  const firebase = initializeFirebase({
    config: { apiKey: "demo-key", projectId: PROJECT_ID },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, host, PORTS.functions);
  return createFirebaseServices({
    ...firebase,
    firestoreSettings: { host: `${host}:${firestorePort}`, ssl: false },
  });
}
