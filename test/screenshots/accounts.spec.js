import { createUser } from "../fakes/emulatorFixtures";
import { captureScreen, captureScrolled, test } from "./support";

test("sign-in and a first dog", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.expectText("Wagday");
  await captureScreen(phone, "sign-in");
  await phone.signIn({ email: "nobody@example.com" });
  await phone.getButton("Create an account with this email").waitFor();
  await captureScreen(phone, "sign-in-error");
  await phone.tapButton("Create an account with this email");
  await captureScreen(phone, "sign-up");
  await phone.tapButton("I already have an account");
  await phone.signIn(await createUser("Robin"));
  await phone.expectText("Add your first dog");
  await captureScreen(phone, "dogs-empty");
  await phone.tapButton("Add dog");
  await captureScreen(phone, "dog-form");
});

test("Settings", async ({ openDemo }) => {
  const phone = await openDemo();
  await phone.setOnline(false);
  await phone.tapQuickLog("Pee");
  await phone.advanceClock(6000);
  await phone.tapButton("Settings");
  await captureScreen(phone, "settings");
  await captureScrolled(phone, "settings-end", "Account");
  await phone.tapButton(/^Potty routine/);
  await captureScreen(phone, "settings-potty-routine");
  await phone.tapButton("Close");
  await phone.tapButton(/^Sync/);
  await captureScreen(phone, "settings-sync");
  await phone.tapButton("Back");
  for (const [title, name] of Object.entries({
    "Export my data": "export",
    "Crash reports": "crash-reports",
    "Delete account": "delete-account",
    Reminders: "reminders",
  })) {
    await phone.tapButton(new RegExp(`^${title}`));
    if (title === "Reminders") await phone.getSwitch("Potty time").click();
    await captureScreen(phone, `settings-${name}`);
    await phone.tapButton("Back");
  }
  await phone.tapButton("Sign out");
  await captureScreen(phone, "settings-sign-out");
});
