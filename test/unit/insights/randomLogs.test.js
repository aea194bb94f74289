import { range, sort } from "d3-array";
import { randomLcg } from "d3-random";
import { getAccidentDelay } from "@/features/insights/findAccidentHabits";
import { findTriggerPatterns } from "@/features/insights/findTriggerPatterns";
import { findTypicalDay } from "@/features/insights/findTypicalDay";
import { getPottyGaps } from "@/features/potty/pottyGaps";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const FIRST_DAY_AT = parseUtc("2027-01-01T00:00");

/** Returns 100 logs. Each row of dayPlan is [type, count, startHour, endHour]: entries at random times in those hours. */
function generateLogs(dayCount, dayPlan) {
  return range(100).map((seed) => {
    const random = randomLcg(Math.abs(Math.sin(seed + 1)));
    const generateDay = (dayAt) =>
      dayPlan.flatMap(([type, count, startHour, endHour]) =>
        range(count).map(() =>
          buildEntry(type, dayAt + (startHour + random() * (endHour - startHour)) * HOUR_MS),
        ),
      );
    const entries = range(dayCount).flatMap((dayIndex) => generateDay(FIRST_DAY_AT + dayIndex * DAY_MS));
    return sort(entries, (entry) => entry.startAt);
  });
}

const listUsualTimes = (entries, loggedDayCount) =>
  findTypicalDay({ entries, loggedDayCount, timeZone: "UTC" });
const hasAccidentDelay = (entries) => getAccidentDelay(getPottyGaps(entries, "UTC").daytimeGaps) !== null;
const hasTriggerPattern = (entries) => findTriggerPatterns({ entries, timeZone: "UTC" }).length > 0;

test.each([6, 30])("%i days of randomly timed meals and poops rarely have a usual time", (dayCount) => {
  const logs = generateLogs(dayCount, [
    ["meal", 4, 7, 22],
    ["poop", 5, 7, 22],
  ]);
  expect(logs.filter((entries) => listUsualTimes(entries, dayCount).length > 0).length).toBeLessThanOrEqual(
    5,
  );
});

test("six days of four meals that vary by half an hour have four usual times", () => {
  const logs = generateLogs(
    6,
    [7, 11, 15, 19].map((hour) => ["meal", 1, hour, hour + 0.5]),
  );
  expect(logs.filter((entries) => listUsualTimes(entries, 6).length === 4)).toHaveLength(100);
});

test("randomly timed accidents rarely have a usual delay", () => {
  const logs = generateLogs(30, [
    ["pee", 8, 7, 22],
    ["accident", 1, 7, 22],
  ]);
  expect(logs.filter(hasAccidentDelay).length).toBeLessThanOrEqual(5);
});

test("accidents 90 to 120 minutes after a pee have a usual delay", () => {
  const logs = generateLogs(7, [
    ["pee", 1, 8, 8],
    ["accident", 1, 9.5, 10],
  ]);
  expect(logs.filter(hasAccidentDelay)).toHaveLength(100);
});

test("a dense six-day log of unrelated pees, poops and meals rarely has a pattern", () => {
  const logs = generateLogs(6, [
    ["pee", 15, 7, 22],
    ["poop", 5, 7, 22],
    ["meal", 4, 7, 22],
  ]);
  expect(logs.filter(hasTriggerPattern).length).toBeLessThanOrEqual(5);
});

test("unrelated entries logged only before and after work rarely have a pattern", () => {
  const logs = generateLogs(90, [
    ["pee", 2, 7, 8.5],
    ["poop", 1, 7, 8.5],
    ["meal", 1, 7, 8.5],
    ["pee", 4, 18, 22],
    ["poop", 1, 18, 22],
    ["meal", 1, 18, 22],
  ]);
  expect(logs.filter(hasTriggerPattern).length).toBeLessThanOrEqual(5);
});
