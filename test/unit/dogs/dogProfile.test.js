import { formatAge } from "@/features/dogs/dogProfile";
import { dogFormSchema, pottyRoutineSchema } from "@/features/dogs/dogSchemas";
import { getInvalidFields } from "../../fakes/getInvalidFields";

const CONTEXT = { todayDate: "2027-01-08" };
const VALID_VALUES = { name: "Biscuit", birthDate: null, breed: "", weight: "", weightUnit: "kg" };

test.each(["4,5", "4.5", " 4.5 "])("a weight typed as %j is 4.5", (weight) => {
  expect(dogFormSchema.validateSync({ ...VALID_VALUES, weight }, { context: CONTEXT }).weight).toBe(4.5);
});

test.each([
  ["name", "   "],
  ["name", "x".repeat(41)],
  ["birthDate", "2027-01-09"],
  ["weight", "4.5.1"],
  ["weight", "0"],
  ["weight", "-3"],
  ["weight", "151"],
])("the %s %j is an error at its field", (field, value) => {
  expect(getInvalidFields(dogFormSchema, { ...VALID_VALUES, [field]: value }, CONTEXT)).toEqual([field]);
});

test("the weight limit follows the unit", () => {
  expect(
    getInvalidFields(dogFormSchema, { ...VALID_VALUES, weight: "200", weightUnit: "lb" }, CONTEXT),
  ).toEqual([]);
});

test.each([
  ["29", false],
  ["30", true],
  [" 480 ", true],
  ["481", false],
  ["90,5", false],
  ["", false],
])("a potty interval of %j is valid: %s", (pottyIntervalMin, expected) => {
  expect(pottyRoutineSchema.isValidSync({ pottyIntervalMin })).toBe(expected);
});

test.each([
  ["2027-01-07", "1 day"],
  ["2026-10-01", "14 weeks"],
  ["2026-05-08", "8 months"],
  ["2023-12-01", "3 years"],
])("a dog born on %s is %s old on 8 January 2027", (birthDate, expected) => {
  expect(formatAge(birthDate, CONTEXT.todayDate)).toBe(expected);
});
