import { indexDoseMarks } from "@/features/medications/doseMarks";
import { medicationFormSchema } from "@/features/medications/medicationFormSchema";
import {
  createMedicationFormValues,
  getDefaultNextDoseAt,
  getMedicationFields,
} from "@/features/medications/medicationFormValues";
import { getInvalidFields } from "../../fakes/getInvalidFields";
import { buildMark, buildMedication, editMedication } from "../../fakes/medicationBuilders";
import { parseUtc } from "../../fakes/recordBuilders";

const NOW = parseUtc("2027-01-08T11:06");
const CONTEXT = {
  medication: null,
  markMonths: [],
  timeZone: "UTC",
  todayDate: "2027-01-08",
  now: NOW,
  getNow: () => NOW,
  active: true,
};
const VALID_VALUES = {
  ...createMedicationFormValues(CONTEXT),
  name: "Drops",
  dose: "2",
  times: ["08:00"],
  intervalCount: "8",
  nextDoseAt: NOW + 1,
};
const EVERY_8_HOURS = buildMedication({
  scheduleKind: "everyHours",
  everyHours: 8,
  firstDoseAt: parseUtc("2027-01-08T08:00"),
});
const MONTHLY = buildMedication({
  scheduleKind: "everyMonths",
  everyMonths: 1,
  firstDoseAt: parseUtc("2027-01-31T09:00"),
});
const MARK_MONTHS = [
  indexDoseMarks([
    buildMark(EVERY_8_HOURS, "2027-01-08T08:00", {
      scheduledTimeKey: "2027-01-08T08:00Z",
      at: parseUtc("2027-01-08T08:20"),
    }),
  ]),
];

test.each([
  ["a repeated time", { times: ["08:00", "08:00"] }, "times"],
  ["no times", { times: [] }, "times"],
  ["an end before the start", { endOn: "2027-01-07" }, "endOn"],
  ["an end before an interval's first dose", { scheduleKind: "everyDays", endOn: "2027-01-07" }, "endOn"],
  ["an interval of zero", { scheduleKind: "everyHours", intervalCount: "0" }, "intervalCount"],
  ["a next dose in the past", { scheduleKind: "everyHours", nextDoseAt: NOW - 1 }, "nextDoseAt"],
])("%s is an error at its field", (description, changes, expectedField) => {
  expect(getInvalidFields(medicationFormSchema, { ...VALID_VALUES, ...changes }, CONTEXT)).toEqual([
    expectedField,
  ]);
});

test("dose text is kept as typed", () => {
  expect(medicationFormSchema.cast({ ...VALID_VALUES, dose: "0,5 mL  (½ syringe)" }).dose).toBe(
    "0,5 mL  (½ syringe)",
  );
});

test("a new interval counts from the last dose given", () => {
  const query = {
    medication: EVERY_8_HOURS,
    markMonths: MARK_MONTHS,
    scheduleKind: "everyHours",
    intervalCount: 12,
    now: NOW,
  };
  expect(getDefaultNextDoseAt(query)).toBe(parseUtc("2027-01-08T20:20"));
});

test.each([
  ["due", "2027-01-08T16:30"],
  ["missed", "2027-01-08T18:30"],
])("a shorter interval counts from a dose that is still %s", (status, nowDateTime) => {
  const query = {
    medication: EVERY_8_HOURS,
    markMonths: MARK_MONTHS,
    scheduleKind: "everyHours",
    intervalCount: 6,
    now: parseUtc(nowDateTime),
  };
  expect(getDefaultNextDoseAt(query)).toBe(parseUtc("2027-01-08T22:00"));
});

test("an edit after a course's last dose adds no dose that day", () => {
  const medication = editMedication(EVERY_8_HOURS, "2027-01-08T09:00", { endOn: "2027-01-08" });
  const mark = buildMark(medication, "2027-01-08T16:00", {
    scheduledTimeKey: "2027-01-08T16:00Z",
    at: parseUtc("2027-01-08T15:50"),
  });
  const context = {
    ...CONTEXT,
    medication,
    markMonths: [indexDoseMarks([mark])],
    now: parseUtc("2027-01-08T17:00"),
  };
  expect(createMedicationFormValues(context).nextDoseAt).toBe(parseUtc("2027-01-09T00:00"));
});

test("resuming before the first dose keeps its time", () => {
  const medication = editMedication(MONTHLY, "2027-01-08T09:00", { active: false });
  expect(createMedicationFormValues({ ...CONTEXT, medication }).nextDoseAt).toBe(MONTHLY.firstDoseAt);
});

test("a paused interval resumes from the last dose given", () => {
  const medication = editMedication(EVERY_8_HOURS, "2027-01-08T09:00", { active: false });
  expect(createMedicationFormValues({ ...CONTEXT, medication, markMonths: MARK_MONTHS }).nextDoseAt).toBe(
    parseUtc("2027-01-08T16:20"),
  );
});

test("saving a monthly medication unchanged in February keeps it on the 31st", () => {
  const context = { ...CONTEXT, medication: MONTHLY, now: parseUtc("2027-02-10T00:00") };
  expect(
    getMedicationFields(medicationFormSchema.cast(createMedicationFormValues(context)), context).firstDoseAt,
  ).toBe(MONTHLY.firstDoseAt);
});
