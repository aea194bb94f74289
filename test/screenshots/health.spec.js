import { DAY_MS } from "@/features/time/timeUnits";
import { START_AT } from "../e2e/support/fixtures";
import { buildAppointment, buildMedication, buildVaccination } from "../fakes/medicationBuilders";
import { captureScreen, captureScrolled, test } from "./support";

const RECORD_TABS = { Vaccinations: "vaccination", History: "medical record", Appointments: "appointment" };

test("Health with records", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.openTab("Health");
  await captureScreen(phone, "health-permission");
  await phone.tapButton("Allow");
  await captureScreen(phone, "health");
  for (const tab of Object.keys(RECORD_TABS)) {
    await phone.selectOption(tab);
    await captureScrolled(phone, `health-${tab.toLowerCase()}`, "Vaccinations");
  }
  await phone.tapButton("See all medications");
  await captureScreen(phone, "medications");
  await phone.tapButton(/^Ear drops/);
  await captureScreen(phone, "medication");
  await phone.tapButton(/^08:00/);
  await captureScreen(phone, "dose-given");
  await phone.tapButton("Done");
  await phone.tapButton("Edit");
  await phone.pickValue("Time 1", "11:30");
  await captureScrolled(phone, "medication-form", "Name");
  await captureScrolled(phone, "medication-form-preview", "Doses after saving");
  await phone.selectOption("Every few hours");
  await phone.fillField("Every", "8");
  await captureScrolled(phone, "medication-form-interval", "Schedule");
});

test("Health when empty, and its forms", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.openTab("Health");
  for (const [tab, recordName] of Object.entries(RECORD_TABS)) {
    await phone.selectOption(tab);
    await captureScreen(phone, `health-${tab.toLowerCase()}-empty`);
    await phone.tapButton(`Add ${recordName}`);
    if (tab === "Appointments") await phone.tapButton("Save");
    await captureScreen(phone, `health-${tab.toLowerCase()}-form`);
    await phone.tapButton("Close");
  }
  await phone.tapButton("Summary for the vet");
  await captureScreen(phone, "health-summary");
  await phone.tapButton("Back");
  await phone.tapButton(/^Medications/);
  await captureScreen(phone, "medications-empty");
});

test("a missed dose", async ({ openToday }) => {
  const { phone } = await openToday({ records: { medications: [buildMedication({ times: ["08:00"] })] } });
  await captureScreen(phone, "today-missed-dose");
  await phone.tapButton("Mark given Ear drops");
  await captureScreen(phone, "dose-missed");
});

test("a dose given twice, an early dose and a pause", async ({ openToday, launchPhone }) => {
  const { phone, caregiver } = await openToday({
    records: { medications: [buildMedication({ times: ["11:00"] })] },
  });
  const caregiverPhone = await launchPhone(caregiver);
  await caregiverPhone.openDog("Biscuit");
  await caregiverPhone.setOnline(false);
  for (const memberPhone of [caregiverPhone, phone]) await memberPhone.tapButton("Mark given Ear drops");
  await caregiverPhone.setOnline(true);
  await phone.expectText("Twice?");
  await phone.advanceClock(6000);
  await captureScreen(phone, "today-dose-twice");
  for (const name of [/^Ear drops.*Twice/, /^11:00/]) await phone.tapButton(name);
  await captureScreen(phone, "dose-twice");
  for (const name of ["Done", "Given Ear drops, Tomorrow, 11:00"]) await phone.tapButton(name);
  await captureScreen(phone, "dose-early");
  for (const name of ["Skip", "Undo", "Pause"]) await phone.tapButton(name);
  await captureScreen(phone, "medication-paused");
});

test("overdue records", async ({ openToday }) => {
  const records = {
    vaccinations: [buildVaccination("Leptospirosis", "2026-12-01", "2026-12-29")],
    appointments: [buildAppointment(START_AT - DAY_MS), buildAppointment(START_AT, { status: "cancelled" })],
  };
  const { phone } = await openToday({ records });
  await phone.openTab("Health");
  await captureScreen(phone, "health-vaccinations-overdue");
  await phone.selectOption("Appointments");
  await captureScreen(phone, "health-appointments-past");
});

test("a caregiver's view", async ({ openDemo }) => {
  const phone = await openDemo("caregiver");
  await phone.tapButton(/^Booster visit/);
  await captureScreen(phone, "health-read-only");
  await phone.tapButton("Close");
  await phone.tapButton("Care notes");
  await captureScreen(phone, "care-notes");
  for (const name of ["Back", "Settings"]) await phone.tapButton(name);
  await captureScreen(phone, "settings-caregiver");
  await phone.tapButton("Leave Biscuit");
  await captureScreen(phone, "settings-leave");
});
