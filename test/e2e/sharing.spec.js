import { HOUR_MS } from "@/features/time/timeUnits";
import { adminFirestore } from "../../dev/seed/emulatorAdmin";
import { createUser, readServerDocument } from "../fakes/emulatorFixtures";
import { expect, test } from "./support/fixtures";

async function openMembers(phone) {
  await phone.tapButton("Settings");
  await phone.tapButton(/^Members/);
}

async function createInviteCode(phone) {
  await openMembers(phone);
  await phone.tapButton("Create invite code");
  return (await phone.getTestId("invite-code").textContent()).replace("-", "");
}

test("acceptance 9: two offline entries stop pending on reconnect and reach the caregiver", async ({
  openToday,
  launchPhone,
}) => {
  const { phone, caregiver } = await openToday();
  const caregiverPhone = await launchPhone(caregiver);
  await caregiverPhone.openDog("Biscuit");
  await caregiverPhone.openTab("Log");

  await phone.setOnline(false);
  await phone.tapQuickLog("Pee");
  await phone.tapQuickLog("Meal");
  await expect(phone.getPendingDots()).toHaveCount(2);
  await phone.setOnline(true);

  await expect(phone.getPendingDots()).toHaveCount(0);
  await expect(caregiverPhone.getButton(/^(Pee|Meal).*Alex/)).toHaveCount(2);
});

test("acceptance 10: an invite entered after 48 hours shows Code not valid", async ({
  openToday,
  launchPhone,
}) => {
  const { phone } = await openToday();
  const code = await createInviteCode(phone);
  // The server's clock cannot be moved, so the invite is aged instead.
  const { expiresAt } = await readServerDocument(`invites/${code}`);
  await adminFirestore.doc(`invites/${code}`).update({ expiresAt: expiresAt - 48 * HOUR_MS });

  const walkerPhone = await launchPhone(await createUser("Robin"));
  await walkerPhone.expectText("Add your first dog");
  await walkerPhone.tapButton("Join with code");
  await walkerPhone.fillField("Invite code", code);
  await walkerPhone.tapButton("Join");
  await walkerPhone.expectText("Code not valid");
});

test("acceptance 11: a caregiver has neither Members nor a way to delete the dog", async ({
  openToday,
  launchPhone,
}) => {
  const { phone: ownerPhone, caregiver } = await openToday();
  const phone = await launchPhone(caregiver);
  await phone.openDog("Biscuit");
  await Promise.all([ownerPhone.tapButton("Settings"), phone.tapButton("Settings")]);
  await phone.expectText("Leave Biscuit");

  await expect(ownerPhone.getButton(/^(Members|Delete Biscuit)/)).toHaveCount(2);
  await expect(phone.getButton(/^(Members|Delete Biscuit)/)).toHaveCount(0);
});

test("an invite link opened while signed out joins the dog after sign-in", async ({
  openToday,
  launchPhone,
}) => {
  const { phone } = await openToday();
  const code = await createInviteCode(phone);
  const walkerPhone = await launchPhone(await createUser("Robin"), { path: `/#/join/${code}` });
  await walkerPhone.tapButton("Join");
  await expect(walkerPhone.getButton(/^Biscuit.*Switch dog/)).toBeVisible();
  await phone.expectText("Robin");
});

test("a removal closes the caregiver's open timer and says why", async ({ openToday, launchPhone }) => {
  const { phone, owner } = await openToday({ role: "caregiver" });
  await phone.tapQuickLog("Walk");
  await phone.tapButton(/^On a walk/);

  const ownerPhone = await launchPhone(owner);
  await ownerPhone.openDog("Biscuit");
  await openMembers(ownerPhone);
  await ownerPhone.tapButton("Remove Sam");
  await ownerPhone.tapButton("Remove");
  await phone.expectText(/^You no longer have access to Biscuit/);
});
