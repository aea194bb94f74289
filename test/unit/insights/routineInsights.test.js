import { range } from "d3-array";
import { findAccidentCluster } from "@/features/insights/findAccidentHabits";
import { findTypicalDay } from "@/features/insights/findTypicalDay";
import { suggestPottyInterval } from "@/features/insights/suggestPottyInterval";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const NOW = parseUtc("2027-01-08T00:00");

/** The seven days before NOW. planDay(dayIndex) returns [type, startHour, endHour?] for each entry. */
function buildWeek(planDay) {
  return range(7).flatMap((dayIndex) => {
    const getHourAt = (hour) => NOW - (7 - dayIndex) * DAY_MS + hour * HOUR_MS;
    return planDay(dayIndex).map(([type, startHour, endHour]) =>
      buildEntry(type, getHourAt(startHour), { endAt: endHour ? getHourAt(endHour) : null }),
    );
  });
}

const suggestInterval = (entries, currentMin) =>
  suggestPottyInterval({ entries, currentMin, now: NOW, timeZone: "UTC" });
const listUsualHours = (entries) =>
  findTypicalDay({ entries, loggedDayCount: 7, timeZone: "UTC" }).map(({ kind, minute }) => [
    kind,
    minute / 60,
  ]);

test("accidents at the same hour each evening are a cluster", () => {
  const entries = buildWeek(() => [
    ["pee", 8],
    ["pee", 11],
    ["pee", 14],
    ["accident", 17.5],
  ]);
  expect(findAccidentCluster({ entries, timeZone: "UTC" })).toMatchObject({
    startHour: 17,
    endHour: 19,
    matchCount: 7,
  });
});

test("accidents spread over the day are no cluster", () => {
  const entries = buildWeek(() => [8, 11, 14, 17, 20].map((hour) => ["accident", hour]));
  expect(findAccidentCluster({ entries, timeZone: "UTC" })).toBeNull();
});

test("accidents 90 minutes after a potty suggest a break every 75 minutes", () => {
  expect(
    suggestInterval(
      buildWeek(() => [
        ["pee", 8],
        ["accident", 9.5],
      ]),
      120,
    ),
  ).toMatchObject({ intervalMin: 75, matchCount: 7, sampleCount: 7 });
});

test("accidents that come later than the current interval suggest nothing", () => {
  expect(
    suggestInterval(
      buildWeek(() => [
        ["pee", 8],
        ["accident", 11],
      ]),
      120,
    ),
  ).toBeNull();
});

test("an accident-free week of long gaps suggests 30 minutes more at most", () => {
  expect(
    suggestInterval(
      buildWeek(() => [7, 11, 15, 19].map((hour) => ["pee", hour])),
      120,
    ),
  ).toMatchObject({ intervalMin: 150 });
});

test("a typical day lists the regular times in order", () => {
  const entries = buildWeek(() => [
    ["meal", 7],
    ["walk", 9, 9.5],
    ["meal", 18],
  ]);
  expect(listUsualHours(entries)).toEqual([
    ["meal", 7],
    ["walk", 9],
    ["meal", 18],
  ]);
});

test("a night trip changes neither bedtime nor waking", () => {
  expect(
    listUsualHours(
      buildWeek(() => [
        ["sleep", 22, 27.5],
        ["sleep", 27.75, 30.5],
      ]),
    ),
  ).toEqual([
    ["wake", 6.5],
    ["bedtime", 22],
  ]);
});

test("walks at a different time each day have no usual time", () => {
  expect(listUsualHours(buildWeek((dayIndex) => [["walk", 7 + 2 * dayIndex, 8 + 2 * dayIndex]]))).toEqual([]);
});
