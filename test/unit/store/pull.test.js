import { range } from "d3-array";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { selectMemberName } from "@/store/selectors/dogSelectors";
import { selectPartitions } from "@/store/selectors/recordSelectors";
import { selectLostDogNames } from "@/store/selectors/syncSelectors";
import { startListener } from "@/store/sync/startListener";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { mergeRemoteRecords } from "@/store/thunks/syncThunks";
import { NOW, waitUntil } from "../../fakes/createTestClient";
import { buildDog, buildEntry, buildRecord, CAREGIVER, DOG_ID, OWNER } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const mergeEntry = (client, entry) =>
  client.dispatch(mergeRemoteRecords({ dogId: DOG_ID, collection: "entries", records: [entry] }));

async function getLowerBoundAfterRelaunch(client, collection) {
  const subscribeToRecords = jest.spyOn(client.services.database, "subscribeToRecords");
  await client.relaunch();
  return subscribeToRecords.mock.calls.find(([query]) => query.collection === collection)[0].lowerBound;
}

test.each([
  ["older", -1, "Local"],
  ["equally old", 0, "Remote"],
  ["newer", 1, "Remote"],
])(
  "against a pending edit, last write wins for an %s remote record",
  async (description, offsetMs, expectedNote) => {
    const entry = buildEntry("note", NOW);
    const { client } = await launchSyncedClient({ records: { entries: [entry] } });
    client.setOnline(false);
    const { updatedAt } = client.dispatch(updateEntry(entry, { note: "Local" }));
    mergeEntry(client, { ...entry, note: "Remote", updatedAt: updatedAt + offsetMs });
    expect(client.getEntries()).toMatchObject([{ note: expectedNote }]);
  },
);

test("a remote edit that changes an entry's month leaves one copy", async () => {
  const entry = buildEntry("pee", NOW);
  const { client } = await launchSyncedClient({ records: { entries: [entry] } });
  mergeEntry(client, { ...entry, startAt: NOW - 9 * DAY_MS, updatedAt: 2 });
  expect(client.getEntries()).toMatchObject([{ updatedAt: 2 }]);
});

test("the server's echo of a local write leaves its partition untouched", async () => {
  const { client } = await launchSyncedClient();
  const entry = client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
  const partitions = client.select(selectPartitions, DOG_ID, "entries");
  mergeEntry(client, { ...entry });
  expect(client.select(selectPartitions, DOG_ID, "entries")).toBe(partitions);
});

test("a relaunch queries from five minutes before the cursor", async () => {
  const { client } = await launchSyncedClient();
  const cursor = client.store.getState().cursors[DOG_ID].entries;
  expect(await getLowerBoundAfterRelaunch(client, "entries")).toEqual({
    field: "syncedAt",
    value: cursor - 5 * MINUTE_MS,
  });
});

test("after a large first download, the listener continues from the cursor", async () => {
  const { client, server } = await launchSyncedClient();
  const subscribeToRecords = jest.spyOn(client.services.database, "subscribeToRecords");
  const dog = buildDog({ id: "dog-juno" });
  server.putDog(dog, [OWNER]);
  const getLastCall = () =>
    subscribeToRecords.mock.calls.findLast(([{ collection }]) => collection === "entries");
  await waitUntil(getLastCall);
  const [, observer] = getLastCall();
  observer.onData({ records: range(2000).map(() => buildEntry("pee", NOW)), syncedAt: NOW });
  const [query] = getLastCall();
  expect(query.lowerBound).toEqual({ field: "syncedAt", value: NOW - 5 * MINUTE_MS });
});

test("a relaunch queries only for a photo newer than the local one", async () => {
  const { client } = await launchSyncedClient({
    records: { photo: [buildRecord({ id: "current", updatedAt: 7 })] },
  });
  expect(await getLowerBoundAfterRelaunch(client, "photo")).toEqual({ field: "updatedAt", value: 8 });
});

test("a member who was removed becomes a former member on the owner's phone", async () => {
  const { client, server } = await launchSyncedClient();
  server.removeMember(CAREGIVER.id);
  await client.flushWrites();
  expect(client.select(selectMemberName, DOG_ID, CAREGIVER.id)).toBe("Former member");
});

test("removal deletes the dog's records and cursors from the removed member's storage", async () => {
  const { client, server } = await launchSyncedClient({
    user: CAREGIVER,
    records: { entries: [buildEntry("pee", NOW)] },
  });
  server.removeMember(CAREGIVER.id);
  await waitUntil(() => client.select(selectLostDogNames).length > 0);
  await client.flushWrites();
  expect([...client.storage.items.keys()].filter((key) => key.includes(DOG_ID))).toEqual([]);
});

test("a failed listener subscribes again on retryNow", () => {
  const subscribe = jest.fn(() => () => {});
  const listener = startListener({ subscribe, handleData: () => {} });
  subscribe.mock.calls[0][0].onError({ code: "unavailable" });
  listener.retryNow();
  listener.stop();
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test("a denied listener wipes the dog once the server confirms the removal", async () => {
  const { client } = await launchSyncedClient({ user: CAREGIVER });
  const subscribeToRecords = jest.spyOn(client.services.database, "subscribeToRecords");
  await client.relaunch();
  jest.spyOn(client.services.database, "hasMembership").mockResolvedValue(false);
  subscribeToRecords.mock.lastCall[1].onError({ code: "permission-denied" });
  await client.flushWrites();
  expect(client.select(selectLostDogNames)).toEqual(["Biscuit"]);
});
