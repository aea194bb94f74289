// The fixture is what version 1 leaves in storage, with each value parsed. Phones hold data in this form, so a
// change of format needs a migration and a new fixture beside this one.
import { getDoseRows } from "@/features/medications/getDoseRows";
import { getDay } from "@/features/time/calendar";
import { selectDogs, selectSelectedDog } from "@/store/selectors/dogSelectors";
import { selectMarkMonths } from "@/store/selectors/doseSelectors";
import { selectRecords } from "@/store/selectors/recordSelectors";
import {
  selectErrorLog,
  selectLocalDogState,
  selectPreferences,
  selectUser,
} from "@/store/selectors/sessionSelectors";
import { selectIsDogDownloading, selectIsHistoryLoaded } from "@/store/selectors/syncSelectors";
import { refreshReminders } from "@/store/thunks/reminderThunks";
import { createHouseholdServer } from "../../fakes/createFakeServer";
import { createMemoryStorage } from "../../fakes/createMemoryStorage";
import { createTestClient, NOW, waitUntil } from "../../fakes/createTestClient";
import { DOG_ID, OWNER, parseUtc } from "../../fakes/recordBuilders";
import storedValues from "../../fixtures/storageVersion1.json";

let server = null;
let client = null;

beforeEach(async () => {
  const items = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  server = createHouseholdServer();
  client = createTestClient({
    remoteServices: server.connectUser(OWNER),
    storage: createMemoryStorage(items),
    isOnline: false,
  });
  await client.launch();
  await waitUntil(() => client.select(selectIsHistoryLoaded));
});

afterEach(() => client.stop());

async function reconnectClient() {
  client.setOnline(true);
  await client.waitUntilSynced();
}

test("the user is signed in", () => {
  expect(client.select(selectUser)).toEqual(OWNER);
});

test("the last dog is selected", () => {
  expect(client.select(selectSelectedDog).name).toBe("Biscuit");
});

test("the preferences are kept", () => {
  expect(client.select(selectPreferences)).toMatchObject({ appearance: "dark", weightUnit: "lb" });
});

test("the dog's local state is kept", () => {
  expect(client.select(selectLocalDogState, DOG_ID)).toEqual({ nextSuggestionDate: "2027-01-15" });
});

test("the error log holds only its stored error", () => {
  expect(client.select(selectErrorLog)).toEqual([{ at: NOW, text: "Error: database or disk is full" }]);
});

test("the synced dog and the unsynced dog are listed", () => {
  expect(client.select(selectDogs)).toMatchObject([{ name: "Biscuit" }, { name: "Juno" }]);
});

test("the entries of every month are loaded with their timer stops", () => {
  expect(client.getEntries()).toMatchObject([
    { type: "note", note: "First day at home 🐶" },
    { type: "crate", endAt: parseUtc("2027-01-08T10:00") },
    { type: "pee", startAt: NOW },
  ]);
});

test("the dose rows follow from the medication and its mark", () => {
  const [medication] = client.select(selectRecords, DOG_ID, "medications");
  const markMonths = client.select(selectMarkMonths, DOG_ID);
  const { startAt, endAt } = getDay("2027-01-08", "UTC");
  expect(getDoseRows({ medication, markMonths, fromAt: startAt, toAt: endAt, now: NOW })).toMatchObject([
    { status: "given" },
    { status: "due" },
  ]);
});

test.each([
  ["members", [{ displayName: "Alex" }, { displayName: "Sam" }]],
  ["vaccinations", [{ name: "DHPP" }]],
  ["records", [{ title: "Check-up" }]],
  ["appointments", [{ reason: "Booster" }]],
  ["cgc", [{ itemKey: "recall" }]],
  ["photo", [{ jpegBase64: "/9j/2Q==" }]],
])("the %s collection is loaded", (collection, expectedRecords) => {
  expect(client.select(selectRecords, DOG_ID, collection)).toMatchObject(expectedRecords);
});

test("every collection has its cursor", () => {
  expect(client.select(selectIsDogDownloading, DOG_ID)).toBe(false);
});

test("the pending entry is sent on reconnect", async () => {
  await reconnectClient();
  expect(server.listRecords("entries")).toMatchObject([{ type: "pee" }]);
});

test("the pending dog is created on reconnect", async () => {
  await reconnectClient();
  expect(server.listRecords("dogs", "dog-juno")).toMatchObject([{ name: "Juno" }]);
});

test("the scheduled reminders are neither scheduled again nor cancelled", async () => {
  await client.dispatch(refreshReminders());
  expect(client.services.notifier.calls).toEqual([]);
});
