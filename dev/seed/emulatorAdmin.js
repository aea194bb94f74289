// Writes to the emulators with the Admin SDK, which bypasses the security rules.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings";
import { TEST_PASSWORD } from "./testLogins";

// Set here, so that this module can never reach a real project or probe a cloud metadata address.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = "none";

const adminApp = initializeApp({ projectId: PROJECT_ID }, "emulator-admin");
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

export async function seedUser({ id, email, displayName }) {
  await adminAuth.createUser({ uid: id, email, displayName, password: TEST_PASSWORD, emailVerified: true });
}

/** Writes the dog, a member document for each of `members`, and records: { [collection]: record[] }. */
export async function seedDog({ dog, members, records = {} }) {
  const writer = adminFirestore.bulkWriter({ throttling: false });
  const dogReference = adminFirestore.doc(`dogs/${dog.id}`);
  const addSyncedAt = (record) => ({
    ...record,
    syncedAt: Timestamp.fromMillis(Math.min(record.updatedAt, Date.now())),
  });

  writer.set(dogReference, addSyncedAt({ ...dog, memberIds: members.map((member) => member.id) }));
  for (const { id, displayName } of members) {
    const role = id === dog.ownerId ? "owner" : "caregiver";
    const member = {
      id,
      dogId: dog.id,
      userId: id,
      role,
      displayName,
      joinedAt: dog.createdAt,
      updatedAt: dog.createdAt,
    };
    writer.set(dogReference.collection("members").doc(id), member);
  }
  for (const [collection, collectionRecords] of Object.entries(records)) {
    for (const record of collectionRecords)
      writer.set(dogReference.collection(collection).doc(record.id), addSyncedAt(record));
  }
  await writer.close();
}
