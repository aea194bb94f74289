import { range, sort } from "d3-array";
import { randomLcg } from "d3-random";
import { findTriggerPatterns } from "@/features/insights/findTriggerPatterns";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const FIRST_MORNING = parseUtc("2027-01-01T07:00");
const WAKING_MS = 15 * HOUR_MS;

const findPatterns = (entries) =>
  findTriggerPatterns({ entries: sort(entries, (entry) => entry.startAt), timeZone: "UTC" });

function buildTrigger(type, triggerAt) {
  return type === "meal"
    ? buildEntry(type, triggerAt)
    : buildEntry(type, triggerAt - 20 * MINUTE_MS, { endAt: triggerAt });
}

/** A week with a pee about every 2 waking hours, and 4 triggers a day at random waking times. */
function generateWeek({ seed, triggerType, followProbability }) {
  const random = randomLcg(Math.abs(Math.sin(seed + 1)));
  return range(7).flatMap((dayIndex) => {
    const morningAt = FIRST_MORNING + dayIndex * DAY_MS;
    const entries = [];
    for (let offsetMs = 0; offsetMs < WAKING_MS; offsetMs += (80 + random() * 80) * MINUTE_MS)
      entries.push(buildEntry("pee", morningAt + offsetMs));
    for (const triggerAt of range(4).map(() => morningAt + random() * WAKING_MS)) {
      entries.push(buildTrigger(triggerType, triggerAt));
      if (random() < followProbability)
        entries.push(buildEntry("pee", triggerAt + random() * 15 * MINUTE_MS));
    }
    return entries;
  });
}

function countWeeksWithPattern(options) {
  return range(100).filter((seed) => findPatterns(generateWeek({ seed, ...options })).length > 0).length;
}

/** Days with notes from morning to evening, and one trigger that the outcome follows after 6 minutes. */
function buildDays(dayCount, triggerType, outcomeType, outcomeFields) {
  return range(dayCount).flatMap((dayIndex) => {
    const morningAt = FIRST_MORNING + dayIndex * DAY_MS;
    const triggerAt = morningAt + HOUR_MS;
    const notes = range(6).map((index) => buildEntry("note", morningAt + index * 3 * HOUR_MS));
    return [
      ...notes,
      buildTrigger(triggerType, triggerAt),
      buildEntry(outcomeType, triggerAt + 6 * MINUTE_MS, outcomeFields),
    ];
  });
}

describe.each(["meal", "sleep", "play", "crate"])("with %s as the trigger", (triggerType) => {
  test("a planted habit is found in at least 95 of 100 weeks", () => {
    expect(countWeeksWithPattern({ triggerType, followProbability: 0.6 })).toBeGreaterThanOrEqual(95);
  });

  test("a random trigger is reported in at most 5 of 100 weeks", () => {
    expect(countWeeksWithPattern({ triggerType, followProbability: 0 })).toBeLessThanOrEqual(5);
  });
});

test("a timer's delay counts from its end", () => {
  expect(findPatterns(buildDays(5, "sleep", "pee"))).toMatchObject([
    { triggerType: "sleep", outcomeType: "pee", medianDelayMin: 6, matchCount: 5, sampleCount: 5 },
  ]);
});

test("four occurrences are not a pattern", () => {
  expect(findPatterns(buildDays(4, "sleep", "pee"))).toEqual([]);
});

test("entryIds are the matched triggers and their outcomes", () => {
  const entries = buildDays(5, "meal", "poop");
  const expectedIds = entries.filter((entry) => entry.type !== "note").map((entry) => entry.id);
  expect(findPatterns(entries)[0].entryIds).toEqual(expectedIds);
});

test.each([
  [null, ["pee", "accident"]],
  ["poop", ["poop", "accident"]],
])("an accident of kind %s counts toward %j", (accidentKind, expectedOutcomes) => {
  const patterns = findPatterns(buildDays(5, "play", "accident", { accidentKind }));
  expect(patterns.map((pattern) => pattern.outcomeType)).toEqual(expectedOutcomes);
});

test("an empty log has no patterns", () => {
  expect(findPatterns([])).toEqual([]);
});
