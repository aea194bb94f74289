import { DAY_MS } from "@/features/time/timeUnits";
import { createAppStore } from "@/store/createAppStore";
import { selectDogs } from "@/store/selectors/dogSelectors";
import { selectPartitions } from "@/store/selectors/recordSelectors";
import { selectIsRecentDataLoaded } from "@/store/selectors/syncSelectors";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { NOW } from "../../fakes/createTestClient";
import { buildEntry, DOG_ID, OWNER } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const JANUARY_KEY = `wagday/v1/${OWNER.id}/records/${DOG_ID}/entries/2027-01`;
const buildOldEntries = (...ageDayCounts) =>
  ageDayCounts.map((dayCount) => buildEntry("note", NOW - dayCount * DAY_MS));

test("a cold start offline shows every dog", async () => {
  const { client } = await launchSyncedClient();
  client.setOnline(false);
  await client.relaunch();
  expect(client.select(selectDogs)).toMatchObject([{ name: "Biscuit" }]);
});

test("a quick log writes its outbox item and then only its own month", async () => {
  const { client } = await launchSyncedClient({ records: { entries: buildOldEntries(0, 40, 400) } });
  client.setOnline(false);
  const setItem = jest.spyOn(client.storage, "setItem");
  const entry = client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
  await client.flushWrites();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    `wagday/v1/${OWNER.id}/outbox/${DOG_ID}/entries/${entry.id}`,
    JANUARY_KEY,
  ]);
});

test("Today can render once this month and the last are loaded", async () => {
  const { client } = await launchSyncedClient({ records: { entries: buildOldEntries(0, 20, 60, 400) } });
  await client.stop();
  client.store = createAppStore(client.services);
  const firstState = await new Promise((resolve) => {
    client.store.subscribe(() => client.select(selectIsRecentDataLoaded) && resolve(client.store.getState()));
  });
  expect(Object.keys(selectPartitions(firstState, DOG_ID, "entries")).sort()).toEqual(["2026-12", "2027-01"]);
});

test("an offline edit of a 90-day-old entry and the rest of its month outlast two restarts", async () => {
  const entries = buildOldEntries(91, 90);
  const { client } = await launchSyncedClient({ records: { entries } });
  client.setOnline(false);
  client.dispatch(updateEntry(entries[1], { note: "Edited" }));
  await client.relaunch();
  await client.relaunch();
  expect(client.getEntries().map((entry) => entry.note)).toEqual([null, "Edited"]);
});
