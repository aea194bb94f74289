const { getFirestore } = require("firebase-admin/firestore");
const { DAY_MS, getDeleteAt } = require("../shared/durations");

/** Makes the security rules refuse the user's ID tokens from sign-ins before revokedAt. */
function recordRevocation(userId, revokedAt) {
  return getFirestore()
    .doc(`sessionRevocations/${userId}`)
    .set({ revokedAtSec: Math.floor(revokedAt / 1000), deleteAt: getDeleteAt(DAY_MS) });
}

module.exports = { recordRevocation };
