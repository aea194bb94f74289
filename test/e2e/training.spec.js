import { readFile } from "node:fs/promises";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { readServerRecords } from "../fakes/emulatorFixtures";
import { expect, test } from "./support/fixtures";

test("acceptance 12: marking one good citizen item ready shows 1 of 10 ready", async ({ openToday }) => {
  const { phone, dog } = await openToday();
  await phone.openTab("Training");
  await phone.tapButton(/^Good citizen/);
  await phone.tapButton(/^Coming when called/);
  await phone.selectOption("Ready");
  await phone.tapButton("Save");
  await expect(phone.page.getByRole("heading", { name: "1 of 10 ready" })).toBeVisible();
  await expect
    .poll(() => readServerRecords(dog.id, "cgc"))
    .toMatchObject([{ itemKey: "recall", status: "ready" }]);
});

test("a practice outlasts a relaunch", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.openTab("Training");
  await phone.tapButton("Practise");
  await phone.selectOption("Heel");
  await phone.tapButton("Start");
  await phone.getButton("Finish").waitFor();
  await phone.page.clock.runFor(1000);
  await phone.advanceClock(20 * MINUTE_MS);
  await phone.relaunchApp();
  await phone.openTab("Training");
  await expect(phone.getButton(/^Practising Heel/)).toContainText(/2\d:\d\d/);
});

test("Export my data shares the log as CSV", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.tapQuickLog("Pee");
  const download = phone.page.waitForEvent("download");
  for (const name of ["Settings", /^Export my data/, "Share CSV"]) await phone.tapButton(name);
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    ",Europe/London,pee,,outside,,,,,,Alex",
  );
});
