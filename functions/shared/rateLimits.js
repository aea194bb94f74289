const { FieldValue, getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { getDeleteAt } = require("./durations");

// A limit is { key, maxCount, windowMs }: at most maxCount attempts in any window of windowMs.
const getLimitReference = ({ key }) => getFirestore().doc(`rateLimits/${key}`);

/** Throws resource-exhausted when the limit is reached. Otherwise returns a function that records an attempt. */
async function checkRateLimit(transaction, limit, now = Date.now()) {
  const { maxCount, windowMs } = limit;
  const storedTimes = (await transaction.get(getLimitReference(limit))).get("attemptTimes") ?? [];
  const attemptTimes = storedTimes.filter((at) => at > now - windowMs);
  if (attemptTimes.length >= maxCount) {
    throw new HttpsError(
      "resource-exhausted",
      `The limit of ${maxCount} attempts in ${windowMs} ms is reached`,
    );
  }
  return () =>
    transaction.set(getLimitReference(limit), {
      attemptTimes: [...attemptTimes, now],
      deleteAt: getDeleteAt(windowMs),
    });
}

/** Records one attempt against every limit, or none. Returns a function that takes it back from some of them. */
async function consumeRateLimits(limits) {
  const now = Date.now();
  await getFirestore().runTransaction(async (transaction) => {
    const recorders = await Promise.all(limits.map((limit) => checkRateLimit(transaction, limit, now)));
    recorders.forEach((recordAttempt) => recordAttempt());
  });
  return (refundedLimits) =>
    Promise.all(
      refundedLimits.map((limit) =>
        getLimitReference(limit).update({ attemptTimes: FieldValue.arrayRemove(now) }),
      ),
    );
}

module.exports = { checkRateLimit, consumeRateLimits };
