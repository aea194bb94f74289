// Households that differ from the demo: another locale, a pad, and text at its length limits.
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { generateRoutine } from "../../dev/seed/generateRoutine";
import { START_AT } from "../e2e/support/fixtures";
import { buildAppointment, buildMedication, buildVaccination } from "../fakes/medicationBuilders";
import { buildEntry } from "../fakes/recordBuilders";
import { captureScreen, captureScrolled, test } from "./support";

test("a US locale", async ({ openDemo }) => {
  const phone = await openDemo("owner", { locale: "en-US" });
  await captureScreen(phone, "us-today");
  await phone.openTab("Log");
  await captureScreen(phone, "us-log");
  await phone.openTab("Trends");
  await captureScrolled(phone, "us-trends-potty", "Accidents per day");
  await phone.selectOption("Habits");
  await captureScrolled(phone, "us-trends-habits", "Potty");
  await phone.openTab("Health");
  await captureScreen(phone, "us-health");
});

test("a pad-trained dog", async ({ openToday }) => {
  const routine = generateRoutine({
    dogId: "dog",
    authorIds: ["owner"],
    now: START_AT,
    timeZone: "UTC",
    dayCount: 14,
  });
  const entries = routine.entries.map((entry) =>
    entry.type === "pee" ? { ...entry, location: "inside" } : entry,
  );
  const { phone } = await openToday({ dogFields: { defaultPottyLocation: "inside" }, records: { entries } });
  await captureScrolled(phone, "pad-today", "The day so far");
  await phone.openTab("Trends");
  await captureScreen(phone, "pad-trends");
});

test("the longest names and texts", async ({ openToday }) => {
  const { phone } = await openToday({
    dogFields: {
      name: "Sir Reginald Fluffington Barksworth III.",
      breed: "Nova Scotia duck tolling retriever cross",
      birthDate: "2026-09-01",
    },
    records: {
      entries: [
        buildEntry("pee", START_AT - 3 * DAY_MS),
        buildEntry("area", START_AT - 95 * MINUTE_MS, { areaName: "The utility room behind the stair gate" }),
        buildEntry("training", START_AT - 30 * MINUTE_MS, {
          endAt: START_AT - 18 * MINUTE_MS,
          command: "Wait at the kerb until the road is clear",
          score: 3,
          note: "Distracted by the bin lorry, then by a leaf, then by the same leaf again. ".repeat(4),
        }),
      ],
      medications: [
        buildMedication({
          name: "Amoxicillin and clavulanic acid tablets",
          dose: "Half of a 250 mg tablet, crushed into wet food, never on an empty stomach",
          times: ["08:00", "12:00"],
        }),
      ],
      vaccinations: [
        buildVaccination("Distemper, hepatitis and parvovirus booster", "2026-10-01", "2026-11-01"),
      ],
      appointments: [
        buildAppointment(START_AT + DAY_MS, {
          reason: "Second booster, weigh-in and a look at the left ear",
          clinic: "Riverside and District Veterinary Hospital",
        }),
      ],
    },
  });
  await captureScreen(phone, "long-today");
  for (const tab of ["Log", "Training", "Health"]) {
    await phone.openTab(tab);
    await captureScreen(phone, `long-${tab.toLowerCase()}`);
  }
  await phone.tapButton("See all medications");
  await captureScreen(phone, "long-medications");
  await phone.tapButton(/^Amoxicillin/);
  await captureScreen(phone, "long-medication");
  for (const name of ["Back", "Back"]) await phone.tapButton(name);
  await phone.openTab("Today");
  await phone.tapButton(/Switch dog/);
  await captureScreen(phone, "long-dogs");
  await phone.tapButton("Settings");
  await captureScreen(phone, "long-settings");
});
