const { getAuth } = require("firebase-admin/auth");
const { getFirestore } = require("firebase-admin/firestore");
const { object, string } = require("yup");
const { defineUserCallable } = require("../shared/callables");

const schema = object({ displayName: string().trim().required().max(40) });

/** Sets the name on the Auth user, the user document and each of the user's member documents. */
const updateDisplayName = defineUserCallable({ schema }, async ({ input: { displayName }, caller }) => {
  const firestore = getFirestore();
  await getAuth().updateUser(caller.uid, { displayName });
  await firestore.runTransaction(async (transaction) => {
    const dogs = await transaction.get(
      firestore.collection("dogs").where("memberIds", "array-contains", caller.uid),
    );
    const createdAt = Date.parse(caller.metadata.creationTime);
    transaction.set(firestore.doc(`users/${caller.uid}`), { id: caller.uid, displayName, createdAt });
    for (const dog of dogs.docs) {
      transaction.update(dog.ref.collection("members").doc(caller.uid), {
        displayName,
        updatedAt: Date.now(),
      });
    }
  });
  return { displayName };
});

module.exports = { updateDisplayName };
