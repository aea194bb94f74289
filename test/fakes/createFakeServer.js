import { ServiceError } from "@/features/errors/ServiceError";
import { buildDog, buildMember, CAREGIVER, DOG_ID, OWNER } from "./recordBuilders";

/**
 * The database and createDog/deleteDog in memory, with last-write-wins and membership checks only. It makes
 * storage and timing tests deterministic; test/emulator covers the real SDK and rules.
 */
export function createFakeServer() {
  const documents = new Map();
  const listeners = new Set();
  let syncedAt = 0;

  const getRecord = ({ dogId, collection, recordId }) =>
    documents.get(`${dogId}/${collection}/${recordId}`)?.record ?? null;
  const hasMembership = ({ dogId, userId }) =>
    getRecord({ dogId, collection: "members", recordId: userId }) !== null;
  const findRecords = (isMatch) => [...documents.values()].filter(isMatch).map(({ record }) => record);
  const listRecords = (collection, dogId = DOG_ID) =>
    findRecords((item) => item.dogId === dogId && item.collection === collection);
  const notifyListeners = () => listeners.forEach((listener) => Promise.resolve().then(listener));

  function putRecord({ dogId = DOG_ID, collection, record }) {
    syncedAt += 1;
    documents.set(`${dogId}/${collection}/${record.id}`, { dogId, collection, record });
    notifyListeners();
  }

  function putDog(dog, users) {
    putRecord({ dogId: dog.id, collection: "dogs", record: dog });
    for (const user of users) {
      putRecord({
        dogId: dog.id,
        collection: "members",
        record: buildMember(user, user.id === dog.ownerId ? "owner" : "caregiver", dog.id),
      });
    }
  }

  function removeMember(userId, dogId = DOG_ID) {
    documents.delete(`${dogId}/members/${userId}`);
    notifyListeners();
  }

  function subscribe(getRecords, { onData }) {
    const listener = () => listeners.has(listener) && onData({ records: getRecords(), syncedAt });
    listeners.add(listener);
    Promise.resolve().then(listener);
    return () => listeners.delete(listener);
  }

  function pushRecord(user, { dogId, collection, record }) {
    const storedUpdatedAt = getRecord({ dogId, collection, recordId: record.id })?.updatedAt ?? 0;
    if (!hasMembership({ dogId, userId: user.id }) || record.updatedAt <= storedUpdatedAt) {
      throw new ServiceError("permission-denied", `The write to ${collection}/${record.id} is denied`);
    }
    putRecord({ dogId, collection, record });
  }

  /** Returns the remote services as `user` sees them. */
  function connectUser(user) {
    const isOwnDog = ({ dogId, collection }) =>
      collection === "dogs" && hasMembership({ dogId, userId: user.id });
    return {
      auth: {
        subscribeToUser(onUser) {
          onUser(user);
          return () => {};
        },
        signOut: async () => {},
      },
      database: {
        pushRecord: async (write) => pushRecord(user, write),
        getRecord: async (path) => getRecord(path),
        hasMembership: async (membership) => hasMembership(membership),
        subscribeToDogs: (query, observer) => subscribe(() => findRecords(isOwnDog), observer),
        subscribeToRecords: ({ dogId, collection }, observer) =>
          subscribe(() => listRecords(collection, dogId), observer),
        close: async () => {},
      },
      async callFunction(name, { dog, dogId }) {
        if (name === "createDog") putDog(dog, [user]);
        if (name === "deleteDog")
          listRecords("members", dogId).forEach((member) => removeMember(member.id, dogId));
        return { isDeleted: false };
      },
    };
  }

  return { putRecord, putDog, listRecords, removeMember, connectUser };
}

/** A fake server that holds Biscuit, its owner and caregiver, and records: { [collection]: record[] }. */
export function createHouseholdServer({ dogFields, records = {} } = {}) {
  const server = createFakeServer();
  server.putDog(buildDog(dogFields), [OWNER, CAREGIVER]);
  for (const [collection, list] of Object.entries(records))
    list.forEach((record) => server.putRecord({ collection, record }));
  return server;
}
