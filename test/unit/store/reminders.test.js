import { setTimeout as waitMs } from "node:timers/promises";
import { range } from "d3-array";
import { findNextDose } from "@/features/medications/findCurrentDoses";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { preferencesChanged } from "@/store/slices/preferencesSlice";
import { logEntry } from "@/store/thunks/entryThunks";
import { markDose, saveMedication } from "@/store/thunks/medicationThunks";
import {
  refreshReminders,
  requestExactAlarms,
  requestNotificationPermission,
} from "@/store/thunks/reminderThunks";
import { signOut } from "@/store/thunks/sessionThunks";
import { createFakeNotifier } from "../../fakes/createFakeNotifier";
import { createMemoryStorage } from "../../fakes/createMemoryStorage";
import { NOW } from "../../fakes/createTestClient";
import {
  buildAppointment,
  buildMark,
  buildMedication,
  buildVaccination,
} from "../../fakes/medicationBuilders";
import { CAREGIVER, DOG_ID, parseUtc } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const ONE_DOSE = buildMedication({ times: ["16:00"], endOn: "2027-01-08" });
const ONE_DOSE_RECORDS = { medications: [ONE_DOSE] };
const SEVENTY_RECORDS = {
  medications: [buildMedication({ times: ["16:00"], endOn: "2027-03-17" })],
  appointments: [buildAppointment(NOW + 300 * DAY_MS)],
};

/** The reconciler awaits only resolved promises here, so it has finished by the next macrotask. */
async function getScheduled(client) {
  await waitMs(0);
  return [...client.services.notifier.scheduled.values()].sort((first, second) => first.at - second.at);
}

const getScheduledTimes = async (client) => (await getScheduled(client)).map((reminder) => reminder.at);

async function launchWithoutPermission() {
  const notifier = createFakeNotifier({ permission: "undetermined" });
  return (await launchSyncedClient({ records: ONE_DOSE_RECORDS, notifier })).client;
}

async function logPeeWithReminderOn(options) {
  const { client } = await launchSyncedClient(options);
  client.dispatch(preferencesChanged({ isPottyReminderEnabled: true }));
  client.dispatch(logEntry({ dogId: DOG_ID, type: "pee" }));
  return client;
}

test("an appointment's reminder names its dog and record, and precedes it by its offset", async () => {
  const appointment = buildAppointment(NOW + HOUR_MS);
  const { client } = await launchSyncedClient({ records: { appointments: [appointment] } });
  expect(await getScheduled(client)).toMatchObject([
    { id: `appointment/${DOG_ID}/${appointment.id}/`, at: NOW + 30 * MINUTE_MS },
  ]);
});

test("a dose moved from 16:00 to 17:50 has one notification", async () => {
  const { client } = await launchSyncedClient({ records: ONE_DOSE_RECORDS });
  client.dispatch(saveMedication(DOG_ID, { id: ONE_DOSE.id, times: ["17:50"] }));
  expect(await getScheduledTimes(client)).toEqual([parseUtc("2027-01-08T17:50")]);
});

test("a covered dose has no notification", async () => {
  const { client } = await launchSyncedClient({ records: ONE_DOSE_RECORDS });
  client.dispatch(markDose(findNextDose({ medication: ONE_DOSE, markMonths: [], now: NOW }), "given"));
  client.dispatch(saveMedication(DOG_ID, { id: ONE_DOSE.id, times: ["17:50"] }));
  expect(await getScheduled(client)).toEqual([]);
});

test("another member's mark cancels the dose's notification", async () => {
  const { client, server } = await launchSyncedClient({ records: ONE_DOSE_RECORDS });
  server.putRecord({
    collection: "doses",
    record: buildMark(ONE_DOSE, "2027-01-08T16:00", { byUserId: CAREGIVER.id }),
  });
  expect(await getScheduled(client)).toEqual([]);
});

test("of 70 reminders, the appointment and the nearest 59 doses are scheduled", async () => {
  const { client } = await launchSyncedClient({ records: SEVENTY_RECORDS });
  const expectedDoseTimes = range(59).map((dayIndex) => parseUtc("2027-01-08T16:00") + dayIndex * DAY_MS);
  expect(await getScheduledTimes(client)).toEqual([
    ...expectedDoseTimes,
    NOW + 300 * DAY_MS - 30 * MINUTE_MS,
  ]);
});

