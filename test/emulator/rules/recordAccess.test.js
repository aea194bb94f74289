import { collection as getCollection, collectionGroup, deleteDoc, getDoc, getDocs } from "firebase/firestore";
import {
  DOG_PATH,
  getFirestoreAs,
  getRecordPath,
  getReferenceAs,
  getVerdict,
  listAllowedActors,
  MEMBERS,
  RECORD_BUILDERS,
  seedDocuments,
  writeAs,
} from "./support";

const MEMBER_COLLECTIONS = ["entries", "timerStops", "doses"];

describe.each(Object.entries(RECORD_BUILDERS))("%s", (collection, buildAs) => {
  const isWrittenByMembers = MEMBER_COLLECTIONS.includes(collection);
  const authorField = collection === "doses" ? "byUserId" : "authorId";
  const storedRecord = buildAs(isWrittenByMembers ? "author" : "owner");
  const storedPath = getRecordPath(collection, storedRecord);
  const expectedEditors = isWrittenByMembers ? ["owner", "author"] : ["owner"];
  const createAs = (actor, record) => writeAs(actor, getRecordPath(collection, record), record);

  async function updateAs(actor, changes, record = storedRecord) {
    await seedDocuments({ [getRecordPath(collection, record)]: record });
    await writeAs(actor, getRecordPath(collection, record), { ...record, updatedAt: 2, ...changes });
  }

  test("only members get a record", async () => {
    expect(await listAllowedActors((actor) => getDoc(getReferenceAs(actor, storedPath)))).toEqual(MEMBERS);
  });

  test("only members list records", async () => {
    expect(
      await listAllowedActors((actor) => getDocs(getCollection(getFirestoreAs(actor), DOG_PATH, collection))),
    ).toEqual(MEMBERS);
  });

  test("nobody lists records across dogs", async () => {
    expect(
      await listAllowedActors((actor) => getDocs(collectionGroup(getFirestoreAs(actor), collection))),
    ).toEqual([]);
  });

  test(`only ${isWrittenByMembers ? "members create" : "the owner creates"} a record`, async () => {
    expect(await listAllowedActors((actor) => createAs(actor, buildAs(actor)))).toEqual(
      isWrittenByMembers ? MEMBERS : ["owner"],
    );
  });

  test("only the record's owners update it", async () => {
    expect(await listAllowedActors((actor) => updateAs(actor, {}))).toEqual(expectedEditors);
  });

  test("only the record's owners tombstone it", async () => {
    expect(await listAllowedActors((actor) => updateAs(actor, { deleted: true }))).toEqual(expectedEditors);
  });

  test("nobody deletes a record outright", async () => {
    await seedDocuments({ [storedPath]: storedRecord });
    expect(await listAllowedActors((actor) => deleteDoc(getReferenceAs(actor, storedPath)))).toEqual([]);
  });

  test("a removed caregiver cannot update a record that they authored", async () => {
    expect(await getVerdict(updateAs("removedCaregiver", {}, buildAs("removedCaregiver")))).toBe("denied");
  });

  test("a forged author is denied", async () => {
    expect(await getVerdict(createAs("owner", buildAs("otherCaregiver")))).toBe("denied");
  });

  test("a caregiver cannot take a record over by naming themselves its author", async () => {
    expect(await getVerdict(updateAs("otherCaregiver", { [authorField]: "otherCaregiver" }))).toBe("denied");
  });

  test.each([
    ["a changed author", { [authorField]: "otherCaregiver" }],
    ["an unknown field", { isPaid: true }],
    ["another dog's id", { dogId: "other-dog" }],
    ["an updatedAt that is not newer", { updatedAt: 1 }],
    ["a client-chosen syncedAt", { syncedAt: new Date(0) }],
  ])("an update with %s is denied", async (description, changes) => {
    expect(await getVerdict(updateAs("owner", changes))).toBe("denied");
  });
});
