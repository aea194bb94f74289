import { setTimeout as waitMs } from "node:timers/promises";
import { adminAuth } from "../../../dev/seed/emulatorAdmin";
import { callFunctionAs, connectToEmulators } from "../../fakes/connectToEmulators";
import { createUser } from "../../fakes/emulatorFixtures";
import { buildDog } from "../../fakes/recordBuilders";

const USER_FUNCTIONS = [
  "createDog",
  "deleteDog",
  "createInvite",
  "joinWithCode",
  "removeMember",
  "updateDisplayName",
  "deleteAccount",
];

test.each(USER_FUNCTIONS)("%s refuses a caller who is not signed in", async (name) => {
  await expect(callFunctionAs(null, name, {})).rejects.toMatchObject({ code: "unauthenticated" });
});

describe("with a revoked session", () => {
  let services = null;

  beforeAll(async () => {
    const user = await createUser("Alex");
    services = await connectToEmulators(user);
    // Revocation times have a resolution of one second.
    await waitMs(1100);
    await adminAuth.revokeRefreshTokens(user.id);
  });

  test.each(USER_FUNCTIONS)("%s refuses the caller", async (name) => {
    await expect(services.callFunction(name, {})).rejects.toMatchObject({ code: "unauthenticated" });
  });
});

test.each([
  ["createDog", "no data", null],
  ["createDog", "an oversized name", { dog: buildDog({ name: "x".repeat(41) }) }],
  ["createDog", "a path as its id", { dog: buildDog({ id: "a/entries/b" }) }],
  ["deleteDog", "a path as its id", { dogId: "a/entries/b" }],
  ["createInvite", "no dogId", {}],
  ["joinWithCode", "a short code", { code: "ABC" }],
  ["joinWithCode", "an object as its code", { code: {} }],
  ["removeMember", "no userId", { dogId: "dog" }],
  ["updateDisplayName", "a blank name", { displayName: "  " }],
  ["deleteAccount", "text as its data", "everything"],
  ["requestSignInCode", "two addresses", { email: "a@example.com, b@example.com" }],
  ["verifySignInCode", "letters as its code", { email: "a@example.com", code: "abcdef" }],
])("%s refuses %s", async (name, description, data) => {
  await expect(callFunctionAs(await createUser("Alex"), name, data)).rejects.toMatchObject({
    code: "invalid-argument",
  });
});
