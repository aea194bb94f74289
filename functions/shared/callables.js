const { getAuth } = require("firebase-admin/auth");
const { HttpsError, onCall } = require("firebase-functions/https");

function parseInput(schema, data) {
  try {
    return schema.required().validateSync(data, { stripUnknown: true });
  } catch (error) {
    throw new HttpsError("invalid-argument", error.message);
  }
}

/** Returns the caller's Auth record. onCall verifies the token but does not check for its revocation. */
async function getCaller({ auth }) {
  if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token");
  const [user] = (await getAuth().getUsers([{ uid: auth.uid }])).users;
  if (!user || user.disabled || auth.token.auth_time * 1000 < Date.parse(user.tokensValidAfterTime)) {
    throw new HttpsError("unauthenticated", `The session of user ${auth.uid} is revoked`);
  }
  return user;
}

/** Defines a callable for signed-in users. handler receives { input, caller }; options go to onCall. */
function defineUserCallable({ schema, ...options }, handler) {
  return onCall(options, async (request) => {
    const caller = await getCaller(request);
    return handler({ input: parseInput(schema, request.data), caller });
  });
}

module.exports = { defineUserCallable };
