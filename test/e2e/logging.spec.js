import { adminAuth, adminFirestore } from "../../dev/seed/emulatorAdmin";
import { TEST_PASSWORD } from "../../dev/seed/testLogins";
import { createEmail, createUser, readServerRecords } from "../fakes/emulatorFixtures";
import { buildEntry, parseUtc } from "../fakes/recordBuilders";
import { expect, test } from "./support/fixtures";

async function readEntryTypes(ownerEmail) {
  const { uid } = await adminAuth.getUserByEmail(ownerEmail);
  const [dog] = (await adminFirestore.collection("dogs").where("ownerId", "==", uid).get()).docs;
  const entries = dog ? await readServerRecords(dog.id, "entries") : [];
  return entries.map((entry) => entry.type).sort();
}

test("acceptance 1: a new user sees the empty dog list with Add dog", async ({ launchPhone }) => {
  const phone = await launchPhone(await createUser("Robin"));
  await phone.expectText("Add your first dog");
  await expect(phone.getButton("Add dog")).toBeVisible();
});

test("acceptance 2: a tap on Pee shows in Last potty and Log, and Undo removes it", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.pauseClock(parseUtc("2027-01-08T11:30"));
  await phone.tapQuickLog("Pee");
  await expect(phone.getStat("Last potty")).toContainText("0 min");
  await phone.openTab("Log");
  await phone.page.clock.runFor(4000);
  await expect(phone.getTestId("timeline-entry")).toContainText(/11:30.*Pee/);
  await phone.tapButton("Undo");
  await phone.page.clock.resume();
  await phone.expectText("Nothing logged yet");
});

test("acceptance 6: a pee at 10:00 and an interval of 90 minutes suggest 11:30", async ({ openToday }) => {
  const { phone } = await openToday({
    records: { entries: [buildEntry("pee", parseUtc("2027-01-08T10:00"))] },
  });
  await phone.tapButton("Settings");
  await phone.tapButton(/^Potty routine/);
  await phone.selectOption("90 min");
  await phone.tapButton("Save");
  await phone.tapButton("Back");
  await expect(phone.getTestId("next-potty")).toContainText("11:30");
});

test("a new user's dog and entries, added offline, outlast a relaunch and reach Firestore", async ({
  launchPhone,
}) => {
  const email = createEmail();
  const phone = await launchPhone();
  await phone.tapButton("Create an account");
  await phone.fillField("Your name", "Robin");
  await phone.fillField("Email", ` ${email.toUpperCase()} `);
  await phone.fillField("Password", TEST_PASSWORD);
  await phone.tapButton("Create account");
  await phone.expectText("Add your first dog");

  await phone.setOnline(false);
  await phone.tapButton("Add dog");
  await phone.fillField("Name", "Pip");
  await phone.tapButton("Save");
  for (const label of ["Pee", "Meal", "Walk"]) await phone.tapQuickLog(label);
  await expect(phone.getPendingDots()).toHaveCount(3);
  await phone.relaunchApp();
  await phone.expectText("Offline. 4 changes will sync later.");

  await phone.setOnline(true);
  await phone.tapQuickLog("Poop");
  await phone.openTab("Log");
  await expect(phone.getTestId("timeline-entry")).toHaveCount(4);
  await expect.poll(() => readEntryTypes(email)).toEqual(["meal", "pee", "poop", "walk"]);
});

test("a photo from the library reaches another member's phone", async ({ openToday, launchPhone }) => {
  const { phone, caregiver } = await openToday();
  await phone.tapButton("Settings");
  await phone.tapButton(/^Profile/);
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapButton("Library");
  await (await fileChooser).setFiles("assets/icon.png");
  await phone.getButton("Remove photo").waitFor();
  await phone.tapButton("Save");

  const caregiverPhone = await launchPhone(caregiver);
  await expect(caregiverPhone.page.getByRole("img", { name: "Dog photo" })).toBeVisible();
});
