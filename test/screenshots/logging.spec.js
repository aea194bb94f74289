import { ENTRY_TYPES, TIMER_TYPES } from "@/features/entries/entryTypes";
import { HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { START_AT } from "../e2e/support/fixtures";
import { buildEntry } from "../fakes/recordBuilders";
import { captureScreen, captureScrolled, test } from "./support";

test("Today", async ({ openDemo }) => {
  const phone = await openDemo();
  await captureScreen(phone, "today");
  await captureScreen(phone, "today-toast", () => phone.tapQuickLog("Accident"));
  await phone.advanceClock(6000);
  await captureScrolled(phone, "today-day-so-far", "The day so far");
  await phone.tapButton(/Switch dog/);
  await captureScreen(phone, "dogs");
});

test("Today and Log with nothing logged and a long name", async ({ openToday }) => {
  const { phone } = await openToday({ dogFields: { name: "Sir Reginald Fluffington Barksworth III." } });
  await captureScreen(phone, "today-empty");
  await phone.tapButton(/^Last walk/);
  await captureScreen(phone, "timer-first");
  await phone.tapButton("Close");
  await phone.openTab("Log");
  await captureScreen(phone, "log-empty");
});

test("Today with overdue and collapsed timers", async ({ openToday }) => {
  const entries = [
    buildEntry("crate", START_AT - 14 * HOUR_MS),
    buildEntry("pee", START_AT - 3 * HOUR_MS),
    buildEntry("sleep", START_AT - 50 * MINUTE_MS),
    buildEntry("area", START_AT - 5 * MINUTE_MS),
  ];
  const { phone } = await openToday({ records: { entries } });
  await captureScreen(phone, "today-overdue-timer");
  await phone.tapButton("Keep it running");
  await phone.setOnline(false);
  await captureScreen(phone, "today-offline-collapsed");
});

test("timers", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.tapButton(/^In the crate/);
  await captureScreen(phone, "timer-crate");
  await captureScrolled(phone, "timer-crate-history", "Crate time");
  await phone.tapButton("Stop");
  for (const label of ["Walk", "Play", "Area", "Sleep", "Food wait"]) {
    await phone.tapButton("Close");
    await phone.advanceClock(6000);
    await phone.tapQuickLog(label);
    await phone.advanceClock(label === "Food wait" ? 6000 : 9 * MINUTE_MS);
    await phone.getTestId("timer-banner").getByRole("button").first().click();
    await captureScreen(phone, `timer-${label.toLowerCase().replace(" ", "-")}`);
    await phone.tapButton("Stop");
  }
});

test("each timer idle", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.tapButton("Stop Crate timer");
  await phone.advanceClock(6000);
  await captureScrolled(phone, "today-timers", "Timers");
  for (const type of TIMER_TYPES) {
    await phone.tapButton(new RegExp(`^${ENTRY_TYPES[type].label} .*today$`));
    await captureScreen(phone, `timer-idle-${type}`);
    await phone.tapButton("Close");
  }
});

test("each timer overdue", async ({ openToday }) => {
  const entries = TIMER_TYPES.map((type, index) => buildEntry(type, START_AT - 14 * HOUR_MS + index));
  const { phone } = await openToday({ records: { entries } });
  for (const type of TIMER_TYPES) {
    await phone.expectText(`${ENTRY_TYPES[type].label} timer still running`);
    await phone.tapButton("Keep it running");
  }
  for (const type of TIMER_TYPES) {
    await phone.tapButton(`${ENTRY_TYPES[type].label} timer`);
    await captureScreen(phone, `timer-overdue-${type}`);
    await phone.tapButton("Close");
  }
});

test("Entry form", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.holdQuickLog("Training");
  for (const option of ["−15 min", "5 min", "Place", "4 of 5, Good"]) await phone.selectOption(option);
  await phone.fillField("Note", "Held it while the doorbell rang");
  await captureScrolled(phone, "entry-training", "Change");
  await phone.tapButton("Change type");
  await captureScreen(phone, "entry-types");
  await phone.selectOption("Walk");
  await phone.selectOption("30 min");
  await phone.tapButton("Save");
  await captureScreen(phone, "entry-error");
  await phone.tapButton("Close");
  await captureScreen(phone, "entry-discard");
});

test("Log", async ({ openDemo }) => {
  const phone = await openDemo("caregiver");
  await phone.openTab("Log");
  await captureScreen(phone, "log");
  await phone
    .getButton(/^Sleep.*Alex/)
    .first()
    .click();
  await captureScreen(phone, "entry-read-only");
  await phone.tapButton("Close");
  await phone.tapButton("Search");
  await phone.fillField("Search notes", "cafe");
  await captureScreen(phone, "log-search");
  await phone.fillField("Search notes", "squirrel");
  await captureScreen(phone, "log-no-results");
});
