import { createEmail, createUser, readServerDocument } from "../fakes/emulatorFixtures";
import { expect, test } from "./support/fixtures";
import { readMailedCode } from "./support/readMailedCode";

async function signInWithCode(phone, email, buttonName) {
  await phone.fillField("Email", email);
  await phone.tapButton(buttonName);
  await phone.expectText("Check your email");
  await phone.fillField("Six-digit code", await readMailedCode(email));
}

test("a mailed code creates an account and asks for a name", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await signInWithCode(phone, createEmail(), "Email me a code instead");
  await phone.fillField("Your name", "Robin");
  await phone.tapButton("Continue");
  await phone.expectText("Add your first dog");
});

test("Forgot password sets a password that signs in afterwards", async ({ launchPhone }) => {
  const { email } = await createUser("Robin");
  const phone = await launchPhone();
  await signInWithCode(phone, email, "Forgot password?");
  await phone.fillField("New password", "a-new-password");
  await phone.tapButton("Save password");
  await phone.tapButton("Settings");
  await phone.tapButton("Sign out");
  await phone.expectText("Sign out?");
  await phone.tapButton("Sign out");

  await phone.signIn({ email, password: "a-new-password" });
  await phone.expectText("Add your first dog");
});

test("sign-in without a connection asks to try again", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.setOnline(false);
  await phone.signIn(await createUser("Robin"));
  await phone.expectText("Wagday can’t be reached. Check your connection and try again.");
});

test("deleting the account deletes the owner's dog and signs out", async ({ openToday }) => {
  const { phone, dog } = await openToday();
  for (const name of ["Settings", "Delete account", "Delete my account", "Delete for good"])
    await phone.tapButton(name);
  await expect(phone.getButton("Sign in")).toBeVisible();
  expect(await readServerDocument(`dogs/${dog.id}`)).toMatchObject({ deleted: true });
});
