const { createHmac } = require("node:crypto");
const { getFirestore } = require("firebase-admin/firestore");
const { defineSecret } = require("firebase-functions/params");
const { string } = require("yup");

const signInCodeKey = defineSecret("SIGN_IN_CODE_KEY");

const emailSchema = string().trim().lowercase().required().max(254).email();

/** A keyed hash. An unkeyed hash of a six-digit code could be reversed by trying all of them. */
function computeHmac(...parts) {
  return createHmac("sha256", signInCodeKey.value()).update(parts.join("\n")).digest("hex");
}

function getCodeReference(email) {
  return getFirestore().doc(`signInCodes/${computeHmac(email)}`);
}

module.exports = { signInCodeKey, emailSchema, computeHmac, getCodeReference };
