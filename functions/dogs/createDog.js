const { FieldValue, getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { number, object, string } = require("yup");
const { defineUserCallable } = require("../shared/callables");
const { createMemberDocument } = require("../shared/members");
const { idSchema } = require("../shared/schemas");

const instantSchema = number().required().integer().min(0).max(Date.UTC(2200, 0));
const optionalTextSchema = string().min(1).nullable().default(null);

const schema = object({
  dog: object({
    id: idSchema,
    name: string().trim().required().max(40),
    birthDate: optionalTextSchema.matches(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/),
    breed: optionalTextSchema.max(60),
    sex: string().required().oneOf(["male", "female", "unknown"]),
    weightKg: number().positive().max(150).nullable().default(null),
    pottyIntervalMin: number().required().integer().min(30).max(480),
    defaultPottyLocation: string().required().oneOf(["outside", "inside"]),
    careNotes: optionalTextSchema.max(2000),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }).required(),
});

/** Writes the dog and its owner's membership. A retry changes nothing and reports a later deletion. */
const createDog = defineUserCallable({ schema }, ({ input: { dog }, caller }) => {
  const dogReference = getFirestore().doc(`dogs/${dog.id}`);
  return getFirestore().runTransaction(async (transaction) => {
    const storedDog = (await transaction.get(dogReference)).data();
    if (storedDog?.deleted) return { isDeleted: true };
    if (storedDog && storedDog.ownerId !== caller.uid) {
      throw new HttpsError("permission-denied", `Dog ${dog.id} belongs to another user`);
    }
    if (!storedDog) {
      transaction.create(dogReference, {
        ...dog,
        ownerId: caller.uid,
        memberIds: [caller.uid],
        deleted: false,
        syncedAt: FieldValue.serverTimestamp(),
      });
      transaction.create(
        dogReference.collection("members").doc(caller.uid),
        createMemberDocument({ dogId: dog.id, user: caller, role: "owner" }),
      );
    }
    return { isDeleted: false };
  });
});

module.exports = { createDog };
