import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { selectRunningTimers } from "@/store/selectors/entrySelectors";
import { selectOutboxItems } from "@/store/selectors/syncSelectors";
import { logEntry, shiftEntryStart, updateEntry } from "@/store/thunks/entryThunks";
import { stopTimer, undoTimerStop } from "@/store/thunks/timerThunks";
import { NOW } from "../../fakes/createTestClient";
import { buildEntry, CAREGIVER, DOG_ID, OWNER, parseUtc } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const CRATE = { dogId: DOG_ID, type: "crate" };

async function launchWithRunningCrate({ user, startAt = NOW - HOUR_MS } = {}) {
  const { client } = await launchSyncedClient({ user, records: { entries: [buildEntry("crate", startAt)] } });
  client.setOnline(false);
  return client;
}

test("a second timer of a running type does not start", async () => {
  const client = await launchWithRunningCrate();
  client.dispatch(logEntry(CRATE));
  expect(client.getEntries()).toHaveLength(1);
});

test("timers of different types run side by side", async () => {
  const client = await launchWithRunningCrate();
  client.dispatch(logEntry({ dogId: DOG_ID, type: "sleep" }));
  expect(client.select(selectRunningTimers, DOG_ID).map((timer) => timer.type)).toEqual(["crate", "sleep"]);
});

test("stopping a stopped timer changes nothing", async () => {
  const client = await launchWithRunningCrate();
  client.dispatch(stopTimer(CRATE));
  const stateAfterStop = client.store.getState();
  client.now += MINUTE_MS;
  client.dispatch(stopTimer(CRATE));
  expect(client.store.getState()).toBe(stateAfterStop);
});

test.each([
  ["the author", OWNER, ["timerStops", "entries"]],
  ["another member", CAREGIVER, ["timerStops"]],
])("a stop by %s writes only that member's documents", async (description, user, expectedCollections) => {
  const client = await launchWithRunningCrate({ user });
  client.dispatch(stopTimer(CRATE));
  expect(client.select(selectOutboxItems).map((item) => item.collection)).toEqual(expectedCollections);
});

test.each([OWNER, CAREGIVER])("undoing a stop by $displayName resumes the timer", async (user) => {
  const client = await launchWithRunningCrate({ user });
  client.dispatch(undoTimerStop(client.dispatch(stopTimer(CRATE))));
  expect(client.getEntries()).toMatchObject([{ endAt: null }]);
});

test.each([
  ["in the same millisecond", 0],
  ["after the clock moved back", -HOUR_MS],
])("a stop %s ends after the start", async (description, clockChangeMs) => {
  const client = await launchWithRunningCrate({ startAt: NOW });
  client.now += clockChangeMs;
  client.dispatch(stopTimer(CRATE));
  expect(client.getEntries()).toMatchObject([{ endAt: NOW + 1 }]);
});

test("a new timer runs although the previous stop is ahead of this phone's clock", async () => {
  const client = await launchWithRunningCrate();
  client.dispatch(stopTimer({ ...CRATE, stoppedAt: NOW + MINUTE_MS }));
  client.dispatch(logEntry(CRATE));
  expect(client.select(selectRunningTimers, DOG_ID)).toHaveLength(1);
});

test("a start moves back no further than the end of the previous timer", async () => {
  const client = await launchWithRunningCrate();
  client.dispatch(stopTimer(CRATE));
  client.now += 10 * MINUTE_MS;
  client.dispatch(shiftEntryStart(client.dispatch(logEntry(CRATE)), 30 * MINUTE_MS));
  expect(client.select(selectRunningTimers, DOG_ID)).toMatchObject([{ startAt: NOW }]);
});

test("an end set in the form overrides an earlier stop", async () => {
  const client = await launchWithRunningCrate();
  const { timers } = client.dispatch(stopTimer({ ...CRATE, stoppedAt: NOW - 30 * MINUTE_MS }));
  client.dispatch(updateEntry(timers[0], { endAt: NOW, isEndAtManual: true }));
  expect(client.getEntries()).toMatchObject([{ endAt: NOW }]);
});

test("another member can stop a timer that started months ago", async () => {
  const client = await launchWithRunningCrate({ user: CAREGIVER, startAt: NOW - 100 * DAY_MS });
  client.dispatch(stopTimer(CRATE));
  expect(client.select(selectRunningTimers, DOG_ID)).toEqual([]);
});

test("a stop ends a duplicate timer that started in the previous month", async () => {
  const { client, server } = await launchSyncedClient({ now: parseUtc("2027-01-01T00:01") });
  client.dispatch(logEntry(CRATE));
  client.now += HOUR_MS;
  client.dispatch(stopTimer(CRATE));
  server.putRecord({ collection: "entries", record: buildEntry("crate", parseUtc("2026-12-31T23:59")) });
  await client.waitUntilSynced();
  expect(client.getEntries().map((entry) => entry.endAt)).toEqual([client.now, client.now]);
});

test("correcting a forgotten timer's end leaves a timer that started after that end running", async () => {
  const entries = [buildEntry("crate", NOW - DAY_MS), buildEntry("crate", NOW - MINUTE_MS)];
  const { client } = await launchSyncedClient({ records: { entries } });
  client.dispatch(stopTimer({ ...CRATE, stoppedAt: NOW - 23 * HOUR_MS }));
  expect(client.select(selectRunningTimers, DOG_ID)).toEqual([entries[1]]);
});
