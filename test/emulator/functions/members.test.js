import { HOUR_MS } from "@/features/time/timeUnits";
import { adminFirestore } from "../../../dev/seed/emulatorAdmin";
import { callFunctionAs } from "../../fakes/connectToEmulators";
import { createHousehold, createUser, readServerDocument } from "../../fakes/emulatorFixtures";

const NOT_VALID = { code: "not-found" };

async function createInvitedHousehold() {
  const household = await createHousehold();
  const invite = await callFunctionAs(household.owner, "createInvite", { dogId: household.dog.id });
  return { ...household, ...invite, walker: await createUser("Robin") };
}

const joinAs = (user, code) => callFunctionAs(user, "joinWithCode", { code });
const removeAs = (user, dog, member) =>
  callFunctionAs(user, "removeMember", { dogId: dog.id, userId: member.id });
const readRole = async (dog, user) => (await readServerDocument(`dogs/${dog.id}/members/${user.id}`))?.role;

describe("createInvite", () => {
  test("makes 8 characters without look-alikes", async () => {
    expect((await createInvitedHousehold()).code).toMatch(/^[^0O1IL]{8}$/);
  });

  test("makes a code that expires in 48 hours", async () => {
    const { expiresAt } = await createInvitedHousehold();
    expect(Math.round((expiresAt - Date.now()) / HOUR_MS)).toBe(48);
  });

  test("refuses a caregiver", async () => {
    const { caregiver, dog } = await createHousehold();
    await expect(callFunctionAs(caregiver, "createInvite", { dogId: dog.id })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe("joinWithCode", () => {
  test("adds a caregiver from a code in lower case with a dash and spaces", async () => {
    const { dog, code, walker } = await createInvitedHousehold();
    await joinAs(walker, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
    expect(await readRole(dog, walker)).toBe("caregiver");
  });

  test("succeeds again on a retry", async () => {
    const { dog, code, walker } = await createInvitedHousehold();
    await joinAs(walker, code);
    expect(await joinAs(walker, code)).toEqual({ dogId: dog.id });
  });

  test("leaves the owner's role alone", async () => {
    const { dog, code, owner } = await createInvitedHousehold();
    await joinAs(owner, code);
    expect(await readRole(dog, owner)).toBe("owner");
  });

  test("refuses an expired code", async () => {
    const { code, walker } = await createInvitedHousehold();
    await adminFirestore.doc(`invites/${code}`).update({ expiresAt: Date.now() - 1 });
    await expect(joinAs(walker, code)).rejects.toMatchObject(NOT_VALID);
  });

  test("refuses a used code", async () => {
    const { code, walker } = await createInvitedHousehold();
    await joinAs(walker, code);
    await expect(joinAs(await createUser("Kim"), code)).rejects.toMatchObject(NOT_VALID);
  });

  test("admits one of two users who race for a code", async () => {
    const { code, walker } = await createInvitedHousehold();
    const results = await Promise.allSettled(
      [walker, await createUser("Kim")].map((user) => joinAs(user, code)),
    );
    expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("refuses even a valid code after 10 failed attempts", async () => {
    const { code, walker } = await createInvitedHousehold();
    for (let count = 0; count < 10; count += 1)
      await expect(joinAs(walker, "ZZZZZZZZ")).rejects.toMatchObject(NOT_VALID);
    await expect(joinAs(walker, code)).rejects.toMatchObject({ code: "resource-exhausted" });
  });
});

describe("removeMember", () => {
  test.each(["owner", "caregiver"])("lets the %s end the caregiver's membership", async (role) => {
    const household = await createHousehold();
    await removeAs(household[role], household.dog, household.caregiver);
    expect(await readRole(household.dog, household.caregiver)).toBeUndefined();
  });

  test("revokes open invites", async () => {
    const { owner, caregiver, dog, code } = await createInvitedHousehold();
    await removeAs(owner, dog, caregiver);
    await expect(joinAs(caregiver, code)).rejects.toMatchObject(NOT_VALID);
  });

  test("does not let a stranger revoke invites by leaving", async () => {
    const { dog, code, walker } = await createInvitedHousehold();
    await removeAs(walker, dog, walker);
    expect(await readServerDocument(`invites/${code}`)).toMatchObject({ usedBy: null });
  });

  test("refuses a caregiver who removes someone else", async () => {
    const { owner, caregiver, dog } = await createHousehold();
    await expect(removeAs(caregiver, dog, owner)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("refuses an owner who leaves", async () => {
    const { owner, dog } = await createHousehold();
    await expect(removeAs(owner, dog, owner)).rejects.toMatchObject({ code: "failed-precondition" });
  });
});
