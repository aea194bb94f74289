const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** The value for a document's deleteAt field, after which Firestore's TTL policy removes it. */
function getDeleteAt(lifetimeMs) {
  return new Date(Date.now() + lifetimeMs);
}

module.exports = { MINUTE_MS, HOUR_MS, DAY_MS, getDeleteAt };
