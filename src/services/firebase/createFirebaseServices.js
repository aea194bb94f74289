import { httpsCallable } from "firebase/functions";
import { SECOND_MS } from "@/features/time/timeUnits";
import { createAuthService } from "./createAuthService";
import { createDatabaseListeners } from "./createDatabaseListeners";
import { createDatabaseRequests } from "./createDatabaseRequests";
import { runRequest } from "./runRequest";

const DEFAULT_FUNCTION_TIMEOUT_MS = 60 * SECOND_MS;

/** Wraps initialised Firebase instances in the auth, database and callFunction services. */
export function createFirebaseServices({ app, auth, functions, firestoreSettings = {} }) {
  return {
    auth: createAuthService(auth),
    database: {
      ...createDatabaseRequests(app, firestoreSettings),
      ...createDatabaseListeners(app, firestoreSettings),
    },
    async callFunction(name, data, timeoutMs = DEFAULT_FUNCTION_TIMEOUT_MS) {
      const result = await runRequest(
        httpsCallable(functions, name, { timeout: timeoutMs })(data),
        timeoutMs,
      );
      return result.data;
    },
  };
}
