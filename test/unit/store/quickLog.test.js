import { countPotties, getSuccessRate } from "@/features/potty/successRate";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { selectNameSuggestions, selectSimilarEntry } from "@/store/selectors/entrySelectors";
import { selectLastPottyAt, selectPottySuggestion } from "@/store/selectors/pottySelectors";
import { logEntry, shiftEntryStart, updateEntry } from "@/store/thunks/entryThunks";
import { deleteRecord, restoreRecord } from "@/store/thunks/recordThunks";
import { NOW } from "../../fakes/createTestClient";
import { buildEntry, CAREGIVER, DOG_ID } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

const logType = (client, type) => client.dispatch(logEntry({ dogId: DOG_ID, type }));

test.each([
  ["pee", "outside", "outside"],
  ["poop", "inside", "inside"],
  ["accident", "outside", "inside"],
  ["meal", "outside", null],
])(
  "a one-tap %s for a dog whose default is %s has the location %s",
  async (type, defaultPottyLocation, expected) => {
    const { client } = await launchSyncedClient({ dogFields: { defaultPottyLocation } });
    expect(logType(client, type).location).toBe(expected);
  },
);

test("ten one-tap pees and one accident give a success rate of 91%", async () => {
  const { client } = await launchSyncedClient();
  for (const type of [...Array(10).fill("pee"), "accident"]) logType(client, type);
  const { outsideCount, accidentCount } = countPotties(client.getEntries());
  expect(getSuccessRate(outsideCount, accidentCount)).toBe(91);
});

test("a trip with no result moves the suggested time to 15 minutes later", async () => {
  const { client } = await launchSyncedClient({
    records: { entries: [buildEntry("pee", NOW - 100 * MINUTE_MS)] },
  });
  logType(client, "pottyAttempt");
  expect(client.select(selectPottySuggestion, DOG_ID).suggestedAt).toBe(NOW + 15 * MINUTE_MS);
});

test("a trip with no result is not a potty", async () => {
  const { client } = await launchSyncedClient();
  logType(client, "pottyAttempt");
  expect(client.select(selectLastPottyAt, DOG_ID)).toBeNull();
});

test("the last potty is found when it is months old", async () => {
  const entries = [buildEntry("accident", NOW - 200 * DAY_MS), buildEntry("meal", NOW)];
  const { client } = await launchSyncedClient({ records: { entries } });
  expect(client.select(selectLastPottyAt, DOG_ID)).toBe(NOW - 200 * DAY_MS);
});

test("time refinements add up", async () => {
  const { client } = await launchSyncedClient();
  const shiftedEntry = client.dispatch(shiftEntryStart(logType(client, "pee"), 30 * MINUTE_MS));
  expect(client.dispatch(shiftEntryStart(shiftedEntry, 15 * MINUTE_MS)).startAt).toBe(NOW - 45 * MINUTE_MS);
});

test.each([
  [5, true],
  [6, false],
])("another member's pee %i minutes earlier is reported: %s", async (minuteCount, expected) => {
  const entries = [buildEntry("pee", NOW - minuteCount * MINUTE_MS, { authorId: CAREGIVER.id })];
  const { client } = await launchSyncedClient({ records: { entries } });
  expect(client.select(selectSimilarEntry, logType(client, "pee")) !== null).toBe(expected);
});

test("updatedAt increases when the clock moves back", async () => {
  const { client } = await launchSyncedClient();
  const entry = logType(client, "note");
  client.now -= DAY_MS;
  expect(client.dispatch(updateEntry(entry, { note: "Edited" })).updatedAt).toBe(entry.updatedAt + 1);
});

test("restoring a deleted entry brings back its fields", async () => {
  const entry = buildEntry("note", NOW, { note: "Kept" });
  const { client } = await launchSyncedClient({ records: { entries: [entry] } });
  client.dispatch(deleteRecord({ dogId: DOG_ID, collection: "entries", id: entry.id }));
  client.dispatch(restoreRecord({ dogId: DOG_ID, collection: "entries", id: entry.id }));
  expect(client.getEntries()).toMatchObject([{ note: "Kept" }]);
});

test("area names are suggested most recent first, once per spelling, before the defaults", async () => {
  const entries = ["hall", "Porch", " HALL "].map((areaName, index) =>
    buildEntry("area", NOW + index, { areaName }),
  );
  const { client } = await launchSyncedClient({ records: { entries } });
  expect(client.select(selectNameSuggestions, DOG_ID, "areaName")).toEqual([
    "HALL",
    "Porch",
    "Playpen",
    "Kitchen",
    "Garden",
  ]);
});
