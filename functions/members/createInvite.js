const { randomInt } = require("node:crypto");
const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { object } = require("yup");
const { defineUserCallable } = require("../shared/callables");
const { DAY_MS, getDeleteAt, HOUR_MS } = require("../shared/durations");
const { checkRateLimit } = require("../shared/rateLimits");
const { idSchema } = require("../shared/schemas");

// Leaves out characters that look alike: 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V.
const CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479";
const CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 48 * HOUR_MS;

function generateCode() {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

const createInvite = defineUserCallable(
  { schema: object({ dogId: idSchema }) },
  ({ input: { dogId }, caller }) => {
    const firestore = getFirestore();
    return firestore.runTransaction(async (transaction) => {
      const member = await transaction.get(firestore.doc(`dogs/${dogId}/members/${caller.uid}`));
      if (member.get("role") !== "owner")
        throw new HttpsError("permission-denied", `User ${caller.uid} does not own dog ${dogId}`);
      const recordAttempt = await checkRateLimit(transaction, {
        key: `invite-${caller.uid}`,
        maxCount: 50,
        windowMs: DAY_MS,
      });
      const invite = { code: generateCode(), expiresAt: Date.now() + INVITE_LIFETIME_MS };
      recordAttempt();
      transaction.create(firestore.doc(`invites/${invite.code}`), {
        ...invite,
        dogId,
        createdBy: caller.uid,
        usedBy: null,
        deleteAt: getDeleteAt(INVITE_LIFETIME_MS),
      });
      return invite;
    });
  },
);

module.exports = { createInvite };
