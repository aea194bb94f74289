const { getAuth } = require("firebase-admin/auth");
const { getFirestore } = require("firebase-admin/firestore");
const { object } = require("yup");
const { DELETION_TIMEOUT_SEC, eraseDog } = require("../dogs/eraseDog");
const { endMembership } = require("../members/endMembership");
const { defineUserCallable } = require("../shared/callables");

/** Deletes the caller's dogs and memberships. The Auth user goes last, so that a failed call can be retried. */
const deleteAccount = defineUserCallable(
  { schema: object(), timeoutSeconds: DELETION_TIMEOUT_SEC },
  async ({ caller: { uid } }) => {
    const dogs = getFirestore().collection("dogs");
    for (const dog of (await dogs.where("ownerId", "==", uid).get()).docs)
      await eraseDog({ dogId: dog.id, callerId: uid });
    for (const dog of (await dogs.where("memberIds", "array-contains", uid).get()).docs) {
      await endMembership({ dogId: dog.id, userId: uid, callerId: uid });
    }
    await getFirestore().doc(`users/${uid}`).delete();
    await getAuth().deleteUser(uid);
    return {};
  },
);

module.exports = { deleteAccount };
