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
const EVERY_12_HOURS = { scheduleKind: "everyHours", everyHours: 12, firstDoseAt: MORNING_MARK.dueAt };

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

test("a dose marked the evening before covers its new time after an edit that evening", () => {
  const original = buildMedication({ times: ["00:30"] });
  const marks = [buildMark(original, "2027-01-08T00:30", { at: parseUtc("2027-01-07T23:00") })];
  const medication = editMedication(original, "2027-01-07T23:10", { times: ["06:00"] });
  expect(describeDay(medication, { marks })).toEqual(["00:30 given", "06:00 covered"]);
});

test("a mark at a time that a later edit brought back does not make a covered dose missed", () => {
  const edits = [
    ["01:30", ["00:00", "17:00"]],
    ["02:30", ["00:00", "03:00"]],
    ["08:30", ["17:00", "18:00"]],
  ];
  const medication = edits.reduce((edited, [time, times]) => editToday(edited, time, { times }), TWICE_DAILY);
  const marks = [buildMark(medication, "2027-01-08T17:00")];
  expect(describeDay(medication, { marks, nowTime: "21:00" })).toContain("18:00 covered");
});

test("a covered dose that was marked early still stands for the old one after another edit", () => {
  const movedMedication = editToday(buildMedication({ times: ["08:00"] }), "10:30", { times: ["16:00"] });
  const marks = [buildMark(movedMedication, "2027-01-08T16:00", { at: parseUtc("2027-01-08T14:30") })];
  const medication = editToday(movedMedication, "15:30", { times: ["07:00"] });
  expect(describeDay(medication, { marks, nowTime: "17:00" })).toEqual(["08:00 covered", "16:00 given"]);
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

test("giving the dose at its new time covers the unmarked old time", () => {
  const medication = editToday(TWICE_DAILY, "08:30", { times: ["12:00", "21:00"] });
  const marks = [buildMark(medication, "2027-01-08T12:00")];
  expect(describeDay(medication, { marks, nowTime: "12:05" })).toEqual([
    "08:00 covered",
    "12:00 given",
    "21:00 due",
  ]);
});

test("a covered row stays after a later edit", () => {
  const movedMedication = editToday(TWICE_DAILY, "08:30", { times: ["09:00", "21:00"] });
  const medication = editToday(movedMedication, "12:00", { dose: "4 drops" });
  expect(describeDay(medication, { marks: [MORNING_MARK] })).toContain("09:00 covered");
});

describe("when old and new times do not pair", () => {
  test("a given dose covers a new time within two hours of it", () => {
    const medication = editToday(TWICE_DAILY, "08:30", { times: ["09:00"] });
    expect(describeDay(medication, { marks: [MORNING_MARK] })).toEqual(["08:00 given", "09:00 covered"]);
  });

  test("a given dose does not cover a new time three hours later", () => {
    const medication = editToday(TWICE_DAILY, "08:30", { times: ["11:00"] });
    expect(describeDay(medication, { marks: [MORNING_MARK] })).toEqual(["08:00 given", "11:00 due"]);
  });

  test("a skipped dose covers nothing", () => {
    const medication = editToday(TWICE_DAILY, "08:30", { times: ["09:00"] });
    expect(describeDay(medication, { marks: [{ ...MORNING_MARK, status: "skipped" }] })).toContain(
      "09:00 due",
    );
  });

  test("a time that is added beside a given one is due", () => {
    const medication = editToday(TWICE_DAILY, "08:30", { times: ["08:00", "09:00", "20:00"] });
    expect(describeDay(medication, { marks: [MORNING_MARK] })).toContain("09:00 due");
  });

  test("a change of schedule kind does not repeat a dose that was given early", () => {
    const medication = editToday(TWICE_DAILY, "07:30", { ...EVERY_12_HOURS, times: [] });
    const marks = [{ ...MORNING_MARK, at: parseUtc("2027-01-08T07:20") }];
    expect(describeDay(medication, { marks })).not.toContain("08:00 due");
  });

  test("an interval dose that an offline phone marks at its old time covers the new time", () => {
    const original = buildMedication(EVERY_12_HOURS);
    const medication = editToday(original, "07:00", { firstDoseAt: parseUtc("2027-01-08T09:00") });
    const marks = [buildMark(original, "2027-01-08T08:00", { scheduledTimeKey: "2027-01-08T08:00Z" })];
    expect(describeDay(medication, { marks })).toEqual(["08:00 given", "09:00 covered", "21:00 due"]);
  });

  test("hourly doses do not cover each other", () => {
    const medication = buildMedication({ ...EVERY_12_HOURS, everyHours: 1 });
    const marks = [buildMark(medication, "2027-01-08T08:00", { scheduledTimeKey: "2027-01-08T08:00Z" })];
    expect(describeDay(medication, { marks })).toContain("09:00 due");
  });

  test("a dose given at 23:30 is not repeated when its time moves to 00:30", () => {
    const original = buildMedication({ times: ["23:30"] });
    const medication = editToday(original, "23:45", { times: ["00:30"] });
    const marks = [buildMark(original, "2027-01-08T23:30")];
    expect(describeDay(medication, { marks, date: "2027-01-09" })).toEqual(["00:30 covered"]);
  });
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
