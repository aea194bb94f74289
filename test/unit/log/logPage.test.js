import { indexEntries } from "@/features/entries/indexEntries";
import { describeEntryContext } from "@/features/log/describeEntryContext";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getLogPage } from "@/store/selectors/logSelectors";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const NOON = parseUtc("2027-01-08T12:00");

function getPage(entries, options) {
  const sources = [[indexEntries(entries)]];
  const page = getLogPage({
    sources,
    endAt: NOON + 12 * HOUR_MS,
    type: null,
    query: "",
    minCount: 50,
    timeZone: "UTC",
    ...options,
  });
  return { ...page, entryRows: page.rows.filter((row) => row.kind === "entry") };
}

test("rows run newest first under a heading for each day", () => {
  const { rows } = getPage([
    buildEntry("meal", NOON - DAY_MS),
    buildEntry("pee", NOON),
    buildEntry("poop", NOON + 1),
  ]);
  expect(rows.map((row) => row.entry?.type ?? row.date)).toEqual([
    "2027-01-08",
    "poop",
    "pee",
    "2027-01-07",
    "meal",
  ]);
});

test("a crate from 22:30 to 03:10 shows on both days, with 90 and 190 minutes", () => {
  const { entryRows } = getPage([
    buildEntry("crate", parseUtc("2027-01-07T22:30"), { endAt: parseUtc("2027-01-08T03:10") }),
  ]);
  expect(entryRows.map((row) => row.durationMs / MINUTE_MS)).toEqual([190, 90]);
});

test("a page ends at a day boundary", () => {
  const entries = [NOON - DAY_MS, NOON, NOON + 1, NOON + 2].map((startAt) => buildEntry("pee", startAt));
  expect(getPage(entries, { minCount: 2 })).toMatchObject({ hasMore: true, entryRows: { length: 3 } });
});

test("the type filter keeps only that type", () => {
  const { entryRows } = getPage([buildEntry("pee", NOON), buildEntry("meal", NOON)], { type: "meal" });
  expect(entryRows).toMatchObject([{ entry: { type: "meal" } }]);
});

test.each(["cafe", "  CAFÉ  ", "past calm", "sam's"])("a search for %j finds the note", (query) => {
  const entries = [
    buildEntry("note", NOON, { note: "Calm past Sam’s café" }),
    buildEntry("note", NOON, { note: "Other" }),
  ];
  expect(getPage(entries, { query }).entryRows).toMatchObject([{ entry: entries[0] }]);
});

test("duplicate timers from two phones show as one row from the earlier start", () => {
  const entries = [0, 2 * MINUTE_MS].map((delayMs) =>
    buildEntry("crate", NOON + delayMs, { endAt: NOON + HOUR_MS }),
  );
  expect(getPage(entries).entryRows).toMatchObject([{ at: NOON }]);
});

test("a walk names the potties that happened during it", () => {
  const walk = buildEntry("walk", NOON, { endAt: NOON + HOUR_MS });
  const others = [
    buildEntry("pee", NOON - 1),
    buildEntry("pee", NOON + 1),
    buildEntry("pee", NOON + 2),
    buildEntry("poop", NOON + 3),
  ];
  expect(describeEntryContext(walk, others)).toBe("2 pees, 1 poop");
});

test("a meal names the food wait before it", () => {
  const foodWait = buildEntry("foodWait", NOON, { endAt: NOON + 20_000 });
  expect(describeEntryContext(buildEntry("meal", NOON + 22_000), [foodWait])).toBe("Waited 20 s");
});
