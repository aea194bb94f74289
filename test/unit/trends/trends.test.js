import { cumsum, range } from "d3-array";
import fc from "fast-check";
import { getPottyGaps } from "@/features/potty/pottyGaps";
import { getDaysEndingOn, getInstant } from "@/features/time/calendar";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { createTrendPeriods } from "@/features/trends/createTrendPeriods";
import { getActivityTrends } from "@/features/trends/getActivityTrends";
import { getDailyRhythm } from "@/features/trends/getDailyRhythm";
import { getPottyTrends } from "@/features/trends/getPottyTrends";
import { getTrainingTrends } from "@/features/trends/getTrainingTrends";
import { instantArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from "../../fakes/arbitraries";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const NOW = parseUtc("2027-01-08T12:00");
const createPeriods = (entries, lastDate = "2027-01-08", timeZone = "UTC") =>
  createTrendPeriods({ entries, days: getDaysEndingOn(lastDate, 14, timeZone) });
const getTrends = (entries) => getPottyTrends(createPeriods(entries), "UTC");

/** dayTime is "ddTHH:mm" in January 2027. */
function buildJanuaryEntry(type, dayTime, { minutes, ...fields } = {}) {
  const startAt = parseUtc(`2027-01-${dayTime}`);
  return buildEntry(type, startAt, { endAt: minutes ? startAt + minutes * MINUTE_MS : null, ...fields });
}

describe("potty", () => {
  test("there is no success rate without successes or accidents", () => {
    expect(getTrends([buildJanuaryEntry("pee", "08T08:00", { location: "inside" })]).successRate).toBeNull();
  });

  test("an inside pee counts only toward the on-target rate", () => {
    const entries = [
      buildJanuaryEntry("pee", "08T08:00", { location: "inside" }),
      buildJanuaryEntry("accident", "08T09:00"),
    ];
    expect(getTrends(entries)).toMatchObject({ successRate: 0, onTargetRate: 50 });
  });

  test("the change is in points on the previous period", () => {
    const entries = [
      buildJanuaryEntry("pee", "01T08:00"),
      buildJanuaryEntry("accident", "01T23:59"),
      buildJanuaryEntry("pee", "02T00:00"),
    ];
    expect(getTrends(entries).successRateChange).toBe(50);
  });

  test("a pee and a poop at 08:00 and again at 10:00 give an average gap of 120 minutes", () => {
    const entries = ["08T08:00", "08T10:00"].flatMap((dayTime) => [
      buildJanuaryEntry("pee", dayTime),
      buildJanuaryEntry("poop", dayTime),
    ]);
    expect(getTrends(entries).averageGapMs).toBe(120 * MINUTE_MS);
  });

  test("the night is reported apart from the daytime average", () => {
    const entries = ["07T20:00", "07T22:00", "08T06:00", "08T08:00"].map((dayTime) =>
      buildJanuaryEntry("pee", dayTime),
    );
    expect(getTrends(entries)).toMatchObject({
      averageGapMs: 120 * MINUTE_MS,
      longestNight: { durationMs: 8 * HOUR_MS },
    });
  });

  test("a gap over 12 hours is missing data", () => {
    expect(
      getTrends([buildJanuaryEntry("pee", "07T06:00"), buildJanuaryEntry("pee", "07T18:01")]).gapCount,
    ).toBe(0);
  });

  test("a day without entries is null and a logged day without accidents is zero", () => {
    expect(getTrends([buildJanuaryEntry("meal", "08T08:00")]).dailyAccidentCounts.slice(-2)).toEqual([
      null,
      0,
    ]);
  });

  test("accidents either side of midnight on New York's daylight-saving day fall on one day each", () => {
    const timeZone = "America/New_York";
    const entries = [
      getInstant("2026-03-08", "23:30", timeZone),
      getInstant("2026-03-09", "00:30", timeZone),
    ].map((at) => buildEntry("accident", at));
    expect(
      getPottyTrends(createPeriods(entries, "2026-03-09", timeZone), timeZone).dailyAccidentCounts.slice(-2),
    ).toEqual([1, 1]);
  });

  test("in every zone, a gap is a night gap exactly when Intl puts part of it before 05:00", () => {
    const stepMs = 15 * MINUTE_MS;
    const stepCountsArbitrary = fc.array(fc.integer({ min: 1, max: 48 }), { minLength: 2, maxLength: 6 });
    const property = fc.property(
      instantArbitrary,
      stepCountsArbitrary,
      timeZoneArbitrary,
      (at, stepCounts, timeZone) => {
        const hourFormat = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric", hourCycle: "h23" });
        const times = [...cumsum(stepCounts)].map(
          (stepCount) => (Math.floor(at / stepMs) + stepCount) * stepMs,
        );
        const expectedStarts = times
          .slice(0, -1)
          .filter((startAt, index) =>
            range(startAt, times[index + 1], stepMs).some((time) => Number(hourFormat.format(time)) < 5),
          );
        const { nightGaps } = getPottyGaps(
          times.map((time) => buildEntry("pee", time)),
          timeZone,
        );
        expect(nightGaps.map((gap) => gap.fromTrip.startAt)).toEqual(expectedStarts);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test("the rhythm splits a night's sleep at midnight", () => {
  const periods = createPeriods([buildJanuaryEntry("sleep", "07T22:00", { minutes: 480 })]);
  expect(getDailyRhythm(periods, { now: NOW, timeZone: "UTC" })[0].marks).toEqual([
    { dayIndex: 5, startMinute: 1320, endMinute: 1440 },
    { dayIndex: 6, startMinute: 0, endMinute: 360 },
  ]);
});

test("an activity's daily average leaves out today and unlogged days", () => {
  const entries = [
    buildJanuaryEntry("walk", "03T08:00", { minutes: 40 }),
    buildJanuaryEntry("meal", "05T08:00"),
    buildJanuaryEntry("walk", "08T08:00", { minutes: 5 }),
  ];
  expect(getActivityTrends(createPeriods(entries), NOW)).toMatchObject([
    { type: "walk", averageMs: 20 * MINUTE_MS },
  ]);
});

test("an activity's change compares daily averages", () => {
  const entries = [
    buildJanuaryEntry("play", "01T08:00", { minutes: 30 }),
    buildJanuaryEntry("play", "05T08:00", { minutes: 20 }),
  ];
  expect(getActivityTrends(createPeriods(entries), NOW)[0].changeMs).toBe(-10 * MINUTE_MS);
});

test("training joins the spellings of one command", () => {
  const entries = ["Sit", "sit", " sit "].map((command, index) =>
    buildJanuaryEntry("training", "08T08:00", { command, minutes: 2, score: index + 3 }),
  );
  expect(getTrainingTrends(createPeriods(entries)).commands).toEqual([
    { name: "Sit", sessionCount: 3, durationMs: 6 * MINUTE_MS, averageScore: 4 },
  ]);
});

test("a session with no duration or command still counts", () => {
  const { commands } = getTrainingTrends(createPeriods([buildJanuaryEntry("training", "08T08:00")]));
  expect(commands).toEqual([{ name: "No command", sessionCount: 1, durationMs: 0, averageScore: null }]);
});
