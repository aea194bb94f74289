import pTimeout, { TimeoutError } from "p-timeout";
import { ServiceError } from "@/features/errors/ServiceError";
import { SECOND_MS } from "@/features/time/timeUnits";

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

// Each Firebase product reports a failed connection under a different code.
const CONNECTION_ERROR_CODES = [
  "auth/network-request-failed",
  "auth/timeout",
  "functions/internal",
  "functions/deadline-exceeded",
  "unknown",
];

function getErrorCode(error) {
  if (error instanceof TimeoutError || CONNECTION_ERROR_CODES.includes(error.code)) return "unavailable";
  return error.code?.split("/").at(-1) ?? "unknown";
}

/** Awaits a Firebase request with a timeout, and converts its failure to a ServiceError. */
export async function runRequest(requestPromise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  try {
    return await pTimeout(requestPromise, { milliseconds: timeoutMs });
  } catch (error) {
    throw new ServiceError(getErrorCode(error), error.message, error.details);
  }
}
