import fc from "fast-check";
import { indexDoseMarks } from "@/features/medications/doseMarks";
import { getDoseRows } from "@/features/medications/getDoseRows";
import { getDay, getLocalTime } from "@/features/time/calendar";
import { HOUR_MS } from "@/features/time/timeUnits";
import { PROPERTY_OPTIONS } from "../../fakes/arbitraries";
import { buildMark, buildMedication, editMedication } from "../../fakes/medicationBuilders";
import { parseUtc } from "../../fakes/recordBuilders";

const TWICE_DAILY = buildMedication({ times: ["08:00", "20:00"] });
const MORNING_MARK = buildMark(TWICE_DAILY, "2027-01-08T08:00");

const editToday = (medication, time, changes) => editMedication(medication, `2027-01-08T${time}`, changes);

function getDayRows(medication, { marks = [], date = "2027-01-08", nowTime = "09:00" } = {}) {
  const { startAt, endAt } = getDay(date, "UTC");
  return getDoseRows({
    medication,
    markMonths: [indexDoseMarks(marks)],
    fromAt: startAt,
    toAt: endAt,
    now: parseUtc(`2027-01-08T${nowTime}`),
  });
}

const describeDay = (medication, options) =>
  getDayRows(medication, options).map((row) => `${getLocalTime(row.dueAt, "UTC")} ${row.status}`);

test("a 16:00 dose moved to 17:50 at noon is one row", () => {
  expect(
    describeDay(editToday(buildMedication({ times: ["16:00"] }), "12:00", { times: ["17:50"] })),
  ).toEqual(["17:50 due"]);
});

test("a given dose stays and covers its new time", () => {
  const medication = editToday(TWICE_DAILY, "08:30", { times: ["09:00", "21:00"] });
  expect(describeDay(medication, { marks: [MORNING_MARK], nowTime: "15:00" })).toEqual([
    "08:00 given",
    "09:00 covered",
    "21:00 due",
  ]);
});

test("the day after an edit has only the new times", () => {
  const medication = editToday(TWICE_DAILY, "08:30", { times: ["09:00", "21:00"] });
  expect(describeDay(medication, { marks: [MORNING_MARK], date: "2027-01-09" })).toEqual([
    "09:00 due",
    "21:00 due",
  ]);
});

test("a dose whose new time has passed stays at its old time that day", () => {
  const medication = editToday(TWICE_DAILY, "19:30", { times: ["07:00", "19:00"] });
  expect(describeDay(medication, { marks: [MORNING_MARK] })).toEqual(["08:00 given", "20:00 due"]);
});

test("a dose that an offline phone marks at its old time covers the new time", () => {
  const original = buildMedication({ times: ["16:00"] });
  const marks = [buildMark(original, "2027-01-08T16:00")];
  expect(describeDay(editToday(original, "12:00", { times: ["17:50"] }), { marks })).toEqual([
    "16:00 given",
    "17:50 covered",
  ]);
});

test("a second edit on the same day does not repeat a given dose", () => {
  const medication = editToday(editToday(TWICE_DAILY, "08:30", { times: ["09:00", "21:00"] }), "08:45", {
    times: ["10:00", "22:00"],
  });
  expect(describeDay(medication, { marks: [MORNING_MARK] })).toEqual([
    "08:00 given",
    "10:00 covered",
    "22:00 due",
  ]);
});

test("pausing and resuming does not uncover a covered dose", () => {
  const movedMedication = editToday(TWICE_DAILY, "08:30", { times: ["09:00", "21:00"] });
  const medication = editToday(editToday(movedMedication, "08:40", { active: false }), "08:45", {
    active: true,
  });
  expect(describeDay(medication, { marks: [MORNING_MARK] })).toContain("09:00 covered");
});

test("with a different number of times, earlier rows stay and later ones follow the new schedule", () => {
  const medication = editToday(TWICE_DAILY, "09:00", { times: ["07:00", "14:00", "21:00"] });
  expect(describeDay(medication)).toEqual(["08:00 due", "14:00 due", "21:00 due"]);
});

test("past rows keep their dose text", () => {
  expect(getDayRows(editToday(TWICE_DAILY, "12:00", { dose: "4 drops" })).map((row) => row.dose)).toEqual([
    "2 drops",
    "4 drops",
  ]);
});

test("yesterday's missed rows stay after an edit", () => {
  expect(describeDay(editToday(TWICE_DAILY, "07:00", { times: ["12:00"] }), { date: "2027-01-07" })).toEqual([
    "08:00 missed",
    "20:00 missed",
  ]);
});

test("nothing is due during a pause", () => {
  expect(
    describeDay(editToday(editToday(TWICE_DAILY, "07:00", { active: false }), "12:00", { active: true })),
  ).toEqual(["20:00 due"]);
});

test("a dose that was marked early stays through a pause", () => {
  expect(describeDay(editToday(TWICE_DAILY, "07:30", { active: false }), { marks: [MORNING_MARK] })).toEqual([
    "08:00 given",
  ]);
});

test("a time from before the medication was entered covers nothing", () => {
  const medication = buildMedication({ times: ["08:00"], enteredAt: parseUtc("2027-01-08T10:00") });
  expect(describeDay(editToday(medication, "10:05", { times: ["11:00"] }))).toEqual(["11:00 due"]);
});

test("renaming adds no schedule version", () => {
  expect(editToday(TWICE_DAILY, "12:00", { name: "Drops" }).scheduleHistory).toHaveLength(1);
});

test("however two daily times are moved during a day, that day has two doses", () => {
  const hourArbitrary = fc.integer({ min: 0, max: 23 }).map((hour) => getLocalTime(hour * HOUR_MS, "UTC"));
  const timesArbitrary = fc
    .uniqueArray(hourArbitrary, { minLength: 2, maxLength: 2 })
    .map((times) => [...times].sort());
  const editsArbitrary = fc.array(fc.tuple(hourArbitrary, timesArbitrary), { maxLength: 4 });
  const property = fc.property(editsArbitrary, (edits) => {
    const medication = [...edits]
      .sort()
      .reduce(
        (edited, [hour, times]) => editToday(edited, hour.replace(":00", ":30"), { times }),
        TWICE_DAILY,
      );
    expect(getDayRows(medication).filter((row) => row.status !== "covered")).toHaveLength(2);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
