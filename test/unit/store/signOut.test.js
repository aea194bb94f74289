import { setImmediate as waitForMacrotask } from "node:timers/promises";
import { DAY_MS } from "@/features/time/timeUnits";
import { createAppStore } from "@/store/createAppStore";
import { selectDogs } from "@/store/selectors/dogSelectors";
import { selectUser } from "@/store/selectors/sessionSelectors";
import { selectIsRecentDataLoaded, selectPendingCount } from "@/store/selectors/syncSelectors";
import { logEntry } from "@/store/thunks/entryThunks";
import { joinWithCode } from "@/store/thunks/memberThunks";
import { handleAuthChange, signOut, startSession } from "@/store/thunks/sessionThunks";
import { NOW, waitUntil } from "../../fakes/createTestClient";
import { buildDog, buildEntry, DOG_ID, OWNER } from "../../fakes/recordBuilders";
import { launchClient, launchSyncedClient } from "./support";

const STRANGER = { id: "user-stranger", email: "stranger@example.com", displayName: "Robin" };
const ONE_OUTBOX_KEY = [expect.stringContaining("/outbox/")];

const logPee = (client) => client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
const listOwnerKeys = (storage) => [...storage.items.keys()].filter((key) => key.includes(OWNER.id));

async function launchWithUnsyncedPee(options) {
  const { client, server } = await launchSyncedClient(options);
  client.setOnline(false);
  logPee(client);
  return { client, server, storage: client.storage };
}

async function signOutWithUnsyncedPee() {
  const { client, server, storage } = await launchWithUnsyncedPee();
  await client.dispatch(signOut());
  await client.stop();
  return { server, storage };
}

test("sign-out leaves only the outbox in the user's storage", async () => {
  const { storage } = await signOutWithUnsyncedPee();
  expect(listOwnerKeys(storage)).toEqual(ONE_OUTBOX_KEY);
});

test("unsynced changes are sent at the user's next sign-in", async () => {
  const { server, storage } = await signOutWithUnsyncedPee();
  const client = await launchClient({ server, storage });
  await client.waitUntilSynced();
  expect(server.listRecords("entries")).toMatchObject([{ type: "pee" }]);
});

describe("a second user on the same phone", () => {
  const launchAsStranger = async () =>
    launchClient({ ...(await signOutWithUnsyncedPee()), user: STRANGER, isOnline: false });

  test("has none of the first user's records", async () => {
    expect((await launchAsStranger()).store.getState().records).toEqual({});
  });

  test("has none of the first user's outbox", async () => {
    expect((await launchAsStranger()).select(selectPendingCount)).toBe(0);
  });
});

test("the session ends when Auth no longer has its user", async () => {
  const { client } = await launchSyncedClient();
  client.dispatch(handleAuthChange(null));
  await waitUntil(() => !client.select(selectUser));
  expect(client.select(selectDogs)).toEqual([]);
});

test("two sign-outs while the history loads keep the outbox", async () => {
  const { client, storage } = await launchWithUnsyncedPee({
    records: { entries: [buildEntry("meal", NOW - 90 * DAY_MS)] },
  });
  await client.stop();
  const historyRead = Promise.withResolvers();
  const { getItem } = storage;
  storage.getItem = async (key) => {
    if (key.endsWith("2026-10")) await historyRead.promise;
    return getItem(key);
  };
  client.store = createAppStore(client.services);
  await waitUntil(() => client.select(selectIsRecentDataLoaded));

  const signOuts = [client.dispatch(signOut()), client.dispatch(signOut())];
  await waitForMacrotask();
  historyRead.resolve();
  await Promise.all(signOuts);
  expect(listOwnerKeys(storage)).toEqual(ONE_OUTBOX_KEY);
});

test("sign-out after two overlapping sign-ins keeps the outbox", async () => {
  const { client, storage } = await launchWithUnsyncedPee();
  client.dispatch(startSession(OWNER));
  await client.dispatch(signOut());
  await waitForMacrotask();
  expect(listOwnerKeys(storage)).toEqual(ONE_OUTBOX_KEY);
});

test("an entry logged while sign-out clears the storage reaches the outbox", async () => {
  const { client } = await launchSyncedClient();
  const { removeItem } = client.storage;
  jest.spyOn(client.storage, "removeItem").mockImplementationOnce((key) => {
    logPee(client);
    return removeItem(key);
  });
  await client.dispatch(signOut());
  expect(listOwnerKeys(client.storage)).toEqual(ONE_OUTBOX_KEY);
});

test("sign-out ends the session when synced data cannot be removed", async () => {
  const { client } = await launchSyncedClient();
  jest.spyOn(client.storage, "removeItem").mockRejectedValue(new Error("Injected write failure"));
  await client.dispatch(signOut());
  expect(client.select(selectUser)).toBeNull();
});

test("a joined dog that arrives after sign-out is not stored", async () => {
  const { client } = await launchSyncedClient();
  client.services.callFunction = async () => ({ dogId: "dog-juno" });
  await client.relaunch();
  const dogRead = Promise.withResolvers();
  jest.spyOn(client.services.database, "getRecord").mockReturnValue(dogRead.promise);

  const joining = client.dispatch(joinWithCode("ACDEFHJK"));
  await client.dispatch(signOut());
  dogRead.resolve(buildDog({ id: "dog-juno" }));
  await Promise.allSettled([joining]);
  expect(client.select(selectDogs)).toEqual([]);
});
