import { appointmentSchema, findNextAppointment } from "@/features/health/appointments";
import { groupVaccinations, listOpenVaccinations, vaccinationSchema } from "@/features/health/vaccinations";
import { getInvalidFields } from "../../fakes/getInvalidFields";
import { buildAppointment, buildVaccination } from "../../fakes/medicationBuilders";

test.each([
  ["2027-01-07", "overdue"],
  ["2027-01-08", "comingUp"],
  ["2027-12-15", "later"],
  [null, "done"],
])("on 8 January, a vaccination due %s is %s", (dueOn, expectedGroup) => {
  const vaccination = buildVaccination("DHPP", "2026-12-15", dueOn);
  expect(groupVaccinations([vaccination], "2027-01-08")[expectedGroup]).toEqual([vaccination]);
});

test("the next shot settles only its own series", () => {
  const rabies = buildVaccination("Rabies", "2026-11-20", "2026-12-15");
  const vaccinations = [
    buildVaccination("DHPP, first dose", "2026-11-20", "2026-12-15"),
    rabies,
    buildVaccination(" dhpp (2nd)", "2026-12-16", null),
  ];
  expect(listOpenVaccinations(vaccinations)).toEqual([rabies]);
});

test("a due date before the date given is an error at its field", () => {
  expect(
    getInvalidFields(vaccinationSchema, buildVaccination("DHPP", "2027-01-08", "2027-01-07"), {
      todayDate: "2027-01-08",
    }),
  ).toEqual(["dueOn"]);
});

test.each([
  ["0", true],
  ["2880", true],
  ["2881", false],
  ["-1", false],
])("a reminder offset of %s is valid: %s", (remindMinBefore, expected) => {
  expect(appointmentSchema.isValidSync(buildAppointment(1000, { remindMinBefore }))).toBe(expected);
});

test("the next appointment is the nearest that is neither past nor cancelled", () => {
  const appointments = [
    buildAppointment(40),
    buildAppointment(5),
    buildAppointment(20, { status: "cancelled" }),
    buildAppointment(30),
  ];
  expect(findNextAppointment(appointments, 10).at).toBe(30);
});
