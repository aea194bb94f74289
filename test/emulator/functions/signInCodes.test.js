import { setTimeout as waitMs } from "node:timers/promises";
import { adminFirestore, adminAuth } from "../../../dev/seed/emulatorAdmin";
import { startMailServer } from "../../../dev/startMailServer";
import { callFunctionAs, connectToEmulators } from "../../fakes/connectToEmulators";
import { createEmail, createHousehold, createUser } from "../../fakes/emulatorFixtures";

const NOT_VALID = { code: "not-found" };
const RATE_LIMITED = { code: "resource-exhausted" };

const receiveMail = jest.fn();
let stopMailServer = null;

beforeAll(async () => {
  stopMailServer = await startMailServer(receiveMail);
});
afterEach(() =>
  Promise.all(
    ["rateLimits", "signInCodes"].map((name) =>
      adminFirestore.recursiveDelete(adminFirestore.collection(name)),
    ),
  ),
);
afterAll(() => stopMailServer());

/** Returns the code from the mail. */
async function requestCode(email) {
  await callFunctionAs(null, "requestSignInCode", { email });
  return /\d{6}/.exec(receiveMail.mock.lastCall[0].text)[0];
}

async function requestRejectedCode(email) {
  receiveMail.mockImplementationOnce(() => {
    throw new Error("Mailbox unavailable");
  });
  await expect(requestCode(email)).rejects.toMatchObject({ code: "aborted" });
}

const verifyCode = (email, code) => callFunctionAs(null, "verifySignInCode", { email, code });
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");
const readCodeDocument = async () => (await adminFirestore.collection("signInCodes").get()).docs[0];

async function signInWithCode(email) {
  const { token, wasPasswordReplaced } = await verifyCode(email, await requestCode(email));
  const services = await connectToEmulators();
  return { services, wasPasswordReplaced, user: await services.auth.signInWithToken(token) };
}

async function expireMinuteLimits() {
  const limits = (await adminFirestore.collection("rateLimits").get()).docs;
  await Promise.all(
    limits.filter((limit) => limit.id.startsWith("code-minute")).map((limit) => limit.ref.delete()),
  );
}

test("a mailed code signs in to the address's account, however the address is typed", async () => {
  const user = await createUser("Alex");
  expect(await signInWithCode(` ${user.email.toUpperCase()} `)).toMatchObject({
    user,
    wasPasswordReplaced: false,
  });
});

test("a mailed code creates an account for a new address", async () => {
  const email = createEmail();
  expect((await signInWithCode(email)).user).toMatchObject({ email, displayName: null });
});

test("known and unknown addresses get the same reply", async () => {
  const knownReply = await callFunctionAs(null, "requestSignInCode", {
    email: (await createUser("Alex")).email,
  });
  expect(await callFunctionAs(null, "requestSignInCode", { email: createEmail() })).toEqual(knownReply);
});

test("only an HMAC of the code is stored", async () => {
  await requestCode(createEmail());
  const textValues = Object.values((await readCodeDocument()).data()).filter(
    (value) => typeof value === "string",
  );
  expect(textValues).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
});

test("a code works once", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);
  await expect(verifyCode(email, code)).rejects.toMatchObject(NOT_VALID);
});

test("a code does not work for another address", async () => {
  await expect(verifyCode(createEmail(), await requestCode(createEmail()))).rejects.toMatchObject(NOT_VALID);
});

test("an expired code is not valid", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await (await readCodeDocument()).ref.update({ expiresAt: Date.now() - 1 });
  await expect(verifyCode(email, code)).rejects.toMatchObject(NOT_VALID);
});

test("the right code is not valid after 5 wrong ones", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  for (let count = 0; count < 5; count += 1)
    await expect(verifyCode(email, getWrongCode(code))).rejects.toMatchObject(NOT_VALID);
  await expect(verifyCode(email, code)).rejects.toMatchObject(NOT_VALID);
});

test("an address gets one code a minute", async () => {
  const email = createEmail();
  await requestCode(email);
  await expect(requestCode(email)).rejects.toMatchObject(RATE_LIMITED);
});

test("an address gets five codes a day", async () => {
  const email = createEmail();
  for (let count = 0; count < 5; count += 1) {
    await requestCode(email);
    await expireMinuteLimits();
  }
  await expect(requestCode(email)).rejects.toMatchObject(RATE_LIMITED);
});

test("a caller gets 20 codes an hour across addresses", async () => {
  for (let count = 0; count < 20; count += 1) await requestCode(createEmail());
  await expect(requestCode(createEmail())).rejects.toMatchObject(RATE_LIMITED);
});

test("after an SMTP failure, the address can try again at once", async () => {
  const email = createEmail();
  await requestRejectedCode(email);
  expect(await requestCode(email)).toMatch(/^\d{6}$/);
});

test("mail that the SMTP server rejects counts toward the caller's limit", async () => {
  for (let count = 0; count < 20; count += 1) await requestRejectedCode(createEmail());
  await expect(requestCode(createEmail())).rejects.toMatchObject(RATE_LIMITED);
});

describe("the first code sign-in to an unverified account", () => {
  let household, earlierSession, codeSignIn;
  const readDog = ({ database }) => database.getRecord({ dogId: household.dog.id, collection: "dogs" });

  beforeAll(async () => {
    household = await createHousehold();
    await adminAuth.updateUser(household.owner.id, { emailVerified: false });
    earlierSession = await connectToEmulators(household.owner);
    // Revocation times have a resolution of one second.
    await waitMs(1100);
    codeSignIn = await signInWithCode(household.owner.email);
  });

  test("reports that the password was replaced", () => {
    expect(codeSignIn.wasPasswordReplaced).toBe(true);
  });

  test("ends the old password", async () => {
    await expect(connectToEmulators(household.owner)).rejects.toMatchObject({ code: "wrong-password" });
  });

  test("shuts an earlier session out of the database", async () => {
    await expect(readDog(earlierSession)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("keeps the account's dogs for the new session", async () => {
    expect(await readDog(codeSignIn.services)).toEqual(household.dog);
  });
});
