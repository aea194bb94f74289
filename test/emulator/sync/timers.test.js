import { getDaysEndingOn } from "@/features/time/calendar";
import { HOUR_MS } from "@/features/time/timeUnits";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";
import { selectRunningTimers } from "@/store/selectors/entrySelectors";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { stopTimer } from "@/store/thunks/timerThunks";
import { readServerRecords } from "../../fakes/emulatorFixtures";
import { parseUtc } from "../../fakes/recordBuilders";
import { launchHousehold, syncClients } from "./support";

const getTimeAt = (time) => parseUtc(`2027-01-08T${time}`);

function dispatchCrateAction(client, createThunk, dog, time) {
  client.now = getTimeAt(time);
  return client.dispatch(createThunk({ dogId: dog.id, type: "crate" }));
}

const startCrate = (client, dog, time) => dispatchCrateAction(client, logEntry, dog, time);
const stopCrate = (client, dog, time) => dispatchCrateAction(client, stopTimer, dog, time);

function getCrateSummary(client, dog) {
  const days = getDaysEndingOn("2027-01-08", 1, "UTC");
  return {
    runningCount: client.select(selectRunningTimers, dog.id).length,
    totalMs: getDailyDurationsMs({
      entries: client.getEntries(dog.id),
      type: "crate",
      days,
      now: getTimeAt("18:00"),
    })[0],
  };
}

async function startDuplicateCrates() {
  const household = await launchHousehold();
  household.bothClients.forEach((client) => client.setOnline(false));
  startCrate(household.ownerClient, household.dog, "13:00");
  startCrate(household.caregiverClient, household.dog, "13:02");
  return household;
}

async function startCrateAndGoOffline() {
  const household = await launchHousehold();
  const timer = startCrate(household.ownerClient, household.dog, "13:00");
  await syncClients(household.bothClients, household.dog.id);
  household.ownerClient.setOnline(false);
  return { ...household, timer };
}

test("a member's stop at 14:00 beats the offline author's at 14:20", async () => {
  const { dog, ownerClient, caregiverClient, bothClients } = await startCrateAndGoOffline();
  stopCrate(caregiverClient, dog, "14:00");
  stopCrate(ownerClient, dog, "14:20");
  await syncClients(bothClients, dog.id);
  for (const client of bothClients)
    expect(client.getEntries(dog.id)).toMatchObject([{ endAt: getTimeAt("14:00") }]);
});

test("a member's stop and the offline author's note both apply", async () => {
  const { dog, timer, ownerClient, caregiverClient, bothClients } = await startCrateAndGoOffline();
  stopCrate(caregiverClient, dog, "14:00");
  ownerClient.now = getTimeAt("14:10");
  ownerClient.dispatch(updateEntry(timer, { note: "Settled quickly" }));
  await syncClients(bothClients, dog.id);
  for (const client of bothClients)
    expect(client.getEntries(dog.id)).toMatchObject([{ endAt: getTimeAt("14:00"), note: "Settled quickly" }]);
});

test("crates started on two offline phones run as one from the earlier start", async () => {
  const { dog, caregiverClient, bothClients } = await startDuplicateCrates();
  await syncClients(bothClients, dog.id);
  expect(caregiverClient.select(selectRunningTimers, dog.id)).toMatchObject([
    { startAt: getTimeAt("13:00") },
  ]);
});

test("one Stop after the sync ends both duplicates, for 60 minutes in total", async () => {
  const { dog, ownerClient, caregiverClient, bothClients } = await startDuplicateCrates();
  await syncClients(bothClients, dog.id);
  stopCrate(caregiverClient, dog, "14:00");
  await syncClients(bothClients, dog.id);
  expect(getCrateSummary(ownerClient, dog)).toEqual({ runningCount: 0, totalMs: HOUR_MS });
});

test("a Stop before the sync also ends the duplicate that it never saw", async () => {
  const { dog, ownerClient, caregiverClient, bothClients } = await startDuplicateCrates();
  stopCrate(caregiverClient, dog, "14:00");
  await syncClients(bothClients, dog.id);
  expect(getCrateSummary(ownerClient, dog)).toEqual({ runningCount: 0, totalMs: HOUR_MS });
});

test.each(["13:00", "12:00"])(
  "a timer started at 13:00 and stopped at %s syncs with its end after its start",
  async (stopTime) => {
    const { dog, ownerClient } = await launchHousehold();
    startCrate(ownerClient, dog, "13:00");
    stopCrate(ownerClient, dog, stopTime);
    await ownerClient.waitUntilSynced();
    expect(await readServerRecords(dog.id, "entries")).toMatchObject([{ endAt: getTimeAt("13:00") + 1 }]);
  },
);
