import { ServiceError } from "@/features/errors/ServiceError";
import { getRetryDelayMs } from "@/features/records/outboxItems";
import { selectDog } from "@/store/selectors/dogSelectors";
import { selectOutboxItems, selectPendingCount, selectRefusedCount } from "@/store/selectors/syncSelectors";
import { createDog } from "@/store/thunks/dogThunks";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { discardChange, retrySync } from "@/store/thunks/syncThunks";
import { NOW, waitUntil } from "../../fakes/createTestClient";
import { buildEntry, DOG_ID } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const logType = (client, type) => client.dispatch(logEntry({ dogId: DOG_ID, type }));
const spyOnDatabase = (client, method) => jest.spyOn(client.services.database, method);
const createError = (code) => new ServiceError(code, `Injected ${code} error`);

async function refuseNextPush(client, action) {
  spyOnDatabase(client, "pushRecord").mockRejectedValueOnce(createError("permission-denied"));
  client.dispatch(action);
  await waitUntil(() => client.select(selectRefusedCount) === 1);
  return client.select(selectOutboxItems)[0];
}

afterEach(() => jest.useRealTimers());

test("the retry delay doubles from 5 seconds up to 5 minutes", () => {
  expect([1, 2, 3, 6, 7, 50].map((failureCount) => getRetryDelayMs(failureCount) / 1000)).toEqual([
    5, 10, 20, 160, 300, 300,
  ]);
});

test("a failed push is retried after each back-off delay", async () => {
  const { client } = await launchSyncedClient();
  await client.relaunch();
  jest.useFakeTimers({ now: 0 });
  const attemptTimes = [];
  spyOnDatabase(client, "pushRecord").mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw createError("unavailable");
  });
  logType(client, "pee");
  await jest.advanceTimersByTimeAsync(40_000);
  expect(attemptTimes).toEqual([0, 5000, 15_000, 35_000]);
});

test("a reconnect retries without waiting for the back-off", async () => {
  const { client } = await launchSyncedClient();
  jest.useFakeTimers();
  spyOnDatabase(client, "pushRecord").mockRejectedValueOnce(createError("unavailable"));
  logType(client, "pee");
  await jest.advanceTimersByTimeAsync(1);
  client.setOnline(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(client.select(selectPendingCount)).toBe(0);
});

test("an edit of a record that is backing off is pushed at once", async () => {
  const { client } = await launchSyncedClient();
  jest.useFakeTimers();
  spyOnDatabase(client, "pushRecord").mockRejectedValueOnce(createError("unavailable"));
  const entry = logType(client, "note");
  await jest.advanceTimersByTimeAsync(1);
  client.dispatch(updateEntry(entry, { note: "Edited" }));
  await jest.advanceTimersByTimeAsync(1);
  expect(client.select(selectPendingCount)).toBe(0);
});

test("at most 10 pushes are in flight", async () => {
  const { client } = await launchSyncedClient();
  const pushRecord = spyOnDatabase(client, "pushRecord").mockReturnValue(new Promise(() => {}));
  for (let index = 0; index < 25; index += 1) logType(client, "pee");
  await client.flushWrites();
  expect(pushRecord).toHaveBeenCalledTimes(10);
});

test("an edit made while its record's push is in flight is pushed too", async () => {
  const { client, server } = await launchSyncedClient();
  spyOnDatabase(client, "pushRecord").mockImplementationOnce(async (write) => {
    client.dispatch(updateEntry(write.record, { note: "Edited in flight" }));
    server.putRecord(write);
  });
  logType(client, "note");
  await client.waitUntilSynced();
  expect(server.listRecords("entries")).toMatchObject([{ note: "Edited in flight" }]);
});

test("a denial wipes nothing when the membership check fails", async () => {
  const { client } = await launchSyncedClient();
  spyOnDatabase(client, "hasMembership").mockRejectedValue(createError("permission-denied"));
  await refuseNextPush(client, logEntry({ dogId: DOG_ID, type: "pee" }));
  expect(client.getEntries()).toHaveLength(1);
});

test("a denial wipes the dog when the server has no member document", async () => {
  const { client } = await launchSyncedClient();
  spyOnDatabase(client, "pushRecord").mockRejectedValue(createError("permission-denied"));
  spyOnDatabase(client, "hasMembership").mockResolvedValue(false);
  logType(client, "pee");
  await client.waitUntilSynced();
  expect(client.select(selectDog, DOG_ID)).toBeNull();
});

test("a refused item does not block later items", async () => {
  const { client, server } = await launchSyncedClient();
  await refuseNextPush(client, logEntry({ dogId: DOG_ID, type: "pee" }));
  logType(client, "meal");
  await waitUntil(() => client.select(selectPendingCount) === 1);
  expect(server.listRecords("entries")).toMatchObject([{ type: "meal" }]);
});

test("Retry sends a refused item again", async () => {
  const { client, server } = await launchSyncedClient();
  await refuseNextPush(client, logEntry({ dogId: DOG_ID, type: "pee" }));
  client.dispatch(retrySync());
  await client.waitUntilSynced();
  expect(server.listRecords("entries")).toHaveLength(1);
});

test("discarding a refused edit restores the server's copy", async () => {
  const entry = buildEntry("note", NOW, { note: "Original" });
  const { client } = await launchSyncedClient({ records: { entries: [entry] } });
  await client.dispatch(discardChange(await refuseNextPush(client, updateEntry(entry, { note: "Refused" }))));
  expect(client.getEntries()).toEqual([entry]);
});

test("discarding a refused new record removes it", async () => {
  const { client } = await launchSyncedClient();
  await client.dispatch(
    discardChange(await refuseNextPush(client, logEntry({ dogId: DOG_ID, type: "pee" }))),
  );
  expect(client.getEntries()).toEqual([]);
});

test("a dog is wiped when createDog finds its tombstone", async () => {
  const { client } = await launchSyncedClient();
  client.services.callFunction = async () => ({ isDeleted: true });
  await client.relaunch();
  const dog = client.dispatch(createDog({ name: "Juno" }));
  await client.waitUntilSynced();
  expect(client.select(selectDog, dog.id)).toBeNull();
});
