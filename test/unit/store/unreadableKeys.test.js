import { selectIsDogDownloading } from "@/store/selectors/syncSelectors";
import { createDog } from "@/store/thunks/dogThunks";
import { logEntry } from "@/store/thunks/entryThunks";
import { NOW } from "../../fakes/createTestClient";
import { buildEntry, DOG_ID, OWNER } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const KEY_PREFIX = `wagday/v1/${OWNER.id}`;
const INVALID_JSON = '{"truncated';

async function launchOfflineClient() {
  const household = await launchSyncedClient({ records: { entries: [buildEntry("meal", NOW)] } });
  household.client.setOnline(false);
  return household;
}

async function relaunchWithCorruptKey(client, key) {
  await client.stop();
  client.storage.items.set(key, INVALID_JSON);
  await client.launch();
}

async function reconnectClient(client) {
  client.setOnline(true);
  await client.waitUntilSynced();
}

test("an unreadable partition resets its collection's cursor", async () => {
  const { client } = await launchOfflineClient();
  await relaunchWithCorruptKey(client, `${KEY_PREFIX}/records/${DOG_ID}/entries/2027-01`);
  await client.relaunch();
  expect(client.select(selectIsDogDownloading, DOG_ID)).toBe(true);
});

test("a cursor does not outlast its partition when both fail to read once", async () => {
  const { client } = await launchOfflineClient();
  const { getItem } = client.storage;
  client.storage.getItem = (key) =>
    key.includes("/entries") ? Promise.reject(new Error("Injected read failure")) : getItem(key);
  await client.relaunch();
  client.storage.getItem = getItem;
  await client.relaunch();
  expect(client.select(selectIsDogDownloading, DOG_ID)).toBe(true);
});

test("an entry whose outbox item is unreadable is still sent", async () => {
  const { client, server } = await launchOfflineClient();
  const entry = client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
  await relaunchWithCorruptKey(client, `${KEY_PREFIX}/outbox/${DOG_ID}/entries/${entry.id}`);
  await reconnectClient(client);
  expect(server.listRecords("entries")).toContainEqual(entry);
});

test("a dog whose createDog item is unreadable keeps its entries", async () => {
  const { client, server } = await launchOfflineClient();
  const dog = client.dispatch(createDog({ name: "Juno" }));
  const entry = client.dispatch(logEntry({ dogId: dog.id, type: "pee" }));
  await relaunchWithCorruptKey(client, `${KEY_PREFIX}/outbox/${dog.id}/createDog`);
  await reconnectClient(client);
  expect(server.listRecords("entries", dog.id)).toEqual([entry]);
});

test("after an unreadable session, the next sign-in sends the outbox", async () => {
  const { client, server } = await launchOfflineClient();
  const entry = client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
  await relaunchWithCorruptKey(client, "persist:wagday");
  await reconnectClient(client);
  expect(server.listRecords("entries")).toContainEqual(entry);
});
