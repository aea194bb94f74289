import { MINUTE_MS } from "@/features/time/timeUnits";
import { captureScreen, test } from "./support";

test("Training", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.openTab("Training");
  await captureScreen(phone, "training");
  await phone.tapButton(/^Good citizen/);
  await captureScreen(phone, "good-citizen");
  await phone.tapButton(/^Appearance and grooming/);
  await captureScreen(phone, "good-citizen-item");
  for (const name of ["Close", "Back", /^Stay/]) await phone.tapButton(name);
  await captureScreen(phone, "command-empty");
  for (const name of ["Back", /^Sit/]) await phone.tapButton(name);
  await captureScreen(phone, "command");
  await phone.tapButton("Practise");
  await captureScreen(phone, "practice-start");
  await phone.tapButton("Start");
  await phone.advanceClock(3 * MINUTE_MS);
  await captureScreen(phone, "practice-running");
  await phone.tapButton("Finish");
  await phone.selectOption("4 of 5, Good");
  await captureScreen(phone, "practice-score");
});
