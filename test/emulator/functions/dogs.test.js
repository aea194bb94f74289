import { randomUUID } from "node:crypto";
import { adminAuth, adminFirestore } from "../../../dev/seed/emulatorAdmin";
import { callFunctionAs } from "../../fakes/connectToEmulators";
import {
  createHousehold,
  createUser,
  readServerDocument,
  readServerRecords,
} from "../../fakes/emulatorFixtures";
import { buildDog, buildEntry } from "../../fakes/recordBuilders";

const createHouseholdWithEntry = () => createHousehold({ records: { entries: [buildEntry("pee", 1000)] } });

/** Leaves the dog as a deletion does when it fails after revoking access. */
async function interruptDeletion(dog) {
  await adminFirestore.doc(`dogs/${dog.id}`).update({ deleted: true, memberIds: [] });
  await adminFirestore.recursiveDelete(adminFirestore.collection(`dogs/${dog.id}/members`));
}

async function expectOnlyTombstone(dog) {
  expect(await readServerDocument(`dogs/${dog.id}`)).toEqual({ id: dog.id, deleted: true, memberIds: [] });
  expect(await adminFirestore.doc(`dogs/${dog.id}`).listCollections()).toEqual([]);
}

describe("createDog", () => {
  test("makes the caller the only member, whatever the input claims", async () => {
    const user = await createUser("Alex");
    const dog = buildDog({ id: randomUUID(), ownerId: "other", memberIds: ["other"] });
    await callFunctionAs(user, "createDog", { dog: { ...dog, isPaid: true } });
    expect(await readServerDocument(`dogs/${dog.id}`)).toEqual({
      ...dog,
      ownerId: user.id,
      memberIds: [user.id],
      syncedAt: expect.anything(),
    });
  });

  test("changes nothing on a retry", async () => {
    const { owner, dog } = await createHousehold();
    await callFunctionAs(owner, "createDog", { dog: { ...dog, name: "Stale" } });
    expect(await readServerDocument(`dogs/${dog.id}`)).toMatchObject(dog);
  });

  test("refuses another user's dog id", async () => {
    const { caregiver, dog } = await createHousehold();
    await expect(callFunctionAs(caregiver, "createDog", { dog })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("reports a deletion that arrived first", async () => {
    const user = await createUser("Alex");
    const dog = buildDog({ id: randomUUID() });
    await callFunctionAs(user, "deleteDog", { dogId: dog.id });
    expect(await callFunctionAs(user, "createDog", { dog })).toEqual({ isDeleted: true });
  });
});

describe("deleteDog", () => {
  test("leaves only a tombstone", async () => {
    const { owner, dog } = await createHouseholdWithEntry();
    await callFunctionAs(owner, "deleteDog", { dogId: dog.id });
    await expectOnlyTombstone(dog);
  });

  test("revokes the dog's invites", async () => {
    const { owner, dog } = await createHousehold();
    const { code } = await callFunctionAs(owner, "createInvite", { dogId: dog.id });
    await callFunctionAs(owner, "deleteDog", { dogId: dog.id });
    expect(await readServerDocument(`invites/${code}`)).toBeUndefined();
  });

  test("refuses a caregiver", async () => {
    const { caregiver, dog } = await createHousehold();
    await expect(callFunctionAs(caregiver, "deleteDog", { dogId: dog.id })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("finishes a deletion that failed midway", async () => {
    const { owner, dog } = await createHouseholdWithEntry();
    await interruptDeletion(dog);
    await callFunctionAs(owner, "deleteDog", { dogId: dog.id });
    await expectOnlyTombstone(dog);
  });
});

describe("deleteAccount", () => {
  test("deletes the Auth user", async () => {
    const user = await createUser("Alex");
    await callFunctionAs(user, "deleteAccount", {});
    await expect(adminAuth.getUser(user.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("deletes the dogs that the user owns", async () => {
    const { owner, dog } = await createHouseholdWithEntry();
    await callFunctionAs(owner, "deleteAccount", {});
    await expectOnlyTombstone(dog);
  });

  test("removes a caregiver's membership and keeps the dog", async () => {
    const { owner, caregiver, dog } = await createHousehold();
    await callFunctionAs(caregiver, "deleteAccount", {});
    expect(await readServerDocument(`dogs/${dog.id}`)).toMatchObject({
      deleted: false,
      memberIds: [owner.id],
    });
  });

  test("finishes a dog's deletion that failed midway", async () => {
    const { owner, dog } = await createHouseholdWithEntry();
    await interruptDeletion(dog);
    await callFunctionAs(owner, "deleteAccount", {});
    await expectOnlyTombstone(dog);
  });
});

test("updateDisplayName renames the caller's member documents", async () => {
  const { caregiver, dog } = await createHousehold();
  await callFunctionAs(caregiver, "updateDisplayName", { displayName: " Samira " });
  expect((await readServerRecords(dog.id, "members")).map((member) => member.displayName).sort()).toEqual([
    "Alex",
    "Samira",
  ]);
});
