import { MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { readServerRecords } from "../fakes/emulatorFixtures";
import { expect, START_AT, test } from "./support/fixtures";

const PAUSED_AT = START_AT + 10 * MINUTE_MS;

test("acceptance 3: a crate timer stopped after 2 minutes lasts 2 minutes, and a second Stop does nothing", async ({
  openToday,
}) => {
  const { phone, dog } = await openToday();
  await phone.pauseClock(PAUSED_AT);
  await phone.tapQuickLog("Crate");
  await phone.advanceClock(2 * MINUTE_MS);
  await phone.tapButton("Stop Crate timer");
  await phone.expectText("Crate ended after 2 min");
  await phone.advanceClock(2 * SECOND_MS);
  await phone.getButton("Stop Crate timer").click({ force: true });
  await phone.page.clock.resume();

  await expect(phone.getPendingDots()).toHaveCount(0);
  expect(await readServerRecords(dog.id, "entries")).toMatchObject([
    { startAt: PAUSED_AT, endAt: PAUSED_AT + 2 * MINUTE_MS },
  ]);
});

test("acceptance 4: a stopped food wait is saved with an endAt", async ({ openToday }) => {
  const { phone, dog } = await openToday();
  await phone.tapQuickLog("Food wait");
  await phone.tapButton(/^Waiting for food/);
  await phone.tapButton("Stop");
  await expect
    .poll(() => readServerRecords(dog.id, "entries"))
    .toMatchObject([{ type: "foodWait", endAt: expect.any(Number) }]);
});

test("a running timer outlasts a relaunch", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.tapQuickLog("Walk");
  await phone.advanceClock(20 * MINUTE_MS);
  await phone.relaunchApp();
  await expect(phone.getTestId("timer-banner")).toContainText(/On a walk · 2\d:\d\d/);
});
