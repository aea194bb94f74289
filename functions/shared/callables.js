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

/** Defines a callable that needs no sign-in. handler receives { input, ipAddress }. */
function definePublicCallable({ schema, ...options }, handler) {
  return onCall(options, ({ data, rawRequest }) => {
    // Google's front end appends the peer's address. Earlier values in the header come from the client.
    const ipAddress = rawRequest.get("x-forwarded-for")?.split(",").at(-1).trim() ?? "";
    return handler({ input: parseInput(schema, data), ipAddress });
  });
}

module.exports = { defineUserCallable, definePublicCallable };
