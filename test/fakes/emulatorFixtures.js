import { randomUUID } from "node:crypto";
import { adminFirestore, seedDog, seedUser } from "../../dev/seed/emulatorAdmin";
import { buildDog } from "./recordBuilders";

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account on the Auth emulator. */
export async function createUser(displayName) {
  const user = { id: randomUUID(), email: createEmail(), displayName };
  await seedUser(user);
  return user;
}

/** Creates the owner Alex, the caregiver Sam and their dog Biscuit. Alex is the author of the records. */
export async function createHousehold({ dogFields, records = {} } = {}) {
  const [owner, caregiver] = await Promise.all([createUser("Alex"), createUser("Sam")]);
  const dog = buildDog({
    id: randomUUID(),
    ownerId: owner.id,
    memberIds: [owner.id, caregiver.id],
    ...dogFields,
  });
  const assignRecord = (record) => ({
    ...record,
    dogId: dog.id,
    [record.byUserId ? "byUserId" : "authorId"]: owner.id,
  });
  const assignedRecords = Object.entries(records).map(([collection, list]) => [
    collection,
    list.map(assignRecord),
  ]);
  await seedDog({ dog, members: [owner, caregiver], records: Object.fromEntries(assignedRecords) });
  return { owner, caregiver, dog };
}

/** Returns a collection's documents from the server, without syncedAt. */
export async function readServerRecords(dogId, collection) {
  const snapshot = await adminFirestore.collection(`dogs/${dogId}/${collection}`).get();
  return snapshot.docs.map((document) => {
    const { syncedAt, ...record } = document.data();
    return record;
  });
}

export async function readServerDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}
