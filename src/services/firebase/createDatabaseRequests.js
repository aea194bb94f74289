// One-off requests use the Lite SDK. The full SDK's setDoc never settles offline, keeps its own queue
// across sign-out, and reports a stored write as refused when the acknowledgement is lost.
import { doc, getDoc, initializeFirestore, serverTimestamp, setDoc } from "firebase/firestore/lite";
import { runRequest } from "./runRequest";

export function createDatabaseRequests(app, firestoreSettings) {
  const firestore = initializeFirestore(app, firestoreSettings);

  function getReference({ dogId, collection, recordId }) {
    return collection === "dogs"
      ? doc(firestore, "dogs", dogId)
      : doc(firestore, "dogs", dogId, collection, recordId);
  }

  async function writeDocument({ dogId, collection, record }) {
    const reference = getReference({ dogId, collection, recordId: record.id });
    if (collection !== "dogs") return setDoc(reference, { ...record, syncedAt: serverTimestamp() });
    // The omitted fields are written only by the server.
    const { id, ownerId, memberIds, createdAt, deleted, ...profile } = record;
    return setDoc(reference, { ...profile, syncedAt: serverTimestamp() }, { merge: true });
  }

  async function getRecord(path) {
    const snapshot = await runRequest(getDoc(getReference(path)));
    if (!snapshot.exists()) return null;
    const { syncedAt, ...record } = snapshot.data();
    return record;
  }

  async function hasMembership({ dogId, userId }) {
    return (await getRecord({ dogId, collection: "members", recordId: userId })) !== null;
  }

  return { pushRecord: (write) => runRequest(writeDocument(write)), getRecord, hasMembership };
}
