const { FieldValue, getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { object, string } = require("yup");
const { defineUserCallable } = require("../shared/callables");
const { HOUR_MS } = require("../shared/durations");
const { createMemberDocument } = require("../shared/members");
const { checkRateLimit } = require("../shared/rateLimits");

const schema = object({
  code: string()
    .transform((code) => code?.replace(/[\s-]/g, "").toUpperCase())
    .required()
    .matches(/^[A-Z0-9]{8}$/),
});

/** Returns the dog's id, or null when the code is unknown, expired or used by someone else. */
async function redeemInvite(transaction, code, user) {
  const inviteReference = getFirestore().doc(`invites/${code}`);
  const invite = (await transaction.get(inviteReference)).data();
  if (!invite || invite.expiresAt <= Date.now() || (invite.usedBy && invite.usedBy !== user.uid)) return null;

  const dogReference = getFirestore().doc(`dogs/${invite.dogId}`);
  const memberReference = dogReference.collection("members").doc(user.uid);
  // An existing member keeps their role, which also makes a retry safe.
  if ((await transaction.get(memberReference)).exists) return invite.dogId;
  // A removed member cannot come back with the code that they joined with.
  if (invite.usedBy) return null;

  transaction.create(memberReference, createMemberDocument({ dogId: invite.dogId, user, role: "caregiver" }));
  transaction.update(dogReference, { memberIds: FieldValue.arrayUnion(user.uid) });
  transaction.update(inviteReference, { usedBy: user.uid });
  return invite.dogId;
}

const joinWithCode = defineUserCallable({ schema }, async ({ input: { code }, caller }) => {
  const dogId = await getFirestore().runTransaction(async (transaction) => {
    const recordFailure = await checkRateLimit(transaction, {
      key: `join-${caller.uid}`,
      maxCount: 10,
      windowMs: HOUR_MS,
    });
    const joinedDogId = await redeemInvite(transaction, code, caller);
    if (!joinedDogId) recordFailure();
    return joinedDogId;
  });
  // Thrown after the transaction, so that the failed attempt stays counted.
  if (!dogId) throw new HttpsError("not-found", `Invite ${code} is unknown, expired or used`);
  return { dogId };
});

module.exports = { joinWithCode };
