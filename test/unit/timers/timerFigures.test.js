import { sum } from "d3-array";
import fc from "fast-check";
import { addCalendarDays, getDaysEndingOn, getInstant, getLocalDate } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { findOverdueTimer } from "@/features/timers/findOverdueTimer";
import { getAreaTotals, getUsualDurationMs } from "@/features/timers/timerHistory";
import { getDailyDurationsMs } from "@/features/timers/timerTotals";
import { instantArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from "../../fakes/arbitraries";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const NOON = parseUtc("2027-01-08T12:00");
const TODAY = getDaysEndingOn("2027-01-08", 1, "UTC");
const buildTimer = (type, startAt, durationMs, fields) =>
  buildEntry(type, startAt, { endAt: startAt + durationMs, ...fields });

test("22:00 to 06:00 in Berlin on the night the clocks go back is 9 hours", () => {
  const timeZone = "Europe/Berlin";
  const crate = buildEntry("crate", getInstant("2026-10-24", "22:00", timeZone), {
    endAt: getInstant("2026-10-25", "06:00", timeZone),
  });
  const days = getDaysEndingOn("2026-10-25", 2, timeZone);
  expect(getDailyDurationsMs({ entries: [crate], type: "crate", days })).toEqual([2 * HOUR_MS, 7 * HOUR_MS]);
});

test("overlapping timers of one type count once", () => {
  const entries = [
    buildTimer("crate", NOON, HOUR_MS),
    buildTimer("crate", NOON + 2 * MINUTE_MS, 58 * MINUTE_MS),
  ];
  expect(getDailyDurationsMs({ entries, type: "crate", days: TODAY })).toEqual([HOUR_MS]);
});

test("a running timer counts up to now", () => {
  expect(
    getDailyDurationsMs({ entries: [buildEntry("walk", NOON)], type: "walk", days: TODAY, now: NOON + 5000 }),
  ).toEqual([5000]);
});

test("a timer's daily parts add up to its length in every zone", () => {
  const durationArbitrary = fc.integer({ min: 1, max: 3 * DAY_MS });
  const property = fc.property(
    instantArbitrary,
    durationArbitrary,
    timeZoneArbitrary,
    (startAt, durationMs, timeZone) => {
      const days = getDaysEndingOn(addCalendarDays(getLocalDate(startAt, timeZone), 4), 5, timeZone);
      expect(
        sum(
          getDailyDurationsMs({ entries: [buildTimer("sleep", startAt, durationMs)], type: "sleep", days }),
        ),
      ).toBe(durationMs);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the usual duration of a nap ignores the nights", () => {
  const entries = [3, 2, 1].flatMap((dayCount) => [
    buildTimer("sleep", NOON - dayCount * DAY_MS, HOUR_MS),
    buildTimer("sleep", NOON - dayCount * DAY_MS + 10 * HOUR_MS, 8 * HOUR_MS),
  ]);
  expect(getUsualDurationMs({ entries, type: "sleep", startAt: NOON, timeZone: "UTC" })).toBe(HOUR_MS);
});

test("two finished timers give no usual duration", () => {
  const entries = [2, 1].map((dayCount) => buildTimer("walk", NOON - dayCount * DAY_MS, HOUR_MS));
  expect(getUsualDurationMs({ entries, type: "walk", startAt: NOON, timeZone: "UTC" })).toBeNull();
});

test("area totals join the spellings of one name, longest first", () => {
  const entries = [null, "Kitchen", " kitchen "].map((areaName, index) =>
    buildTimer("area", NOON + index * HOUR_MS, MINUTE_MS, { areaName }),
  );
  expect(getAreaTotals({ entries, days: TODAY })).toEqual([
    { areaName: "Kitchen", durationMs: 2 * MINUTE_MS },
    { areaName: null, durationMs: MINUTE_MS },
  ]);
});

test.each([
  ["under 12 hours", 12 * HOUR_MS - 1, {}, false],
  ["at 12 hours", 12 * HOUR_MS, {}, true],
  ["after it was kept running", 13 * HOUR_MS, { crate: NOON - HOUR_MS }, false],
  ["12 hours after it was kept running", 30 * HOUR_MS, { crate: NOON - 12 * HOUR_MS }, true],
])("the correction prompt %s", (description, ageMs, keptAtByType, isExpected) => {
  const runningTimers = [buildEntry("crate", NOON - ageMs)];
  expect(findOverdueTimer({ runningTimers, keptAtByType, now: NOON }) !== null).toBe(isExpected);
});
