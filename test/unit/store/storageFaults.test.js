import { DAY_MS } from "@/features/time/timeUnits";
import { selectDogs } from "@/store/selectors/dogSelectors";
import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { selectHasStorageError } from "@/store/selectors/syncSelectors";
import { preferencesChanged } from "@/store/slices/preferencesSlice";
import { deleteDog } from "@/store/thunks/dogThunks";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { signOut } from "@/store/thunks/sessionThunks";
import { retrySync } from "@/store/thunks/syncThunks";
import { createMemoryStorage } from "../../fakes/createMemoryStorage";
import { NOW, waitUntil } from "../../fakes/createTestClient";
import { buildEntry, DOG_ID } from "../../fakes/recordBuilders";
import { launchClient, launchSyncedClient } from "./support";

const STORED_ENTRIES = [90, 89, 9, 2].map((dayCount) => buildEntry("meal", NOW - dayCount * DAY_MS));
const logPee = (client) => client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));

/** Runs the action, and returns one client launched offline from the storage as it was after each write. */
async function relaunchAfterEachWrite(runAction) {
  const { client, server } = await launchSyncedClient({ records: { entries: STORED_ENTRIES } });
  const snapshots = [];
  for (const method of ["setItem", "removeItem"]) {
    const applyWrite = client.storage[method];
    client.storage[method] = async (key, value) => {
      await applyWrite(key, value);
      if (key.startsWith("wagday/")) snapshots.push([...client.storage.items]);
    };
  }
  const result = runAction({ client, server });
  await client.flushWrites();
  await client.waitUntilSynced();
  await client.stop();
  expect(snapshots.length).toBeGreaterThan(1);
  const launches = snapshots.map((items) =>
    launchClient({ server, storage: createMemoryStorage(items), isOnline: false }),
  );
  return { result, finalState: client.store.getState(), clients: await Promise.all(launches) };
}

async function logPeeOnFullStorage() {
  const { client } = await launchSyncedClient({ records: { entries: STORED_ENTRIES } });
  client.setOnline(false);
  client.storage.remainingWriteCount = 0;
  logPee(client);
  await client.flushWrites();
  return client;
}

// redux-persist prints each failed write.
beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));

describe("when the app stops after any storage write", () => {
  test("a logged entry is there at the next start", async () => {
    const { result: entry, clients } = await relaunchAfterEachWrite(({ client }) => logPee(client));
    for (const client of clients) expect(client.getEntries()).toEqual([...STORED_ENTRIES, entry]);
  });

  test("an edit of an old entry is there with the rest of its month", async () => {
    const { result: entry, clients } = await relaunchAfterEachWrite(({ client }) =>
      client.dispatch(updateEntry(STORED_ENTRIES[0], { note: "Edited" })),
    );
    for (const client of clients) {
      await client.relaunch();
      expect(client.getEntries()).toEqual([entry, ...STORED_ENTRIES.slice(1)]);
    }
  });

  test("an entry that moved to another month is there once", async () => {
    const { result: entry, clients } = await relaunchAfterEachWrite(({ client }) =>
      client.dispatch(updateEntry(STORED_ENTRIES[3], { startAt: NOW - 8 * DAY_MS })),
    );
    for (const client of clients) expect(client.getEntries()).toEqual([...STORED_ENTRIES.slice(0, 3), entry]);
  });

  test("a pull's cursor is never stored before its records", async () => {
    const pulledEntries = [buildEntry("pee", NOW - 200 * DAY_MS), buildEntry("pee", NOW)];
    const { finalState, clients } = await relaunchAfterEachWrite(({ server }) =>
      pulledEntries.forEach((record) => server.putRecord({ collection: "entries", record })),
    );
    const firstWithCursor = clients.find(
      (client) => client.store.getState().cursors[DOG_ID].entries === finalState.cursors[DOG_ID].entries,
    );
    expect(firstWithCursor.getEntries()).toEqual(expect.arrayContaining(pulledEntries));
  });

  test("a deleted dog stays deleted", async () => {
    const { clients } = await relaunchAfterEachWrite(({ client }) => client.dispatch(deleteDog(DOG_ID)));
    for (const client of clients) expect(client.select(selectDogs)).toEqual([]);
  });

  test("an interrupted wipe is finished at the next sync", async () => {
    const { clients } = await relaunchAfterEachWrite(({ client }) => client.dispatch(deleteDog(DOG_ID)));
    for (const client of clients) {
      client.setOnline(true);
      await client.waitUntilSynced();
      await client.relaunch();
      expect([...client.storage.items.keys()].filter((key) => key.includes(DOG_ID))).toEqual([]);
    }
  });
});

describe("when the storage is full", () => {
  test("the failure is reported", async () => {
    const client = await logPeeOnFullStorage();
    expect(client.select(selectHasStorageError)).toBe(true);
  });

  test("the app starts with everything that was saved before", async () => {
    const client = await logPeeOnFullStorage();
    await client.relaunch();
    expect(client.getEntries()).toEqual(STORED_ENTRIES);
  });

  test("Retry saves the entry once there is space", async () => {
    const client = await logPeeOnFullStorage();
    client.storage.remainingWriteCount = Infinity;
    client.dispatch(retrySync());
    await client.relaunch();
    expect(client.getEntries().at(-1).type).toBe("pee");
  });

  test("Retry saves a changed preference once there is space", async () => {
    const { client } = await launchSyncedClient();
    client.storage.remainingWriteCount = 0;
    client.dispatch(preferencesChanged({ appearance: "dark" }));
    await waitUntil(() => client.select(selectHasStorageError));
    client.storage.remainingWriteCount = Infinity;
    client.dispatch(retrySync());
    await client.relaunch();
    expect(client.select(selectPreferences).appearance).toBe("dark");
  });

  test("sign-out is refused, because it would lose the entry", async () => {
    const client = await logPeeOnFullStorage();
    await expect(client.dispatch(signOut())).rejects.toMatchObject({ code: "storage-failed" });
  });
});
