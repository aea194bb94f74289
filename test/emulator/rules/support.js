import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setDoc, setLogLevel } from "firebase/firestore";
import { LOOPBACK_HOST, PORTS } from "../../../dev/settings";
import { buildDog, buildEntry, buildMember, buildRecord, DOG_ID } from "../../fakes/recordBuilders";

/** Each actor's name is also its user id. */
export const ACTORS = ["owner", "author", "otherCaregiver", "removedCaregiver", "stranger", "signedOut"];
export const MEMBERS = ACTORS.slice(0, 3);
export const DOG_PATH = `dogs/${DOG_ID}`;

/** A valid record of each collection, authored by userId. */
export const RECORD_BUILDERS = {
  entries: (authorId) => buildEntry("pee", 1000, { authorId }),
  timerStops: (authorId) =>
    buildRecord({
      id: `timer_${authorId}`,
      authorId,
      entryId: "timer",
      type: "crate",
      timerStartAt: 1000,
      stoppedAt: 2000,
    }),
  doses: (byUserId) => {
    const { authorId, ...record } = buildRecord({ id: `drops_2027-01-08T08:00_${byUserId}` });
    return {
      ...record,
      byUserId,
      medicationId: "drops",
      scheduledTimeKey: "2027-01-08T08:00",
      dueAt: 1000,
      status: "given",
      at: 1000,
      dose: "2 drops",
    };
  },
  medications: (authorId) =>
    buildRecord({
      authorId,
      name: "Ear drops",
      dose: "2 drops",
      scheduleKind: "timesOfDay",
      times: ["08:00", "20:00"],
      everyHours: null,
      everyDays: null,
      everyMonths: null,
      firstDoseAt: null,
      startOn: "2027-01-08",
      endOn: null,
      active: true,
      timeZone: "UTC",
      scheduleHistory: [{ effectiveAt: 1 }],
    }),
  vaccinations: (authorId) =>
    buildRecord({ authorId, name: "DHPP", givenOn: "2027-01-08", dueOn: null, note: null }),
  records: (authorId) => buildRecord({ authorId, date: "2027-01-08", title: "Check-up", notes: null }),
  appointments: (authorId) =>
    buildRecord({
      authorId,
      at: 1000,
      clinic: null,
      reason: "Booster",
      remindMinBefore: 30,
      status: "upcoming",
    }),
  cgc: (authorId) =>
    buildRecord({
      id: "recall",
      authorId,
      itemKey: "recall",
      status: "ready",
      note: null,
      lastPractisedOn: null,
    }),
  photo: (authorId) => buildRecord({ id: "current", authorId, jpegBase64: "cGhvdG8=" }),
};

let environment = null;
const firestoreByActor = new Map();

export function getFirestoreAs(actor) {
  if (!firestoreByActor.has(actor)) {
    const context =
      actor === "signedOut"
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, { auth_time: 100 });
    firestoreByActor.set(actor, context.firestore());
  }
  return firestoreByActor.get(actor);
}

export const getReferenceAs = (actor, path) => doc(getFirestoreAs(actor), path);
export const getRecordPath = (collection, record) => `${DOG_PATH}/${collection}/${record.id}`;

export function writeAs(actor, path, data, options = {}) {
  return setDoc(getReferenceAs(actor, path), { syncedAt: serverTimestamp(), ...data }, options);
}

/** Writes { [path]: data } with the rules disabled. */
export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
  });
}

/** Resolves to "allowed" or "denied". Any other failure rejects. */
export async function getVerdict(request) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return "denied";
  }
}

async function resetDatabase() {
  await environment.clearFirestore();
  const members = MEMBERS.map((id) => [
    `${DOG_PATH}/members/${id}`,
    buildMember({ id, displayName: id }, id === "owner" ? "owner" : "caregiver"),
  ]);
  await seedDocuments({
    [DOG_PATH]: buildDog({ ownerId: "owner", memberIds: MEMBERS }),
    ...Object.fromEntries(members),
  });
}

/** Sends the request as each actor, on a fresh database, and lists those for whom it is allowed. */
export async function listAllowedActors(sendRequest) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    if ((await getVerdict(sendRequest(actor))) === "denied") continue;
    allowedActors.push(actor);
    await resetDatabase();
  }
  return allowedActors;
}

beforeAll(async () => {
  setLogLevel("silent");
  const firestore = {
    host: LOOPBACK_HOST,
    port: PORTS.firestore,
    rules: readFileSync("firestore.rules", "utf8"),
  };
  environment = await initializeTestEnvironment({ projectId: "demo-wagday-rules", firestore });
});
beforeEach(resetDatabase);
afterAll(() => environment.cleanup());
