import { generateRoutine } from "../../dev/seed/generateRoutine";
import { START_AT } from "../e2e/support/fixtures";
import { captureScreen, captureScrolled, test } from "./support";

const SECTIONS = ["Potty", "Habits", "Activity", "Training"];

for (const dayCount of [0, 2, 7, 90]) {
  test(`Trends with ${dayCount} days of data`, async ({ openToday }) => {
    const { entries } = generateRoutine({
      dogId: "dog",
      authorIds: ["owner"],
      now: START_AT,
      timeZone: "UTC",
      dayCount,
    });
    const { phone } = await openToday({ dogFields: { pottyIntervalMin: 180 }, records: { entries } });
    await phone.openTab("Trends");
    if (dayCount === 90) await phone.selectOption("90 days");
    for (const section of SECTIONS) {
      const name = `trends-${dayCount}-${section.toLowerCase()}`;
      await phone.selectOption(section);
      await captureScrolled(phone, name, "Potty");
      if (dayCount < 7) continue;
      if (section === "Potty") await captureScrolled(phone, `${name}-end`, "Accidents per day");
      if (section === "Habits") await captureScrolled(phone, `${name}-end`, "What the log shows");
    }
  });
}

test("the entries behind a habit", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.tapButton("Stop Crate timer");
  await captureScreen(phone, "today-pattern");
  await phone.advanceClock(6000);
  await phone.openTab("Trends");
  await phone.selectOption("30 days");
  await phone.page.getByRole("img", { name: "Accidents per day" }).click();
  await captureScrolled(phone, "trends-30-selected", "Average gap");
  await phone.selectOption("Habits");
  await captureScrolled(phone, "trends-30-typical-day", "A typical day");
  await phone.tapButton(/^Pees soon after waking/);
  await captureScreen(phone, "trends-evidence");
});
