import { indexDoseMarks } from "@/features/medications/doseMarks";
import { findCurrentDoses, findNextDose, listDueDoses } from "@/features/medications/findCurrentDoses";
import { getDoseRows } from "@/features/medications/getDoseRows";
import { getDay, getInstant, getLocalDate, getLocalTime } from "@/features/time/calendar";
import { DAY_MS, HOUR_MS } from "@/features/time/timeUnits";
import { buildMark, buildMedication, editMedication } from "../../fakes/medicationBuilders";
import { CAREGIVER, parseUtc } from "../../fakes/recordBuilders";

const BERLIN = "Europe/Berlin";
const EIGHT_AT = parseUtc("2027-01-08T08:00");
const DAILY = buildMedication({ times: ["08:00"] });
const MONTHLY = buildMedication({
  scheduleKind: "everyMonths",
  everyMonths: 1,
  firstDoseAt: parseUtc("2027-01-31T09:00"),
});

const buildBerlinMedication = (fields) =>
  buildMedication({ timeZone: BERLIN, enteredAt: parseUtc("2026-03-01T00:00"), ...fields });

function getDayRows(medication, date, { timeZone = medication.timeZone, marks = [], now = 0 } = {}) {
  const { startAt, endAt } = getDay(date, timeZone);
  return getDoseRows({ medication, markMonths: [indexDoseMarks(marks)], fromAt: startAt, toAt: endAt, now });
}

const listDayTimes = (medication, date, timeZone = medication.timeZone) =>
  getDayRows(medication, date, { timeZone }).map((row) => getLocalTime(row.dueAt, timeZone));
const listCurrentStatuses = (medications, now) =>
  findCurrentDoses({ medications, markMonths: [], now }).map((row) => row.status);

describe("schedules", () => {
  test("every 8 hours from 23:00 counts elapsed time when the clocks go forward", () => {
    const medication = buildBerlinMedication({
      scheduleKind: "everyHours",
      everyHours: 8,
      firstDoseAt: getInstant("2026-03-28", "23:00", BERLIN),
    });
    expect(listDayTimes(medication, "2026-03-29")).toEqual(["08:00", "16:00"]);
  });

  test("a fixed 07:00 dose stays at 07:00 when the clocks go forward", () => {
    expect(listDayTimes(buildBerlinMedication({ times: ["07:00"] }), "2026-03-29")).toEqual(["07:00"]);
  });

  test("every 3 days keeps its wall-clock time when the clocks go forward", () => {
    const medication = buildBerlinMedication({
      scheduleKind: "everyDays",
      everyDays: 3,
      firstDoseAt: getInstant("2026-03-27", "09:00", BERLIN),
    });
    expect(listDayTimes(medication, "2026-03-30")).toEqual(["09:00"]);
  });

  test.each(["2026-03-29", "2026-10-25"])("a daily 02:30 dose occurs once on %s", (date) => {
    expect(getDayRows(buildBerlinMedication({ times: ["02:30"] }), date)).toHaveLength(1);
  });

  test("monthly from 31 January falls on 28 February and then 31 March", () => {
    const rows = listDueDoses({
      medication: MONTHLY,
      markMonths: [],
      now: parseUtc("2027-02-01T00:00"),
      count: 2,
    });
    expect(rows.map((row) => getLocalDate(row.dueAt, "UTC"))).toEqual(["2027-02-28", "2027-03-31"]);
  });

  test("a London 20:00 dose is one dose at 15:00 in New York", () => {
    expect(
      listDayTimes(
        buildMedication({ times: ["20:00"], timeZone: "Europe/London" }),
        "2027-01-08",
        "America/New_York",
      ),
    ).toEqual(["15:00"]);
  });

  test("nothing is missed before the medication was entered", () => {
    const medication = buildMedication({
      times: ["08:00", "20:00"],
      startOn: "2027-01-01",
      enteredAt: parseUtc("2027-01-08T12:00"),
    });
    expect(listDayTimes(medication, "2027-01-08")).toEqual(["20:00"]);
  });

  test("the end date is the last day with doses", () => {
    const medication = buildMedication({ times: ["23:59"], endOn: "2027-01-08" });
    expect(["2027-01-08", "2027-01-09"].map((date) => getDayRows(medication, date).length)).toEqual([1, 0]);
  });
});

describe("status", () => {
  test.each([
    [2 * HOUR_MS - 1, "due"],
    [2 * HOUR_MS, "missed"],
  ])("%i ms after its time, an unmarked dose is %s", (delayMs, expectedStatus) => {
    expect(getDayRows(DAILY, "2027-01-08", { now: EIGHT_AT + delayMs })[0].status).toBe(expectedStatus);
  });

  test("of two given marks, the earlier counts", () => {
    const marks = [
      buildMark(DAILY, "2027-01-08T08:00", { at: EIGHT_AT + 9 }),
      buildMark(DAILY, "2027-01-08T08:00", { byUserId: CAREGIVER.id }),
    ];
    expect(getDayRows(DAILY, "2027-01-08", { marks })[0].marks).toEqual([marks[1], marks[0]]);
  });

  test("a given mark beats an earlier skip", () => {
    const marks = [
      buildMark(DAILY, "2027-01-08T08:00", { status: "skipped", at: 1 }),
      buildMark(DAILY, "2027-01-08T08:00", { byUserId: CAREGIVER.id }),
    ];
    expect(getDayRows(DAILY, "2027-01-08", { marks })[0].status).toBe("given");
  });
});

describe("the Next strip", () => {
  test("finds a dose that is months away", () => {
    const medication = buildMedication({ times: ["08:00"], startOn: "2027-06-01" });
    expect(findNextDose({ medication, markMonths: [], now: EIGHT_AT }).key).toBe("2027-06-01T08:00");
  });

  test("keeps a monthly tablet that is six days late in view", () => {
    expect(listCurrentStatuses([MONTHLY], MONTHLY.firstDoseAt + 6 * DAY_MS)).toEqual(["missed", "due"]);
  });

  test("keeps a missed dose in view when an edit postpones the next one", () => {
    const medication = editMedication(DAILY, "2027-01-08T12:00", { startOn: "2027-02-01" });
    expect(listCurrentStatuses([medication], EIGHT_AT + 10 * DAY_MS)).toEqual(["missed", "due"]);
  });

  test("keeps the missed last dose of a course in view", () => {
    const medication = buildMedication({ times: ["08:00"], endOn: "2027-01-08" });
    expect(listCurrentStatuses([medication], EIGHT_AT + 10 * DAY_MS)).toEqual(["missed"]);
  });

  test("drops a missed dose once the next one is due", () => {
    expect(listCurrentStatuses([DAILY], EIGHT_AT)).toEqual(["due"]);
  });

  test("shows every medication that is due now", () => {
    expect(listCurrentStatuses([DAILY, buildMedication({ times: ["08:00"] }), MONTHLY], EIGHT_AT)).toEqual([
      "due",
      "due",
    ]);
  });
});
