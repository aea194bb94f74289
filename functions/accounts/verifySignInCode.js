const { randomBytes, timingSafeEqual } = require("node:crypto");
const { getAuth } = require("firebase-admin/auth");
const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { object, string } = require("yup");
const { definePublicCallable } = require("../shared/callables");
const { recordRevocation } = require("./recordRevocation");
const { computeHmac, emailSchema, getCodeReference, signInCodeKey } = require("./signInCodes");

const MAX_ATTEMPT_COUNT = 5;

const schema = object({
  email: emailSchema,
  code: string()
    .required()
    .matches(/^\d{6}$/),
});

/** Resolves to whether the code was valid. Throwing inside the transaction would roll back the attempt count. */
function consumeCode({ email, code }) {
  const reference = getCodeReference(email);
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || storedCode.expiresAt <= Date.now() || storedCode.attemptCount >= MAX_ATTEMPT_COUNT)
      return false;
    const isMatch = timingSafeEqual(Buffer.from(storedCode.codeHmac), Buffer.from(computeHmac(email, code)));
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
    return isMatch;
  });
}

/** Someone else may have registered this address, so their password and sessions end before it counts as verified. */
async function reclaimAccount(userId) {
  const auth = getAuth();
  await auth.updateUser(userId, { password: randomBytes(32).toString("base64") });
  await auth.revokeRefreshTokens(userId);
  await recordRevocation(userId, Date.parse((await auth.getUser(userId)).tokensValidAfterTime));
  await auth.updateUser(userId, { emailVerified: true });
}

/** Exchanges a mailed code for a custom token, and creates the account if the address has none. */
const verifySignInCode = definePublicCallable({ schema, secrets: [signInCodeKey] }, async ({ input }) => {
  if (!(await consumeCode(input))) throw new HttpsError("not-found", "The code is wrong, expired or used");
  const auth = getAuth();
  const [existingUser] = (await auth.getUsers([{ email: input.email }])).users;
  const user = existingUser ?? (await auth.createUser({ email: input.email, emailVerified: true }));
  if (!user.emailVerified) await reclaimAccount(user.uid);
  return { token: await auth.createCustomToken(user.uid), wasPasswordReplaced: !user.emailVerified };
});

module.exports = { verifySignInCode };
