const { FieldValue, getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");

/** The owner removes a caregiver, or a caregiver leaves. Open invites are revoked, because that person may hold one. */
function endMembership({ dogId, userId, callerId }) {
  const firestore = getFirestore();
  const dogReference = firestore.doc(`dogs/${dogId}`);
  const memberReference = dogReference.collection("members").doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const ownerId = (await transaction.get(dogReference)).get("ownerId");
    if (callerId !== userId && callerId !== ownerId) {
      throw new HttpsError("permission-denied", `User ${callerId} does not own dog ${dogId}`);
    }
    if (userId === ownerId)
      throw new HttpsError("failed-precondition", `The owner cannot leave dog ${dogId}`);
    if (!(await transaction.get(memberReference)).exists) return;

    const invites = await transaction.get(firestore.collection("invites").where("dogId", "==", dogId));
    for (const invite of invites.docs) transaction.delete(invite.ref);
    transaction.delete(memberReference);
    transaction.update(dogReference, { memberIds: FieldValue.arrayRemove(userId) });
  });
}

module.exports = { endMembership };