test("only the last dose before reminders run out asks to open the app", async () => {
  const { client } = await launchSyncedClient({ records: SEVENTY_RECORDS });
  const reminders = await getScheduled(client);
  expect(reminders.filter((reminder) => reminder.body.includes("Open Wagday"))).toEqual([reminders[58]]);
});

test("reminders are refilled on the next open", async () => {
  const { client } = await launchSyncedClient({ records: SEVENTY_RECORDS });
  client.now += 10 * DAY_MS;
  await client.relaunch();
  expect((await getScheduledTimes(client)).at(-2)).toBe(parseUtc("2027-03-17T16:00"));
});

test("a relaunch with nothing changed makes no schedule or cancel call", async () => {
  const { client } = await launchSyncedClient({ records: SEVENTY_RECORDS });
  client.services.notifier.calls = [];
  await client.relaunch();
  await client.dispatch(refreshReminders());
  expect(client.services.notifier.calls).toEqual([]);
});

test("a vaccination is announced a week before and on its due date", async () => {
  const { client } = await launchSyncedClient({
    records: { vaccinations: [buildVaccination("DHPP", "2027-01-01", "2027-01-29")] },
  });
  expect(await getScheduledTimes(client)).toEqual(["2027-01-22T09:00", "2027-01-29T09:00"].map(parseUtc));
});

test("the potty reminder moves with each potty", async () => {
  const client = await logPeeWithReminderOn();
  client.now += HOUR_MS;
  client.dispatch(logEntry({ dogId: DOG_ID, type: "poop" }));
  expect(await getScheduledTimes(client)).toEqual([NOW + 3 * HOUR_MS]);
});

test("no potty reminder falls in quiet hours", async () => {
  expect(await getScheduled(await logPeeWithReminderOn({ now: parseUtc("2027-01-08T22:30") }))).toEqual([]);
});

test.each([
  [
    "turning the toggle off",
    ({ client }) => client.dispatch(preferencesChanged({ isDoseReminderEnabled: false })),
  ],
  ["removal from the dog", ({ server }) => server.removeMember(CAREGIVER.id)],
  ["sign-out", ({ client }) => client.dispatch(signOut())],
])("%s cancels the reminder", async (description, runAction) => {
  const household = await launchSyncedClient({ user: CAREGIVER, records: ONE_DOSE_RECORDS });
  await runAction(household);
  await getScheduled(household.client);
  expect(household.client.services.notifier.calls.map(([method]) => method)).toEqual(["schedule", "cancel"]);
});

test("nothing is scheduled without permission", async () => {
  expect(await getScheduled(await launchWithoutPermission())).toEqual([]);
});

test("reminders are scheduled once permission is granted", async () => {
  const client = await launchWithoutPermission();
  await client.dispatch(requestNotificationPermission());
  expect(await getScheduled(client)).toHaveLength(1);
});

test("allowing exact alarms schedules each reminder again", async () => {
  const { client } = await launchSyncedClient({
    records: ONE_DOSE_RECORDS,
    notifier: createFakeNotifier({ isExact: false }),
  });
  await client.dispatch(requestExactAlarms());
  expect(client.services.notifier.calls.map(([method]) => method)).toEqual(["schedule", "schedule"]);
});

test("a reminder that failed to schedule is tried again", async () => {
  const client = await launchWithoutPermission();
  jest.spyOn(client.services.notifier, "schedule").mockRejectedValueOnce(new Error("Injected failure"));
  await client.dispatch(requestNotificationPermission());
  await client.dispatch(refreshReminders());
  expect(await getScheduled(client)).toHaveLength(1);
});

test("reminders are scheduled when the stored list of them is unreadable", async () => {
  const storage = createMemoryStorage([["wagday/v1/reminders", '{"truncated']]);
  const { client } = await launchSyncedClient({ records: ONE_DOSE_RECORDS, storage });
  expect(await getScheduled(client)).toHaveLength(1);
});

test("a reminder that was scheduled while the storage was full is cancelled with its dose", async () => {
  const { client } = await launchSyncedClient({ records: ONE_DOSE_RECORDS });
  await client.dispatch((dispatch, getState, { persistor }) => persistor.flush());
  client.storage.remainingWriteCount = 0;
  client.dispatch(saveMedication(DOG_ID, { id: ONE_DOSE.id, times: ["17:50"] }));
  await client.dispatch(refreshReminders());
  client.dispatch(saveMedication(DOG_ID, { id: ONE_DOSE.id, active: false }));
  expect(await getScheduled(client)).toEqual([]);
});
