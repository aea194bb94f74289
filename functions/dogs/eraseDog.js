const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");

const DELETION_TIMEOUT_SEC = 540;

/** Tombstones the dog and deletes its members and invites in one step, after which nobody can read or write it. */
function revokeAccess(dogReference, callerId) {
  return getFirestore().runTransaction(async (transaction) => {
    const dog = (await transaction.get(dogReference)).data();
    if (dog?.ownerId && dog.ownerId !== callerId) {
      throw new HttpsError("permission-denied", `User ${callerId} does not own dog ${dogReference.id}`);
    }
    const members = await transaction.get(dogReference.collection("members"));
    const invites = await transaction.get(
      getFirestore().collection("invites").where("dogId", "==", dogReference.id),
    );
    for (const document of [...members.docs, ...invites.docs]) transaction.delete(document.ref);
    // An absent dog gets a tombstone too, because its createDog call may still be in flight.
    transaction.set(dogReference, { deleted: true, memberIds: [] }, { merge: true });
  });
}

/** Deletes a dog and keeps a tombstone, so that nobody can claim its id. ownerId goes last, so a retry finds the dog. */
async function eraseDog({ dogId, callerId }) {
  const dogReference = getFirestore().doc(`dogs/${dogId}`);
  await revokeAccess(dogReference, callerId);
  for (const collection of await dogReference.listCollections())
    await getFirestore().recursiveDelete(collection);
  await dogReference.set({ id: dogId, deleted: true, memberIds: [] });
}

module.exports = { DELETION_TIMEOUT_SEC, eraseDog };
