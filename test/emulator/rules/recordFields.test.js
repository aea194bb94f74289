import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { getGoodCitizenProgress } from "@/features/training/goodCitizen";
import { getRecordPath, getVerdict, RECORD_BUILDERS, writeAs } from "./support";

function createAsOwner(collection, changes) {
  const record = { ...RECORD_BUILDERS[collection]("owner"), ...changes };
  return getVerdict(writeAs("owner", getRecordPath(collection, record), record));
}

test.each([
  ["entries", "note", 500],
  ["entries", "command", 40],
  ["entries", "areaName", 40],
  ["doses", "dose", 80],
  ["medications", "name", 80],
  ["medications", "dose", 80],
  ["vaccinations", "name", 80],
  ["vaccinations", "note", 500],
  ["records", "title", 120],
  ["records", "notes", 2000],
  ["appointments", "clinic", 80],
  ["appointments", "reason", 120],
  ["cgc", "note", 500],
  ["photo", "jpegBase64", 200_000],
])("%s.%s holds at most %i characters", async (collection, field, maxLength) => {
  expect(await createAsOwner(collection, { [field]: "é".repeat(maxLength + 1) })).toBe("denied");
  expect(await createAsOwner(collection, { [field]: "é".repeat(maxLength) })).toBe("allowed");
});

test.each([
  ["entries", { type: "nap" }],
  ["entries", { startAt: "1000" }],
  ["entries", { endAt: 1000 }],
  ["entries", { location: "garden" }],
  ["entries", { accidentKind: "other" }],
  ["entries", { score: 6 }],
  ["entries", { id: "constructor" }],
  ["timerStops", { id: "timer_author" }],
  ["timerStops", { type: "pee" }],
  ["timerStops", { stoppedAt: 1000 }],
  ["doses", { id: "drops_2027-01-08T08:00_author" }],
  ["doses", { status: "missed" }],
  ["medications", { times: ["25:00"] }],
  ["medications", { everyHours: 0 }],
  ["medications", { endOn: "2027-01-07" }],
  ["medications", { scheduleHistory: [] }],
  ["vaccinations", { dueOn: "2027-01-07" }],
  ["records", { date: "8 January" }],
  ["appointments", { remindMinBefore: 2881 }],
  ["appointments", { status: "missed" }],
  ["cgc", { id: "fetch", itemKey: "fetch" }],
  ["cgc", { status: "passed" }],
  ["photo", { id: "second" }],
])("%s with %j is denied", async (collection, changes) => {
  expect(await createAsOwner(collection, changes)).toBe("denied");
});

test.each(Object.keys(ENTRY_TYPES))("the app's entry type %s is allowed", async (type) => {
  expect(await createAsOwner("entries", { type })).toBe("allowed");
});

test("a note of emoji that the form accepts is allowed", async () => {
  expect(await createAsOwner("entries", { note: "🐶".repeat(250) })).toBe("allowed");
});

test.each(getGoodCitizenProgress([]).items)(
  "the app's good citizen item $itemKey is allowed",
  async ({ itemKey }) => {
    expect(await createAsOwner("cgc", { id: itemKey, itemKey })).toBe("allowed");
  },
);
