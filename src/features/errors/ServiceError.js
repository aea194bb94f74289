/**
 * The error that every remote service throws. `code` is the Firebase error code without its product
 * prefix, such as "permission-denied" or "invalid-credential"; no connection is "unavailable".
 */
export class ServiceError extends Error {
  constructor(code, message, details = null) {
    super(message);
    this.name = "ServiceError";
    this.code = code;
    this.details = details;
  }
}
