import { adminFirestore } from "../../dev/seed/emulatorAdmin";
import { expect } from "../e2e/support/fixtures";
import { readMailedCode } from "../e2e/support/readMailedCode";
import { createEmail, readServerRecords } from "../fakes/emulatorFixtures";
import { captureScreen, captureScrolled, test } from "./support";

test("code sign-in and joining", async ({ launchPhone }) => {
  const email = createEmail();
  const phone = await launchPhone();
  await phone.fillField("Email", email);
  await phone.tapButton("Forgot password?");
  await phone.fillField("Six-digit code", "000000");
  await phone.expectText("Code not valid");
  await captureScreen(phone, "sign-in-code");
  await phone.fillField("Six-digit code", await readMailedCode(email));
  await phone.fillField("Your name", "Robin");
  await captureScreen(phone, "sign-in-name");
  await phone.tapButton("Continue");
  await phone.expectText("Set a password");
  await captureScreen(phone, "sign-in-password");
  for (const name of ["Not now", "Join with code"]) await phone.tapButton(name);
  await captureScreen(phone, "join");
  await phone.tapButton("Scan QR");
  await phone.fillField("Invite code", "ACDE-3479");
  await phone.tapButton("Join");
  await phone.expectText("Code not valid");
  await captureScreen(phone, "join-errors");
});

test("Members", async ({ openDemo }) => {
  const phone = await openDemo();
  for (const name of ["Settings", /^Members/]) await phone.tapButton(name);
  await captureScreen(phone, "members");
  await phone.tapButton("Create invite code");
  await phone.getTestId("invite-code").waitFor();
  await captureScreen(phone, "members-invite");
  await phone.setOnline(false);
  for (const name of ["Remove Sam", "Remove"]) await phone.tapButton(name);
  await captureScreen(phone, "members-remove-error");
});

test("a refused change", async ({ openToday }) => {
  const { phone, dog, owner } = await openToday({ role: "caregiver" });
  await phone.tapQuickLog("Meal");
  await expect.poll(() => readServerRecords(dog.id, "entries")).toHaveLength(1);
  // The server's copy changes author under an older updatedAt, so the phone ignores it and the rules refuse its edit.
  const [{ id }] = await readServerRecords(dog.id, "entries");
  await adminFirestore.doc(`dogs/${dog.id}/entries/${id}`).update({ authorId: owner.id, updatedAt: 1 });
  await phone.tapButton(/^Meal.*You/);
  await phone.fillField("Note", "Half a scoop");
  await phone.tapButton("Save");
  await phone.getButton("Review").waitFor();
  await phone.advanceClock(6000);
  await captureScrolled(phone, "today-refused", "Next potty");
  await phone.tapButton("Review");
  await captureScreen(phone, "settings-sync-refused");
});

test("a first download and a storage failure", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.setOnline(false);
  await phone.page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => /cursors.*(entries|doses|timerStops)/.test(key))
      .forEach((key) => localStorage.removeItem(key));
  });
  await phone.relaunchApp();
  await phone.expectText("Fetching Biscuit’s records");
  for (const tab of ["Log", "Trends", "Health", "Training", "Today"]) {
    await phone.openTab(tab);
    await captureScreen(phone, `${tab.toLowerCase()}-downloading`);
  }
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("The storage is full");
    };
  });
  await phone.tapQuickLog("Pee");
  await phone.openTab("Log");
  await captureScreen(phone, "log-storage-error");
});
